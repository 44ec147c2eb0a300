import { xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface Props {
  label: string;
  names: string[];
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
}

/** Selects one or more columns. The last selected column cannot be cleared. */
export function ColumnChips({
  label,
  names,
  selectedNames,
  onChange,
}: Props): ReactNode {
  function toggleColumn(name: string): void {
    const toggledNames = xor(selectedNames, [name]);
    if (toggledNames.length > 0) {
      onChange(toggledNames);
    }
  }
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-1 flex-row flex-wrap gap-2 py-2"
    >
      {names.map(name => {
        const isSelected = selectedNames.includes(name);
        return (
          <Pressable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            hitSlop={4}
            onPress={() => toggleColumn(name)}
            className={`min-h-9 max-w-full flex-row items-center gap-1 rounded-full px-3 active:opacity-60 ${
              isSelected ? 'bg-link/15' : 'bg-muted/10'
            }`}
          >
            {isSelected && <Icon icon={Check} tone="link" size={14} />}
            <Text
              variant="footnote"
              tone={isSelected ? 'link' : 'foreground'}
              numberOfLines={1}
              className="shrink font-semibold"
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
