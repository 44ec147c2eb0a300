import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import type { Connection } from '../../../connections/connection';
import { formatAddress } from '../../../connections/connection-address';
import { t } from '../../../i18n';
import { matchesSearch } from '../../../i18n/matches-search';
import type { ConnectionEntry } from '../../../stores/connections-store';
import { usePalette } from '../../../theme/ThemeProvider';
import { useLayout } from '../../../theme/use-layout';
import { useConnectAttempt } from '../hooks/use-connect-attempt';
import { useRefreshConnections } from '../hooks/use-refresh-connections';
import { ConnectFailureSheet } from '../sheets/ConnectFailureSheet';
import { ConnectionCard } from './ConnectionCard';
import { ListNotices } from './ListNotices';
import { PrivacyNote } from './PrivacyNote';

function buildSearchText(connection: Connection): string {
  const { name, engine, database, ssh } = connection;
  return [
    name,
    t(`common.engines.${engine}`),
    database,
    formatAddress(connection),
    ssh.enabled ? ssh.host : '',
  ].join(' ');
}

interface Props {
  entries: ConnectionEntry[];
}

export function ConnectionList({ entries }: Props): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const { isTablet, isWide } = useLayout();
  const { isRefreshing, refreshConnections } = useRefreshConnections();
  const attempt = useConnectAttempt();
  const [query, setQuery] = useState('');

  const matches = entries.filter(entry =>
    matchesSearch(buildSearchText(entry.connection), query),
  );
  const tabletCardClass = isWide ? 'w-1/3' : 'w-1/2';
  const searchField = (
    <SearchField
      label={t('connections.search')}
      placeholder={t('common.search')}
      value={query}
      onChangeText={setQuery}
      className={isTablet ? 'min-h-11 w-60' : ''}
    />
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow gap-4 pt-2 ${
        isTablet ? 'px-12' : 'px-4'
      }`}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshConnections}
          tintColor={palette.muted}
        />
      }
    >
      <View className="flex-row flex-wrap items-center gap-3">
        <Text role="heading" variant="display" className="grow">
          {t('connections.title')}
        </Text>
        {isTablet && searchField}
        <Button
          icon={Plus}
          label={t('connections.add')}
          onPress={() => navigation.navigate('ConnectionEditor', {})}
        />
      </View>
      {!isTablet && searchField}
      <ListNotices />
      <View className="-m-2 flex-row flex-wrap">
        {matches.map(entry => (
          <View
            key={entry.connection.id}
            className={`p-2 ${isTablet ? tabletCardClass : 'w-full'}`}
          >
            <ConnectionCard
              entry={entry}
              isConnecting={attempt.connectingId === entry.connection.id}
              onOpen={() => attempt.startAttempt(entry.connection)}
              onCancel={attempt.cancelAttempt}
            />
          </View>
        ))}
      </View>
      {matches.length === 0 && query.trim() !== '' && (
        <NoMatches query={query} onClear={() => setQuery('')} />
      )}
      <PrivacyNote />
      {attempt.failure && (
        <ConnectFailureSheet
          failure={attempt.failure}
          onRetry={attempt.startAttempt}
          onOpenDashboards={attempt.openDashboards}
          onClose={attempt.cancelAttempt}
        />
      )}
    </ScrollView>
  );
}
