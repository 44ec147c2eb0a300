import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import type { PlotData } from './plot-data';
import {
  getLineHeight,
  LABEL_GAP,
  type AxisLabel,
  type PlotLayout,
  type PlotSize,
} from './plot-layout';
import {
  estimateMaxWidth,
  estimateTextWidth,
  truncateText,
} from './text-width';
import { formatCompactNumber, listValueTicks } from './value-ticks';
import {
  getMaxLabelWidth,
  layOutCategoryAxis,
  layOutContinuousAxis,
} from './x-axis';

/** The share of the chart's width that the labels of horizontal bars may take. */
const MAX_LABEL_SHARE = 0.42;
const MIN_HORIZONTAL_BAR_SIZE = 7;

function createValueScale(
  ticks: number[],
  offsets: [number, number],
): PlotLayout['getValueOffset'] {
  return scaleLinear([Math.min(...ticks), Math.max(...ticks)], offsets);
}

function layOutVertically(data: PlotData, size: PlotSize): PlotLayout {
  const { width, height, fontSize } = size;
  const tickCount = clamp(Math.floor(height / (fontSize * 4.5)), 2, 5);
  const valueTicks = listValueTicks(data.series, tickCount);
  const left =
    estimateMaxWidth(valueTicks.map(formatCompactNumber), fontSize) + LABEL_GAP;
  const frame = { ...size, left, right: width };
  const xAxis = data.axis
    ? layOutContinuousAxis(data.axis, data.type === 'bar', frame)
    : layOutCategoryAxis(data.labels, frame);
  const top = fontSize;
  const bottom = height - xAxis.height - LABEL_GAP;
  const getValueOffset = createValueScale(valueTicks, [bottom, top]);
  const firstLineY = bottom + LABEL_GAP + getLineHeight(fontSize) / 2;
  return {
    isHorizontal: false,
    area: { left, top, right: width, bottom },
    labels: [
      ...valueTicks.map(
        (tick): AxisLabel => ({
          text: formatCompactNumber(tick),
          x: left - LABEL_GAP,
          y: getValueOffset(tick),
          anchor: 'end',
        }),
      ),
      ...xAxis.labels.map(label => ({ ...label, y: firstLineY + label.y })),
    ],
    valueTicks,
    getValueOffset,
    pointOffsets: xAxis.pointOffsets,
    bandSize: xAxis.bandSize,
  };
}

function layOutHorizontally(data: PlotData, size: PlotSize): PlotLayout {
  const { width, height, fontSize } = size;
  const lineHeight = getLineHeight(fontSize);
  const texts = data.labels.map(label =>
    truncateText(label, width * MAX_LABEL_SHARE, fontSize),
  );
  const valueTicks = listValueTicks(data.series, 4);
  const tickWidth = estimateMaxWidth(
    valueTicks.map(formatCompactNumber),
    fontSize,
  );
  const left = Math.max(
    estimateMaxWidth(texts, fontSize) + LABEL_GAP,
    tickWidth / 2,
  );
  const right = width - tickWidth / 2;
  const bottom = height - lineHeight - LABEL_GAP;
  const bandSize = bottom / texts.length;
  const getPointOffset = (index: number): number => bandSize * (index + 0.5);
  const getValueOffset = createValueScale(valueTicks, [left, right]);
  const tickSpacing = (right - left) / (valueTicks.length - 1);
  const stride = Math.ceil((tickWidth + LABEL_GAP) / tickSpacing);
  const labelledTicks = valueTicks.filter(
    (_, index) => (index - valueTicks.indexOf(0)) % stride === 0,
  );
  return {
    isHorizontal: true,
    area: { left, top: 0, right, bottom },
    labels: [
      ...labelledTicks.map(
        (tick): AxisLabel => ({
          text: formatCompactNumber(tick),
          x: getValueOffset(tick),
          y: height - lineHeight / 2,
          anchor: 'middle',
        }),
      ),
      ...texts.map(
        (text, index): AxisLabel => ({
          text,
          x: left - LABEL_GAP,
          y: getPointOffset(index),
          anchor: 'end',
        }),
      ),
    ],
    valueTicks,
    getValueOffset,
    pointOffsets: texts.map((_, index) => getPointOffset(index)),
    bandSize,
  };
}

/** Bars turn horizontal if their labels do not fit side by side and there is room for every bar. */
export function layOutPlot(data: PlotData, size: PlotSize): PlotLayout {
  const vertical = layOutVertically(data, size);
  const isTooWide = (label: string): boolean =>
    estimateTextWidth(label, size.fontSize) >
    getMaxLabelWidth(vertical.bandSize);
  if (data.type === 'line' || data.axis || !data.labels.some(isTooWide)) {
    return vertical;
  }
  const horizontal = layOutHorizontally(data, size);
  const minBandSize = Math.max(
    getLineHeight(size.fontSize),
    data.series.length * MIN_HORIZONTAL_BAR_SIZE,
  );
  return horizontal.bandSize >= minBandSize ? horizontal : vertical;
}
