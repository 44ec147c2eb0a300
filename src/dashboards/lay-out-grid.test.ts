import fc from 'fast-check';
import { buildWidget } from '../../test/fakes/build-dashboard';
import { CHART_TYPES } from '../charts/chart-settings';
import { findCellIndex, layOutGrid, listCellOrigins } from './lay-out-grid';

function layOutTypes(chartTypes, gridWidth, fontScale = 1) {
  const widgets = chartTypes.map((chartType, index) =>
    buildWidget(String(index), chartType),
  );
  return layOutGrid(widgets, gridWidth, fontScale);
}

function listWidths(rows) {
  return rows.map(row => row.map(cell => cell.width).join(' '));
}

it.each([
  [361, 1],
  [530, 2],
  [890, 3],
  [2000, 3],
])('fills a width of %d with %d columns', (gridWidth, expected) => {
  expect(layOutTypes(Array(4).fill('number'), gridWidth)[0]).toHaveLength(
    expected,
  );
});

it('uses fewer columns for large text', () => {
  expect(layOutTypes(['number', 'number'], 890, 2)).toHaveLength(2);
});

it('gives a line chart two of three columns', () => {
  expect(listWidths(layOutTypes(['line', 'pie'], 886))).toEqual(['586 286']);
});

it('splits three columns between two wide charts', () => {
  expect(listWidths(layOutTypes(['line', 'bar'], 886))).toEqual(['436 436']);
});

it('keeps a number out of a row of charts', () => {
  expect(listWidths(layOutTypes(['number', 'pie'], 886))).toEqual([
    '886',
    '886',
  ]);
});

it('leaves no hole in any row', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...CHART_TYPES)),
      fc.integer({ min: 200, max: 1400 }),
      (chartTypes, gridWidth) =>
        layOutTypes(chartTypes, gridWidth).every(
          row => row.at(-1).x + row.at(-1).width === gridWidth,
        ),
    ),
  );
});

it.each([
  [{ x: 350, y: 50 }, 1],
  [{ x: 350, y: 200 }, 3],
  [{ x: -20, y: -20 }, 0],
  [{ x: 2000, y: 2000 }, 4],
])('finds the drop target at %j', (point, expected) => {
  const rows = layOutTypes(['number', 'number', 'number', 'line', 'pie'], 886);
  const origins = listCellOrigins(rows, new Map([['0', 112]]));

  expect(findCellIndex(origins, point)).toBe(expected);
});
