import { range } from 'es-toolkit';
import { buildResult } from '../../test/fakes/fake-db-driver';
import { buildChartData } from './chart-data';
import { CHART_TYPES } from './chart-settings';
import { describeChart, listChartNotes } from './describe-chart';
import { findSliceIndex, formatShare } from './pie-data';

function buildChart(
  chartType,
  rows,
  { xName = 'x', xKind = 'text', isCapped = false, ...settings } = {},
) {
  const result = buildResult({ [xName]: xKind, y: 'number' }, rows, {
    isCapped,
  });
  const data = buildChartData(result, {
    chartType,
    xColumn: xName,
    yColumns: ['y'],
    ...settings,
  });
  return { ...data, notes: listChartNotes(data, result) };
}

function buildRows(rowCount) {
  return range(1, rowCount + 1).map(value => [`Item ${value}`, `${value}.10`]);
}

describe('columns', () => {
  it.each(CHART_TYPES)('reports no rows for a %s chart', chartType => {
    expect(buildChart(chartType, [])).toMatchObject({
      type: 'empty',
      reason: 'noRows',
    });
  });

  it.each([{ xColumn: 'cost' }, { yColumns: ['y', 'cost'] }])(
    'names the missing column in %j',
    settings => {
      const chart = buildChart('bar', buildRows(1), settings);

      expect(chart).toMatchObject({
        reason: 'missingColumn',
        columnName: 'cost',
      });
    },
  );

  it('names a Y column that is not numeric', () => {
    const chart = buildChart('bar', buildRows(1), { yColumns: ['x'] });

    expect(chart).toMatchObject({ reason: 'notNumeric', columnName: 'x' });
  });

  it('reports a result without a numeric column', () => {
    const result = buildResult(['name'], [['Ada']]);

    const data = buildChartData(result, {
      chartType: 'bar',
      xColumn: null,
      yColumns: [],
    });

    expect(data.reason).toBe('noNumericColumn');
  });

  it('draws a text column that holds only numbers', () => {
    const chart = buildChart('number', [['12.5', '1']], { yColumns: ['x'] });

    expect(chart.text).toBe('12.5');
  });

  it('tells columns with the same name apart', () => {
    const result = buildResult(['n', 'n', 'n (2)'], [['1', '2', '3']]);

    const data = buildChartData(result, {
      chartType: 'bar',
      xColumn: 'n',
      yColumns: ['n (2)', 'n (3)'],
    });

    expect(data.series.map(series => series.texts)).toEqual([['3'], ['2']]);
  });
});

describe('bar and line', () => {
  it('keeps NULL distinct from zero', () => {
    const chart = buildChart('line', Object.entries({ A: null, B: '0' }));

    expect(chart.series[0].values).toEqual([null, 0]);
  });

  it('reports a series of only NULL', () => {
    expect(buildChart('bar', [['A', null]]).reason).toBe('onlyNulls');
  });

  it.each([
    [null, 'NULL'],
    ['', '(empty)'],
    ['two\r\nlines', 'two lines'],
    [new Uint8Array(3), '(binary, 3 bytes)'],
  ])('labels the category %j as %s', (value, expected) => {
    expect(buildChart('bar', [[value, '1']]).labels).toEqual([expected]);
  });

  it('shortens a very long category', () => {
    expect(buildChart('bar', [['a'.repeat(65_000), '1']]).labels[0]).toMatch(
      /^a{150,200}…$/,
    );
  });

  it('sorts dates together with their values', () => {
    const chart = buildChart(
      'line',
      Object.entries({ '2026-03': '3', '2026-01': '1' }),
      { xName: 'month' },
    );

    expect(chart).toMatchObject({
      labels: ['Jan 2026', 'Mar 2026'],
      series: [{ texts: ['1', '3'] }],
    });
  });

  it('says how many rows have no valid date', () => {
    const rows = ['2026-01-05', null, '0000-00-00'].map(date => [date, '1']);

    expect(buildChart('line', rows, { xKind: 'date' }).notes).toEqual([
      '2 rows have no valid X value and aren’t drawn.',
    ]);
  });

  it('draws bars with the same date side by side', () => {
    const chart = buildChart(
      'bar',
      ['1', '2'].map(value => ['2026-01-05', value]),
    );

    expect(chart).toMatchObject({
      axis: null,
      labels: ['Jan 5, 2026', 'Jan 5, 2026'],
    });
  });

  it.each(['week', 'period', 'month_week', "DATE_FORMAT(paid_at, '%Y-%u')"])(
    'does not read 2026-10 as a month in a column named %s',
    xName => {
      const chart = buildChart('line', [['2026-10', '1']], { xName });

      expect(chart).toMatchObject({ axis: null, labels: ['2026-10'] });
    },
  );

  it.each(['Month', 'order_month', "DATE_FORMAT(paid_at, '%Y-%m')"])(
    'reads 2026-10 as October in a column named %s',
    xName => {
      const chart = buildChart('line', [['2026-10', '1']], { xName });

      expect(chart.labels).toEqual(['Oct 2026']);
    },
  );

  it('keeps X values that a double would round as categories', () => {
    const chart = buildChart('line', [['9007199254740993', '1']], {
      xKind: 'number',
    });

    expect(chart).toMatchObject({ axis: null, labels: ['9007199254740993'] });
  });
});

describe('pie', () => {
  it('has no "Other" for 12 rows', () => {
    expect(buildChart('pie', buildRows(12)).slices.at(-1).label).toBe('Item 1');
  });

  it('keeps the 12 largest values and adds up the rest exactly', () => {
    const { slices, notes } = buildChart('pie', buildRows(15));

    expect(slices.slice(11)).toMatchObject([
      { label: 'Item 4' },
      { label: 'Other', text: '6.30' },
    ]);
    expect(notes).toEqual(['“Other” adds up the 3 smallest values.']);
  });

  it('refuses a negative value', () => {
    expect(buildChart('pie', [['A', '-0.01']])).toMatchObject({
      reason: 'negativeSlice',
      columnName: 'y',
    });
  });

  it('reports values that are all zero or NULL', () => {
    expect(
      buildChart('pie', Object.entries({ A: '0.00', B: null })).reason,
    ).toBe('noSlices');
  });

  it.each([
    [1, -9, 0],
    [-9, 1, 0],
    [-9, -1, 1],
  ])('finds the slice at (%d, %d)', (x, y, expected) => {
    const { slices } = buildChart('pie', Object.entries({ A: '3', B: '1' }));

    expect(findSliceIndex(slices, x, y)).toBe(expected);
  });

  it.each([
    [0.001, '<1%'],
    [0.376, '38%'],
    [0.999, '>99%'],
    [1, '100%'],
  ])('formats the share %d as %s', (share, expected) => {
    expect(formatShare(share)).toBe(expected);
  });
});

describe('number', () => {
  it('names the row and column of its value', () => {
    expect(buildChart('number', buildRows(1)).caption).toBe('Item 1 · y');
  });

  it('says that later rows are not shown', () => {
    expect(buildChart('number', buildRows(2)).notes).toEqual([
      'Only the first row is shown.',
    ]);
  });
});

it.each(['bar', 'line', 'pie', 'table'])(
  'says that a %s chart is drawn from a capped result',
  chartType => {
    const { notes } = buildChart(chartType, buildRows(500), { isCapped: true });

    expect(notes.at(-1)).toMatch(/only the first 500 rows/i);
  },
);

describe('screen-reader summary', () => {
  it('lists the exact values of a short series', () => {
    const chart = buildChart(
      'bar',
      Object.entries({ A: '9007199254740993', B: null }),
    );

    expect(describeChart(chart)).toBe(
      'Bar chart. y. A: 9,007,199,254,740,993; B: NULL.',
    );
  });

  it('gives the range and extremes of a long series', () => {
    expect(describeChart(buildChart('line', buildRows(40)))).toBe(
      'Line chart. y, 40 points from Item 1 to Item 40. Lowest is Item 1: 1.10. Highest is Item 40: 40.10.',
    );
  });

  it('gives the share of each slice', () => {
    const chart = buildChart('pie', Object.entries({ A: '1', B: '3' }));

    expect(describeChart(chart)).toBe('Pie chart. B: 3 (75%). A: 1 (25%).');
  });
});
