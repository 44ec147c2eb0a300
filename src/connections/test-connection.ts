import { noop } from 'es-toolkit';
import type { ServerInfo } from '../database/database-session';
import { rejectOnAbort } from '../database/interrupt-promise';
import { createConnectCancelledError } from '../database/session-errors';
import type { Services } from '../services';
import { createOfflineError } from './connect-errors';
import type { ConnectHandlers } from './connect-progress';
import type { Connection } from './connection';
import { ServerLink, type TransportServices } from './server-link';

/** Connects exactly as the workspace does, reports each step to `handlers`, and closes everything. */
export async function testConnection(
  services: TransportServices & Pick<Services, 'networkStatus'>,
  connection: Connection,
  handlers: ConnectHandlers,
  signal?: AbortSignal,
): Promise<ServerInfo> {
  if (!services.networkStatus.isOnline()) {
    throw createOfflineError();
  }
  const link = new ServerLink(services, connection, handlers, noop);
  try {
    const session = await rejectOnAbort(
      link.openSession(connection.database || null),
      signal,
      createConnectCancelledError,
    );
    return session.server;
  } finally {
    await link.close();
  }
}
