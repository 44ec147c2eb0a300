import { range } from 'es-toolkit';
import { buildChildTable, buildTestScene } from '../../test/fakes/build-erd';
import { buildTable } from '../../test/fakes/sample-schema';
import { buildLinePaths, buildOutlinesPath } from './surface-paths';

const STATE = {
  camera: { x: 0, y: 0, scale: 1 },
  viewport: { width: 800, height: 600 },
  draggedFrame: null,
};
const { frames, lines } = buildTestScene(
  [
    buildTable('users'),
    buildChildTable('posts', ['users']),
    buildTable('shops'),
    buildChildTable('items', ['shops']),
  ],
  {
    users: { x: 0, y: 0 },
    posts: { x: 4000, y: 0 },
    shops: { x: 0, y: 5000 },
    items: { x: 400, y: 5000 },
  },
);

function countCurves(path) {
  return path.split('C').length - 1;
}

it('draws only the lines in view', () => {
  expect(countCurves(buildLinePaths(lines, null, STATE).long)).toBe(1);
});

it('draws a line that crosses the view with both boxes outside it', () => {
  const camera = { x: -1500, y: 0, scale: 1 };

  expect(
    countCurves(buildLinePaths(lines, null, { ...STATE, camera }).long),
  ).toBe(1);
});

it('separates short lines from long ones', () => {
  const camera = { x: 0, y: -5000, scale: 1 };

  const { short, long } = buildLinePaths(lines, null, { ...STATE, camera });

  expect([countCurves(short), countCurves(long)]).toEqual([1, 0]);
});

it('separates the lines of the highlighted box', () => {
  const { long, highlighted } = buildLinePaths(lines, 'posts', STATE);

  expect([countCurves(long), countCurves(highlighted)]).toEqual([0, 1]);
});

it('draws at most 800 lines of a hub', () => {
  const hubLines = range(5000).map(() => lines[1]);

  expect(countCurves(buildLinePaths(hubLines, null, STATE).long)).toBe(800);
});

it('draws only the outlines in view', () => {
  expect(buildOutlinesPath(frames, STATE)).toBe('M12 12h172v43h-172z');
});

it('draws a dragged box at its dragged position', () => {
  const draggedFrame = { ...frames[0], x: 100, y: 50 };

  expect(buildOutlinesPath(frames, { ...STATE, draggedFrame })).toBe(
    'M112 62h172v43h-172z',
  );
});
