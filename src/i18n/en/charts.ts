export const charts = {
  types: {
    bar: 'Bar',
    line: 'Line',
    pie: 'Pie',
    number: 'Number',
    table: 'Table',
  },
  monthNames: [
    'Jan',
    'Feb',
    'Mar',
    'Apr',
    'May',
    'Jun',
    'Jul',
    'Aug',
    'Sep',
    'Oct',
    'Nov',
    'Dec',
  ],
  other: 'Other',
  nothingToChart: {
    title: 'Nothing to chart',
    message: 'A chart needs a column of numbers, such as a count or a total.',
  },
  empty: {
    noRows: { title: 'No rows', message: 'The query ran and found nothing.' },
    onlyNulls: { title: 'No values', message: 'Every value is NULL.' },
    noSlices: { title: 'No values', message: 'Every value is zero or NULL.' },
  },
  invalid: {
    missingColumn: {
      title: 'Column not found',
      message:
        'The query no longer returns “{{column}}”. Choose another column.',
    },
    noNumericColumn: {
      title: 'No numbers to draw',
      message:
        'A chart needs a numeric Y column. Add one to the query, or choose Table.',
    },
    notNumeric: {
      title: 'Y column isn’t numeric',
      message:
        '“{{column}}” has values that aren’t numbers. Choose another column.',
    },
    negativeSlice: {
      title: 'A pie can’t show negative values',
      message: '“{{column}}” goes below zero. Choose Bar or Line instead.',
    },
  },
  notes: {
    capped: 'Only the first {{rowCount}} rows are shown.',
    cappedPie: 'Slices and percentages count only the first {{rowCount}} rows.',
    firstRow: 'Only the first row is shown.',
    grouped_one: '“Other” is the smallest value.',
    grouped_other: '“Other” adds up the {{count}} smallest values.',
    omitted_one: '{{count}} row has no valid X value and isn’t drawn.',
    omitted_other: '{{count}} rows have no valid X value and aren’t drawn.',
  },
  summary: {
    bar: 'Bar chart.',
    line: 'Line chart.',
    pie: 'Pie chart.',
    points: '{{name}}. {{points}}.',
    extremes:
      '{{name}}, {{pointCount}} points from {{first}} to {{last}}. Lowest is {{lowest}}. Highest is {{highest}}.',
    onlyNulls: '{{name}} has no values.',
  },
} as const;
