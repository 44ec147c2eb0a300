import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { loadSchema } from '../../../database/load-schema';
import type { DatabaseSchema } from '../../../database/schema';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import {
  findTable,
  type QualifiedTable,
} from '../../../tables/qualified-table';
import { loadReferencingSchemas } from '../../../tables/relationships';
import { TableError } from '../../../tables/table-error';
import { useSessionGetter } from './use-session-getter';

/** Other databases' structure is read once for each load of the open database's. */
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: Infinity };

/** Returns a function that resolves to the schema of any database on the server. */
export function useSchemaLoader(): (
  database: string,
) => Promise<DatabaseSchema> {
  const queryClient = useQueryClient();
  const getSession = useSessionGetter();
  const scope = useWorkspaceStore(state => state.scope);
  const openSchema = useWorkspaceStore(state => state.schema);
  return async database =>
    database === openSchema?.database
      ? openSchema
      : queryClient.fetchQuery({
          queryKey: ['otherSchema', scope, openSchema?.fetchedAt, database],
          queryFn: () => loadSchema(getSession(), database),
          ...CACHE_OPTIONS,
        });
}

/** Returns a function that resolves to a table of any database, or rejects with `tableMissing`. */
export function useTableLoader(): (
  database: string,
  tableName: string,
) => Promise<QualifiedTable> {
  const loadAnySchema = useSchemaLoader();
  return async (database, tableName) => {
    const schema = await loadAnySchema(database);
    const table = findTable(schema, tableName);
    if (!table) {
      throw new TableError(
        'tableMissing',
        'Schema has no table with the given tableName',
      );
    }
    return table;
  };
}

/** The schemas of other databases with a foreign key into `database`. */
export function useReferencingSchemas(
  database: string,
): UseQueryResult<DatabaseSchema[]> {
  const getSession = useSessionGetter();
  const scope = useWorkspaceStore(state => state.scope);
  const fetchedAt = useWorkspaceStore(state => state.schema?.fetchedAt);
  return useQuery({
    queryKey: ['referencingSchemas', scope, fetchedAt, database],
    queryFn: ({ signal }) =>
      loadReferencingSchemas(getSession(), database, signal),
    ...CACHE_OPTIONS,
  });
}
