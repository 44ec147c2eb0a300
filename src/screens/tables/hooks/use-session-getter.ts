import { DatabaseError } from '../../../database/database-error';
import type { DatabaseSession } from '../../../database/database-session';
import { useWorkspaceStore } from '../../../stores/workspace-store';

/** Returns a getter for the open session, which throws `notConnected` if there is none. */
export function useSessionGetter(): () => DatabaseSession {
  const session = useWorkspaceStore(state => state.session);
  return () => {
    if (!session) {
      throw new DatabaseError('notConnected', 'Workspace has no session');
    }
    return session;
  };
}
