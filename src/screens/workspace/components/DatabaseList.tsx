import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Database from 'lucide-react-native/icons/database';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { Skeleton } from '../../../components/Skeleton';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { listDatabases } from '../../../database/list-databases';
import { t } from '../../../i18n';
import { matchesSearch } from '../../../i18n/matches-search';
import { useWorkspaceStore } from '../../../stores/workspace-store';

const MIN_COUNT_FOR_SEARCH = 8;
const MAX_VISIBLE_COUNT = 100;

interface Props {
  onSelect?: () => void;
}

export function DatabaseList({ onSelect }: Props): ReactNode {
  const session = useWorkspaceStore(state => state.session);
  const database = useWorkspaceStore(state => state.database);
  const selectDatabase = useWorkspaceStore(state => state.selectDatabase);
  const [query, setQuery] = useState('');
  const {
    data: names,
    error,
    refetch,
  } = useQuery({
    queryKey: ['databases'],
    queryFn: session ? () => listDatabases(session) : skipToken,
  });
  const selection = useMutation({
    mutationFn: selectDatabase,
    onSuccess: onSelect,
  });

  if (!session) {
    return <Text tone="muted">{t('workspace.databases.notConnected')}</Text>;
  }
  if (error) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!names) {
    return <Skeleton lineCount={4} className="rounded-card bg-card p-4" />;
  }
  if (names.length === 0) {
    return (
      <Banner
        icon={Database}
        tone="warning"
        title={t('workspace.databases.emptyTitle')}
        message={t('workspace.databases.emptyMessage')}
      />
    );
  }

  function chooseDatabase(name: string): void {
    if (name === database) {
      onSelect?.();
    } else if (!selection.isPending) {
      selection.mutate(name);
    }
  }

  function renderAccessory(name: string): ReactNode {
    if (selection.isPending && name === selection.variables) {
      return <Spinner />;
    }
    return name === database && <Icon icon={Check} tone="link" />;
  }

  const matches = names.filter(name => matchesSearch(name, query));
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;
  return (
    <>
      {names.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchField
          label={t('workspace.databases.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {selection.error && <ErrorBanner error={selection.error} />}
      {matches.length === 0 && (
        <NoMatches query={query} onClear={() => setQuery('')} />
      )}
      <ListSection
        footer={
          hiddenCount > 0
            ? t('workspace.databases.more', { hiddenCount })
            : undefined
        }
      >
        {matches.slice(0, MAX_VISIBLE_COUNT).map(name => (
          <ListRow
            key={name}
            title={name}
            icon={Database}
            accessory={renderAccessory(name)}
            onPress={() => chooseDatabase(name)}
          />
        ))}
      </ListSection>
    </>
  );
}
