import { partition } from 'es-toolkit';
import { compareNames } from './compare-names';
import type { DatabaseSession } from './database-session';

const SYSTEM_DATABASES = [
  'information_schema',
  'mysql',
  'performance_schema',
  'sys',
];

/** Lists the databases that the account can see, by name, with the server's own databases last. */
export async function listDatabases(
  session: DatabaseSession,
): Promise<string[]> {
  const { rows } = await session.runRead({ sql: 'SHOW DATABASES' });
  const names = rows.map(([name]) => name as string).sort(compareNames);
  return partition(names, name => !SYSTEM_DATABASES.includes(name)).flat();
}
