import type { Connection } from '../connections/connection';
import { ConnectionLifecycle } from '../connections/connection-lifecycle';
import {
  IDLE_STATE,
  type LifecycleState,
} from '../connections/lifecycle-state';
import {
  EMPTY_SCHEMA_STATE,
  WorkspaceSchema,
  type SchemaState,
} from '../connections/workspace-schema';
import { SchemaCache } from '../database/schema-cache';
import { getConnectPromptStore } from './connect-prompt-store';
import { defineStore } from './define-store';

interface WorkspaceState extends LifecycleState, SchemaState {
  /**
   * Never rejects: resolves with status connected, failed or, if cancelled, idle.
   * The cached schema is set by then, also after a failure; the refreshed one follows.
   */
  openConnection(
    connection: Connection,
    onTrustChange: (connection: Connection) => void,
  ): Promise<void>;
  /** Never rejects. */
  reconnect(): Promise<void>;
  /** Returns to idle at once, cancelling an attempt and its prompt. Resolves when every socket is closed. */
  disconnect(): Promise<void>;
  /** Reuses the SSH session. Rejects, and stays on the current database, if `name` cannot be opened. */
  selectDatabase(name: string): Promise<void>;
  /** Never rejects: a failure sets `schemaError`. */
  refreshSchema(): Promise<void>;
  handleAppStateChange(isActive: boolean): void;
}

export const [useWorkspaceStore, getWorkspaceStore] =
  defineStore<WorkspaceState>(services => set => {
    const promptStore = getConnectPromptStore(services);
    const workspaceSchema = new WorkspaceSchema(
      new SchemaCache(services.keyValueStorage),
      set,
    );
    const lifecycle = new ConnectionLifecycle(services, state =>
      set({ ...state, ...workspaceSchema.followLifecycle(state) }),
    );

    return {
      ...IDLE_STATE,
      ...EMPTY_SCHEMA_STATE,
      async openConnection(connection, onTrustChange) {
        const { prompts, pendingPrompt } = promptStore.getState();
        pendingPrompt?.cancel();
        await lifecycle.openConnection(connection, {
          ...prompts,
          onTrustChange,
        });
        await workspaceSchema.waitForCache();
      },
      reconnect: () => lifecycle.reconnect(),
      disconnect() {
        promptStore.getState().pendingPrompt?.cancel();
        return lifecycle.disconnect();
      },
      selectDatabase: name => lifecycle.selectDatabase(name),
      refreshSchema: () => workspaceSchema.refreshSchema(),
      handleAppStateChange: isActive =>
        lifecycle.handleAppStateChange(isActive),
    };
  });
