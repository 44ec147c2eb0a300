export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Rectangles that only share an edge do not intersect. */
export function isIntersecting(first: Rect, second: Rect): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function expandRect(rect: Rect, margin: number): Rect {
  'worklet';
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

/** Returns the smallest rectangle that contains both. */
export function joinRects(first: Rect, second: Rect): Rect {
  'worklet';
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

/** `rects` must not be empty. */
export function getBounds(rects: Rect[]): Rect {
  return rects.reduce(joinRects);
}
