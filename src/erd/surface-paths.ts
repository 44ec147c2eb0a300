import type { Frame } from './box';
import { getVisibleRect, type Camera } from './camera';
import { expandRect, isIntersecting, joinRects, type Size } from './geometry';
import { buildLinePath, MAX_LOOP_WIDTH, roundCoordinate } from './line-path';
import type { Line } from './scene';

/** These limits bound the work of one frame. A passing line has neither of its boxes in view. */
const MAX_LINE_COUNT = 800;
const MAX_PASSING_LINE_COUNT = 12;
/** A line that spans more than this is drawn faintly, so that it does not obscure nearby relationships. */
const MAX_SHORT_LINE_SPAN = 1200;
const MIN_DOT_SPACING = 20;

/** Outlines are inset by this radius, and get their round corners from a stroke twice as wide. */
export const BOX_RADIUS = 12;

interface LinePaths {
  short: string;
  long: string;
  highlighted: string;
}

interface SurfaceState {
  camera: Camera;
  viewport: Size;
  /** Replaces the frame that has the same id. */
  draggedFrame: Frame | null;
}

export function getCurrentFrame(
  frame: Frame,
  draggedFrame: Frame | null,
): Frame {
  'worklet';
  return draggedFrame?.id === frame.id ? draggedFrame : frame;
}

/** Returns path data for the lines in view. Past a limit, the first of `lines` are kept. */
export function buildLinePaths(
  lines: Line[],
  highlightedId: string | null,
  { camera, viewport, draggedFrame }: SurfaceState,
): LinePaths {
  'worklet';
  const area = expandRect(getVisibleRect(camera, viewport), MAX_LOOP_WIDTH);
  const paths = { short: '', long: '', highlighted: '' };
  const remainingCounts = {
    highlighted: MAX_LINE_COUNT,
    attached: MAX_LINE_COUNT,
    passing: MAX_PASSING_LINE_COUNT,
  };
  for (const line of lines) {
    const child = getCurrentFrame(line.child, draggedFrame);
    const parent = getCurrentFrame(line.parent, draggedFrame);
    let group: keyof typeof remainingCounts = 'passing';
    if (child.id === highlightedId || parent.id === highlightedId) {
      group = 'highlighted';
    } else if (isIntersecting(child, area) || isIntersecting(parent, area)) {
      group = 'attached';
    }
    if (remainingCounts[group] === 0) {
      continue;
    }
    const bounds = joinRects(child, parent);
    if (isIntersecting(bounds, area)) {
      remainingCounts[group] -= 1;
      const path = buildLinePath({ ...line, child, parent }, camera);
      if (group === 'highlighted') {
        paths.highlighted += path;
      } else if (Math.max(bounds.width, bounds.height) > MAX_SHORT_LINE_SPAN) {
        paths.long += path;
      } else {
        paths.short += path;
      }
    }
  }
  return paths;
}

/** Returns path data with a rectangle for each box in view. */
export function buildOutlinesPath(
  frames: Frame[],
  { camera, viewport, draggedFrame }: SurfaceState,
): string {
  'worklet';
  const area = getVisibleRect(camera, viewport);
  const paths: string[] = [];
  for (const savedFrame of frames) {
    const frame = getCurrentFrame(savedFrame, draggedFrame);
    if (isIntersecting(frame, area)) {
      const rect = expandRect(frame, -BOX_RADIUS);
      const x = roundCoordinate(rect.x * camera.scale + camera.x);
      const y = roundCoordinate(rect.y * camera.scale + camera.y);
      const width = roundCoordinate(rect.width * camera.scale);
      const height = roundCoordinate(rect.height * camera.scale);
      paths.push(`M${x} ${y}h${width}v${height}h${-width}z`);
    }
  }
  return paths.join('');
}

/** Returns path data for the background's dots. Their spacing doubles or halves to stay legible at any scale. */
export function buildDotsPath(camera: Camera, viewport: Size): string {
  'worklet';
  const spacing =
    (MIN_DOT_SPACING * camera.scale) / 2 ** Math.floor(Math.log2(camera.scale));
  const left = roundCoordinate((camera.x % spacing) - spacing);
  // Round caps turn each 0.1-point segment into a dot.
  const row = `h0.1m${(spacing - 0.1).toFixed(3)} 0`.repeat(
    Math.ceil(viewport.width / spacing) + 2,
  );
  let path = '';
  for (let y = camera.y % spacing; y < viewport.height; y += spacing) {
    path += `M${left} ${roundCoordinate(y)}${row}`;
  }
  return path;
}
