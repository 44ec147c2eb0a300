import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import type { Connection } from '../../connections/connection';
import {
  listConnections,
  saveConnection,
} from '../../connections/connection-repository';
import { useServices } from '../../stores/services-context';
import { useWorkspaceStore } from '../../stores/workspace-store';

export function ConnectionsScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const openConnection = useWorkspaceStore(state => state.openConnection);
  const { data } = useQuery({
    queryKey: ['connections'],
    queryFn: () => listConnections(services),
  });

  async function openWorkspace(connection: Connection): Promise<void> {
    await openConnection(connection, trusted =>
      saveConnection(services, trusted),
    );
    navigation.navigate('Workspace');
  }

  return (
    <Screen>
      <ListSection className="p-4">
        {data?.map(connection => (
          <ListRow
            key={connection.id}
            title={`Open ${connection.name}`}
            onPress={() => openWorkspace(connection)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
