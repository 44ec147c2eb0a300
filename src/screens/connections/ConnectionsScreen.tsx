import KeyRound from 'lucide-react-native/icons/key-round';
import { useCallback, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { t } from '../../i18n';
import { useConnectionsStore } from '../../stores/connections-store';
import { useAppStateChange } from '../../stores/use-app-state-change';
import { useLayout } from '../../theme/use-layout';
import { ConnectionList } from './components/ConnectionList';
import { FirstConnectionPrompt } from './components/FirstConnectionPrompt';
import { HomeHeader } from './components/HomeHeader';

export function ConnectionsScreen(): ReactNode {
  const { isTablet } = useLayout();
  const entries = useConnectionsStore(state => state.entries);
  const hasLoadFailed = useConnectionsStore(state => state.hasLoadFailed);
  const unreadableCount = useConnectionsStore(
    state => state.unreadableConnections.length,
  );
  const loadConnections = useConnectionsStore(state => state.loadConnections);

  useEffect(() => {
    void loadConnections();
  }, [loadConnections]);
  // The keystore sends no event when another device's change arrives.
  useAppStateChange(
    useCallback(isActive => isActive && loadConnections(), [loadConnections]),
  );

  function renderContent(): ReactNode {
    if (entries && entries.length + unreadableCount > 0) {
      return <ConnectionList entries={entries} />;
    }
    if (hasLoadFailed) {
      return (
        <EmptyState
          icon={KeyRound}
          tone="danger"
          title={t('connections.storage.loadTitle')}
          message={t('connections.storage.loadMessage')}
          action={{ label: t('common.retry'), onPress: loadConnections }}
        />
      );
    }
    if (entries) {
      return <FirstConnectionPrompt />;
    }
    return (
      <View className={isTablet ? 'w-[450px] px-12 pt-20' : 'px-4 pt-28'}>
        <Skeleton lineCount={4} className="rounded-card bg-card p-4" />
      </View>
    );
  }

  return (
    <Screen>
      <HomeHeader />
      {renderContent()}
    </Screen>
  );
}
