import { formatCell } from '../../../src/tables/format-cell';
import { countRows } from '../../../src/tables/load-page';
import {
  loadWholeCell,
  loadWholePage,
} from '../../../src/tables/load-whole-values';
import {
  findTable,
  getReadOnlyReason,
} from '../../../src/tables/qualified-table';
import { TEST_SERVERS } from '../support/test-databases';
import {
  createTables,
  EDGE_CASE_SCRIPT,
  listColumnValues,
  openTables,
} from './open-tables';

const SCRIPT = `${EDGE_CASE_SCRIPT}
  CREATE TABLE keyless_documents (body TEXT);
  INSERT INTO keyless_documents VALUES (CONCAT(REPEAT('x', 1500), 'a')), (CONCAT(REPEAT('x', 1500), 'b'));
  CREATE TABLE long_keys (code VARCHAR(1500) PRIMARY KEY, parent_code VARCHAR(1500),
    FOREIGN KEY (parent_code) REFERENCES long_keys (code)) CHARACTER SET latin1;
  INSERT INTO long_keys VALUES (REPEAT('k', 1200), REPEAT('k', 1200));
  CREATE TABLE videos (id INT PRIMARY KEY, content LONGBLOB);
  INSERT INTO videos VALUES (1, REPEAT('v', 9000000)), (2, REPEAT('v', 9000000));
  CREATE TABLE employees (id INT PRIMARY KEY, name VARCHAR(20), salary INT);
  INSERT INTO employees VALUES (1, 'Ada', 100);`;

describe.each(TEST_SERVERS)('browsing on $engine', server => {
  let tables;
  beforeAll(async () => {
    tables = await createTables(server, SCRIPT);
  });

  it.each([
    ['unsigned_bigint', '18446744073709551615', '0'],
    [
      'exact_decimal',
      '1234567890123456789012345678.0123456789',
      '0.0000000000',
    ],
    ['single_float', '1.1', '0'],
    ['double_float', '1e100', '0'],
    ['tiny_flag', '2', '0'],
    ['bit_flag', '1', '0'],
    ['bit_mask', '18446744073709551615', '0'],
    ['padded_int', '00042', '00000'],
    ['calendar_date', '1000-01-01', '0000-00-00'],
    [
      'precise_datetime',
      '2026-03-29 02:30:00.000100',
      '0000-00-00 00:00:00.000000',
    ],
    ['event_timestamp', '2026-10-25 01:30:00', null],
    ['duration', '-838:59:59', '00:00:00'],
    ['model_year', '2155', '0000'],
    ['size', "it's large", ''],
    ['tags', 'red,blue', ''],
    ['document', '{"id": 9007199254740993, "tags": ["a"]}', 'null'],
    ['emoji_text', '☕😀 مرحبا', ''],
    ['latin1_text', 'Grüße €', 'NULL'],
    ['binary_collation_text', 'Text, not binary', '  padded  '],
  ])(
    'reads %s as the command-line client prints it, in both protocols',
    async (columnName, extreme, zero) => {
      const textPage = await tables.readPage('column_types');
      const preparedPage = await tables.readFilteredPage(
        'column_types',
        'id',
        'greater',
        '0',
      );

      expect(listColumnValues(textPage, columnName)).toEqual([
        extreme,
        zero,
        null,
      ]);
      expect(listColumnValues(preparedPage, columnName)).toEqual([
        extreme,
        zero,
        null,
      ]);
    },
  );

  it.each([
    ['payload', ['(binary, 2000000 bytes)', '(binary, 0 bytes)', 'NULL']],
    ['location', ['(binary, 25 bytes)', 'NULL', 'NULL']],
    ['long_text', [`${'0123456789'.repeat(100)}…`, 'line 1 ↵ line 2', 'NULL']],
  ])('summarizes %s', async (columnName, expected) => {
    const page = await tables.readPage('column_types');

    expect(
      listColumnValues(page, columnName).map(cell => formatCell(cell)),
    ).toEqual(expected);
  });

  it('reads the unfiltered first page with one text query', async () => {
    const runRead = jest.spyOn(tables.session, 'runRead');

    await tables.readPage('tied_sort_values');

    expect(runRead.mock.calls.map(([request]) => request.parameters)).toEqual([
      [],
    ]);
    runRead.mockRestore();
  });

  it('loads a truncated value whole', async () => {
    const page = await tables.readPage('column_types');

    const value = await loadWholeCell(tables.session, {
      page,
      row: page.rows[0],
      columnName: 'long_text',
    });

    expect(value).toBe('0123456789'.repeat(200_000));
  });

  it('loads the right value among keyless rows with the same prefix', async () => {
    const page = await tables.readPage('keyless_documents');

    const value = await loadWholeCell(tables.session, {
      page,
      row: page.rows[1],
      columnName: 'body',
    });

    expect(value).toBe(`${'x'.repeat(1500)}b`);
  });

  it('exports whole values', async () => {
    const page = await tables.readPage('keyless_documents');

    const rows = await loadWholePage(() => tables.session, page);

    expect(rows).toEqual([[`${'x'.repeat(1500)}a`], [`${'x'.repeat(1500)}b`]]);
  });

  it('refuses to export more than 16 MB', async () => {
    const page = await tables.readPage('videos');

    await expect(
      loadWholePage(() => tables.session, page),
    ).rejects.toMatchObject({ code: 'valueTooLarge' });
  });

  it('never truncates a primary or foreign key', async () => {
    const page = await tables.readPage('long_keys');

    expect(page.rows[0].cells).toEqual(['k'.repeat(1200), 'k'.repeat(1200)]);
  });

  it('reads an invisible column without shifting the others', async () => {
    const page = await tables.readPage('generated_columns');

    expect(listColumnValues(page, 'revision')).toEqual(['7']);
    expect(listColumnValues(page, 'price')).toEqual(['2.50']);
  });

  it.each([
    ['keyless_rows', 2, 'noPrimaryKey'],
    ['labels_view', 3, 'view'],
  ])('opens %s read-only', async (tableName, rowCount, reason) => {
    const page = await tables.readPage(tableName);

    expect(page.rows).toHaveLength(rowCount);
    expect(getReadOnlyReason(findTable(tables.schema, tableName), false)).toBe(
      reason,
    );
  });

  it('reports the database error of an invalid view', async () => {
    await expect(tables.readPage('invalid_view')).rejects.toMatchObject({
      details: { errorNumber: 1356 },
    });
  });

  it.each([
    ['reader', 'SELECT (id, name)', ['1', 'Ada']],
    ['keyless', 'SELECT (name)', ['Ada']],
    ['writer', 'SELECT (id, name), INSERT', ['1', 'Ada']],
  ])(
    'lets the account %s browse with %s',
    async (suffix, privileges, expected) => {
      const username = `${tables.database}_${suffix}`;
      await tables.runSql(
        `CREATE USER ${username}; GRANT ${privileges} ON employees TO ${username}`,
      );
      const restricted = await openTables(server, tables.database, {
        username,
        password: '',
      });

      const page = await restricted.readPage('employees', { search: 'ada' });

      expect(page.rows[0].cells).toEqual(expected);
      expect(await countRows(restricted.session, page.request)).toBe(1);
    },
  );
});
