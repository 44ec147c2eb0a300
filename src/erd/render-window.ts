import { getVisibleRect, type Camera } from './camera';
import type { Rect, Size } from './geometry';

const MIN_COLUMNS_SCALE = 0.55;
const MAX_SMALL_DIAGRAM_BOX_COUNT = 200;
/** The approximate size of a tile in the viewport. */
const TILE_SIZE = 128;

export type DetailLevel = 'outlines' | 'names' | 'columns' | 'magnified';

/** The part of the diagram whose boxes are mounted, and what they show. */
export interface RenderWindow extends Rect {
  detailLevel: DetailLevel;
}

/** Names stay until they are illegible, unless that would mount too many boxes at once. */
export function getMinNamesScale(boxCount: number): number {
  return boxCount <= MAX_SMALL_DIAGRAM_BOX_COUNT ? 0.12 : 0.25;
}

function getDetailLevel(scale: number, minNamesScale: number): DetailLevel {
  'worklet';
  if (scale < minNamesScale) {
    return 'outlines';
  }
  if (scale < MIN_COLUMNS_SCALE) {
    return 'names';
  }
  return scale > 1 ? 'magnified' : 'columns';
}

/** Covers the viewport and one more tile on each side, so it changes once per tile and not once per frame. */
export function getRenderWindow(
  camera: Camera,
  viewport: Size,
  minNamesScale: number,
): RenderWindow {
  'worklet';
  const { x, y, width, height } = getVisibleRect(camera, viewport);
  const tileSize = 2 ** Math.round(Math.log2(TILE_SIZE / camera.scale));
  return {
    x: (Math.floor(x / tileSize) - 1) * tileSize,
    y: (Math.floor(y / tileSize) - 1) * tileSize,
    width: (Math.ceil(width / tileSize) + 3) * tileSize,
    height: (Math.ceil(height / tileSize) + 3) * tileSize,
    detailLevel: getDetailLevel(camera.scale, minNamesScale),
  };
}
