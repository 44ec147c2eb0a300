import {
  BOX_GAP,
  COLUMN_PITCH,
  getFrame,
  listFrames,
  type Box,
  type Positions,
} from './box';
import type { Diagram, Relationship } from './diagram';
import { findFreePosition } from './free-position';
import { getBounds, type Point } from './geometry';
import { layOutDiagram } from './lay-out-diagram';

/** More new boxes than this read better as a layout of their own. */
const MAX_INSERTED_BOX_COUNT = 12;

/** Returns the position to the right of a parent of `box`, or to the left of a child. */
function findAdjacentPosition(
  box: Box,
  relationships: Relationship[],
  positions: Positions,
): Point | undefined {
  for (const { childId, parentId } of relationships) {
    const parent = childId === box.id && positions.get(parentId);
    if (parent) {
      return { x: parent.x + COLUMN_PITCH, y: parent.y };
    }
    const child = parentId === box.id && positions.get(childId);
    if (child) {
      return { x: child.x - COLUMN_PITCH, y: child.y };
    }
  }
  return undefined;
}

/**
 * Adds a position for each box that `savedPositions` lacks, and changes no other.
 * A new box goes beside a related one, or else beneath the diagram.
 */
export async function completePositions(
  { boxes, relationships }: Diagram,
  savedPositions: Positions,
  signal?: AbortSignal,
): Promise<Positions> {
  const positions = new Map(savedPositions);
  const newBoxes = boxes.filter(box => !positions.has(box.id));
  if (newBoxes.length <= MAX_INSERTED_BOX_COUNT) {
    for (const box of newBoxes) {
      const position = findAdjacentPosition(box, relationships, positions);
      if (position) {
        const frames = listFrames(boxes, positions);
        positions.set(
          box.id,
          findFreePosition(getFrame(box, position), frames),
        );
      }
    }
  }

  const frames = listFrames(boxes, positions);
  const bounds = frames.length > 0 ? getBounds(frames) : null;
  const origin = bounds
    ? { x: bounds.x, y: bounds.y + bounds.height + BOX_GAP }
    : { x: 0, y: 0 };
  const remainingPositions = await layOutDiagram(
    { boxes: newBoxes.filter(box => !positions.has(box.id)), relationships },
    signal,
  );
  for (const [id, { x, y }] of remainingPositions) {
    positions.set(id, { x: origin.x + x, y: origin.y + y });
  }
  return positions;
}
