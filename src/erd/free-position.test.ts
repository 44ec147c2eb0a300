import { findFreePosition, findNextPosition } from './free-position';

function buildFrame(id, x, y) {
  return { id, x, y, width: 200, height: 100 };
}

const FRAMES = [buildFrame('users', 0, 0), buildFrame('posts', 0, 140)];

it('keeps a position that overlaps only the earlier frame of the same box', () => {
  expect(findFreePosition(buildFrame('posts', 20, 150), FRAMES)).toEqual({
    x: 20,
    y: 150,
  });
});

it('moves a box that is dropped on another to the nearest side', () => {
  expect(findFreePosition(buildFrame('posts', 170, 10), FRAMES)).toEqual({
    x: 240,
    y: 10,
  });
});

it('moves a box by one step', () => {
  expect(findNextPosition(FRAMES[1], FRAMES, 'left')).toEqual({
    x: -40,
    y: 140,
  });
});

it('steps beyond a box that is in the way', () => {
  expect(findNextPosition(FRAMES[1], FRAMES, 'up')).toEqual({ x: 0, y: -140 });
});
