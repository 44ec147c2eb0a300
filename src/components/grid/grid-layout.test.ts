import { range } from 'es-toolkit';
import {
  fitColumnWidths,
  getRowHeight,
  measureColumnWidths,
} from './grid-layout';

const COLUMNS = [
  { name: 'name', isNumeric: false, isText: true },
  { name: 'total', isNumeric: true },
];

function measureWidths(rows) {
  return measureColumnWidths(COLUMNS, rows, {
    fontScale: 1,
    isSortable: false,
  });
}

it('sizes a column for its longest value, wherever that is', () => {
  const longRow = ['a', '18446744073709551615'];

  expect(measureWidths([...range(499).map(() => ['a', '1']), longRow])).toEqual(
    measureWidths([longRow]),
  );
});

it('limits the width of text but not of numbers', () => {
  const [textWidth, numberWidth] = measureWidths([
    ['9'.repeat(65), '9'.repeat(65)],
  ]);

  expect(textWidth).toBeLessThan(300);
  expect(numberWidth).toBeGreaterThan(550);
});

it('narrows text to fit the viewport', () => {
  expect(fitColumnWidths(COLUMNS, [250, 200], 408)).toEqual([200, 200]);
});

it('keeps the widths of a grid that scrolls anyway', () => {
  expect(fitColumnWidths(COLUMNS, [250, 200], 300)).toEqual([250, 200]);
});

it('makes rows taller for large text', () => {
  expect([0.8, 1, 2].map(getRowHeight)).toEqual([44, 44, 56]);
});
