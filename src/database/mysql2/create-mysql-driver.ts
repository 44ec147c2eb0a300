import { noop } from 'es-toolkit';
import type { Connection } from 'mysql2';
import type { Transport } from '../../ssh/transport';
import { DatabaseError } from '../database-error';
import type { DbDriver } from '../db-driver';
import { executeQuery, prepareAndClose } from './execute-query';
import { killQuery, type SentStatement } from './kill-query';
import { MysqlConnection } from './mysql-connection';

interface ConnectionEntry {
  connection: MysqlConnection;
  lastStatement?: SentStatement;
  isCancelled: boolean;
}

function runCancellableCommand<Result>(
  entry: ConnectionEntry,
  command: (client: Connection) => Promise<Result>,
): Promise<Result> {
  const result = entry.connection.runCommand(command);
  entry.lastStatement = {
    threadId: entry.connection.threadId,
    completion: result.then(noop, noop),
  };
  return result.catch((error: DatabaseError) => {
    throw entry.isCancelled
      ? new DatabaseError('queryCancelled', error.message, error.details)
      : error;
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

  async function closeConnection(handle: string): Promise<void> {
    const entry = entries.get(handle);
    entries.delete(handle);
    await entry?.connection.close();
  }

  return {
    async connect(handle, options, onEvent) {
      entries.get(handle)?.connection.destroy();
      const connection = new MysqlConnection(transport, onEvent);
      entries.set(handle, { connection, isCancelled: false });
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
      const result = await runCancellableCommand(entry, client =>
        executeQuery(client, request),
      );
      if (result.isCapped) {
        entry.connection.destroy();
      }
      // On MySQL a killed SLEEP() returns a row. A write that succeeded has committed, so it resolves.
      if (entry.isCancelled && result.columns.length > 0) {
        throw new DatabaseError('queryCancelled', 'Query was cancelled');
      }
      return result;
    },

    async prepareStatement(handle, sql) {
      await runCancellableCommand(getEntry(handle), client =>
        prepareAndClose(client, sql),
      );
    },

    async cancelQuery(handle, controlHandle) {
      const entry = entries.get(handle);
      try {
        if (entry?.lastStatement) {
          entry.isCancelled = true;
          const control = getEntry(controlHandle).connection;
          await killQuery(control, entry.lastStatement);
        }
      } finally {
        await closeConnection(handle);
      }
    },

    close: closeConnection,
  };
}
