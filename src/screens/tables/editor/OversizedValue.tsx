import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { FieldControlProps } from './field-props';
import { ValuePreview } from './ValuePreview';

/** A value that would freeze a text input. Replace gives an empty input. */
export function OversizedValue({
  text,
  onChangeText,
}: FieldControlProps): ReactNode {
  return (
    <>
      <ValuePreview cell={text} />
      <View className="-mt-2 mb-1 w-full flex-row items-center">
        <Text variant="footnote" tone="warning" className="shrink">
          {t('tables.editor.tooLong')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('tables.editor.replace')}
          onPress={() => onChangeText('')}
        />
      </View>
    </>
  );
}
