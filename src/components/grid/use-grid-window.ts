import { useMemo, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import type { Cell } from '../../tables/cell';
import type { GridColumn } from './grid-column';
import {
  fitColumnWidths,
  getColumnWindow,
  getContentWidth,
  getRowHeight,
  measureColumnWidths,
  type ColumnWindow,
} from './grid-layout';

/** Offsets are rounded to this many points, so that most scroll events cause no render. */
const SCROLL_STEP = 120;
/** Content within this many points of the viewport is mounted ahead of scrolling. */
const OVERSCAN = 300;

interface Options {
  columns: GridColumn[];
  rows: Cell[][];
  isSortable: boolean;
  maxVisibleRowCount?: number;
}

interface GridWindow {
  rowHeight: number;
  viewportWidth: number;
  viewportHeight: number;
  contentWidth: number;
  contentHeight: number;
  /** The body's height before it is stretched, if `maxVisibleRowCount` is set. */
  baseHeight: number | undefined;
  startRowIndex: number;
  endRowIndex: number;
  columnWindow: ColumnWindow;
  handleLayout: (event: LayoutChangeEvent) => void;
  setScrollX: (offset: number) => void;
  setScrollY: (offset: number) => void;
}

function roundOffset(offset: number): number {
  return Math.round(offset / SCROLL_STEP) * SCROLL_STEP;
}

/** `offset` can lie beyond content that has just shrunk. */
function getMountedSpan(
  offset: number,
  viewportSize: number,
  contentSize: number,
): [number, number] {
  const start = Math.max(0, Math.min(offset, contentSize - viewportSize));
  return [Math.max(0, start - OVERSCAN), start + viewportSize + OVERSCAN];
}

/** Tracks which rows and columns of a grid are in or near its viewport. */
export function useGridWindow({
  columns,
  rows,
  isSortable,
  maxVisibleRowCount,
}: Options): GridWindow {
  const { width, height, fontScale } = useWindowDimensions();
  const rowHeight = getRowHeight(fontScale);
  const contentHeight = rows.length * rowHeight;
  const baseHeight =
    maxVisibleRowCount === undefined
      ? undefined
      : Math.min(contentHeight, maxVisibleRowCount * rowHeight);

  const [measuredViewport, setViewport] = useState<LayoutRectangle>();
  const viewport = measuredViewport ?? { width, height: baseHeight ?? height };
  const [offsetX, setOffsetX] = useState(0);
  const [offsetY, setOffsetY] = useState(0);

  const naturalWidths = useMemo(
    () => measureColumnWidths(columns, rows, { fontScale, isSortable }),
    [columns, rows, fontScale, isSortable],
  );
  const widths = useMemo(
    () => fitColumnWidths(columns, naturalWidths, viewport.width),
    [columns, naturalWidths, viewport.width],
  );
  const contentWidth = getContentWidth(widths);
  const [left, right] = getMountedSpan(offsetX, viewport.width, contentWidth);
  const columnWindow = useMemo(
    () => getColumnWindow(columns, widths, left, right),
    [columns, widths, left, right],
  );

  const [top, bottom] = getMountedSpan(offsetY, viewport.height, contentHeight);

  return {
    rowHeight,
    viewportWidth: viewport.width,
    viewportHeight: viewport.height,
    contentWidth,
    contentHeight,
    baseHeight,
    startRowIndex: Math.floor(top / rowHeight),
    endRowIndex: Math.ceil(bottom / rowHeight),
    columnWindow,
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports an empty layout.
      if (layout.width > 0) {
        setViewport(layout);
      }
    },
    setScrollX: offset => setOffsetX(roundOffset(offset)),
    setScrollY: offset => setOffsetY(roundOffset(offset)),
  };
}
