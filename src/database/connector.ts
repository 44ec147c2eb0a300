import type { DbDriver, ServerVersion } from './db-driver';

/** Opens connections to one database, directly or through a tunnel. */
export interface Connector {
  driver: DbDriver;
  createHandle(): string;
  /** `onLost` is called if the established connection ends by itself. */
  connect(handle: string, onLost?: () => void): Promise<ServerVersion>;
}
