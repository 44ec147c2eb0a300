import { area, line } from 'd3-shape';
import { isNotNil } from 'es-toolkit';
import type { Series } from './plot-data';
import type { PlotLayout } from './plot-layout';

const BAND_FILL_RATIO = 0.72;
const MAX_BAR_SIZE = 44;
const BAR_RADIUS = 4;
const DOT_RADIUS = 3.5;

type Values = Series['values'];

/** Returns one path with every bar of a series, so 500 bars need one native view. */
export function buildBarPath(
  layout: PlotLayout,
  values: Values,
  seriesIndex: number,
  seriesCount: number,
): string {
  const slotSize = Math.min(
    (layout.bandSize * BAND_FILL_RATIO) / seriesCount,
    MAX_BAR_SIZE,
  );
  const barSize = Math.max(slotSize * 0.92, 0.75);
  const base = layout.getValueOffset(0);
  const formatPoint = (pointOffset: number, valueOffset: number): string =>
    layout.isHorizontal
      ? `${valueOffset.toFixed(2)},${pointOffset.toFixed(2)}`
      : `${pointOffset.toFixed(2)},${valueOffset.toFixed(2)}`;

  function buildBar(pointOffset: number, value: number): string {
    const slotOffset = (seriesIndex - (seriesCount - 1) / 2) * slotSize;
    const start = pointOffset + slotOffset - barSize / 2;
    const end = start + barSize;
    const direction = Math.sign(layout.isHorizontal ? value : -value);
    // The smallest value stays distinguishable from zero.
    const length = Math.max(Math.abs(layout.getValueOffset(value) - base), 1);
    const radius = Math.min(BAR_RADIUS, barSize / 4, length);
    const tip = base + direction * length;
    const cornerStart = tip - direction * radius;
    return [
      `M${formatPoint(start, base)}`,
      `L${formatPoint(start, cornerStart)}`,
      `Q${formatPoint(start, tip)} ${formatPoint(start + radius, tip)}`,
      `L${formatPoint(end - radius, tip)}`,
      `Q${formatPoint(end, tip)} ${formatPoint(end, cornerStart)}`,
      `L${formatPoint(end, base)}Z`,
    ].join('');
  }

  return layout.pointOffsets
    .map((offset, index) => {
      const value = values[index];
      return value ? buildBar(offset, value) : '';
    })
    .join('');
}

function buildDot(x: number, y: number): string {
  const arc = `a${DOT_RADIUS},${DOT_RADIUS} 0 1 0`;
  const diameter = DOT_RADIUS * 2;
  return `M${x - DOT_RADIUS},${y}${arc} ${diameter},0${arc} ${-diameter},0Z`;
}

/** NULL breaks the line. A point with no neighbour would be invisible, so it gets a dot. */
export function buildLinePaths(
  { pointOffsets, getValueOffset }: PlotLayout,
  values: Values,
): { linePath: string; areaPath: string; dotPath: string } {
  const getX = (_: unknown, index: number): number => pointOffsets[index] ?? 0;
  const getY = (value: number | null): number => getValueOffset(value ?? 0);
  const hasValue = (index: number): boolean => isNotNil(values[index]);
  return {
    linePath: line(getX, getY).defined(isNotNil)(values) ?? '',
    areaPath: area(getX, getY(0), getY).defined(isNotNil)(values) ?? '',
    dotPath: values
      .map((value, index) =>
        hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1)
          ? buildDot(getX(value, index), getY(value))
          : '',
      )
      .join(''),
  };
}
