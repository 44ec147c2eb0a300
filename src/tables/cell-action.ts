import type { Table } from '../database/schema';
import { isLongText, isPartialValue } from './cell';
import { findCellLink, type RowLink } from './relationships';
import type { TableRow } from './table-row';

type CellAction =
  | { type: 'follow'; link: RowLink }
  | { type: 'expand' }
  | { type: 'select' };

const SELECT_ROW: CellAction = { type: 'select' };

/** Decides whether pressing a cell follows its foreign key, expands its value or selects its row. */
export function getCellAction(
  table: Table,
  row: TableRow,
  columnIndex: number,
): CellAction {
  const actions = table.columns.map(({ name }, index): CellAction => {
    const cell = row.cells[index] ?? null;
    const link = findCellLink(table, row, name);
    if (link) {
      return { type: 'follow', link };
    }
    return isPartialValue(cell) || isLongText(cell)
      ? { type: 'expand' }
      : SELECT_ROW;
  });
  // A junction table's row has only links and could never be edited. Its details list the same links.
  const isSelectable = actions.includes(SELECT_ROW);
  return (isSelectable && actions[columnIndex]) || SELECT_ROW;
}
