import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import type { ForeignKey } from '../../../database/schema';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import {
  formatTableName,
  type QualifiedTable,
} from '../../../tables/qualified-table';
import { useRefreshControl } from '../hooks/use-refresh-control';
import type { OpenTable } from '../routes';
import { ColumnRow } from './ColumnRow';

interface Props {
  table: QualifiedTable;
  onOpenTable: OpenTable;
}

function formatReference(key: ForeignKey, database: string): string {
  const tableName = formatTableName(
    { database: key.refDatabase, name: key.refTable },
    database,
  );
  return `${key.columns.join(', ')} → ${tableName} (${key.refColumns.join(
    ', ',
  )})`;
}

function formatActions({ name, onDelete, onUpdate }: ForeignKey): string {
  const actions = compact([
    onDelete &&
      t('tables.structure.onDelete', { action: onDelete.toLowerCase() }),
    onUpdate &&
      t('tables.structure.onUpdate', { action: onUpdate.toLowerCase() }),
  ]);
  return compact([name, actions.join(' · ')]).join('\n');
}

export function StructurePane({ table, onOpenTable }: Props): ReactNode {
  const refreshSchema = useWorkspaceStore(state => state.refreshSchema);
  const schemaError = useWorkspaceStore(state => state.schemaError);
  const isSchemaLoading = useWorkspaceStore(state => state.isSchemaLoading);
  const refreshControl = useRefreshControl(refreshSchema);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerClassName="gap-5 p-4"
    >
      {schemaError && (
        <ErrorBanner error={schemaError} onRetry={refreshSchema} />
      )}
      <ListSection
        label={t('tables.structure.columns')}
        footer={
          table.columns.length === 0
            ? t('tables.structure.noColumns')
            : undefined
        }
      >
        {table.columns.map(column => (
          <ColumnRow key={column.name} table={table} column={column} />
        ))}
      </ListSection>
      {table.indexes.length > 0 && (
        <ListSection label={t('tables.structure.indexes')}>
          {table.indexes.map(index => (
            <ListRow
              key={index.name}
              title={index.name}
              subtitle={index.columns.join(', ')}
              accessory={
                index.isUnique && <Badge label={t('tables.structure.unique')} />
              }
            />
          ))}
        </ListSection>
      )}
      {table.foreignKeys.length > 0 && (
        <ListSection label={t('tables.structure.foreignKeys')}>
          {table.foreignKeys.map(key => (
            <ListRow
              key={key.name}
              title={formatReference(key, table.database)}
              subtitle={formatActions(key)}
              hasChevron
              onPress={() =>
                onOpenTable({
                  database: key.refDatabase,
                  tableName: key.refTable,
                })
              }
            />
          ))}
        </ListSection>
      )}
      <Button
        variant="text"
        label={t('tables.structure.refresh')}
        isBusy={isSchemaLoading}
        onPress={refreshSchema}
        className="-mt-2 self-center"
      />
    </ScrollView>
  );
}
