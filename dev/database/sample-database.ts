import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runSqlScript } from './database-server';

/** Creates the Harbor Coffee tables and rows in a new database on a MariaDB server. */
export async function createSampleDatabase(
  server: { port: number },
  database: string,
): Promise<void> {
  const scripts = ['sample-schema.sql', 'sample-data.sql'].map(name =>
    readFileSync(path.join(__dirname, name), 'utf8'),
  );
  await runSqlScript(
    server,
    `CREATE DATABASE ${database}; USE ${database};\n${scripts.join('\n')}`,
  );
}
