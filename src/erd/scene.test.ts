import {
  buildChildTable,
  buildPlainColumns,
  buildTestScene,
  listOverlappingFrames,
} from '../../test/fakes/build-erd';
import { buildTable } from '../../test/fakes/sample-schema';
import { HEADER_HEIGHT, ROW_HEIGHT } from './box';

const POSITIONS = { users: { x: 0, y: 0 }, posts: { x: 0, y: 150 } };
const POSTS = buildChildTable('posts', ['users']);

it('ends a line at the rows of its columns', () => {
  const users = buildTable('users', { name: 'text', email: 'text', id: 'int' });

  const { lines } = buildTestScene([users, POSTS], POSITIONS);

  expect(lines).toMatchObject([
    {
      parentOffset: HEADER_HEIGHT + 2.5 * ROW_HEIGHT,
      childOffset: HEADER_HEIGHT + 1.5 * ROW_HEIGHT,
    },
  ]);
});

it('separates an optional and a required line that end at one row', () => {
  const posts = buildTable('posts', {
    author_id: { references: 'users.id' },
    editor_id: { references: 'users.id', nullable: true },
  });

  const { lines } = buildTestScene([buildTable('users'), posts], POSITIONS);

  expect(lines.map(line => line.parentOffset)).toEqual([
    HEADER_HEIGHT + 0.25 * ROW_HEIGHT,
    HEADER_HEIGHT + 0.75 * ROW_HEIGHT,
  ]);
});

it('shortens a box that has grown into the one beneath it', () => {
  const users = buildTable('users', { ...buildPlainColumns(9), id: 'int' });

  const { boxesById, frames } = buildTestScene([users, POSTS], POSITIONS);

  expect(boxesById.get('users').box).toMatchObject({
    columns: [{ name: 'value_0' }, { name: 'value_1' }, { name: 'id' }],
    hiddenColumnCount: 7,
  });
  expect(listOverlappingFrames(frames)).toEqual([]);
});

it('leaves out a box that has no position, and its lines', () => {
  const scene = buildTestScene([buildTable('users'), POSTS], {
    users: POSITIONS.users,
  });

  expect(scene).toMatchObject({ frames: [{ id: 'users' }], lines: [] });
});
