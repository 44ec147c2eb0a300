import { greatest, rollup } from 'd3-array';
import type { Point, Rect, Size } from './geometry';
import type { Scene } from './scene';

export const MAX_SCALE = 2;
/** A diagram that needs a smaller scale to fit has that as its minimum. */
const DEFAULT_MIN_SCALE = 0.25;
const ZOOM_STEPS = [0.02, 0.05, 0.1, 0.15, 0.25, 0.4, 0.6, 0.8, 1, 1.25, 1.5];
/** A zoom button skips a step that is closer than this to the current scale. */
const MIN_STEP_RATIO = 1.05;
/** A diagram that fits only below this scale opens on one table instead. */
const MIN_OVERVIEW_SCALE = 0.35;
const HUB_SCALE = 0.8;
const PADDING = 32;
/** The height that the floating toolbar covers. */
const BOTTOM_INSET = 48;
/** How much of the diagram stays in view when it is panned away. */
const MIN_VISIBLE_LENGTH = 120;

/** Maps a diagram point to the viewport: `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

type Interval = [min: number, max: number];

export function toDiagramPoint(camera: Camera, point: Point): Point {
  'worklet';
  return {
    x: (point.x - camera.x) / camera.scale,
    y: (point.y - camera.y) / camera.scale,
  };
}

export function getVisibleRect(camera: Camera, viewport: Size): Rect {
  'worklet';
  return {
    x: -camera.x / camera.scale,
    y: -camera.y / camera.scale,
    width: viewport.width / camera.scale,
    height: viewport.height / camera.scale,
  };
}

/** Changes the scale and keeps the diagram still under `focus`, a viewport point. */
export function zoomCamera(
  camera: Camera,
  focus: Point,
  scale: number,
): Camera {
  'worklet';
  const { x, y } = toDiagramPoint(camera, focus);
  return { x: focus.x - x * scale, y: focus.y - y * scale, scale };
}

/** Returns the camera offsets at which part of `bounds` is in view. */
export function getPanLimits(
  bounds: Rect,
  viewport: Size,
  scale: number,
): { x: Interval; y: Interval } {
  'worklet';
  const margin = Math.min(
    MIN_VISIBLE_LENGTH,
    viewport.width / 2,
    viewport.height / 2,
  );
  return {
    x: [
      margin - (bounds.x + bounds.width) * scale,
      viewport.width - margin - bounds.x * scale,
    ],
    y: [
      margin - (bounds.y + bounds.height) * scale,
      viewport.height - margin - bounds.y * scale,
    ],
  };
}

/** Centres `rect`, or shows its top if it is taller than the viewport. */
export function centerCamera(
  rect: Rect,
  viewport: Size,
  scale: number,
): Camera {
  const left = (viewport.width - rect.width * scale) / 2;
  const top = (viewport.height - BOTTOM_INSET - rect.height * scale) / 2;
  return {
    x: Math.round(left - rect.x * scale),
    y: Math.round(Math.max(top, PADDING) - rect.y * scale),
    scale,
  };
}

/** Shows all of `bounds`, at 100% or less. */
export function fitCamera(bounds: Rect, viewport: Size): Camera {
  const width = Math.max(viewport.width - 2 * PADDING, 1);
  const height = Math.max(viewport.height - 2 * PADDING - BOTTOM_INSET, 1);
  const scale = Math.min(width / bounds.width, height / bounds.height, 1);
  return centerCamera(bounds, viewport, scale);
}

/** Shows the whole diagram if its names would be legible, and otherwise the table with the most relationships. */
export function getInitialCamera(scene: Scene, viewport: Size): Camera {
  const camera = fitCamera(scene.bounds, viewport);
  if (camera.scale >= MIN_OVERVIEW_SCALE) {
    return camera;
  }
  const lineCounts = rollup(
    scene.lines.flatMap(line => [line.parent.id, line.child.id]),
    ids => ids.length,
    id => id,
  );
  const hub = greatest(scene.frames, ({ id }) => lineCounts.get(id) ?? 0);
  const { bounds } = scene;
  const { x, y, scale } = centerCamera(hub ?? bounds, viewport, HUB_SCALE);
  // A hub at the top or left edge would leave half of the viewport empty.
  return {
    x: Math.min(x, PADDING - bounds.x * scale),
    y: Math.min(y, PADDING - bounds.y * scale),
    scale,
  };
}

export function getMinScale(bounds: Rect, viewport: Size): number {
  return Math.min(fitCamera(bounds, viewport).scale, DEFAULT_MIN_SCALE);
}

export function getLargerScale(scale: number): number {
  return ZOOM_STEPS.find(step => step > scale * MIN_STEP_RATIO) ?? MAX_SCALE;
}

export function getSmallerScale(scale: number, minScale: number): number {
  return Math.max(
    minScale,
    ...ZOOM_STEPS.filter(step => step < scale / MIN_STEP_RATIO),
  );
}
