import { isEqual, range } from 'es-toolkit';
import type { CellValue } from '../../src/database/query';

type Rows = CellValue[][];

/** Rounds numbers to two decimals, since a question does not fix their scale. */
function normalizeCell(value: CellValue | undefined): CellValue | undefined {
  const isNumber = typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value);
  return isNumber ? Number(value).toFixed(2) : value;
}

/** True if some of the columns of `actual`, in any order, hold exactly the rows of `expected`. */
export function containsResult(
  actual: Rows,
  expected: Rows,
  isOrdered: boolean,
): boolean {
  function projectRows(rows: Rows, columnIndexes: number[]): string[] {
    const lines = rows.map(row =>
      JSON.stringify(columnIndexes.map(index => normalizeCell(row[index]))),
    );
    return isOrdered ? lines : lines.sort();
  }

  /** `mapping[i]` is the index in `actual` of the expected column `i`. */
  function canCompleteMapping(mapping: number[]): boolean {
    if (
      !isEqual(
        projectRows(actual, mapping),
        projectRows(expected, range(mapping.length)),
      )
    ) {
      return false;
    }
    return (
      mapping.length === (expected[0]?.length ?? 0) ||
      range(actual[0]?.length ?? 0).some(index =>
        canCompleteMapping([...mapping, index]),
      )
    );
  }

  return canCompleteMapping([]);
}
