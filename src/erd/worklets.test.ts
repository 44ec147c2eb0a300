import { mapValues } from 'es-toolkit';
import { runInNewContext } from 'node:vm';
import { buildChildTable, buildTestScene } from '../../test/fakes/build-erd';
import { getPanLimits, zoomCamera } from './camera';
import { getRenderWindow } from './render-window';
import {
  buildDotsPath,
  buildLinePaths,
  buildOutlinesPath,
} from './surface-paths';

const camera = { x: 10, y: 20, scale: 0.8 };
const viewport = { width: 800, height: 600 };
const state = { camera, viewport, draggedFrame: null };
const { frames, lines, bounds } = buildTestScene(
  [buildChildTable('users', ['users']), buildChildTable('posts', ['users'])],
  { users: { x: 0, y: 0 }, posts: { x: 400, y: 0 } },
);

/** Rebuilds a worklet from its source and captured values alone, as the UI runtime does. */
function copyToRuntime(value) {
  if (typeof value !== 'function') {
    return value;
  }
  if (!value.__workletHash) {
    throw new Error(`Function ${value.name} is not a worklet`);
  }
  const closure = mapValues(value.__closure, copyToRuntime);
  return runInNewContext(`(${value.__initData.code})`).bind({
    __closure: closure,
  });
}

it.each([
  ['zoomCamera', zoomCamera, [camera, { x: 5, y: 5 }, 2]],
  ['getPanLimits', getPanLimits, [bounds, viewport, 1]],
  ['getRenderWindow', getRenderWindow, [camera, viewport, 0.25]],
  ['buildDotsPath', buildDotsPath, [camera, viewport]],
  ['buildLinePaths', buildLinePaths, [lines, 'posts', state]],
  ['buildOutlinesPath', buildOutlinesPath, [frames, state]],
])('%s gives the same result in a separate runtime', (_, worklet, args) => {
  expect(copyToRuntime(worklet)(...args)).toEqual(worklet(...args));
});
