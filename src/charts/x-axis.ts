import { pairs, ticks } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { utcTicks } from 'd3-time';
import { clamp, range, uniq } from 'es-toolkit';
import type { ContinuousAxis } from './plot-data';
import {
  getLineHeight,
  LABEL_GAP,
  type AxisLabel,
  type PlotSize,
} from './plot-layout';
import { estimateMaxWidth, truncateText } from './text-width';
import { findPrecision, formatTimeTick, isOnBoundary } from './time-values';

const MAX_TICK_COUNT = 12;
const LINE_INSET = 10;
/** The share of the chart's height that rotated labels may take. */
const MAX_ROTATED_SHARE = 0.3;

export interface XAxis {
  pointOffsets: number[];
  bandSize: number;
  /** `y` is relative to the first line of labels. */
  labels: AxisLabel[];
  height: number;
}

/** The chart's size and the horizontal edges of its plot area. */
type AxisFrame = PlotSize & { left: number; right: number };

interface Tick {
  position: number;
  text: string;
  caption?: string;
}

/** Labels are level if all of them fit. Otherwise they are rotated, shortened and thinned out. */
export function layOutCategoryAxis(
  texts: string[],
  { left, right, height, fontSize }: AxisFrame,
): XAxis {
  const lineHeight = getLineHeight(fontSize);
  const bandSize = (right - left) / texts.length;
  const points = texts.map((text, index) => ({
    text,
    x: left + bandSize * (index + 0.5),
    y: 0,
  }));
  const axis = { bandSize, pointOffsets: points.map(point => point.x) };
  const isLevel = texts.every(
    text => truncateText(text, bandSize - LABEL_GAP / 2, fontSize) === text,
  );
  if (isLevel) {
    return {
      ...axis,
      labels: points.map(point => ({ ...point, anchor: 'middle' })),
      height: lineHeight,
    };
  }

  const stride = Math.ceil((fontSize * 1.1 * Math.SQRT2) / bandSize);
  const labels = points
    .filter((_, index) => index % stride === 0)
    .map((point): AxisLabel => {
      const room = Math.min(height * MAX_ROTATED_SHARE, point.x - fontSize / 2);
      const text = truncateText(point.text, room * Math.SQRT2, fontSize);
      return { ...point, text, anchor: 'end', isRotated: true };
    });
  const maxWidth = estimateMaxWidth(
    labels.map(label => label.text),
    fontSize,
  );
  return { ...axis, labels, height: maxWidth / Math.SQRT2 + lineHeight };
}

function labelTicks(kind: ContinuousAxis['kind'], positions: number[]): Tick[] {
  if (kind === 'number') {
    return positions.map(position => ({ position, text: String(position) }));
  }
  const precision = findPrecision(positions);
  return positions
    .map(position => ({ position, ...formatTimeTick(position, precision) }))
    .map((tick, index, allTicks) =>
      tick.caption === allTicks[index - 1]?.caption
        ? { ...tick, caption: undefined }
        : tick,
    );
}

/** Returns sets of tick positions, densest first. None is finer than the data. */
function listTickCandidates({ kind, positions }: ContinuousAxis): number[][] {
  const first = Math.min(...positions);
  const last = Math.max(...positions);
  const precision = findPrecision(positions);
  const hasFractions = !positions.every(Number.isInteger);
  const listRoundPositions = (count: number): number[] =>
    kind === 'time'
      ? utcTicks(new Date(first), new Date(last), count)
          .map(Number)
          .filter(time => isOnBoundary(time, precision))
      : ticks(first, last, count).filter(
          tick => hasFractions || Number.isInteger(tick),
        );
  return [
    uniq(positions),
    ...range(MAX_TICK_COUNT, 1, -1)
      .map(listRoundPositions)
      .filter(candidate => candidate.length > 1),
    [first, last],
    [first],
  ];
}

/** Labels every point if those labels fit, and otherwise the densest round positions that do. */
export function layOutContinuousAxis(
  axis: ContinuousAxis,
  hasBars: boolean,
  { left, right, width, fontSize }: AxisFrame,
): XAxis {
  const { kind, positions } = axis;
  const first = Math.min(...positions);
  const last = Math.max(...positions);
  const minStep = Math.min(...pairs(uniq(positions), (a, b) => b - a));
  const bandSize = (right - left) / ((last - first) / minStep + 1);
  const inset = Math.max(hasBars ? bandSize / 2 : 0, LINE_INSET);
  const getOffset = scaleLinear([first, last], [left + inset, right - inset]);

  function placeTick(tick: Tick): Tick & { x: number; halfWidth: number } {
    const texts = [tick.text, tick.caption ?? ''];
    const halfWidth = estimateMaxWidth(texts, fontSize) / 2;
    const x = clamp(getOffset(tick.position), halfWidth, width - halfWidth);
    return { ...tick, x, halfWidth };
  }

  const placedTicks = listTickCandidates(axis)
    .filter(candidate => candidate.length * LABEL_GAP < width)
    .map(candidate => labelTicks(kind, candidate).map(placeTick))
    .find(candidate =>
      pairs(candidate).every(
        ([a, b]) => b.x - a.x >= a.halfWidth + b.halfWidth + LABEL_GAP,
      ),
    );
  const lineHeight = getLineHeight(fontSize);
  const labels = (placedTicks ?? []).flatMap(({ text, caption, x }) =>
    (caption ? [text, caption] : [text]).map(
      (line, lineIndex): AxisLabel => ({
        text: line,
        x,
        y: lineIndex * lineHeight,
        anchor: 'middle',
      }),
    ),
  );
  return {
    pointOffsets: positions.map(getOffset),
    bandSize,
    labels,
    height: Math.max(0, ...labels.map(label => label.y)) + lineHeight,
  };
}
