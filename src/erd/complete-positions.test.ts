import { range } from 'es-toolkit';
import {
  buildChildTable,
  buildTestDiagram,
  listOverlappingFrames,
} from '../../test/fakes/build-erd';
import { buildTable } from '../../test/fakes/sample-schema';
import { listFrames } from './box';
import { completePositions } from './complete-positions';

const USERS = buildTable('users');
const SAVED_POSITIONS = new Map([['users', { x: 500, y: -80 }]]);

function completeTables(tables) {
  return completePositions(buildTestDiagram(tables), SAVED_POSITIONS);
}

it('positions a new child to the right of its parent', async () => {
  const positions = await completeTables([
    USERS,
    buildChildTable('posts', ['users']),
  ]);

  expect(positions.get('posts')).toEqual({ x: 796, y: -80 });
});

it('positions a new parent to the left of its child', async () => {
  const positions = await completeTables([
    buildTable('teams'),
    buildChildTable('users', ['teams']),
  ]);

  expect(positions.get('teams')).toEqual({ x: 204, y: -80 });
});

it('positions a new unrelated table beneath the diagram', async () => {
  const positions = await completeTables([USERS, buildTable('logs')]);

  expect(positions.get('logs')).toEqual({ x: 500, y: 27 });
});

it.each([10, 40])(
  'adds %i tables without moving or covering a saved one',
  async tableCount => {
    const children = range(tableCount).map(index =>
      buildChildTable(`t${index}`, ['users']),
    );
    const diagram = buildTestDiagram([USERS, ...children]);

    const positions = await completePositions(diagram, SAVED_POSITIONS);

    expect(positions.size).toBe(tableCount + 1);
    expect(positions.get('users')).toEqual({ x: 500, y: -80 });
    expect(listOverlappingFrames(listFrames(diagram.boxes, positions))).toEqual(
      [],
    );
  },
);
