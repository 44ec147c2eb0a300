import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { CellValue, QueryResult } from '../../database/query';
import { t } from '../../i18n';
import { defineSheet } from '../sheets/define-sheet';
import { Sheet } from '../sheets/Sheet';
import { SheetTitleBar } from '../sheets/SheetTitleBar';
import { CellValueView } from './CellValueView';
import { DataGrid } from './DataGrid';

interface OpenCell {
  title: string;
  value: CellValue;
}

const ResultCellSheet = defineSheet(
  ({ title, value, onClose }: OpenCell & { onClose: () => void }) => (
    <Sheet
      label={title}
      header={<SheetTitleBar title={title} onClose={onClose} />}
      onClose={onClose}
    >
      <CellValueView value={value} />
    </Sheet>
  ),
);

interface Props {
  result: QueryResult;
  /** More rows than this scroll. A fraction leaves part of the next row visible. */
  maxVisibleRowCount?: number;
}

/** A query's rows on the parent's background. Pressing a cell shows its whole value. */
export function ResultGrid({
  result,
  maxVisibleRowCount = 8.5,
}: Props): ReactNode {
  const [openCell, setOpenCell] = useState<OpenCell | null>(null);
  const columns = useMemo(
    () =>
      result.columns.map(({ name, kind }) => ({
        name,
        isNumeric: kind === 'number',
        isText: kind === 'text',
      })),
    [result.columns],
  );
  const showCell = useCallback(
    (rowIndex: number, columnIndex: number) =>
      setOpenCell({
        title: result.columns[columnIndex]?.name ?? '',
        value: result.rows[rowIndex]?.[columnIndex] ?? null,
      }),
    [result],
  );
  return (
    <>
      <DataGrid
        label={t('grid.result')}
        columns={columns}
        rows={result.rows}
        maxVisibleRowCount={maxVisibleRowCount}
        onPressCell={showCell}
      />
      {openCell && (
        <ResultCellSheet {...openCell} onClose={() => setOpenCell(null)} />
      )}
    </>
  );
}
