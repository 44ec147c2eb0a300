import {
  buildChildTable,
  buildPlainColumns,
  buildTestDiagram,
} from '../../test/fakes/build-erd';
import { buildTable } from '../../test/fakes/sample-schema';

const USERS = buildTable('users');

function buildCompositeChild(overrides = {}) {
  const [key] = buildChildTable('loans', ['shelves']).foreignKeys;
  return buildTable(
    'loans',
    { id: 'int', aisle: 'int', position: 'int', day: 'date' },
    {
      foreignKeys: [
        {
          ...key,
          columns: ['aisle', 'position'],
          refColumns: ['aisle', 'position'],
        },
      ],
      ...overrides,
    },
  );
}

function buildExternalChild(name) {
  const table = buildChildTable(name, ['users']);
  return {
    ...table,
    foreignKeys: [{ ...table.foreignKeys[0], refDatabase: 'auth' }],
  };
}

it('marks key columns and shortens types', () => {
  const { boxes } = buildTestDiagram([
    buildTable('posts', {
      id: 'int',
      user_id: { references: 'users.id' },
      state: "enum('a','b')",
    }),
    USERS,
  ]);

  expect(boxes[0].columns).toMatchObject([
    { name: 'id', isPrimaryKey: true, isForeignKey: false },
    { name: 'user_id', isPrimaryKey: false, isForeignKey: true },
    { name: 'state', type: 'enum', isPrimaryKey: false, isForeignKey: false },
  ]);
});

it('has one relationship for a composite key', () => {
  const { relationships } = buildTestDiagram([buildCompositeChild()]);

  expect(relationships).toMatchObject([
    { childColumns: ['aisle', 'position'] },
  ]);
});

it.each([
  [['position', 'aisle'], true, true],
  [['aisle'], true, true],
  [['aisle', 'position', 'day'], true, false],
  [['aisle', 'position'], false, false],
])(
  'reads an index on %j with isUnique=%s as isOneToOne=%s',
  (columns, isUnique, expected) => {
    const table = buildCompositeChild({
      indexes: [{ name: 'slot', columns, isUnique }],
    });

    expect(buildTestDiagram([table]).relationships[0].isOneToOne).toBe(
      expected,
    );
  },
);

it.each([true, false])('reads nullable=%s as isOptional', nullable => {
  const posts = buildTable('posts', {
    user_id: { references: 'users.id', nullable },
  });

  expect(buildTestDiagram([posts, USERS]).relationships[0].isOptional).toBe(
    nullable,
  );
});

it('adds one external box for keys into a table of another database', () => {
  const { boxes } = buildTestDiagram([
    buildExternalChild('posts'),
    buildExternalChild('votes'),
  ]);

  expect(boxes.slice(2)).toMatchObject([
    { kind: 'external', title: 'auth.users', columns: [{ name: 'id' }] },
  ]);
});

it('does not join an external key to a local table of the same name', () => {
  const { relationships } = buildTestDiagram([
    buildExternalChild('posts'),
    USERS,
  ]);

  expect(relationships[0].parentId).toBe('`auth`.`users`');
});

it('keeps the key columns of a table with 200 columns', () => {
  const surveys = buildTable('surveys', {
    ...buildPlainColumns(197),
    id: 'int',
    code: 'int',
    user_id: { references: 'users.id' },
  });
  const answers = buildTable('answers', {
    code: { references: 'surveys.CODE' },
  });

  const [box] = buildTestDiagram([surveys, answers, USERS]).boxes;

  expect(box.columns.slice(-4).map(({ name }) => name)).toEqual([
    'value_11',
    'id',
    'code',
    'user_id',
  ]);
  expect(box.hiddenColumnCount).toBe(185);
});
