import type { Connection } from '../../connections/connection';
import type { DatabaseScope } from '../../storage/local-records';
import { useWorkspaceStore } from '../../stores/workspace-store';

/** The open connection, for components inside the workspace. */
export function useOpenConnection(): Connection {
  const connection = useWorkspaceStore(state => state.connection);
  if (!connection) {
    throw new Error('useOpenConnection was called with no open connection');
  }
  return connection;
}

/** The open connection and database, for components inside a workspace tab. */
export function useDatabaseScope(): DatabaseScope {
  const scope = useWorkspaceStore(state => state.scope);
  if (!scope) {
    throw new Error('useDatabaseScope was called with no selected database');
  }
  return scope;
}
