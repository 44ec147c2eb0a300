import { pairs } from 'd3-array';
import { groupBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { buildResult } from '../../test/fakes/fake-db-driver';
import { buildChartData } from './chart-data';
import { layOutPlot } from './lay-out-plot';
import { buildBarPath, buildLinePaths } from './plot-paths';
import { estimateTextWidth, truncateText } from './text-width';
import { formatCompactNumber } from './value-ticks';

const FONT_SIZE = 11;
const HEIGHT = 216;

function layOutRows(chartType, rows, { width = 560, xKind = 'text' } = {}) {
  const result = buildResult({ x: xKind, y: 'number' }, rows);
  const data = buildChartData(result, {
    chartType,
    xColumn: 'x',
    yColumns: ['y'],
  });
  return layOutPlot(data, { width, height: HEIGHT, fontSize: FONT_SIZE });
}

function layOutValues(chartType, values) {
  return layOutRows(
    chartType,
    values.map(value => ['A', value?.toString() ?? null]),
  );
}

function layOutLabels(chartType, labels, options) {
  return layOutRows(
    chartType,
    labels.map(label => [label, '1']),
    options,
  );
}

function getXAxisText({ labels }) {
  return labels
    .filter(label => label.anchor === 'middle')
    .map(label => label.text)
    .join('|');
}

describe('value axis', () => {
  it.each([
    [[101000, 112480], '0 20K 40K 60K 80K 100K 120K'],
    [[-7, -3], '-8 -6 -4 -2 0'],
    [[-1200, 900], '-1.5K -1K -500 0 500 1K'],
    [[0.1, 0.3], '0 0.1 0.2 0.3'],
    [[1, 2], '0 1 2'],
    [[0, 0], '0 1'],
    [[2.9e9], '0 1B 2B 3B'],
    [[3e-7], '0 1e-7 2e-7 3e-7'],
  ])('spans zero and %j with round ticks', (values, expected) => {
    const { valueTicks } = layOutValues('bar', values);

    expect(valueTicks.map(formatCompactNumber).join(' ')).toBe(expected);
  });

  it('keeps every value inside the plot area', () => {
    const decimals = fc
      .tuple(fc.integer(), fc.integer({ min: -30, max: 55 }))
      .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
    const valueLists = fc.array(
      fc.oneof(decimals, fc.integer({ min: -3, max: 3 })),
      { minLength: 1 },
    );

    fc.assert(
      fc.property(valueLists, values => {
        const { area, getValueOffset } = layOutValues('line', values);
        return values
          .map(getValueOffset)
          .every(y => y > area.top - 0.01 && y < area.bottom + 0.01);
      }),
    );
  });
});

describe('X axis', () => {
  it.each([
    [['2026-11-01', '2026-12-01', '2027-01-01'], 'Nov|2026|Dec|Jan|2027'],
    [['2026-03-29 01:30:00', '2026-03-29 02:30:00'], '01:30|Mar 29|02:30'],
    [['2026-10-25'], 'Oct 25|2026'],
    [['2025-01-01', '2026-01-01'], '2025|2026'],
  ])('labels %j without a time-zone shift', (dates, expected) => {
    expect(getXAxisText(layOutLabels('line', dates))).toBe(expected);
  });

  it('spaces dates by the time between them', () => {
    const [first, second, third] = layOutLabels('bar', [
      '2026-01-01',
      '2026-01-02',
      '2026-01-05',
    ]).pointOffsets;

    expect(third - second).toBeCloseTo(3 * (second - first));
  });

  it('writes years in full', () => {
    expect(
      getXAxisText(layOutLabels('line', ['2025', '2026'], { xKind: 'number' })),
    ).toBe('2025|2026');
  });

  it('turns a few bars with long labels horizontal', () => {
    const labels = range(5).map(index => `Copper Kettle Espresso Bar ${index}`);

    expect(layOutLabels('bar', labels).isHorizontal).toBe(true);
  });

  it('leaves a line of text between the rotated labels of 500 categories', () => {
    const layout = layOutLabels(
      'bar',
      range(500).map(index => `Customer ${index}`),
    );
    const gaps = pairs(
      layout.labels.filter(label => label.isRotated),
      (a, b) => (b.x - a.x) / Math.SQRT2,
    );

    expect(gaps.length).toBeGreaterThan(10);
    expect(Math.min(...gaps)).toBeGreaterThan(FONT_SIZE);
  });

  it('never overlaps or clips level labels', () => {
    const dates = fc
      .date({
        min: new Date('1990-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
      })
      .map(date => date.toISOString().slice(0, 19));
    const labelLists = fc.oneof(
      ...[fc.string({ maxLength: 60 }), dates].map(item =>
        fc.array(item, { minLength: 1, maxLength: 40 }),
      ),
    );

    fc.assert(
      fc.property(
        fc.constantFrom('bar', 'line'),
        labelLists,
        fc.integer({ min: 220, max: 1000 }),
        (chartType, texts, width) => {
          const labels = layOutLabels(chartType, texts, {
            width,
          }).labels.filter(label => label.anchor === 'middle');
          return Object.values(groupBy(labels, label => label.y)).every(
            line => {
              const edges = line.flatMap(({ text, x }) => {
                const halfWidth = estimateTextWidth(text, FONT_SIZE) / 2;
                return [x - halfWidth, x + halfWidth];
              });
              return pairs([0, ...edges, width]).every(
                ([a, b]) => a < b + 0.01,
              );
            },
          );
        },
      ),
    );
  });

  it('shortens a label between characters', () => {
    expect(truncateText('😀😀😀😀😀', 40, 10)).toBe('😀😀…');
  });
});

describe('paths', () => {
  it('starts positive and negative bars at zero, and draws none for NULL', () => {
    const values = [5, null, -5];
    const layout = layOutValues('bar', values);

    const starts = [
      ...buildBarPath(layout, values, 0, 1).matchAll(/M[\d.]+,([\d.]+)/g),
    ];

    const zeroOffset = layout.getValueOffset(0).toFixed(2);
    expect(starts.map(match => match[1])).toEqual([zeroOffset, zeroOffset]);
  });

  it('breaks a line at NULL', () => {
    const values = [1, 2, null, 3, 4];

    const { linePath } = buildLinePaths(layOutValues('line', values), values);

    expect(linePath.match(/[ML]/g).join('')).toBe('MLML');
  });

  it('draws a dot only for a point without neighbours', () => {
    const values = [1, 2, null, 3, null];

    const { dotPath } = buildLinePaths(layOutValues('line', values), values);

    expect(dotPath.match(/M/g)).toHaveLength(1);
  });
});
