import type { RowKey } from './table-row';

export const PAGE_SIZE = 50;

export interface PageCursor {
  direction: 'next' | 'previous';
  /** The primary key of the nearest row on the adjacent page. */
  key: RowKey;
}

/** `index` counts pages from `origin`. Counting from the end reaches the last page without a row count. */
export type PagePosition = { index: number; cursor?: PageCursor } & (
  | { origin: 'start' }
  | { origin: 'end'; lastPageSize: number }
);

export const FIRST_PAGE: PagePosition = { origin: 'start', index: 0 };
export const LAST_PAGE: PagePosition = {
  origin: 'end',
  index: 0,
  lastPageSize: PAGE_SIZE,
};

export interface PageRange {
  /** True if the rows are read in the opposite of their displayed order. */
  isReversed: boolean;
  offset: number;
  size: number;
}

export function countPages(rowCount: number): number {
  return Math.max(1, Math.ceil(rowCount / PAGE_SIZE));
}

/** Moves a page counted from the end onto the boundaries of the pages counted from the start. */
export function alignPosition(
  position: PagePosition,
  rowCount: number | undefined,
): PagePosition {
  if (position.origin === 'start' || rowCount === undefined) {
    return position;
  }
  const lastPageSize = rowCount % PAGE_SIZE || PAGE_SIZE;
  return lastPageSize === position.lastPageSize
    ? position
    : { origin: 'end', index: position.index, lastPageSize };
}

/** Without `key`, the adjacent page is read by its offset. */
export function getAdjacentPosition(
  position: PagePosition,
  direction: PageCursor['direction'],
  key?: RowKey,
): PagePosition {
  const isAwayFromOrigin =
    (direction === 'next') === (position.origin === 'start');
  const index = Math.max(0, position.index + (isAwayFromOrigin ? 1 : -1));
  return {
    ...position,
    index,
    cursor: key && index > 0 ? { direction, key } : undefined,
  };
}

export function getPageRange(position: PagePosition): PageRange {
  const { index, cursor } = position;
  if (cursor) {
    return {
      isReversed: cursor.direction === 'previous',
      offset: 0,
      size: PAGE_SIZE,
    };
  }
  if (position.origin === 'start') {
    return { isReversed: false, offset: index * PAGE_SIZE, size: PAGE_SIZE };
  }
  return index === 0
    ? { isReversed: true, offset: 0, size: position.lastPageSize }
    : {
        isReversed: true,
        offset: position.lastPageSize + (index - 1) * PAGE_SIZE,
        size: PAGE_SIZE,
      };
}

/** Returns the page's index from the start, which for a page counted from the end needs `rowCount`. */
export function getPageIndex(
  { origin, index }: PagePosition,
  rowCount: number | undefined,
): number | undefined {
  if (origin === 'start') {
    return index;
  }
  return rowCount === undefined
    ? undefined
    : Math.max(0, countPages(rowCount) - 1 - index);
}
