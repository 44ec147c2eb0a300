import { range } from 'es-toolkit';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import { connectDatabase, PROTOCOLS } from './harness';

/** Each of the last four is a valid decimal number when read as text, or has the top bit set. */
const MASKS = [...range(256), '0x3132', '0x3132333435363738', '1 << 63', '~0'];
const MASKS_SCRIPT = `
  CREATE TABLE masks (id SERIAL, bits_8 BIT(8), bits_16 BIT(16), bits_64 BIT(64));
  INSERT INTO masks (bits_64) VALUES ${MASKS.map(mask => `(${mask})`)};
  UPDATE masks SET bits_8 = bits_64 & 0xFF, bits_16 = bits_64 & 0xFFFF;`;
const BIT_EXPRESSIONS = [
  ...['bits_8', 'bits_16', 'bits_64'].flatMap(column => [
    `COALESCE(${column}, ${column})`,
    `IF(id, ${column}, ${column})`,
    `MAX(${column}) OVER (PARTITION BY id)`,
    `(SELECT MAX(${column}) FROM masks AS other WHERE other.id = masks.id)`,
  ]),
  'IF(id, bits_8, bits_64)',
  'GREATEST(bits_8, bits_64)',
];

describe.each(TEST_SERVERS)('$engine', server => {
  let database;

  beforeAll(async () => {
    database = await createTestDatabase(server, MASKS_SCRIPT);
  });

  describe.each(PROTOCOLS)(
    '$protocol protocol',
    ({ condition, parameters }) => {
      async function selectColumns(columns) {
        const { runQuery } = await connectDatabase(server, { database });
        return runQuery(`SELECT ${columns} FROM masks WHERE ${condition}`, {
          parameters,
        });
      }

      it('does not mistake a stored BIT for digits', async () => {
        const { rows } = await selectColumns('bits_8');

        expect(rows).toContainEqual(['49']);
      });

      it.each(BIT_EXPRESSIONS)(
        'returns no wrong number for %s',
        async expression => {
          const { rows } = await selectColumns(
            `CAST(${expression} + 0 AS UNSIGNED), ${expression}`,
          );

          const numberRows = rows.filter(row => typeof row[1] === 'string');
          expect(numberRows.length).toBeGreaterThan(0);
          expect(
            numberRows.filter(([expected, actual]) => actual !== expected),
          ).toEqual([]);
        },
      );

      it('returns bytes for a BIT expression that could be either of two numbers', async () => {
        const { rows } = await selectColumns('COALESCE(bits_8, bits_8)');

        expect(rows.slice(9, 11).flat()).toStrictEqual([
          Uint8Array.of(0x39),
          '10',
        ]);
      });
    },
  );
});
