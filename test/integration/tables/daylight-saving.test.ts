import { randomInt } from 'node:crypto';
import { range } from 'es-toolkit';
import { TEST_SERVERS } from '../support/test-databases';
import { createTables, listColumnValues } from './open-tables';

/** 2026-10-25 01:00 UTC, when central European clocks go from 03:00 back to 02:00. */
const TRANSITION_TIME = 1792890000;
const ZONE_ID = randomInt(10_000, 1_000_000);

/** Defines a time zone, and a reading for each minute of the two hours that share their local times. */
const SCRIPT = `
  INSERT INTO mysql.time_zone VALUES (${ZONE_ID}, 'N');
  INSERT INTO mysql.time_zone_name VALUES ('Test/${ZONE_ID}', ${ZONE_ID});
  INSERT INTO mysql.time_zone_transition_type VALUES (${ZONE_ID}, 0, 3600, 0, 'CET'), (${ZONE_ID}, 1, 7200, 1, 'CEST');
  INSERT INTO mysql.time_zone_transition VALUES (${ZONE_ID}, 1774746000, 1), (${ZONE_ID}, ${TRANSITION_TIME}, 0);
  SET time_zone = '+00:00';
  CREATE TABLE readings (taken_at TIMESTAMP NOT NULL DEFAULT CURRENT_TIMESTAMP PRIMARY KEY, amount INT);
  INSERT INTO readings VALUES ${range(120).map(
    index =>
      `(FROM_UNIXTIME(${TRANSITION_TIME + (index - 60) * 60}), ${index})`,
  )};`;

describe.each(TEST_SERVERS)(
  'a TIMESTAMP key in the repeated hour on $engine',
  server => {
    let tables;
    beforeAll(async () => {
      tables = await createTables(server, SCRIPT);
      // Sequential statements share the session's only connection.
      await tables.session.runRead({
        sql: `SET time_zone = 'Test/${ZONE_ID}'`,
      });
    });

    it('pages through each row once', async () => {
      const pages = await tables.readAllPages('readings');

      expect(
        new Set(pages.flatMap(page => listColumnValues(page, 'taken_at'))).size,
      ).toBe(60);
      expect(pages.flatMap(page => listColumnValues(page, 'amount'))).toEqual(
        range(120).map(String),
      );
    });

    it('edits the later of two rows with the same local time', async () => {
      const [, page] = await tables.readAllPages('readings');

      await tables.updateRow('readings', page.rows[10], [['amount', '-1']]);

      const unixTime = await tables.runSql(
        'SELECT UNIX_TIMESTAMP(taken_at) FROM readings WHERE amount = -1',
      );
      expect(Number(unixTime)).toBe(TRANSITION_TIME);
    });
  },
);
