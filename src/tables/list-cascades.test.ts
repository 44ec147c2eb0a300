import { buildTable } from '../../test/fakes/sample-schema';
import { listCascades } from './list-cascades';

const DELETE_CUSTOMER = { type: 'delete', tableName: 'customers' };

function buildChild(name, references, action) {
  const table = buildTable(name, { id: 'int', parent_id: { references } });
  Object.assign(table.foreignKeys[0], { onDelete: action, onUpdate: action });
  return table;
}

function listEffects(change, ...tables) {
  return listCascades({ database: 'shop', tables }, change).map(
    ({ effect, tableName }) => `${effect} ${tableName}`,
  );
}

const ORDERS = buildChild('orders', 'customers.id', 'CASCADE');

it('follows a delete transitively', () => {
  const items = buildChild('items', 'orders.id', 'SET NULL');

  expect(listEffects(DELETE_CUSTOMER, items, ORDERS)).toEqual([
    'delete orders',
    'setNull items',
  ]);
});

it('does not delete the children of rows that are only set to NULL', () => {
  const orders = buildChild('orders', 'customers.id', 'SET NULL');
  const items = buildChild('items', 'orders.id', 'CASCADE');

  expect(listEffects(DELETE_CUSTOMER, orders, items)).toEqual([
    'setNull orders',
  ]);
});

it.each([
  ['RESTRICT', []],
  [null, ['unknown orders']],
])('reports the action %s as %j', (action, expected) => {
  expect(
    listEffects(DELETE_CUSTOMER, buildChild('orders', 'customers.id', action)),
  ).toEqual(expected);
});

it('lists a self-referencing table once', () => {
  const customers = buildChild('customers', 'customers.id', 'CASCADE');

  expect(listEffects(DELETE_CUSTOMER, customers)).toEqual(['delete customers']);
});

it.each([
  ['ID', ['update orders', 'update notes']],
  ['name', []],
])(
  'follows an update of %s only through the columns that change',
  (columnName, expected) => {
    const change = {
      type: 'update',
      tableName: 'customers',
      columnNames: [columnName],
    };
    const items = buildChild('items', 'orders.id', 'CASCADE');
    const notes = buildChild('notes', 'orders.parent_id', 'CASCADE');

    expect(listEffects(change, ORDERS, items, notes)).toEqual(expected);
  },
);
