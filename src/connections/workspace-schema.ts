import { isEqual, noop } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import { loadSchema } from '../database/load-schema';
import type { DatabaseSchema } from '../database/schema';
import type { SchemaCache } from '../database/schema-cache';
import type { DatabaseScope } from '../storage/local-records';
import { toError } from './connect-errors';
import type { LifecycleState } from './lifecycle-state';

export interface SchemaState {
  /** Keeps its identity until the connection or the database changes. */
  scope: DatabaseScope | null;
  /** The cached schema at first, then the one loaded from the database. */
  schema: DatabaseSchema | null;
  isSchemaLoading: boolean;
  schemaError: Error | null;
}

export const EMPTY_SCHEMA_STATE: SchemaState = {
  scope: null,
  schema: null,
  isSchemaLoading: false,
  schemaError: null,
};

/** Keeps the workspace's schema in step with its connection and database. */
export class WorkspaceSchema {
  private state = EMPTY_SCHEMA_STATE;
  private session: DatabaseSession | null = null;
  private latestLoad: Promise<DatabaseSchema> | null = null;
  private cacheRead = Promise.resolve();

  constructor(
    private readonly cache: SchemaCache,
    private readonly onChange: (state: SchemaState) => void,
  ) {}

  /**
   * Starts reading the cache for a new scope and loading the schema for a new session. Returns the state
   * instead of calling `onChange`, so that the caller publishes a session together with its own scope.
   */
  followLifecycle({
    connection,
    database,
    session,
  }: LifecycleState): SchemaState {
    const scope =
      connection && database !== null
        ? { connectionId: connection.id, database }
        : null;
    if (!isEqual(scope, this.state.scope)) {
      this.state = { ...EMPTY_SCHEMA_STATE, scope };
      if (scope) {
        this.cacheRead = this.readCache(scope);
      }
    }
    if (session !== this.session) {
      this.session = session;
      this.latestLoad = null;
      this.state = { ...this.state, isSchemaLoading: false };
      void this.loadFromDatabase();
    }
    return this.state;
  }

  waitForCache(): Promise<void> {
    return this.cacheRead;
  }

  /** Never rejects: a failure sets `schemaError` and keeps the earlier schema. */
  refreshSchema(): Promise<void> {
    const loading = this.loadFromDatabase();
    this.onChange(this.state);
    return loading;
  }

  private async loadFromDatabase(): Promise<void> {
    const { scope } = this.state;
    if (!this.session || !scope) {
      return;
    }
    const load = loadSchema(this.session, scope.database);
    this.latestLoad = load;
    this.state = { ...this.state, isSchemaLoading: true, schemaError: null };
    try {
      const schema = await load;
      if (this.latestLoad === load) {
        this.setState({ schema, isSchemaLoading: false, schemaError: null });
        // The loaded schema is usable whether or not it can be cached.
        this.cache.writeSchema(scope, schema).catch(noop);
      }
    } catch (error) {
      if (this.latestLoad === load) {
        this.setState({ isSchemaLoading: false, schemaError: toError(error) });
      }
    }
  }

  private async readCache(scope: DatabaseScope): Promise<void> {
    const changes = await this.cache.readSchema(scope).then(
      schema => ({ schema }),
      error => ({ schemaError: toError(error) }),
    );
    if (this.state.scope === scope && !this.state.schema) {
      this.setState(changes);
    }
  }

  private setState(changes: Partial<SchemaState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}
