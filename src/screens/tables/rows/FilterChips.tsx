import { without } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatCell } from '../../../tables/format-cell';
import {
  isValueRequired,
  type RowCriteria,
  type RowFilter,
} from '../../../tables/row-filter';

const MAX_VALUE_CHARACTER_COUNT = 40;

function formatFilter({ columnName, operator, text }: RowFilter): string {
  const condition = `${columnName} ${t(`tables.filter.operators.${operator}`)}`;
  return isValueRequired(operator)
    ? `${condition} ${formatCell(text, MAX_VALUE_CHARACTER_COUNT)}`
    : condition;
}

interface ChipProps {
  label: string;
  onEdit?: () => void;
  onRemove: () => void;
}

function Chip({ label, onEdit, onRemove }: ChipProps): ReactNode {
  const text = (
    <Text variant="footnote" tone="link" className="pl-3 font-semibold">
      {label}
    </Text>
  );
  return (
    <View className="flex-row items-center rounded-full bg-link/10">
      {onEdit ? (
        <Pressable
          role="button"
          aria-label={t('tables.filter.edit', { filter: label })}
          hitSlop={4}
          onPress={onEdit}
          className="min-h-9 justify-center active:opacity-60"
        >
          {text}
        </Pressable>
      ) : (
        text
      )}
      <Button
        variant="text"
        size="small"
        icon={X}
        isIconOnly
        label={t('tables.filter.remove', { filter: label })}
        onPress={onRemove}
        className="-ml-1"
      />
    </View>
  );
}

interface Props {
  criteria: RowCriteria;
  onChange: (changes: Partial<RowCriteria>) => void;
  onEdit: (filterIndex: number) => void;
}

export function FilterChips({
  criteria: { filters, key },
  onChange,
  onEdit,
}: Props): ReactNode {
  if (!key && filters.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 py-1"
    >
      {key && (
        <Chip
          label={key
            .map(value => formatFilter({ ...value, operator: 'equal' }))
            .join(', ')}
          onRemove={() => onChange({ key: undefined })}
        />
      )}
      {filters.map((filter, index) => (
        <Chip
          key={index}
          label={formatFilter(filter)}
          onEdit={() => onEdit(index)}
          onRemove={() => onChange({ filters: without(filters, filter) })}
        />
      ))}
    </ScrollView>
  );
}
