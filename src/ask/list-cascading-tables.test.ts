import { buildTable } from '../../test/fakes/sample-schema';
import { listIdentifiers } from '../sql/list-identifiers';
import { planWritePreview } from '../sql/plan-write-preview';
import { listCascadingTables, listTargetTables } from './list-cascading-tables';

const ITEMS = buildTable('items', { order_id: { references: 'orders.id' } });
Object.assign(ITEMS.foreignKeys[0], {
  onDelete: 'CASCADE',
  onUpdate: 'CASCADE',
});
const SCHEMA = { database: 'shop', tables: [buildTable('orders'), ITEMS] };

function listCascadesOf(sql) {
  const plan = planWritePreview(sql);
  return listCascadingTables(
    SCHEMA,
    plan,
    listTargetTables(SCHEMA, plan, listIdentifiers(sql)),
  );
}

it.each([
  'DELETE FROM shop.ORDERS WHERE id = 1',
  'UPDATE orders SET id = 2',
  'REPLACE orders VALUES (1)',
  'INSERT orders VALUES (1) ON DUPLICATE KEY UPDATE id = 2',
  'DELETE orders, notes FROM orders JOIN notes USING (id)',
])('reports the cascade of %s', sql => {
  expect(listCascadesOf(sql)).toEqual(['items']);
});

it.each([
  'UPDATE orders SET total = 2',
  'INSERT orders VALUES (1)',
  'DELETE FROM archive.orders',
])('reports no cascade of %s', sql => {
  expect(listCascadesOf(sql)).toEqual([]);
});
