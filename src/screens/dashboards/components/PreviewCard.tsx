import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChartSettings } from '../../../charts/chart-settings';
import { Button } from '../../../components/Button';
import { Chart } from '../../../components/charts/Chart';
import { ChartMessage } from '../../../components/charts/ChartMessage';
import { QueryProgress } from '../../../components/QueryProgress';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { describeWidgetError } from '../describe-widget-error';
import type { WidgetPreview } from '../hooks/use-widget-preview';
import { NoSessionMessage } from './NoSessionMessage';

interface Props {
  preview: WidgetPreview;
  settings: ChartSettings;
  onRun: () => void;
}

export function PreviewCard({ preview, settings, onRun }: Props): ReactNode {
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const { result, error, startedAt } = preview;

  function renderStatus(): ReactNode {
    if (startedAt !== null) {
      return (
        <QueryProgress startedAt={startedAt} onCancel={preview.cancelQuery} />
      );
    }
    if (!isConnected) {
      return (
        <NoSessionMessage message={t('dashboards.editor.previewOffline')} />
      );
    }
    if (error) {
      return (
        <ChartMessage
          icon={CircleAlert}
          tone="danger"
          {...describeWidgetError(error)}
        />
      );
    }
    return (
      <ChartMessage
        icon={ChartColumn}
        title={t('dashboards.editor.noPreview')}
        message={t('dashboards.editor.previewHint')}
      />
    );
  }

  return (
    <View className="overflow-hidden rounded-card bg-card">
      <View className="flex-row items-center justify-between pl-4">
        <Text role="heading" tone="muted">
          {t('dashboards.editor.preview')}
        </Text>
        <Button
          variant="text"
          icon={Play}
          label={t('dashboards.editor.runPreview')}
          isDisabled={!isConnected || startedAt !== null}
          onPress={onRun}
          className="shrink"
        />
      </View>
      {result ? (
        <Chart result={result} settings={settings} />
      ) : (
        <View className="min-h-28 justify-center px-4 pb-4">
          {renderStatus()}
        </View>
      )}
    </View>
  );
}
