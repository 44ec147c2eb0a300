import { groupBy, last, sortBy, uniqBy } from 'es-toolkit';
import {
  getFrame,
  getRowOffset,
  limitHeight,
  listFrames,
  ROW_HEIGHT,
  type Box,
  type Frame,
  type Positions,
} from './box';
import type { Diagram, Relationship } from './diagram';
import { getBounds, isIntersecting, type Rect } from './geometry';
import { getMinNamesScale } from './render-window';

interface PositionedBox {
  box: Box;
  frame: Frame;
}

export interface Line
  extends Pick<Relationship, 'isOneToOne' | 'isOptional' | 'keyIndex'> {
  child: Frame;
  parent: Frame;
  /** Distances from the top of each frame to the line's end. */
  childOffset: number;
  parentOffset: number;
}

/** A positioned diagram. Worklets receive `frames` and `lines`, which hold no column data. */
export interface Scene {
  boxesById: Map<string, PositionedBox>;
  frames: Frame[];
  /** Shortest first. */
  lines: Line[];
  bounds: Rect;
  /** Below this scale the boxes are outlines, without names. */
  minNamesScale: number;
}

/** Returns the height that is free for each frame that reaches into one beneath it. */
function findHeightLimits(frames: Frame[]): Map<string, number> {
  const heightLimits = new Map<string, number>();
  let openFrames: Frame[] = [];
  for (const frame of sortBy(frames, ['y'])) {
    openFrames = openFrames.filter(({ y, height }) => y + height > frame.y);
    for (const upper of openFrames) {
      if (isIntersecting(upper, frame) && !heightLimits.has(upper.id)) {
        heightLimits.set(upper.id, frame.y - upper.y);
      }
    }
    openFrames.push(frame);
  }
  return heightLimits;
}

/** A composite key's line joins its last columns, because keys often share their first, such as a tenant id. */
function buildLine(
  relationship: Relationship,
  child: PositionedBox,
  parent: PositionedBox,
): Line {
  const { childColumns, parentColumns, isOneToOne, isOptional, keyIndex } =
    relationship;
  return {
    child: child.frame,
    parent: parent.frame,
    childOffset: getRowOffset(child.box, last(childColumns) ?? ''),
    parentOffset: getRowOffset(parent.box, last(parentColumns) ?? ''),
    isOneToOne,
    isOptional,
    keyIndex,
  };
}

/** Moves optional and required lines apart where both end at one row, because their marks differ. */
function separateParentEnds(lines: Line[]): Line[] {
  const linesByRow = groupBy(
    lines,
    line => `${line.parentOffset}:${line.parent.id}`,
  );
  return Object.values(linesByRow).flatMap(rowLines =>
    uniqBy(rowLines, line => line.isOptional).length === 1
      ? rowLines
      : rowLines.map(line => ({
          ...line,
          parentOffset:
            line.parentOffset +
            (line.isOptional ? ROW_HEIGHT : -ROW_HEIGHT) / 4,
        })),
  );
}

function getLineLength({ child, parent }: Line): number {
  return Math.hypot(child.x - parent.x, child.y - parent.y);
}

/**
 * Leaves out boxes without a position, and returns null if none has one.
 * A table that gained columns shows as many as fit, so that saved positions hold and boxes do not overlap.
 */
export function buildScene(
  { boxes, relationships }: Diagram,
  positions: Positions,
): Scene | null {
  const heightLimits = findHeightLimits(listFrames(boxes, positions));
  const boxesById = new Map<string, PositionedBox>();
  for (const fullBox of boxes) {
    const position = positions.get(fullBox.id);
    if (position) {
      const box = limitHeight(
        fullBox,
        heightLimits.get(fullBox.id) ?? Infinity,
      );
      boxesById.set(box.id, { box, frame: getFrame(box, position) });
    }
  }
  if (boxesById.size === 0) {
    return null;
  }

  const lines = separateParentEnds(
    relationships.flatMap(relationship => {
      const child = boxesById.get(relationship.childId);
      const parent = boxesById.get(relationship.parentId);
      return child && parent ? buildLine(relationship, child, parent) : [];
    }),
  ).sort((first, second) => getLineLength(first) - getLineLength(second));
  const frames = [...boxesById.values()].map(({ frame }) => frame);
  return {
    boxesById,
    frames,
    lines,
    bounds: getBounds(frames),
    minNamesScale: getMinNamesScale(frames.length),
  };
}
