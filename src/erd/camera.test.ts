import { buildChildTable, buildTestScene } from '../../test/fakes/build-erd';
import { buildTable } from '../../test/fakes/sample-schema';
import {
  fitCamera,
  getInitialCamera,
  getSmallerScale,
  getVisibleRect,
  toDiagramPoint,
  zoomCamera,
} from './camera';
import { isIntersecting } from './geometry';

const VIEWPORT = { width: 400, height: 600 };

it('keeps the point under the focus still while zooming', () => {
  const camera = { x: 30, y: -20, scale: 0.5 };
  const focus = { x: 100, y: 200 };

  expect(toDiagramPoint(zoomCamera(camera, focus, 2), focus)).toEqual(
    toDiagramPoint(camera, focus),
  );
});

it('fits a wide diagram between the paddings', () => {
  const camera = fitCamera(
    { x: -100, y: 0, width: 672, height: 100 },
    VIEWPORT,
  );

  expect(camera).toMatchObject({ x: 82, scale: 0.5 });
});

it('does not enlarge a small diagram to fit', () => {
  expect(
    fitCamera({ x: 0, y: 0, width: 100, height: 100 }, VIEWPORT).scale,
  ).toBe(1);
});

it('does not zoom out beyond minScale', () => {
  expect(getSmallerScale(0.25, 0.2)).toBe(0.2);
});

it('opens a large diagram on the table with the most relationships', () => {
  const scene = buildTestScene(
    [
      buildChildTable('posts', ['users']),
      buildTable('users'),
      buildChildTable('votes', ['users']),
    ],
    {
      posts: { x: 0, y: 0 },
      users: { x: 3000, y: 1000 },
      votes: { x: 9000, y: 0 },
    },
  );

  const visibleRect = getVisibleRect(
    getInitialCamera(scene, VIEWPORT),
    VIEWPORT,
  );

  expect(
    scene.frames.filter(frame => isIntersecting(frame, visibleRect)),
  ).toMatchObject([{ id: 'users' }]);
});
