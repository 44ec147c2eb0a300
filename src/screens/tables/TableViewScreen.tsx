import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { useTablesStore } from '../../stores/tables-store';
import { useWorkspaceStore } from '../../stores/workspace-store';
import { findTable, formatTableName } from '../../tables/qualified-table';
import { useDatabaseScope } from '../workspace/use-open-workspace';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { PendingContent } from './components/PendingContent';
import { useSchemaLoader } from './hooks/use-schema';
import { useTableRead } from './hooks/use-table-read';
import type { OpenTable, TablesRoutes } from './routes';
import { RowsPane } from './rows/RowsPane';
import { StructurePane } from './structure/StructurePane';

const PANES = ['rows', 'structure'] as const;

type Props = NativeStackScreenProps<TablesRoutes, 'TableView'>;

export function TableViewScreen({ navigation, route }: Props): ReactNode {
  const scope = useDatabaseScope();
  const { tableName, database = scope.database, rowKey } = route.params;
  const title = formatTableName({ database, name: tableName }, scope.database);
  const isFocused = useIsFocused();
  const [pane, setPane] = useState<(typeof PANES)[number]>('rows');

  const openSchema = useWorkspaceStore(state => state.schema);
  const isInOpenSchema = database === openSchema?.database;
  const loadSchema = useSchemaLoader();
  const schemaRead = useTableRead(
    [database, openSchema?.fetchedAt],
    () => loadSchema(database),
    { isEnabled: !isInOpenSchema, keepsPreviousData: true },
  );
  const schema = isInOpenSchema ? openSchema : schemaRead.data;
  const table = useMemo(
    () => schema && findTable(schema, tableName),
    [schema, tableName],
  );

  const setVisibleTableName = useTablesStore(
    state => state.setVisibleTableName,
  );
  useEffect(() => {
    if (isFocused) {
      setVisibleTableName(title);
      return () => setVisibleTableName(null);
    }
  }, [isFocused, setVisibleTableName, title]);

  const openTable = useCallback<OpenTable>(
    params => navigation.push('TableView', params),
    [navigation],
  );

  function renderContent(): ReactNode {
    if (!schema) {
      return (
        <PendingContent error={schemaRead.error} onRetry={schemaRead.reload} />
      );
    }
    if (!table) {
      return (
        <EmptyState
          icon={SearchX}
          tone="muted"
          title={t('tables.errors.tableMissing.title')}
          message={t('tables.errors.tableMissing.message')}
          action={{
            label: t('tables.view.showTables'),
            onPress: navigation.popToTop,
          }}
        />
      );
    }
    // The rows stay beneath the structure. With `display: none`, iOS would discard their scroll position.
    return (
      <>
        <View
          collapsable={false}
          aria-hidden={pane !== 'rows'}
          className="flex-1"
        >
          <RowsPane
            schema={schema}
            table={table}
            rowKey={rowKey}
            isFocused={isFocused}
            onOpenTable={openTable}
          />
        </View>
        {pane === 'structure' && (
          <View className="absolute inset-0 bg-background">
            <StructurePane table={table} onOpenTable={openTable} />
          </View>
        )}
      </>
    );
  }

  return (
    <WorkspaceScreen
      title={title}
      onBack={navigation.goBack}
      actions={
        table && (
          <SegmentedControl
            label={t('tables.view.label')}
            options={PANES.map(value => ({
              value,
              label: t(`tables.view.${value}`),
            }))}
            value={pane}
            onChange={value => {
              Keyboard.dismiss();
              setPane(value);
            }}
            className="max-w-[55%]"
          />
        )
      }
    >
      {renderContent()}
    </WorkspaceScreen>
  );
}
