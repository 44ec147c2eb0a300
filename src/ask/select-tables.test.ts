import { selectTables } from './select-tables';

function buildTable(name, columnNames = [], refTables = []) {
  return {
    name,
    columns: columnNames.map(columnName => ({ name: columnName })),
    foreignKeys: refTables.map(refTable => ({ refTable })),
  };
}

const UNRELATED_TABLES = Array.from({ length: 200 }, (_, index) =>
  buildTable(`archive_${index}`, ['id', 'name']),
);

/** The unrelated tables come first, so they win every tie. */
function selectNames(tables, question, maxTableCount, earlierSql) {
  return selectTables(
    [...UNRELATED_TABLES, ...tables],
    question,
    maxTableCount,
    earlierSql,
  ).map(table => table.name);
}

it('returns a schema within the limit unchanged', () => {
  const tables = [buildTable('customers'), buildTable('orders')];

  expect(selectTables(tables, 'orders')).toEqual(tables);
});

it('keeps 150 tables by default, also when none matches', () => {
  expect(selectTables(UNRELATED_TABLES, '')).toHaveLength(150);
});

it.each([
  ['categories', 'Which CATEGORY sells best?'],
  ['InvoiceLine', 'count invoice lines'],
  ['APIKeys', 'unused api key'],
  ['wp_usermeta', 'list the users'],
  ['cust_master', 'top customers'],
  ['cafes', 'les cafe\u0301s'],
  ['заказы', 'Сколько заказов было вчера?'],
  ['订单明细', '上个月有多少订单？'],
  ['本', '本は何冊ありますか'],
  ['고객', '고객은 몇 명입니까?'],
  ['طلبات', 'كم عدد الطلبات'],
])('selects %s for "%s"', (name, question) => {
  expect(selectNames([buildTable(name)], question, 1)).toEqual([name]);
});

it('ranks a full name above a partial name above a column', () => {
  const tables = [
    buildTable('audits', ['order']),
    buildTable('order_notes'),
    buildTable('orders'),
  ];

  expect(selectNames(tables, 'count orders', 3)).toEqual([
    'orders',
    'order_notes',
    'audits',
  ]);
});

it('ranks a rare column above a common one', () => {
  const tables = [buildTable('staff', ['salary'])];

  expect(selectNames(tables, 'name and salary', 1)).toEqual(['staff']);
});

it('adds the parents and children of a matching table', () => {
  const tables = [
    buildTable('people'),
    buildTable('lines', [], ['orders']),
    buildTable('orders', [], ['people']),
  ];

  expect(selectNames(tables, 'orders', 3)).toEqual([
    'orders',
    'people',
    'lines',
  ]);
});

it('follows a key column that has no foreign key', () => {
  const tables = [
    buildTable('sales_reps'),
    buildTable('orders', ['SalesRepId']),
  ];

  expect(selectNames(tables, 'orders', 2)).toEqual(['orders', 'sales_reps']);
});

it('keeps the tables of earlier SQL and their neighbors for a follow-up', () => {
  const tables = [buildTable('people'), buildTable('orders', [], ['people'])];
  const earlierSql = ["SELECT * FROM shop.`Orders` WHERE a = 'archive_7'"];

  expect(selectNames(tables, 'now only for 2026', 2, earlierSql)).toEqual([
    'orders',
    'people',
  ]);
});

it('does not treat a number in the question as a name match', () => {
  const tables = [buildTable('staff', ['salary'])];

  expect(selectNames(tables, 'top 5 by salary', 1)).toEqual(['staff']);
});

it('uses a number to choose among tables of the same name', () => {
  expect(selectNames([], 'rows in archive 42', 1)).toEqual(['archive_42']);
});
