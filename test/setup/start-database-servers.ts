import {
  listEngines,
  startDatabaseServer,
} from '../../dev/database/database-server';

/** Starts one server per engine for the whole Jest run. Workers find them in the environment. */
export default async function startDatabaseServers() {
  globalThis.databaseServers = await Promise.all(
    listEngines().map(engine => startDatabaseServer(engine)),
  );
  process.env.TEST_DATABASE_SERVERS = JSON.stringify(
    globalThis.databaseServers,
  );
}
