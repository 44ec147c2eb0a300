import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { t } from '../../../i18n';
import { useConnectionsStore } from '../../../stores/connections-store';
import { useToastStore } from '../../../stores/toast-store';

interface Props {
  connectionId: string;
  title: string;
  onClose: () => void;
}

export function DeleteConnectionSheet({
  connectionId,
  title,
  onClose,
}: Props): ReactNode {
  const showToast = useToastStore(state => state.showToast);
  const deleteConnection = useConnectionsStore(state => state.deleteConnection);
  const deletion = useMutation({
    mutationFn: () => deleteConnection(connectionId),
    onSuccess() {
      showToast(t('connections.delete.done'));
      onClose();
    },
    onError: () => showToast(t('connections.delete.failed'), 'danger'),
  });
  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={title}
      message={t('connections.delete.message')}
      action={{
        label: t('connections.delete.confirm'),
        variant: 'destructive',
        isBusy: deletion.isPending,
        onPress: deletion.mutate,
      }}
      onCancel={onClose}
    />
  );
}
