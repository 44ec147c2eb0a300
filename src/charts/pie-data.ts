import { bisectRight, cumsum } from 'd3-array';
import { orderBy, sumBy } from 'es-toolkit';
import { t } from '../i18n';
import { getRowLabel, type ChartColumn } from './chart-columns';
import { sumDecimalTexts } from './decimal-text';

const MAX_SLICE_COUNT = 12;

export interface Slice {
  label: string;
  /** The exact value. */
  text: string;
  /** From 0 to 1. */
  share: number;
}

export interface PieData {
  type: 'pie';
  /** Largest first, then "Other" if `groupedRowCount` is above 0. */
  slices: Slice[];
  groupedRowCount: number;
}

/** Rows whose value is NULL or zero have no slice. */
export function buildPieData(
  xColumn: ChartColumn | undefined,
  yColumn: ChartColumn,
): PieData {
  const total = sumBy(yColumn.texts, Number);
  const allSlices = yColumn.texts.flatMap((text, rowIndex) =>
    text === null || Number(text) === 0
      ? []
      : {
          label: getRowLabel(xColumn, rowIndex),
          text,
          share: Number(text) / total,
        },
  );
  const slices = orderBy(allSlices, ['share'], ['desc']);
  const groupedSlices = slices.splice(MAX_SLICE_COUNT);
  if (groupedSlices.length > 0) {
    slices.push({
      label: t('charts.other'),
      text: sumDecimalTexts(groupedSlices.map(slice => slice.text)),
      share: sumBy(groupedSlices, slice => slice.share),
    });
  }
  return { type: 'pie', slices, groupedRowCount: groupedSlices.length };
}

/** Never rounds a part of the pie to 0% or 100%. */
export function formatShare(share: number): string {
  if (share < 0.01) {
    return '<1%';
  }
  return share > 0.99 && share < 1 ? '>99%' : `${Math.round(share * 100)}%`;
}

/** `x` and `y` are relative to the centre. Slices run clockwise from the top. */
export function findSliceIndex(slices: Slice[], x: number, y: number): number {
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return bisectRight(
    cumsum(slices, slice => slice.share),
    turn,
  );
}
