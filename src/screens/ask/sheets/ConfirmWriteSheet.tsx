import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Workflow from 'lucide-react-native/icons/workflow';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  listCascadingTables,
  listTargetTables,
} from '../../../ask/list-cascading-tables';
import { loadWritePreview } from '../../../ask/write-preview';
import { Banner } from '../../../components/Banner';
import { QueryProgress } from '../../../components/QueryProgress';
import { ConfirmSheetLayout } from '../../../components/sheets/ConfirmSheet';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { SqlText } from '../../../components/sql/SqlText';
import { describeError } from '../../../connections/describe-error';
import type { DatabaseSession } from '../../../database/database-session';
import { t } from '../../../i18n';
import { listIdentifiers } from '../../../sql/list-identifiers';
import type { WritePlan } from '../../../sql/plan-write-preview';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../stores/ask-run-store';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { MatchingRows } from '../components/MatchingRows';
import { Note } from '../components/Note';
import { useCancellableRead } from '../hooks/use-cancellable-read';

function formatTitle({ verb, target }: WritePlan, rowCount?: number): string {
  const rows =
    rowCount === undefined
      ? t('ask.write.uncountedRows')
      : t('common.rows', { count: rowCount });
  if (!target) {
    return t(`ask.write.titles.${verb}`, { rows });
  }
  const table = target.database
    ? `${target.database}.${target.table}`
    : target.table;
  return t(`ask.write.titlesWithTable.${verb}`, { rows, table });
}

/** True while the second half of a double tap on Run could land on the confirming button. */
function useIsOpening(): boolean {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOpening;
}

interface Props {
  sql: string;
  plan: WritePlan;
  session: DatabaseSession;
  onConfirm: () => void;
  onCancel: () => void;
}

export const ConfirmWriteSheet = defineSheet(
  ({ sql, plan, session, onConfirm, onCancel }: Props) => {
    const connection = useWorkspaceStore(state => state.connection?.name ?? '');
    const schema = useWorkspaceStore(state => state.schema);
    const isOpening = useIsOpening();
    const { verb, preview } = plan;
    const { query, progress } = useCancellableRead(
      preview && (signal => loadWritePreview(session, preview, signal)),
    );
    const identifiers = listIdentifiers(sql, session.server);
    const targetTables = schema
      ? listTargetTables(schema, plan, identifiers)
      : [];
    const cascadingTables = schema
      ? listCascadingTables(schema, plan, targetTables)
      : [];
    const areKeysKnown =
      targetTables.length > 0 && !targetTables.some(table => table.isView);
    return (
      <ConfirmSheetLayout
        icon={TriangleAlert}
        tone="warning"
        title={formatTitle(plan, query.data?.rowCount)}
        message={t('ask.write.message', { connection })}
        action={{
          label: t(`ask.write.actions.${verb}`),
          variant: 'destructive',
          isDisabled: isOpening || query.isLoading,
          onPress: onConfirm,
        }}
        onCancel={onCancel}
      >
        <View className="rounded-card bg-card px-3.5 py-2.5">
          <SqlText sql={sql} sqlMode={session.server.sqlMode} />
        </View>
        {plan.isWhereMissing && (
          <Banner
            icon={TriangleAlert}
            tone="danger"
            title={t('ask.write.noWhereTitle')}
            message={t('ask.write.noWhereMessage')}
          />
        )}
        {cascadingTables.length > 0 && (
          <Banner
            icon={Workflow}
            tone="warning"
            title={t('ask.write.cascadeTitle')}
            message={t('ask.write.cascadeMessage', {
              tables: cascadingTables.join(', '),
            })}
          />
        )}
        {!areKeysKnown && <Note text={t('ask.write.cascadesUnknown')} />}
        {!preview && <Note text={t('ask.write.noPreview')} />}
        {query.isLoading && <QueryProgress {...progress} />}
        {preview && !query.isLoading && !query.data && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            {...(query.error && describeError(query.error))}
            title={t('ask.write.previewFailed')}
          />
        )}
        {query.data && (
          <MatchingRows
            sql={sql}
            session={session}
            preview={query.data}
            columnNames={[
              ...targetTables.flatMap(table => table.primaryKey),
              ...identifiers,
            ]}
          />
        )}
      </ConfirmSheetLayout>
    );
  },
);
