import { randomUUID } from 'node:crypto';
import type { ConnectHandlers } from '../src/connections/connect-progress';
import type { Connection } from '../src/connections/connection';
import {
  ServerLink,
  type TransportServices,
} from '../src/connections/server-link';
import type { DatabaseSession } from '../src/database/database-session';
import { createMysqlDriver } from '../src/database/mysql2/create-mysql-driver';
import { createSshTunnel } from '../src/ssh/create-ssh-tunnel';
import type { DatabaseServer } from './database/database-server';
import { nodeTransport } from './node-transport';

export interface ClosableSession extends DatabaseSession {
  close(): Promise<void>;
}

export const nodeServices: TransportServices = {
  createId: randomUUID,
  dbDriver: createMysqlDriver(nodeTransport),
  tunnel: createSshTunnel(nodeTransport),
};

/** Confirms every host key and certificate, for servers that a test or benchmark has started. */
export const TRUSTING_HANDLERS: ConnectHandlers = {
  confirmHostKey: async () => true,
  confirmCertificate: async () => true,
  answerChallenge: async () => null,
  onTrustChange: () => {},
};

/** Builds a direct connection to a temporary server's `root` account. */
export function buildRootConnection(
  { engine, port }: Pick<DatabaseServer, 'engine' | 'port'>,
  overrides: Partial<Connection> = {},
): Connection {
  return {
    id: randomUUID(),
    name: engine,
    engine,
    host: '127.0.0.1',
    port,
    username: 'root',
    password: '',
    useTls: false,
    tlsTrust: {},
    ssh: { enabled: false, host: '', port: 22, username: '', authType: 'key' },
    isReadOnly: false,
    color: 'blue',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Opens the production session under Node. */
export async function openNodeSession(
  connection: Connection,
): Promise<ClosableSession> {
  const link = new ServerLink(
    nodeServices,
    connection,
    TRUSTING_HANDLERS,
    () => {},
  );
  try {
    const session = await link.openSession(connection.database ?? null);
    return {
      server: session.server,
      database: session.database,
      isReadOnly: session.isReadOnly,
      runRead: session.runRead.bind(session),
      runUserRead: session.runUserRead.bind(session),
      runWrite: session.runWrite.bind(session),
      verifyStatement: session.verifyStatement.bind(session),
      close: () => link.close(),
    };
  } catch (error) {
    await link.close();
    throw error;
  }
}
