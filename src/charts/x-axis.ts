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

interface XAxis {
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

export function getMaxLabelWidth(bandSize: number): number {
  return bandSize - LABEL_GAP / 2;
}

function spreadLabels(
  texts: string[],
  left: number,
  right: number,
): Omit<XAxis, 'height'> {
  const bandSize = (right - left) / texts.length;
  const labels = texts.map(
    (text, index): AxisLabel => ({
      text,
      x: left + bandSize * (index + 0.5),
      y: 0,
      anchor: 'middle',
    }),
  );
  return { bandSize, labels, pointOffsets: labels.map(label => label.x) };
}

/** Labels stay level unless rotating them shows more of their text. Rotated labels are thinned out to fit. */
export function layOutCategoryAxis(
  texts: string[],
  { left, right, height, fontSize }: AxisFrame,
): XAxis {
  const lineHeight = getLineHeight(fontSize);
  const truncateTexts = (maxWidth: number): string[] =>
    texts.map(text => truncateText(text, maxWidth, fontSize));
  const levelWidth = getMaxLabelWidth((right - left) / texts.length);
  const rotatedTexts = truncateTexts(height * MAX_ROTATED_SHARE * Math.SQRT2);
  const rotatedWidth = estimateMaxWidth(rotatedTexts, fontSize);
  if (rotatedWidth <= levelWidth) {
    return {
      ...spreadLabels(truncateTexts(levelWidth), left, right),
      height: lineHeight,
    };
  }

  // The first label extends to the left of its point and must stay inside the chart.
  const overhang =
    estimateMaxWidth(rotatedTexts.slice(0, 1), fontSize) / Math.SQRT2;
  const axis = spreadLabels(
    rotatedTexts,
    Math.max(left, overhang - levelWidth / 2),
    right,
  );
  const stride = Math.ceil((lineHeight * Math.SQRT2) / axis.bandSize);
  return {
    ...axis,
    labels: axis.labels
      .filter((_, index) => index % stride === 0)
      .map(label => ({
        ...label,
        text: truncateText(label.text, label.x * Math.SQRT2, fontSize),
        anchor: 'end',
        isRotated: true,
      })),
    height: rotatedWidth / Math.SQRT2 + lineHeight,
  };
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

/** Returns sets of tick positions, in order of preference. None is finer than the data. */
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
  const roundSets = range(MAX_TICK_COUNT, 1, -1).map(listRoundPositions);
  const halvedSets = roundSets.map(set =>
    set.filter((_, index) => index % 2 === 0),
  );
  return [
    uniq(positions),
    ...[...roundSets, ...halvedSets].filter(set => set.length > 2),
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

  function positionTick(tick: Tick): Tick & { x: number; halfWidth: number } {
    const texts = [tick.text, tick.caption ?? ''];
    const halfWidth = estimateMaxWidth(texts, fontSize) / 2;
    const x = clamp(getOffset(tick.position), halfWidth, width - halfWidth);
    return { ...tick, x, halfWidth };
  }

  const positionedTicks = listTickCandidates(axis)
    .filter(candidate => candidate.length * LABEL_GAP < width)
    .map(candidate => labelTicks(kind, candidate).map(positionTick))
    .find(candidate =>
      pairs(candidate).every(
        ([a, b]) => b.x - a.x >= a.halfWidth + b.halfWidth + LABEL_GAP,
      ),
    );
  const lineHeight = getLineHeight(fontSize);
  const labels = (positionedTicks ?? []).flatMap(({ text, caption, x }) =>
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
