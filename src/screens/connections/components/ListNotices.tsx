import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { t } from '../../../i18n';
import { useConnectionsStore } from '../../../stores/connections-store';
import { useIsOnline } from '../../../stores/services-context';
import { DeleteConnectionSheet } from '../sheets/DeleteConnectionSheet';

export function ListNotices(): ReactNode {
  const isOnline = useIsOnline();
  const hasLoadFailed = useConnectionsStore(state => state.hasLoadFailed);
  const unreadableConnections = useConnectionsStore(
    state => state.unreadableConnections,
  );
  const loadConnections = useConnectionsStore(state => state.loadConnections);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  return (
    <>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          tone="warning"
          title={t('common.noNetwork')}
          message={t('connections.offline')}
        />
      )}
      {hasLoadFailed && (
        <Banner
          icon={KeyRound}
          tone="danger"
          title={t('connections.storage.loadTitle')}
          message={t('connections.storage.loadMessage')}
          action={{ label: t('common.retry'), onPress: loadConnections }}
        />
      )}
      {unreadableConnections.map(({ id, isNewerVersion }) =>
        isNewerVersion ? (
          <Banner
            key={id}
            icon={TriangleAlert}
            tone="warning"
            title={t('connections.storage.newerTitle')}
            message={t('connections.storage.newerMessage')}
          />
        ) : (
          <Banner
            key={id}
            icon={TriangleAlert}
            tone="warning"
            title={t('connections.storage.unreadableTitle')}
            message={t('connections.storage.unreadableMessage')}
            action={{
              label: t('common.delete'),
              variant: 'dangerText',
              onPress: () => setIdToDelete(id),
            }}
          />
        ),
      )}
      {idToDelete !== null && (
        <DeleteConnectionSheet
          connectionId={idToDelete}
          title={t('connections.delete.unreadableTitle')}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
