import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/ListSection';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatCell, isPlaceholderCell } from '../../../tables/format-cell';
import type { Page } from '../../../tables/load-page';
import type { TableRow } from '../../../tables/table-row';
import { CellSheet } from './CellSheet';

const INITIAL_COLUMN_COUNT = 12;
const MAX_CHARACTER_COUNT = 120;

interface Props {
  page: Page;
  row: TableRow;
}

/** A row as a list. Pressing a value shows all of it, with Copy. */
export function RowValues({ page, row }: Props): ReactNode {
  const { columns } = page.request.table;
  const [visibleCount, setVisibleCount] = useState(INITIAL_COLUMN_COUNT);
  const [columnName, setColumnName] = useState<string | null>(null);
  return (
    <>
      <ListSection label={t('tables.details.values')}>
        {columns.slice(0, visibleCount).map(({ name }, index) => {
          const cell = row.cells[index] ?? null;
          const isPlaceholder = isPlaceholderCell(cell);
          return (
            <Pressable
              key={name}
              role="button"
              onPress={() => setColumnName(name)}
              className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2 active:bg-fill"
            >
              <Text variant="footnote" tone="muted" className="max-w-full">
                {name}
              </Text>
              <Text
                tone={isPlaceholder ? 'muted' : 'foreground'}
                numberOfLines={2}
                className={`max-w-full ${isPlaceholder ? 'pr-px italic' : ''}`}
              >
                {formatCell(cell, MAX_CHARACTER_COUNT)}
              </Text>
            </Pressable>
          );
        })}
        {columns.length > visibleCount && (
          <Button
            variant="text"
            label={t('tables.details.showMore', {
              count: columns.length - visibleCount,
            })}
            onPress={() => setVisibleCount(columns.length)}
          />
        )}
      </ListSection>
      {columnName !== null && (
        <CellSheet
          address={{ page, row, columnName }}
          onClose={() => setColumnName(null)}
        />
      )}
    </>
  );
}
