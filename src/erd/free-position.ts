import { minBy } from 'es-toolkit';
import { BOX_GAP, type Frame } from './box';
import { expandRect, isIntersecting, type Point, type Rect } from './geometry';

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const STEP_LENGTH = 40;
const STEPS: Record<Direction, Point> = {
  left: { x: -STEP_LENGTH, y: 0 },
  up: { x: 0, y: -STEP_LENGTH },
  down: { x: 0, y: STEP_LENGTH },
  right: { x: STEP_LENGTH, y: 0 },
};
/** A box that is closer than this to another collides with it. */
const COLLISION_MARGIN = 8;

function movePast(rect: Rect, obstacle: Rect, direction: Direction): Rect {
  switch (direction) {
    case 'left':
      return { ...rect, x: obstacle.x - rect.width - BOX_GAP };
    case 'up':
      return { ...rect, y: obstacle.y - rect.height - BOX_GAP };
    case 'down':
      return { ...rect, y: obstacle.y + obstacle.height + BOX_GAP };
    case 'right':
      return { ...rect, x: obstacle.x + obstacle.width + BOX_GAP };
  }
}

function moveUntilFree(
  frame: Frame,
  frames: Frame[],
  direction: Direction,
): Point {
  let rect: Rect = frame;
  while (true) {
    const area = expandRect(rect, COLLISION_MARGIN);
    const obstacle = frames.find(
      other => other.id !== frame.id && isIntersecting(area, other),
    );
    if (!obstacle) {
      return { x: rect.x, y: rect.y };
    }
    rect = movePast(rect, obstacle, direction);
  }
}

/** Returns the position of `frame` or, if it collides with one of `frames`, the nearest free one in a straight line. */
export function findFreePosition(frame: Frame, frames: Frame[]): Point {
  const candidates = DIRECTIONS.map(direction =>
    moveUntilFree(frame, frames, direction),
  );
  return (
    minBy(candidates, ({ x, y }) => Math.hypot(x - frame.x, y - frame.y)) ??
    frame
  );
}

/** Returns the position one step from `frame`, or beyond the boxes that are in the way. */
export function findNextPosition(
  frame: Frame,
  frames: Frame[],
  direction: Direction,
): Point {
  const step = STEPS[direction];
  return moveUntilFree(
    { ...frame, x: frame.x + step.x, y: frame.y + step.y },
    frames,
    direction,
  );
}
