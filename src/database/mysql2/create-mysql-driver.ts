import { noop } from 'es-toolkit';
import type { Transport } from '../../ssh/transport';
import { DatabaseError } from '../database-error';
import type { DbDriver } from '../db-driver';
import type { QueryRequest, QueryResult } from '../query';
import { executeQuery, prepareAndClose } from './execute-query';
import { MysqlConnection } from './mysql-connection';
import { waitUntilSettled } from './wait-until-settled';

const ER_NO_SUCH_THREAD = 1094;
/** How long a killed statement has to report whether it was interrupted or had finished. */
const KILL_OUTCOME_TIMEOUT_MS = 2000;

interface ConnectionEntry {
  connection: MysqlConnection;
  lastQuery: Promise<unknown>;
  isCancelled: boolean;
}

async function runCancellableQuery(
  entry: ConnectionEntry,
  request: QueryRequest,
): Promise<QueryResult> {
  const result = await entry.connection
    .runCommand(client => executeQuery(client, request))
    .catch((error: DatabaseError) => {
      throw entry.isCancelled
        ? new DatabaseError('queryCancelled', error.message, error.details)
        : error;
    });
  if (result.isCapped) {
    entry.connection.destroy();
  }
  // On MySQL a killed SLEEP() returns a row. A write that succeeded has committed, so it resolves.
  if (entry.isCancelled && result.columns.length > 0) {
    throw new DatabaseError('queryCancelled', 'Query was cancelled');
  }
  return result;
}

async function killQuery(
  control: MysqlConnection,
  threadId?: number,
): Promise<void> {
  await control
    .runCommand(client =>
      executeQuery(client, { sql: `KILL QUERY ${threadId}` }),
    )
    .catch((error: DatabaseError) => {
      if (error.details.errorNumber !== ER_NO_SUCH_THREAD) {
        throw error;
      }
    });
}

/** The production `DbDriver`, on mysql2. */
export function createMysqlDriver(transport: Transport): DbDriver {
  const entries = new Map<string, ConnectionEntry>();

  function getEntry(handle: string): ConnectionEntry {
    const entry = entries.get(handle);
    if (!entry) {
      throw new DatabaseError(
        'notConnected',
        `No connection for handle=${handle}`,
      );
    }
    return entry;
  }

  async function close(handle: string): Promise<void> {
    const entry = entries.get(handle);
    entries.delete(handle);
    await entry?.connection.close();
  }

  return {
    async connect(handle, options, onEvent) {
      entries.get(handle)?.connection.destroy();
      const connection = new MysqlConnection(transport, onEvent);
      entries.set(handle, {
        connection,
        lastQuery: Promise.resolve(),
        isCancelled: false,
      });
      try {
        return await connection.open(options);
      } catch (error) {
        if (entries.get(handle)?.connection === connection) {
          entries.delete(handle);
        }
        throw error;
      }
    },

    async runQuery(handle, request) {
      const entry = getEntry(handle);
      const query = runCancellableQuery(entry, request);
      // Resolves without the result, so that an idle connection holds no rows.
      entry.lastQuery = query.then(noop, noop);
      return query;
    },

    async prepareStatement(handle, sql) {
      await getEntry(handle).connection.runCommand(client =>
        prepareAndClose(client, sql),
      );
    },

    async cancelQuery(handle, controlHandle) {
      const entry = entries.get(handle);
      if (!entry) {
        return;
      }
      entry.isCancelled = true;
      try {
        const control = getEntry(controlHandle).connection;
        await killQuery(control, entry.connection.threadId);
        await waitUntilSettled(entry.lastQuery, KILL_OUTCOME_TIMEOUT_MS);
      } finally {
        await close(handle);
      }
    },

    close,
  };
}
