import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';
import { useOpenConnection } from '../use-open-workspace';
import { ConnectionStatus } from './ConnectionStatus';
import { DisconnectButton } from './DisconnectButton';

/** The trailing part of a tablet's title bar. */
export function ConnectionSummary(): ReactNode {
  const { isWide } = useLayout();
  const connection = useOpenConnection();
  return (
    <View className="ml-auto flex-row items-center gap-3 pl-1">
      <ConnectionStatus />
      {isWide && connection.ssh.enabled && (
        <Badge icon={Lock} label={t('workspace.ssh')} />
      )}
      {isWide && connection.isReadOnly && (
        <Badge tone="warning" label={t('workspace.readOnly')} />
      )}
      <DisconnectButton />
    </View>
  );
}
