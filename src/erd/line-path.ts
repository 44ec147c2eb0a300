import { BOX_GAP, type Frame } from './box';
import type { Camera } from './camera';
import type { Point } from './geometry';
import type { Line } from './scene';

/** The straight part at each end of a line, which carries its cardinality mark. */
const END_LENGTH = BOX_GAP / 2;
const MIN_MARKS_SCALE = 0.25;
const MARK_LENGTH = 9;
const MARK_HALF_HEIGHT = 5;
const CIRCLE_RADIUS = 3.5;
const CORNER_RADIUS = 8;
const LOOP_SPACING = 7;
const LOOP_WIDTH_COUNT = 4;

/** How far a line can reach beyond the two boxes that it joins. */
export const MAX_LOOP_WIDTH =
  END_LENGTH + CORNER_RADIUS + LOOP_SPACING * LOOP_WIDTH_COUNT;

/** Where a line meets a box, in viewport coordinates. */
interface LineEnd extends Point {
  /** The camera's scale, negated if the line leaves the box to the left. */
  scaleX: number;
}

export function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Formats the point that is `distance` away from the box and `offsetY` beneath the line, both in diagram units. */
function formatEndPoint(end: LineEnd, distance: number, offsetY = 0): string {
  'worklet';
  return formatPoint(
    end.x + distance * end.scaleX,
    end.y + offsetY * Math.abs(end.scaleX),
  );
}

function buildMarkPath(
  end: LineEnd,
  mark: 'one' | 'zeroOrOne' | 'many',
): string {
  'worklet';
  const markDistance = mark === 'many' ? 0 : MARK_LENGTH;
  const top = formatEndPoint(end, markDistance, -MARK_HALF_HEIGHT);
  const middle = formatEndPoint(end, MARK_LENGTH);
  const bottom = formatEndPoint(end, markDistance, MARK_HALF_HEIGHT);
  const start = `M${top}L${middle}L${bottom}M${formatEndPoint(end, 0)}`;
  const far = formatEndPoint(end, END_LENGTH);
  if (mark !== 'zeroOrOne') {
    return `${start}L${far}`;
  }
  const near = formatEndPoint(end, END_LENGTH - 2 * CIRCLE_RADIUS);
  const radius = roundCoordinate(CIRCLE_RADIUS * Math.abs(end.scaleX));
  const arc = `A${radius} ${radius} 0 0 0 `;
  return `${start}L${near}${arc}${far}${arc}${near}`;
}

/** Joins the facing sides of two boxes, from `distance` away from each. */
function buildCurvePath(from: LineEnd, to: LineEnd, distance: number): string {
  'worklet';
  const middleX = (from.x + to.x) / 2;
  return (
    `M${formatEndPoint(from, distance)}` +
    `C${formatPoint(middleX, from.y)} ${formatPoint(middleX, to.y)} ` +
    formatEndPoint(to, distance)
  );
}

/** Joins the left sides of stacked boxes, or of one box. `keyIndex` keeps a table's loops apart. */
function buildLoopPath(
  from: LineEnd,
  to: LineEnd,
  distance: number,
  keyIndex: number,
): string {
  'worklet';
  const scale = Math.abs(from.scaleX);
  const width = END_LENGTH + (keyIndex % LOOP_WIDTH_COUNT) * LOOP_SPACING;
  const cornerX = Math.min(from.x, to.x) - width * scale;
  const radius = Math.min(CORNER_RADIUS * scale, Math.abs(to.y - from.y) / 2);
  const sideX = cornerX - radius;
  const stepY = radius * Math.sign(to.y - from.y);
  return (
    `M${formatEndPoint(from, distance)}L${formatPoint(cornerX, from.y)}` +
    `Q${formatPoint(sideX, from.y)} ${formatPoint(sideX, from.y + stepY)}` +
    `L${formatPoint(sideX, to.y - stepY)}` +
    `Q${formatPoint(sideX, to.y)} ${formatPoint(cornerX, to.y)}` +
    `L${formatEndPoint(to, distance)}`
  );
}

function getLineEnd(
  frame: Frame,
  offsetY: number,
  otherFrame: Frame,
  camera: Camera,
): LineEnd {
  'worklet';
  const right = frame.x + frame.width;
  const isOnRight = otherFrame.x > right;
  return {
    x: (isOnRight ? right : frame.x) * camera.scale + camera.x,
    y: (frame.y + offsetY) * camera.scale + camera.y,
    scaleX: isOnRight ? camera.scale : -camera.scale,
  };
}

/** Returns SVG path data in viewport coordinates. Marks are left out where they would be too small to see. */
export function buildLinePath(line: Line, camera: Camera): string {
  'worklet';
  const from = getLineEnd(line.parent, line.parentOffset, line.child, camera);
  const to = getLineEnd(line.child, line.childOffset, line.parent, camera);
  const hasMarks = camera.scale >= MIN_MARKS_SCALE;
  const distance = hasMarks ? END_LENGTH : 0;
  const path =
    from.scaleX === to.scaleX
      ? buildLoopPath(from, to, distance, line.keyIndex)
      : buildCurvePath(from, to, distance);
  if (!hasMarks) {
    return path;
  }
  return (
    buildMarkPath(from, line.isOptional ? 'zeroOrOne' : 'one') +
    path +
    buildMarkPath(to, line.isOneToOne ? 'one' : 'many')
  );
}
