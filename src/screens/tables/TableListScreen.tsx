import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { Table } from '../../database/schema';
import { t } from '../../i18n';
import { useWorkspaceStore } from '../../stores/workspace-store';
import { TAB_ICONS } from '../workspace/tab-icons';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { PendingContent } from './components/PendingContent';
import { TableList } from './list/TableList';
import type { TablesRoutes } from './routes';

type Props = NativeStackScreenProps<TablesRoutes, 'TableList'>;

function summarizeTables(tables: Table[]): string {
  const viewCount = tables.filter(table => table.isView).length;
  const summary = t('tables.list.tables', { count: tables.length - viewCount });
  return viewCount > 0
    ? `${summary} · ${t('tables.list.views', { count: viewCount })}`
    : summary;
}

export function TableListScreen({ navigation }: Props): ReactNode {
  const schema = useWorkspaceStore(state => state.schema);
  const schemaError = useWorkspaceStore(state => state.schemaError);
  const isSchemaLoading = useWorkspaceStore(state => state.isSchemaLoading);
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const refreshSchema = useWorkspaceStore(state => state.refreshSchema);

  function renderContent(): ReactNode {
    if (!schema) {
      return <PendingContent error={schemaError} onRetry={refreshSchema} />;
    }
    if (schema.tables.length === 0) {
      return (
        <EmptyState
          icon={TAB_ICONS.Tables}
          title={t('tables.list.emptyTitle')}
          message={t('tables.list.emptyMessage')}
          action={{
            label: t('common.refresh'),
            isBusy: isSchemaLoading,
            onPress: refreshSchema,
          }}
        />
      );
    }
    return (
      <TableList
        onOpen={tableName => navigation.navigate('TableView', { tableName })}
      />
    );
  }

  return (
    <WorkspaceScreen
      title={t('workspace.tabs.Tables')}
      subtitle={schema ? summarizeTables(schema.tables) : undefined}
      actions={
        <Button
          variant="text"
          size="small"
          icon={RefreshCw}
          isIconOnly
          label={t('tables.list.refresh')}
          isBusy={isSchemaLoading}
          isDisabled={!isConnected}
          onPress={refreshSchema}
        />
      }
    >
      {schema && schemaError && isConnected && (
        <ErrorBanner
          error={schemaError}
          onRetry={refreshSchema}
          className="mx-4 mt-3"
        />
      )}
      {renderContent()}
    </WorkspaceScreen>
  );
}
