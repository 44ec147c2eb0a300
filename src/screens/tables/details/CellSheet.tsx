import { CellValueView } from '../../../components/grid/CellValueView';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import { isPartialValue } from '../../../tables/cell';
import {
  loadWholeCell,
  type CellAddress,
} from '../../../tables/load-whole-values';
import { findColumnIndex } from '../../../tables/qualified-table';
import { ReadStatus } from '../components/ReadStatus';
import { useTableRead } from '../hooks/use-table-read';

interface Props {
  address: CellAddress;
  onClose: () => void;
}

/** Shows a cell's whole value, loading it first if the page holds only part of it. */
export const CellSheet = defineSheet(({ address, onClose }: Props) => {
  const { page, row, columnName } = address;
  const cell =
    row.cells[findColumnIndex(page.request.table, columnName)] ?? null;
  const isPartial = isPartialValue(cell);
  const read = useTableRead(
    [],
    (session, signal) => loadWholeCell(session, address, signal),
    { isEnabled: isPartial },
  );
  const value = isPartial ? read.data : cell;
  return (
    <Sheet
      label={columnName}
      header={<SheetTitleBar title={columnName} onClose={onClose} />}
      onClose={onClose}
    >
      {isPartial && <ReadStatus read={read} />}
      {value !== undefined && <CellValueView value={value} />}
    </Sheet>
  );
});
