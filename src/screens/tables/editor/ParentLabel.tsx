import { attempt } from 'es-toolkit';
import type { ReactNode } from 'react';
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

function LinkLabel({ link }: { link: RowLink }): ReactNode {
  return (
    <Text tone="muted" numberOfLines={1} className="mb-1 max-w-[60%]">
      {useParentLabel(link)}
    </Text>
  );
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
      link={{
        database: foreignKey.refDatabase,
        tableName: foreignKey.refTable,
        rowKey,
      }}
    />
  );
}
