import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runSqlScript } from '../../../dev/database/database-server';

/** One `{engine, port}` per engine, for `describe.each`. Tests that reconfigure a server start their own. */
export const TEST_SERVERS = JSON.parse(process.env.TEST_DATABASE_SERVERS);

export function readFixture(name) {
  return readFileSync(path.join(__dirname, '../../fixtures', name), 'utf8');
}

/** Creates a uniquely named database, runs `script` in it and returns its name. */
export async function createTestDatabase(server, script = '') {
  const database = `test_${randomUUID().slice(0, 8)}`;
  await runSqlScript(
    server,
    `CREATE DATABASE ${database}; USE ${database};\n${script}`,
  );
  return database;
}
