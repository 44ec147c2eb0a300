import { countRows } from '../../../src/tables/load-page';
import { alignPosition, LAST_PAGE } from '../../../src/tables/page-position';
import { TEST_SERVERS } from '../support/test-databases';
import {
  createTables,
  EDGE_CASE_SCRIPT,
  listColumnValues,
} from './open-tables';

/** Each key's type, and an expression of `id` whose values tie across page boundaries. */
const KEYS = {
  bigint: ['BIGINT UNSIGNED', '18446744073709551615 - id DIV 7'],
  decimal: ['DECIMAL(38,20)', '1 + (id DIV 7) * 0.00000000000000000001'],
  float: ['FLOAT', '1.1 + (id DIV 7) * 0.0000002'],
  bit: ['BIT(64)', '9223372036854775820 - id DIV 7'],
  enum: ["ENUM('low','medium','high')", 'id % 3 + 1'],
  set: ["SET('z','a')", 'id % 4'],
  binary: ['VARBINARY(4)', 'UNHEX(HEX(250 + id DIV 7))'],
  text: ['VARCHAR(8)', "ELT(id % 4 + 1, 'a', 'A', 'é', 'Z')"],
  time: ['TIME', 'SEC_TO_TIME((id DIV 7 - 12) * 36000)'],
  date: ['DATE', "IF(id < 70, '0000-00-00', '2027-01-01')"],
  timestamp: [
    'TIMESTAMP(3)',
    "IF(id < 70, '0000-00-00', FROM_UNIXTIME(1800000000 + (id DIV 7) / 1000))",
  ],
};

const SCRIPT = [
  EDGE_CASE_SCRIPT,
  'CREATE VIEW tied_view AS SELECT priority, id FROM tied_sort_values;',
  `CREATE TABLE large_documents (id INT PRIMARY KEY, score INT, document JSON);
   INSERT INTO large_documents SELECT id, -id, JSON_ARRAY(REPEAT('x', 1000000)) FROM tied_sort_values WHERE id < 4;`,
  ...Object.entries(KEYS).map(
    ([name, [type, expression]]) =>
      `CREATE TABLE ${name}_pages (part ${type} NOT NULL, id INT, PRIMARY KEY (part, id));
       INSERT INTO ${name}_pages SELECT ${expression}, id FROM tied_sort_values;`,
  ),
].join('\n');

const SORTS = ['id', 'priority', 'score', 'name'].flatMap(columnName =>
  ['ascending', 'descending'].map(direction => ({ columnName, direction })),
);

describe.each(TEST_SERVERS)('paging on $engine', server => {
  let tables;
  beforeAll(async () => {
    tables = await createTables(server, SCRIPT);
  });

  async function readPageIds(...args) {
    const pages = await tables.readAllPages(...args);
    return pages.map(page => listColumnValues(page, 'id'));
  }

  async function selectIds(clauses) {
    return (await tables.runSql(`SELECT id FROM ${clauses}`))
      .trim()
      .split('\n');
  }

  it.each(SORTS)(
    'returns each row once by $columnName $direction',
    async sort => {
      const order = sort.direction === 'ascending' ? 'ASC' : 'DESC';

      const pages = await readPageIds('tied_sort_values', { sort });

      expect(pages.flat()).toEqual(
        await selectIds(
          `tied_sort_values ORDER BY ${sort.columnName} ${order}, id ${order}`,
        ),
      );
    },
  );

  it.each(SORTS)(
    'returns the same pages from the end by $columnName $direction',
    async sort => {
      const position = alignPosition(LAST_PAGE, 180);

      const pages = await readPageIds(
        'tied_sort_values',
        { sort, position },
        'previous',
      );

      expect(pages.reverse()).toEqual(
        await readPageIds('tied_sort_values', { sort }),
      );
    },
  );

  it.each(Object.keys(KEYS))(
    'pages both ways through a composite %s key',
    async name => {
      const expected = await selectIds(`${name}_pages ORDER BY part, id`);

      const forwardPages = await readPageIds(`${name}_pages`);
      const backwardPages = await readPageIds(
        `${name}_pages`,
        { position: LAST_PAGE },
        'previous',
      );

      expect(forwardPages.flat()).toEqual(expected);
      expect(backwardPages.reverse().flat()).toEqual(expected);
    },
  );

  it('aligns a page that was reached from the end before the count was known', async () => {
    const lastPage = await tables.readPage('tied_sort_values', {
      position: LAST_PAGE,
    });
    const rowCount = await countRows(tables.session, lastPage.request);

    const page = await tables.readPage('tied_sort_values', {
      position: alignPosition(lastPage.previous, rowCount),
    });

    expect(listColumnValues(page, 'id')).toEqual(
      await selectIds('tied_sort_values ORDER BY id LIMIT 100, 50'),
    );
  });

  it('returns each row of a sorted view once', async () => {
    const pages = await readPageIds('tied_view', {
      sort: { columnName: 'priority', direction: 'ascending' },
    });

    expect(pages.flat()).toEqual(
      await selectIds('tied_view ORDER BY priority, id'),
    );
  });

  it('sorts rows that hold large JSON documents', async () => {
    const pages = await readPageIds('large_documents', {
      sort: { columnName: 'score', direction: 'ascending' },
    });

    expect(pages).toEqual([['3', '2', '1']]);
  });

  it.each(['tied_sort_values', 'bigint_pages', 'binary_pages', 'text_pages'])(
    'seeks to a later page of %s through the key',
    async tableName => {
      const countIndexReads = async () => {
        const { rows } = await tables.session.runRead({
          sql: "SHOW SESSION STATUS LIKE 'Handler_read_next'",
        });
        return Number(rows[0][1]);
      };
      const pages = await tables.readAllPages(tableName);
      const initialCount = await countIndexReads();

      await tables.readPage(tableName, { position: pages[2].next });

      expect((await countIndexReads()) - initialCount).toBe(30);
    },
  );
});
