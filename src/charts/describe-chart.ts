import { maxIndex, minIndex } from 'd3-array';
import { compact } from 'es-toolkit';
import type { QueryResult } from '../database/query';
import { t } from '../i18n';
import type { ChartData } from './chart-data';
import { formatDecimalText } from './decimal-text';
import { formatShare, type PieData } from './pie-data';
import type { PlotData, Series } from './plot-data';

/** A longer series is summarized by its extremes. */
const MAX_LISTED_POINT_COUNT = 12;

export function formatExactValue(text: string | null = null): string {
  return text === null ? t('grid.null') : formatDecimalText(text);
}

function describeSeries(series: Series, labels: string[]): string {
  const describePoint = (index: number): string =>
    `${labels[index]}: ${formatExactValue(series.texts[index])}`;
  const lowestIndex = minIndex(series.values, value => value);
  if (lowestIndex === -1) {
    return t('charts.summary.onlyNulls', { name: series.name });
  }
  if (labels.length <= MAX_LISTED_POINT_COUNT) {
    const points = labels.map((_, index) => describePoint(index)).join('; ');
    return t('charts.summary.points', { name: series.name, points });
  }
  return t('charts.summary.extremes', {
    name: series.name,
    pointCount: labels.length,
    first: labels[0] ?? '',
    last: labels.at(-1) ?? '',
    lowest: describePoint(lowestIndex),
    highest: describePoint(maxIndex(series.values, value => value)),
  });
}

/** Returns the text that a screen reader announces instead of the chart. */
export function describeChart(data: PlotData | PieData): string {
  const parts =
    data.type === 'pie'
      ? data.slices.map(
          ({ label, text, share }) =>
            `${label}: ${formatDecimalText(text)} (${formatShare(share)}).`,
        )
      : data.series.map(series => describeSeries(series, data.labels));
  return [t(`charts.summary.${data.type}`), ...parts].join(' ');
}

/** Returns a sentence for each way in which `data` shows less than the whole result. */
export function listChartNotes(data: ChartData, result: QueryResult): string[] {
  const rowCount = result.rows.length;
  const cappedNote = result.isCapped && t('charts.notes.capped', { rowCount });
  switch (data.type) {
    case 'invalid':
      return [];
    case 'number':
      return rowCount > 1 ? [t('charts.notes.firstRow')] : [];
    case 'pie':
      return compact([
        data.groupedRowCount > 0 &&
          t('charts.notes.grouped', { count: data.groupedRowCount }),
        result.isCapped && t('charts.notes.cappedPie', { rowCount }),
      ]);
    case 'bar':
    case 'line':
      return compact([
        cappedNote,
        data.omittedRowCount > 0 &&
          t('charts.notes.omitted', { count: data.omittedRowCount }),
      ]);
    default:
      return compact([cappedNote]);
  }
}
