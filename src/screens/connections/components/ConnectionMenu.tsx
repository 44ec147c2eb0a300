import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import type { Connection } from '../../../connections/connection';
import { t } from '../../../i18n';
import { useConnectionsStore } from '../../../stores/connections-store';
import { useToastStore } from '../../../stores/toast-store';
import { DeleteConnectionSheet } from '../sheets/DeleteConnectionSheet';

interface Props {
  connection: Connection;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, because the delete confirmation outlives the menu. */
export function ConnectionMenu({
  connection,
  isOpen,
  onClose,
}: Props): ReactNode {
  const navigation = useNavigation();
  const showToast = useToastStore(state => state.showToast);
  const duplicateConnection = useConnectionsStore(
    state => state.duplicateConnection,
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const items = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () =>
        navigation.navigate('ConnectionEditor', {
          connectionId: connection.id,
        }),
    },
    {
      label: t('connections.duplicate.action'),
      icon: Copy,
      onPress: () =>
        duplicateConnection(connection).then(
          () => showToast(t('connections.duplicate.done')),
          () => showToast(t('connections.duplicate.failed'), 'danger'),
        ),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
    },
  ];
  return (
    <>
      {isOpen && (
        <MenuSheet title={connection.name} items={items} onClose={onClose} />
      )}
      {isConfirmingDelete && (
        <DeleteConnectionSheet
          connectionId={connection.id}
          title={t('connections.delete.title', { name: connection.name })}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
