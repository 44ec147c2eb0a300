import { convertToText } from '../../../src/tables/cell';
import { loadWholeCell } from '../../../src/tables/load-whole-values';
import {
  findColumnIndex,
  findTable,
} from '../../../src/tables/qualified-table';
import { isWritableColumn } from '../../../src/tables/row-draft';
import { deleteRow, getInsertedKey } from '../../../src/tables/write-row';
import { TEST_SERVERS } from '../support/test-databases';
import {
  createTables,
  EDGE_CASE_SCRIPT,
  listColumnValues,
  QUOTED_TABLE_NAME,
} from './open-tables';

const SCRIPT = `${EDGE_CASE_SCRIPT}
  CREATE TABLE original_types AS SELECT * FROM column_types;
  CREATE TABLE original_keys AS SELECT * FROM bigint_keys;
  CREATE TABLE float_keys (id FLOAT PRIMARY KEY, label VARCHAR(20));
  INSERT INTO float_keys VALUES (1.1, 'lower'), (1.1000002, 'higher');`;

const RESET_SCRIPT = `SET sql_mode = '';
  REPLACE INTO column_types SELECT * FROM original_types;
  DELETE FROM bigint_keys;
  INSERT INTO bigint_keys SELECT * FROM original_keys;`;

describe.each(TEST_SERVERS)('editing on $engine', server => {
  let tables;
  beforeAll(async () => {
    tables = await createTables(server, SCRIPT);
  });
  beforeEach(() => tables.runSql(RESET_SCRIPT));

  async function readValues(tableName, columnName) {
    return listColumnValues(await tables.readPage(tableName), columnName);
  }

  it('leaves every other column byte-identical', async () => {
    const digests = findTable(tables.schema, 'column_types')
      .columns.filter(({ name }) => name !== 'label')
      .map(({ name }) => `MD5(CAST(${name} AS BINARY))`);
    const { rows } = await tables.readPage('column_types');

    for (const row of rows) {
      await tables.updateRow('column_types', row, [['label', 'edited']]);
    }

    expect(
      await tables.runSql(
        `SELECT label, ${digests} FROM column_types ORDER BY id`,
      ),
    ).toBe(
      await tables.runSql(
        `SELECT 'edited', ${digests} FROM original_types ORDER BY id`,
      ),
    );
  });

  it.each([
    ['unsigned_bigint', '18446744073709551614'],
    ['exact_decimal', '-9999999999999999999999999999.0000000001'],
    ['single_float', '2.2'],
    ['double_float', '0.30000000000000004'],
    ['tiny_flag', '-128'],
    ['bit_flag', '1'],
    ['bit_mask', '18446744073709551614'],
    ['padded_int', '00007'],
    ['calendar_date', '2028-02-29'],
    ['precise_datetime', '2027-03-28 02:30:00.999999'],
    ['event_timestamp', '2027-10-31 02:30:00'],
    ['duration', '-00:00:01'],
    ['model_year', '1901'],
    ['size', 'a,b'],
    ['tags', 'red,green'],
    ['document', '{"id": 18446744073709551615}'],
    ['emoji_text', " 👩‍🚀 '\\? "],
    ['latin1_text', 'Œuvre €'],
    ['binary_collation_text', null],
  ])(
    'replaces the extreme, zero and NULL %s with %j',
    async (columnName, input) => {
      const { rows } = await tables.readPage('column_types');

      for (const row of rows) {
        const result = await tables.updateRow('column_types', row, [
          [columnName, input],
        ]);
        expect(result).toMatchObject({ affectedRowCount: 1, warningCount: 0 });
      }

      expect(await readValues('column_types', columnName)).toEqual([
        input,
        input,
        input,
      ]);
    },
  );

  it.each([
    ['long_text', 'short'],
    ['payload', '0x00FF27'],
    ['location', '0x00000000010100000000000000000008400000000000001040'],
  ])('edits %s after loading it whole', async (columnName, input) => {
    const page = await tables.readPage('column_types');
    const address = { page, row: page.rows[0], columnName };
    const cells = address.row.cells.with(
      findColumnIndex(page.request.table, columnName),
      await loadWholeCell(tables.session, address),
    );

    await tables.updateRow('column_types', { ...address.row, cells }, [
      [columnName, input],
    ]);

    expect(convertToText(await loadWholeCell(tables.session, address))).toBe(
      input,
    );
  });

  it('keeps CRLF in edited text', async () => {
    const { rows } = await tables.readPage('column_types');

    await tables.updateRow('column_types', rows[1], [
      ['long_text', 'line 1\nline 2\nline 3'],
    ]);

    expect((await readValues('column_types', 'long_text'))[1]).toBe(
      'line 1\r\nline 2\r\nline 3',
    );
  });

  it('takes "Now" from the database’s clock', async () => {
    const { rows } = await tables.readPage('column_types');

    await tables.updateRow('column_types', rows[2], [
      ['precise_datetime', { type: 'now' }],
    ]);

    const ids = await tables.runSql(
      'SELECT id FROM column_types WHERE precise_datetime BETWEEN NOW() - INTERVAL 5 MINUTE AND NOW(6)',
    );
    expect(ids.trim()).toBe('3');
  });

  it.each([
    ['bigint_keys', 'even'],
    ['binary_keys', 'parent'],
    ['float_keys', 'lower'],
    ['composite_parents', 'eu-1'],
  ])('edits only the second row of %s', async (tableName, firstLabel) => {
    const { rows } = await tables.readPage(tableName);

    await tables.updateRow(tableName, rows[1], [['label', 'edited']]);

    expect(await readValues(tableName, 'label')).toEqual([
      firstLabel,
      'edited',
    ]);
  });

  it.each(['key', 'a.b', 'what?', '__proto__', 'constructor', '名前'])(
    'edits the column named %s',
    async columnName => {
      const { rows } = await tables.readPage(QUOTED_TABLE_NAME);

      await tables.updateRow(QUOTED_TABLE_NAME, rows[1], [[columnName, '7']]);

      expect((await readValues(QUOTED_TABLE_NAME, columnName))[1]).toBe('7');
    },
  );

  it.each([
    ['label', "'EXTREMES'", 'mine'],
    ['label', "'extremes '", 'mine'],
    ['latin1_text', "'Gruße €'", 'mine'],
    ['unsigned_bigint', '18446744073709551614', '1'],
    ['exact_decimal', 'exact_decimal + 0.0000000001', '1'],
    ['single_float', '1.1000002', '1'],
    ['bit_mask', '18446744073709551614', '1'],
    ['precise_datetime', "'2026-03-29 02:30:00.000101'", '2027-01-01'],
    ['document', `'{"id": 9007199254740992, "tags": ["a"]}'`, '1'],
    ['size', 'NULL', 'small'],
  ])(
    'reports that someone else set %s to %s',
    async (columnName, expression, input) => {
      const { rows } = await tables.readPage('column_types');
      await tables.runSql(
        `SET NAMES utf8mb4; UPDATE column_types SET ${columnName} = ${expression} WHERE id = 1`,
      );

      await expect(
        tables.updateRow('column_types', rows[0], [
          [columnName, input],
          ['tiny_flag', '5'],
        ]),
      ).rejects.toMatchObject({
        code: 'rowChanged',
        columnNames: [columnName],
      });
    },
  );

  it('keeps someone else’s change to another column', async () => {
    const { rows } = await tables.readPage('column_types');
    await tables.runSql('UPDATE column_types SET tiny_flag = 9 WHERE id = 1');

    await tables.updateRow('column_types', rows[0], [['label', 'mine']]);

    expect((await readValues('column_types', 'tiny_flag'))[0]).toBe('9');
  });

  it('reports that the row is gone', async () => {
    const { rows } = await tables.readPage('bigint_keys');
    await tables.runSql("DELETE FROM bigint_keys WHERE label = 'odd'");

    await expect(
      tables.updateRow('bigint_keys', rows[1], [['label', 'mine']]),
    ).rejects.toMatchObject({ code: 'rowMissing' });
  });

  it('reports the database error for a character that the column cannot hold', async () => {
    const { rows } = await tables.readPage('column_types');

    await expect(
      tables.updateRow('column_types', rows[0], [['latin1_text', '😀']]),
    ).rejects.toMatchObject({ code: 'serverError' });
  });

  it('applies defaults to the untouched columns of a new row', async () => {
    const table = findTable(tables.schema, 'generated_columns');

    const result = await tables.insertRow(table.name, [['price', '4.25']]);

    const { rows } = await tables.readPage(table.name, {
      key: getInsertedKey(table, new Map(), result),
    });
    expect(rows.map(row => row.cells)).toEqual([
      [
        '2',
        '7',
        '4.25',
        '1',
        '4.25',
        expect.stringMatching(/^[\da-f-]{36}$/),
        'NULL',
        null,
        expect.any(String),
      ],
    ]);
  });

  it('treats auto-increment and generated columns as read-only', () => {
    const { columns } = findTable(tables.schema, 'generated_columns');

    expect(
      columns
        .filter(column => !isWritableColumn(column))
        .map(({ name }) => name),
    ).toEqual(['id', 'total']);
  });

  it('deletes only the row with the exact key', async () => {
    const { request, rows } = await tables.readPage('bigint_keys');

    await deleteRow(tables.session, { table: request.table, row: rows[1] });

    expect(await readValues('bigint_keys', 'label')).toEqual(['even']);
  });

  it('reports that a row to delete is already gone', async () => {
    const { request, rows } = await tables.readPage('bigint_keys');
    await tables.runSql("DELETE FROM bigint_keys WHERE label = 'odd'");

    await expect(
      deleteRow(tables.session, { table: request.table, row: rows[1] }),
    ).rejects.toMatchObject({ code: 'rowMissing' });
  });
});
