import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ChartMessage } from '../../../components/charts/ChartMessage';
import { t } from '../../../i18n';
import { useIsOnline } from '../../../stores/services-context';

interface Props {
  message?: string;
}

export function NoSessionMessage({ message }: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ChartMessage
      icon={isOnline ? Unplug : WifiOff}
      title={t(
        isOnline ? 'dashboards.widget.notConnected' : 'common.noNetwork',
      )}
      message={message}
    />
  );
}
