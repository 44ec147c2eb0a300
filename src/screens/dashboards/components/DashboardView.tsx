import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useCurrentTime } from '../../../components/use-current-time';
import type { Dashboard, Widget } from '../../../dashboards/dashboard';
import { t } from '../../../i18n';
import { useTrackEvent } from '../../../stores/usage-store';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useLayout } from '../../../theme/use-layout';
import { WorkspaceScreen } from '../../workspace/WorkspaceScreen';
import { useSaveChange } from '../hooks/use-dashboards';
import { useWidgetQueries } from '../hooks/use-widget-queries';
import { WidgetEditorSheet } from '../WidgetEditorSheet';
import { DashboardMenu } from './DashboardMenu';
import { DashboardWidget } from './DashboardWidget';
import { WidgetGrid } from './WidgetGrid';

const MINUTE_MS = 60_000;
const EMPTY_DRAFT: Omit<Widget, 'id'> = {
  title: '',
  sql: '',
  chartType: 'bar',
  xColumn: null,
  yColumns: [],
};

function formatUpdateTime(updatedAt: number, currentTime: number): string {
  return currentTime - updatedAt < MINUTE_MS
    ? t('dashboards.updatedJustNow')
    : t('dashboards.updatedAgo', {
        duration: formatDistanceStrict(updatedAt, currentTime),
      });
}

interface Props {
  dashboard: Dashboard;
  onBack: () => void;
}

export function DashboardView({ dashboard, onBack }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const currentTime = useCurrentTime(MINUTE_MS / 2);
  const { updatedAt, getQuery, cancelQuery, refreshWidgets } =
    useWidgetQueries(dashboard);
  const save = useSaveChange('toast');
  const [isAddingWidget, setIsAddingWidget] = useState(false);
  const hasWidgets = dashboard.widgets.length > 0;

  const trackEvent = useTrackEvent();
  useEffect(() => trackEvent('dashboard_opened'), [trackEvent]);

  function moveWidget(widget: Widget, toIndex: number): void {
    save.mutate({
      type: 'moveWidget',
      dashboardId: dashboard.id,
      widgetId: widget.id,
      toIndex,
    });
  }

  function renderWidget(widget: Widget, dragGesture: PanGesture): ReactNode {
    const query = getQuery(widget);
    return (
      query && (
        <DashboardWidget
          dashboard={dashboard}
          widget={widget}
          query={query}
          dragGesture={dragGesture}
          onCancel={() => cancelQuery(widget)}
          onMove={toIndex => moveWidget(widget, toIndex)}
        />
      )
    );
  }

  const actions = (
    <>
      <Button
        variant="text"
        size="small"
        icon={Plus}
        isIconOnly={!isWide}
        label={t('dashboards.addWidget')}
        onPress={() => setIsAddingWidget(true)}
      />
      <Button
        variant="text"
        size="small"
        icon={RefreshCw}
        isIconOnly
        isDisabled={!isConnected || !hasWidgets}
        label={t('common.refresh')}
        onPress={refreshWidgets}
      />
      <DashboardMenu dashboard={dashboard} />
    </>
  );

  return (
    <WorkspaceScreen
      title={dashboard.name}
      subtitle={
        updatedAt ? formatUpdateTime(updatedAt, currentTime) : undefined
      }
      onBack={isTablet ? undefined : onBack}
      actions={actions}
    >
      {hasWidgets ? (
        <WidgetGrid
          widgets={dashboard.widgets}
          renderWidget={renderWidget}
          onMove={moveWidget}
          onRefresh={refreshWidgets}
        />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('dashboards.noWidgets.title')}
          message={t('dashboards.noWidgets.message')}
          action={{
            label: t('dashboards.noWidgets.action'),
            onPress: () => setIsAddingWidget(true),
          }}
        />
      )}
      {isAddingWidget && (
        <WidgetEditorSheet
          heading={t('dashboards.editor.newTitle')}
          draft={EMPTY_DRAFT}
          dashboards={[dashboard]}
          onClose={() => setIsAddingWidget(false)}
        />
      )}
    </WorkspaceScreen>
  );
}
