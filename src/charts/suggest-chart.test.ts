import { buildResult } from '../../test/fakes/fake-db-driver';
import { adaptSettings, suggestChart } from './suggest-chart';

/** Each row is its values, separated by commas. */
function suggestForRows(columns, ...rows) {
  return suggestChart(
    buildResult(
      columns,
      rows.map(row => row.split(',')),
    ),
  );
}

it('suggests bars for a category and a measure', () => {
  const settings = suggestForRows(
    { total: 'number', status: 'text' },
    '5,paid',
    '2,pending',
  );

  expect(settings).toEqual({
    chartType: 'bar',
    xColumn: 'status',
    yColumns: ['total'],
  });
});

it.each([
  ['date', '2026-01-01,5', '2026-01-02,6'],
  ['text', '2026-01-01,5', '2026-02-01,6'],
])('suggests a line for dates in a %s column', (kind, ...rows) => {
  const settings = suggestForRows({ period: kind, total: 'number' }, ...rows);

  expect(settings).toEqual({
    chartType: 'line',
    xColumn: 'period',
    yColumns: ['total'],
  });
});

it('suggests a number for one row', () => {
  const settings = suggestForRows(
    { year: 'number', total: 'number' },
    '2026,5',
  );

  expect(settings).toEqual({
    chartType: 'number',
    xColumn: null,
    yColumns: ['total'],
  });
});

it('suggests a table if the only numbers are ids', () => {
  const settings = suggestForRows(
    { id: 'number', customer_id: 'number', city: 'text' },
    '1,7,Bern',
    '2,8,Rome',
  );

  expect(settings.chartType).toBe('table');
});

it('puts a year on the X axis', () => {
  const settings = suggestForRows(
    { orders: 'number', 'YEAR(created_at)': 'number' },
    '1900,2025',
    '2100,2026',
  );

  expect(settings).toMatchObject({
    xColumn: 'YEAR(created_at)',
    yColumns: ['orders'],
  });
});

it('leaves out a series that would look flat beside the others', () => {
  const settings = suggestForRows(
    { name: 'text', orders: 'number', revenue: 'number', cost: 'number' },
    'A,64,18420,9000',
    'B,51,15106,8000',
  );

  expect(settings.yColumns).toEqual(['revenue', 'cost']);
});

it('replaces only the columns that a new result lacks', () => {
  const result = buildResult({ name: 'text', city: 'text', sales: 'number' }, [
    ['A', 'Bern', '1'],
  ]);

  const settings = adaptSettings(result, {
    chartType: 'pie',
    xColumn: 'city',
    yColumns: ['total'],
  });

  expect(settings).toEqual({
    chartType: 'pie',
    xColumn: 'city',
    yColumns: ['sales'],
  });
});
