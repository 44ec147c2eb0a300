import type { DbDriver, ServerVersion } from './db-driver';
import { hasErrorCode } from './session-errors';

/** Opens connections to one database, directly or through a tunnel. */
export interface Connector {
  driver: DbDriver;
  createHandle(): string;
  /** `onLost` is called if the established connection ends by itself. */
  connect(handle: string, onLost?: () => void): Promise<ServerVersion>;
}

/** Opens and closes a connection. A refusal such as "Too many connections" also proves that the server answers. */
export async function probeServer(connector: Connector): Promise<void> {
  const handle = connector.createHandle();
  try {
    await connector.connect(handle);
  } catch (error) {
    if (!hasErrorCode(error, 'serverError')) {
      throw error;
    }
  } finally {
    await connector.driver.close(handle);
  }
}
