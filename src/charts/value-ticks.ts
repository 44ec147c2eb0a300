import { nice, ticks } from 'd3-array';
import { isNotNil } from 'es-toolkit';
import type { Series } from './plot-data';

const UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Formats a round number, such as 120000 as "120K". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude >= 1e15 || (magnitude > 0 && magnitude < 1e-4)) {
    return Number(value.toPrecision(3)).toExponential().replace('+', '');
  }
  const unit = UNITS.find(({ size }) => magnitude >= size);
  const digits = Number((value / (unit?.size ?? 1)).toPrecision(3));
  return `${digits}${unit?.suffix ?? ''}`;
}

/** Returns about `count` ascending round numbers that span zero and every value of `series`. */
export function listValueTicks(series: Series[], count: number): number[] {
  const values = series.flatMap(item => item.values).filter(isNotNil);
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) {
    return [0, 1];
  }
  // Whole numbers get no fractional ticks.
  const tickCount = values.every(Number.isInteger)
    ? Math.min(count, max - min)
    : count;
  return ticks(...nice(min, max, tickCount), tickCount);
}
