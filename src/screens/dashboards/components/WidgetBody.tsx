import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chart } from '../../../components/charts/Chart';
import { ChartMessage } from '../../../components/charts/ChartMessage';
import { QueryProgress } from '../../../components/QueryProgress';
import { Skeleton } from '../../../components/Skeleton';
import { useCurrentTime } from '../../../components/use-current-time';
import type { Widget } from '../../../dashboards/dashboard';
import { RefusedStatementError } from '../../../dashboards/widget-queries';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { describeWidgetError } from '../describe-widget-error';
import type { WidgetQuery } from '../hooks/use-widget-queries';
import { NoSessionMessage } from './NoSessionMessage';

const PROGRESS_DELAY_MS = 1000;

interface Props {
  widget: Widget;
  query: WidgetQuery;
  onCancel: () => void;
  onEdit: () => void;
}

/** Mounted when a query starts. A quick refresh shows nothing, so the grid does not shift. */
function DelayedProgress({ onCancel }: Pick<Props, 'onCancel'>): ReactNode {
  const [startedAt] = useState(Date.now);
  const elapsedMs = useCurrentTime(PROGRESS_DELAY_MS / 2) - startedAt;
  return (
    elapsedMs >= PROGRESS_DELAY_MS && (
      <View className="px-4 pb-4">
        <QueryProgress startedAt={startedAt} onCancel={onCancel} />
      </View>
    )
  );
}

/** A widget's chart, or the state that replaces it. An earlier result stays during a refresh and offline. */
export function WidgetBody({
  widget,
  query,
  onCancel,
  onEdit,
}: Props): ReactNode {
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const { data, isFetching } = query;
  const error = isConnected && !isFetching ? query.error : null;
  const isNumber = widget.chartType === 'number';
  const editAction = { label: t('dashboards.widget.edit'), onPress: onEdit };
  const retryAction = { label: t('common.retry'), onPress: query.refetch };

  function renderState(): ReactNode {
    if (!isConnected) {
      return <NoSessionMessage />;
    }
    if (!error) {
      return <Skeleton lineCount={isNumber ? 1 : 4} className="pt-4" />;
    }
    return (
      <ChartMessage
        icon={CircleAlert}
        tone="danger"
        {...describeWidgetError(error)}
        action={
          error instanceof RefusedStatementError ? editAction : retryAction
        }
      />
    );
  }

  const hasChart = data !== undefined && !error;
  // A chart's height is reserved, so the grid does not shift when its result arrives.
  const heightClass = hasChart || isNumber ? '' : 'min-h-[232px]';
  return (
    <View className={`grow ${heightClass}`}>
      {hasChart ? (
        <Chart result={data} settings={widget} fixAction={editAction} />
      ) : (
        <View className="grow px-4 pb-3">{renderState()}</View>
      )}
      {isFetching && <DelayedProgress key={widget.sql} onCancel={onCancel} />}
    </View>
  );
}
