import { buildLinePath } from './line-path';

const CAMERA = { x: 0, y: 0, scale: 1 };
const LEFT_FRAME = { id: 'left', x: 0, y: 0, width: 200, height: 100 };
const RIGHT_FRAME = { id: 'right', x: 400, y: 0, width: 200, height: 100 };

function buildPath(overrides = {}, camera = CAMERA) {
  const line = {
    parent: LEFT_FRAME,
    child: RIGHT_FRAME,
    parentOffset: 50,
    childOffset: 80,
    isOneToOne: false,
    isOptional: false,
    keyIndex: 0,
  };
  return buildLinePath({ ...line, ...overrides }, camera);
}

it('curves between the facing sides of two boxes', () => {
  expect(buildPath()).toContain('M220 50C300 50 300 80 380 80');
});

it('changes sides when the child is to the left of the parent', () => {
  expect(buildPath({ parent: RIGHT_FRAME, child: LEFT_FRAME })).toContain(
    'M380 50C300 50 300 80 220 80',
  );
});

it.each([
  ['a bar at the parent', {}, 'M209 45L209 50L209 55'],
  ['a crow’s foot at the child', {}, 'M400 75L391 80L400 85'],
  ['a bar at a unique child', { isOneToOne: true }, 'M391 75L391 80L391 85'],
  ['a circle at an optional parent', { isOptional: true }, 'L213 50A3.5 3.5'],
])('draws %s', (_, overrides, expected) => {
  expect(buildPath(overrides)).toContain(expected);
});

it('gives each self-reference of a table its own loop', () => {
  expect(buildPath({ child: LEFT_FRAME, keyIndex: 0 })).toContain(
    '-28 58L-28 72',
  );
  expect(buildPath({ child: LEFT_FRAME, keyIndex: 1 })).toContain(
    '-35 58L-35 72',
  );
});

it('applies the camera, and omits the marks when zoomed far out', () => {
  expect(buildPath({}, { x: 10, y: 20, scale: 0.1 })).toBe(
    'M30 25C40 25 40 28 50 28',
  );
});
