import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactNode } from 'react';
import { suggestChart } from '../../charts/suggest-chart';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { describeError } from '../../connections/describe-error';
import { suggestTitle } from '../../dashboards/dashboard-forms';
import type { QueryResult } from '../../database/query';
import { t } from '../../i18n';
import { useDashboards } from './hooks/use-dashboards';
import { WidgetEditorSheet } from './WidgetEditorSheet';

interface Props {
  title: string;
  sql: string;
  /** The result of `sql`. It selects the chart type and columns, and is the first preview. */
  result: QueryResult;
  onClose: () => void;
}

/** The Widget editor for a result from outside a dashboard. The user picks or creates the dashboard. */
export function SaveAsChartSheet({
  title,
  sql,
  result,
  onClose,
}: Props): ReactNode {
  const { data: dashboards, error, refetch } = useDashboards();
  const settings = useMemo(() => suggestChart(result), [result]);

  if (error) {
    return (
      <ConfirmSheet
        icon={CircleAlert}
        tone="danger"
        {...describeError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
        onCancel={onClose}
      />
    );
  }
  return (
    dashboards && (
      <WidgetEditorSheet
        heading={t('dashboards.editor.saveAsChart')}
        draft={{ title: suggestTitle(title), sql, ...settings }}
        result={result}
        dashboards={dashboards}
        hasDashboardPicker
        onClose={onClose}
      />
    )
  );
}
