import { findTable } from '../../../src/tables/qualified-table';
import { TEST_SERVERS } from '../support/test-databases';
import {
  createTables,
  EDGE_CASE_SCRIPT,
  listColumnValues,
  QUOTED_TABLE_NAME,
} from './open-tables';

describe.each(TEST_SERVERS)('filtering on $engine', server => {
  let tables;
  beforeAll(async () => {
    tables = await createTables(server, EDGE_CASE_SCRIPT);
  });

  it.each([
    ['unsigned_bigint', 'equal', '18446744073709551615', ['1']],
    ['unsigned_bigint', 'equal', '18446744073709551614', []],
    ['unsigned_bigint', 'greater', '18446744073709551614', ['1']],
    ['unsigned_bigint', 'greater', '-1', ['1', '2']],
    ['id', 'greater', '1.5', ['2', '3']],
    ['id', 'equal', '1.5', []],
    [
      'exact_decimal',
      'equal',
      '1234567890123456789012345678.0123456789',
      ['1'],
    ],
    ['exact_decimal', 'equal', '1234567890123456789012345678.0123456788', []],
    ['exact_decimal', 'less', '0.00000000001', ['2']],
    ['single_float', 'equal', '1.1', ['1']],
    ['single_float', 'notEqual', '1.1', ['2']],
    ['single_float', 'greater', '1.1', []],
    ['single_float', 'lessOrEqual', '1.1', ['1', '2']],
    ['double_float', 'equal', '1e100', ['1']],
    ['bit_flag', 'equal', '1', ['1']],
    ['bit_mask', 'equal', '18446744073709551615', ['1']],
    ['bit_mask', 'equal', '18446744073709551614', []],
    ['bit_mask', 'greater', '5', ['1']],
    ['padded_int', 'equal', '00042', ['1']],
    ['calendar_date', 'equal', '1000/1/1', ['1']],
    ['calendar_date', 'equal', '0000-00-00', ['2']],
    ['precise_datetime', 'equal', '2026-03-29T02:30:00.0001', ['1']],
    ['precise_datetime', 'equal', '2026-03-29 02:30', []],
    ['precise_datetime', 'equal', '2026-03-29', ['1']],
    ['precise_datetime', 'greater', '2026-03-29', []],
    ['precise_datetime', 'notEqual', '0000-00-00', ['1']],
    ['event_timestamp', 'lessOrEqual', '2026-10-25', ['1']],
    ['event_timestamp', 'equal', '2026-10-25 01:30:00', ['1']],
    ['duration', 'less', '-100:00', ['1']],
    ['duration', 'equal', '-838:59:59', ['1']],
    ['model_year', 'equal', '0000', ['2']],
    ['size', 'equal', "it's large", ['1']],
    ['size', 'equal', '', ['2']],
    ['tags', 'contains', 'blue', ['1']],
    ['document', 'contains', '9007199254740993', ['1']],
    ['document', 'equal', '{"id": 9007199254740993, "tags": ["a"]}', ['1']],
    ['document', 'equal', '{"id": 9007199254740992, "tags": ["a"]}', []],
    ['emoji_text', 'contains', '😀', ['1']],
    ['emoji_text', 'contains', '😎', []],
    ['latin1_text', 'startsWith', 'Grü', ['1']],
    ['latin1_text', 'equal', 'NULL', ['2']],
    ['latin1_text', 'isNull', '', ['3']],
    ['payload', 'equal', '0x', ['2']],
    ['location', 'isNotNull', '', ['1']],
    ['label', 'equal', "' OR 1=1 -- ", []],
  ])(
    'finds %s %s "%s" in rows %j',
    async (columnName, operator, input, expected) => {
      const page = await tables.readFilteredPage(
        'column_types',
        columnName,
        operator,
        input,
      );

      expect(listColumnValues(page, 'id')).toEqual(expected);
    },
  );

  it.each([
    ['key', '1'],
    ['a.b', '100%'],
    ['what?', 'a_b'],
    ['__proto__', "O'Neil"],
    ['constructor', 'C:\\temp'],
    ['名前', '山田'],
  ])('filters the column named %s', async (columnName, input) => {
    const page = await tables.readFilteredPage(
      QUOTED_TABLE_NAME,
      columnName,
      'equal',
      input,
    );

    expect(listColumnValues(page, 'key')).toEqual(['1']);
  });

  it.each(['100%', 'a_b', ' o’neil ', ':\\t', '山'])(
    'searches for "%s" literally',
    async search => {
      const page = await tables.readPage(QUOTED_TABLE_NAME, { search });

      expect(listColumnValues(page, 'key')).toEqual(['1']);
    },
  );

  it.each(['😀', 'NOT BINARY', 'grüße'])(
    'searches for "%s" across character sets and collations',
    async search => {
      const page = await tables.readPage('column_types', { search });

      expect(listColumnValues(page, 'id')).toEqual(['1']);
    },
  );

  it.each(['column_types', QUOTED_TABLE_NAME])(
    'sorts %s both ways by every column',
    async tableName => {
      for (const { name: columnName } of findTable(tables.schema, tableName)
        .columns) {
        const ascending = await tables.readPage(tableName, {
          sort: { columnName, direction: 'ascending' },
        });
        const descending = await tables.readPage(tableName, {
          sort: { columnName, direction: 'descending' },
        });

        expect(descending.rows).toEqual(ascending.rows.reverse());
      }
    },
  );
});
