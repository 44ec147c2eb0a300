import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CellValue } from '../../database/query';
import { t } from '../../i18n';
import { useToastStore } from '../../stores/toast-store';
import {
  convertToText,
  countCharacters,
  truncateText,
} from '../../tables/cell';
import { formatCell } from '../../tables/format-cell';
import { Button } from '../Button';
import { Text } from '../Text';

/** Laying out megabytes of text at once would block the UI thread. */
const INITIAL_CHARACTER_COUNT = 10_000;

interface Props {
  value: CellValue;
}

/** A whole value, with its size and Copy. Binary data appears as hexadecimal. */
export function CellValueView({ value }: Props): ReactNode {
  const copyText = useToastStore(state => state.copyText);
  const [visibleCharacterCount, setVisibleCharacterCount] = useState(
    INITIAL_CHARACTER_COUNT,
  );
  const text = useMemo(() => convertToText(value ?? ''), [value]);

  if (text === '') {
    return (
      <View className="rounded-card bg-card p-4">
        <Text tone="muted" className="italic">
          {formatCell(value)}
        </Text>
      </View>
    );
  }
  const visibleText = truncateText(text, visibleCharacterCount);
  return (
    <>
      <View className="flex-row items-center gap-3 pl-1">
        <Text variant="footnote" tone="muted" className="flex-1">
          {typeof value === 'string'
            ? t('grid.characters', { count: countCharacters(value) })
            : formatCell(value)}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyText(text)}
        />
      </View>
      <View className="rounded-card bg-card p-4">
        <Text variant="code" selectable>
          {visibleText}
        </Text>
      </View>
      {visibleText.length < text.length && (
        <Button
          variant="secondary"
          label={t('grid.showMore')}
          onPress={() => setVisibleCharacterCount(count => count * 2)}
        />
      )}
    </>
  );
}
