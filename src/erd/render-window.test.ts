import { getMinNamesScale, getRenderWindow } from './render-window';

const VIEWPORT = { width: 800, height: 600 };

it.each([
  [1.5, 500, 'magnified'],
  [0.6, 500, 'columns'],
  [0.4, 500, 'names'],
  [0.2, 500, 'outlines'],
  [0.2, 50, 'names'],
])('at scale=%d with %i boxes shows %s', (scale, boxCount, expected) => {
  const { detailLevel } = getRenderWindow(
    { x: 0, y: 0, scale },
    VIEWPORT,
    getMinNamesScale(boxCount),
  );

  expect(detailLevel).toBe(expected);
});

it.each([0, -127])(
  'covers the view and a margin with the same tiles at x=%i',
  x => {
    expect(
      getRenderWindow({ x, y: 0, scale: 1 }, VIEWPORT, 0.25),
    ).toMatchObject({ x: -128, y: -128, width: 1280, height: 1024 });
  },
);
