import { mapValues } from 'es-toolkit';
import { buildTable } from '../../test/fakes/sample-schema';
import { findRowLabel } from './describe-row';

it.each([
  [
    'employees',
    { last_name: 'Toh', first_name: 'Karen', title: 'Manager' },
    'Karen Toh',
  ],
  [
    'shippers',
    { company: 'Swift', last_name: null, postal_code: '99999' },
    'Swift',
  ],
  ['products', { sku: 'C-1', product_name: 'Chai' }, 'Chai'],
  ['city', { city: 'Lagos' }, 'Lagos'],
  ['deliveries', { postal_code: '99999' }, undefined],
])('labels a row of %s with %j as %s', (tableName, values, expected) => {
  const table = buildTable(
    tableName,
    mapValues(values, () => 'varchar(50)'),
  );

  expect(findRowLabel(table, { cells: Object.values(values) })).toBe(expected);
});
