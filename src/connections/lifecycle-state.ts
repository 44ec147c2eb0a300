import type { DatabaseSession } from '../database/database-session';
import type { Connection } from './connection';

export type ConnectionStatus =
  | 'idle'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'disconnected'
  | 'failed';

export interface LifecycleState<Session = DatabaseSession> {
  connection: Connection | null;
  status: ConnectionStatus;
  /** Why `status` is failed or disconnected. */
  error: Error | null;
  /** Non-null only while connected. A new object after each reconnect or database switch. */
  session: Session | null;
  database: string | null;
}

export const IDLE_STATE: LifecycleState<never> = {
  connection: null,
  status: 'idle',
  error: null,
  session: null,
  database: null,
};
