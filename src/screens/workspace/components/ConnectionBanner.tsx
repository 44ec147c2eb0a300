import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { describeError } from '../../../connections/describe-error';
import { t } from '../../../i18n';
import { useIsOnline } from '../../../stores/services-context';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useOpenConnection } from '../use-open-workspace';

export function ConnectionBanner(): ReactNode {
  const isOnline = useIsOnline();
  const connection = useOpenConnection();
  const status = useWorkspaceStore(state => state.status);
  const error = useWorkspaceStore(state => state.error);
  const reconnect = useWorkspaceStore(state => state.reconnect);

  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        tone="warning"
        title={t('common.noNetwork')}
        message={t('workspace.offline')}
        className="mx-4 my-2"
      />
    );
  }
  if (status !== 'disconnected' && status !== 'failed') {
    return null;
  }
  const description = error
    ? describeError(error, connection)
    : { title: t('workspace.status.disconnected') };
  return (
    <Banner
      icon={Unplug}
      tone="danger"
      action={{ label: t('workspace.reconnect'), onPress: reconnect }}
      className="mx-4 my-2"
      {...description}
    />
  );
}
