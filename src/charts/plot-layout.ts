export interface PlotSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface AxisLabel {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'middle' | 'end';
  /** Turned 45° anticlockwise around (`x`, `y`). */
  isRotated?: boolean;
}

/** Offsets are in points from the chart's left or top edge. */
export interface PlotLayout {
  /** True if bars run from left to right, so points are spread vertically. */
  isHorizontal: boolean;
  area: { left: number; top: number; right: number; bottom: number };
  labels: AxisLabel[];
  valueTicks: number[];
  getValueOffset: (value: number) => number;
  /** Ascending, one per point. */
  pointOffsets: number[];
  /** The room for one point's bars. */
  bandSize: number;
}

/** The least space between a label and its neighbour or the plot area. */
export const LABEL_GAP = 8;

export function getLineHeight(fontSize: number): number {
  return fontSize * 1.3;
}
