import fc from 'fast-check';
import { runSqlScript } from '../../../dev/database/database-server';
import {
  createTestDatabase,
  readFixture,
  TEST_SERVERS,
} from '../support/test-databases';
import { connectDatabase, PROTOCOLS } from './harness';

const PRINTABLE_COLUMNS = `unsigned_bigint, exact_decimal, single_float, double_float, tiny_flag, padded_int,
  calendar_date, precise_datetime, event_timestamp, duration, model_year, size, tags, document,
  emoji_text, latin1_text, binary_collation_text`;

const finite = { noNaN: true, noDefaultInfinity: true };
const shortNumber = fc
  .tuple(
    fc.integer({ min: -9_999_999, max: 9_999_999 }),
    fc.integer({ min: -25, max: 20 }),
  )
  .map(([digits, exponent]) => `${digits}e${exponent}`);
const dateTime = fc
  .date({
    min: new Date('0001-01-01'),
    max: new Date('9999-01-01'),
    noInvalidDate: true,
  })
  .chain(date =>
    fc
      .constantFrom(10, 19, 23)
      .map(length => date.toISOString().slice(0, length)),
  );
const time = fc
  .tuple(fc.integer({ min: -837, max: 837 }), fc.nat(59), fc.nat(999_999))
  .map(([hours, minutes, fraction]) => `${hours}:${minutes}:00.${fraction}`);

const GENERATED_VALUES = [
  ['DOUBLE', fc.oneof(fc.double(finite), shortNumber)],
  ['FLOAT', fc.oneof(fc.float(finite), shortNumber)],
  ['FLOAT UNSIGNED', fc.nat(9_999_999)],
  ['FLOAT ZEROFILL', fc.float({ ...finite, min: 0 })],
  ['DOUBLE ZEROFILL', fc.double({ ...finite, min: 0 })],
  ['FLOAT(12,2)', fc.integer().map(value => value / 8)],
  ['DOUBLE(60,4)', shortNumber],
  ['TINYINT', fc.integer({ min: -128, max: 127 })],
  ['MEDIUMINT', fc.integer({ min: -8_388_608, max: 8_388_607 })],
  ['INT UNSIGNED', fc.integer({ min: 0, max: 2 ** 32 - 1 })],
  ['BIGINT', fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n })],
  ['DECIMAL(12,2) ZEROFILL', fc.nat()],
  ['DATE', dateTime],
  ['DATETIME', dateTime],
  ['DATETIME(3)', dateTime],
  ['TIME', time],
  ['TIME(4)', time],
];

describe.each(TEST_SERVERS)('$engine', server => {
  let database;
  let connection;

  beforeAll(async () => {
    database = await createTestDatabase(
      server,
      readFixture('edge-case-tables.sql'),
    );
  });

  beforeEach(async () => {
    connection = await connectDatabase(server, { database });
  });

  describe.each(PROTOCOLS)(
    '$protocol protocol',
    ({ condition, parameters }) => {
      function selectColumns(columns, table = 'column_types') {
        return connection.runQuery(
          `SELECT ${columns} FROM ${table} WHERE ${condition}`,
          { parameters },
        );
      }

      async function selectValues(column) {
        return (await selectColumns(column)).rows.flat();
      }

      it.each([
        PRINTABLE_COLUMNS,
        'SUM(single_float), AVG(exact_decimal), MAX(precise_datetime), MIN(duration), MAX(padded_int), MAX(model_year)',
        'single_float * 3, ROUND(single_float, 1), SQRT(id), id / 3, -id, SEC_TO_TIME(id / 4), NULL',
        "JSON_EXTRACT(document, '$.id'), JSON_OBJECT('text', emoji_text), HEX(bit_mask)",
      ])('returns what the mariadb client prints for %s', async columns => {
        const { rows } = await selectColumns(columns);

        const output = await runSqlScript(
          server,
          `SELECT ${columns} FROM column_types`,
          database,
        );
        expect(rows.map(row => row.map(value => value ?? 'NULL'))).toEqual(
          output.split('\n').map(line => line.split('\t')),
        );
      });

      it('distinguishes NULL from the text "NULL"', async () => {
        expect(await selectValues('latin1_text')).toEqual([
          'Grüße €',
          'NULL',
          null,
        ]);
      });

      it('returns BIT as its number', async () => {
        expect(await selectValues('bit_mask')).toEqual([
          '18446744073709551615',
          '0',
          null,
        ]);
      });

      it.each([
        'MAX(bit_flag)',
        'COALESCE(bit_flag, bit_flag)',
        'IF(id, bit_flag, bit_flag)',
        '(SELECT bit_flag FROM column_types WHERE id = 1)',
      ])('returns %s as its number', async expression => {
        expect((await selectValues(expression))[0]).toBe('1');
      });

      it('returns long text intact', async () => {
        expect(await selectValues('long_text')).toEqual([
          '0123456789'.repeat(200_000),
          'line 1\r\nline 2',
          null,
        ]);
      });

      it('returns a BLOB as bytes', async () => {
        const [large, ...others] = await selectValues('payload');

        expect(large).toHaveLength(2_000_000);
        expect(large.slice(-2)).toStrictEqual(Uint8Array.of(255, 0));
        expect(others).toStrictEqual([new Uint8Array(), null]);
      });

      it('returns geometry as bytes', async () => {
        const [bytes, hex] = await selectValues(
          'location, LOWER(HEX(location))',
        );

        expect(Buffer.from(bytes).toString('hex')).toBe(hex);
      });

      it.each([
        ['number', 'id, exact_decimal, double_float, bit_flag, model_year'],
        ['date', 'calendar_date'],
        ['datetime', 'precise_datetime'],
        ['timestamp', 'event_timestamp'],
        ['time', 'duration'],
        ['text', 'size, tags, document, binary_collation_text, long_text'],
        ['binary', 'payload, location'],
      ])('reports the kind %s for %s', async (kind, columnList) => {
        const { columns } = await selectColumns(columnList);

        expect(columns.filter(column => column.kind !== kind)).toEqual([]);
      });

      it('reads identifiers with "?" and names of Object members', async () => {
        const { columns, rows } = await selectColumns(
          '`what?`, `__proto__`, `constructor`, `名前`',
          '`order ``details``.v2?`',
        );

        expect(columns.map(column => column.name)).toEqual([
          'what?',
          '__proto__',
          'constructor',
          '名前',
        ]);
        expect(rows[0]).toEqual(['a_b', "O'Neil", 'C:\\temp', '山田']);
      });
    },
  );

  it.each(GENERATED_VALUES)(
    'formats generated %s values alike in both protocols',
    async (type, arbitrary) => {
      const values = fc.sample(arbitrary, { numRuns: 2000, seed: 1 });
      await connection.runQuery(
        `CREATE TEMPORARY TABLE samples (value ${type})`,
      );
      await connection.runQuery(
        `INSERT IGNORE INTO samples VALUES ${values.map(
          value => `('${value}')`,
        )}`,
      );

      const text = await connection.runQuery('SELECT value FROM samples');
      const binary = await connection.runQuery(
        'SELECT value FROM samples WHERE ?',
        { parameters: ['1'] },
      );

      expect(binary.rows).toHaveLength(values.length);
      expect(binary.rows.flat()).toEqual(text.rows.flat());
    },
  );

  describe.each([
    ['BIGINT', '9007199254740992', '9007199254740993'],
    ['BIGINT UNSIGNED', '18446744073709551614', '18446744073709551615'],
    [
      'DECIMAL(38,10)',
      '1234567890123456789012345678.0123456788',
      '1234567890123456789012345678.0123456789',
    ],
  ])('a string parameter and a %s column', (type, lower, higher) => {
    beforeEach(() =>
      connection.runQuery(
        `CREATE TEMPORARY TABLE pairs (id ${type} PRIMARY KEY, unindexed ${type})
         SELECT '${lower}' AS id, '${lower}' AS unindexed UNION SELECT '${higher}', '${higher}'`,
      ),
    );

    it.each([
      'id = ?',
      'id >= ?',
      'unindexed = ?',
      'unindexed <=> ?',
      'unindexed >= ?',
    ])('compare exactly in %s', async condition => {
      const { rows } = await connection.runQuery(
        `SELECT id FROM pairs WHERE ${condition}`,
        { parameters: [higher] },
      );

      expect(rows).toEqual([[higher]]);
    });

    it('select one row for a DELETE', async () => {
      await connection.runQuery('DELETE FROM pairs WHERE id = ?', {
        parameters: [higher],
      });

      expect((await connection.runQuery('SELECT id FROM pairs')).rows).toEqual([
        [lower],
      ]);
    });
  });
});
