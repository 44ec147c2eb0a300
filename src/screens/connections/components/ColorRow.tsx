import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/Text';
import { CONNECTION_COLORS } from '../../../connections/connection';
import { t } from '../../../i18n';
import { PALETTES } from '../../../theme/colors';
import { usePalette } from '../../../theme/ThemeProvider';
import { CONNECTION_TINTS } from '../connection-colors';
import { useConnectionForm } from '../hooks/use-connection-form';

export function ColorRow(): ReactNode {
  const palette = usePalette();
  const { control } = useConnectionForm();
  const { field } = useController({ control, name: 'color' });
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-4 pr-2">
      <Text>{t('connections.editor.color')}</Text>
      <View
        role="radiogroup"
        aria-label={t('connections.editor.color')}
        className="flex-row py-0.5"
      >
        {CONNECTION_COLORS.map(color => {
          const tint = CONNECTION_TINTS[color];
          // The light theme darkens its colours for text, which turns orange into brown.
          const backgroundColor = PALETTES.dark[tint];
          const isSelected = color === field.value;
          return (
            <Pressable
              key={color}
              role="radio"
              aria-label={t(`connections.editor.colors.${color}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              className="h-11 w-11 items-center justify-center active:opacity-60"
            >
              <View
                className="rounded-full border-2 p-0.5"
                style={{
                  borderColor: isSelected ? palette[tint] : palette.card,
                }}
              >
                <View
                  className="h-6 w-6 rounded-full"
                  style={{ backgroundColor }}
                />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
