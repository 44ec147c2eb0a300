import { attempt } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Text } from '../../../components/Text';
import type { Column, ForeignKey } from '../../../database/schema';
import { parseColumnType } from '../../../tables/column-type';
import { parseValue } from '../../../tables/parse-value';
import type { RowLink } from '../../../tables/relationships';
import { useParentLabel } from '../hooks/use-linked-rows';
import { TYPING_PAUSE_MS } from '../hooks/use-table-read';

interface Props {
  /** Has `column` as its only column. */
  foreignKey: ForeignKey;
  column: Column;
  input: string;
}

/** Lies over the input. A transparent copy of `input` puts the label right after the typed text. */
function LinkLabel({
  link,
  input,
}: {
  link: RowLink;
  input: string;
}): ReactNode {
  const label = useParentLabel(link);
  return label ? (
    <View className="pointer-events-none absolute inset-x-0 bottom-1 top-0 flex-row items-center gap-1.5">
      <Text aria-hidden className="opacity-0">
        {input}
      </Text>
      <Text tone="muted" numberOfLines={1} className="shrink">
        · {label}
      </Text>
    </View>
  ) : null;
}

/** The name of the row that a typed foreign key references. */
export function ParentLabel({ foreignKey, column, input }: Props): ReactNode {
  const [settledInput] = useDebounce(input, TYPING_PAUSE_MS);
  const [, text] = attempt(() =>
    parseValue(parseColumnType(column.type), input),
  );
  if (text === null || settledInput !== input) {
    return null;
  }
  const rowKey = foreignKey.refColumns.map(columnName => ({
    columnName,
    text,
  }));
  return (
    <LinkLabel
      input={input}
      link={{
        database: foreignKey.refDatabase,
        tableName: foreignKey.refTable,
        rowKey,
      }}
    />
  );
}
