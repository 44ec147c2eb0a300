import { buildTable, SAMPLE_TABLES } from '../../test/fakes/sample-schema';
import { suggestQuestions } from './suggest-questions';

it('suggests a trend, a ranking and a grouping for the sample schema', () => {
  expect(suggestQuestions(SAMPLE_TABLES)).toEqual([
    { kind: 'countByMonth', table: 'orders' },
    { kind: 'topParents', parent: 'customers', child: 'orders' },
    { kind: 'groupByColumn', table: 'payments', column: 'method' },
  ]);
});

it('counts and lists the largest tables of a schema without dates, keys or enums', () => {
  const tables = ['tags', 'notes', 'links', 'files'].map((name, index) =>
    buildTable(name, { id: 'int' }, { rowEstimate: index }),
  );

  expect(suggestQuestions(tables)).toEqual([
    { kind: 'countRows', table: 'files' },
    { kind: 'listRows', table: 'links' },
    { kind: 'countRows', table: 'notes' },
  ]);
});

it('groups by a category-like column if there is no enum', () => {
  const tables = [buildTable('tickets', { TicketStatus: 'varchar(9)' })];

  expect(suggestQuestions(tables)[0]).toEqual({
    kind: 'groupByColumn',
    table: 'tickets',
    column: 'ticket status',
  });
});

it.each([
  ['InvoiceLine', 'invoice lines'],
  ['ORDER_ITEMS', 'order items'],
  ['tbl_category', 'categories'],
  ['address', 'addresses'],
  ['status', 'statuses'],
  ['menus', 'menus'],
  ['staff', 'staff'],
  ['заказы', 'заказы'],
])('writes the table %s as "%s"', (name, expected) => {
  expect(suggestQuestions([buildTable(name)])[0].table).toBe(expected);
});

it('does not count by month of a modification date', () => {
  const tables = [buildTable('films', { last_update: 'timestamp' })];

  expect(suggestQuestions(tables)[0].kind).toBe('countRows');
});

it('does not rank the parents of a one-to-one relationship', () => {
  const tables = [
    buildTable('users'),
    buildTable('profiles', { id: { references: 'users.id' } }),
  ];

  expect(suggestQuestions(tables)[0].kind).toBe('countRows');
});

it('suggests nothing for a schema that has only a migration table', () => {
  expect(suggestQuestions([buildTable('schema_migrations')])).toEqual([]);
});
