import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Connection } from '../../../connections/connection';
import { describeError } from '../../../connections/describe-error';
import { suggestTlsSetting } from '../../../connections/suggest-tls-setting';
import { t } from '../../../i18n';
import { useConnectionsStore } from '../../../stores/connections-store';
import { useToastStore } from '../../../stores/toast-store';
import { CodeCard } from '../components/CodeCard';
import type { ConnectFailure } from '../hooks/use-connect-attempt';

interface Props {
  failure: ConnectFailure;
  onRetry: (connection: Connection) => void;
  onOpenDashboards: () => void;
  onClose: () => void;
}

export function ConnectFailureSheet({
  failure: { connection, error, hasDatabase },
  onRetry,
  onOpenDashboards,
  onClose,
}: Props): ReactNode {
  const navigation = useNavigation();
  const showToast = useToastStore(state => state.showToast);
  const saveEdits = useConnectionsStore(state => state.saveEdits);
  const tlsChange = useMutation({
    mutationFn: (edited: Connection) => saveEdits(connection, edited),
    onError: () => showToast(t('connections.storage.saveTitle'), 'danger'),
  });
  const { title, message, detail } = describeError(error, connection);
  const suggestion = suggestTlsSetting(error, connection);

  function retryWithTlsSetting(useTls: boolean): void {
    const edited = { ...connection, useTls };
    tlsChange.mutate(edited, { onSuccess: () => onRetry(edited) });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('ConnectionEditor', { connectionId: connection.id });
  }

  return (
    <ConfirmSheet
      icon={Unplug}
      tone="danger"
      title={title}
      message={t('connections.failure.message', {
        name: connection.name,
        cause: message,
      })}
      cancelLabel={t('common.close')}
      onCancel={onClose}
    >
      {detail ? <CodeCard text={detail} /> : null}
      <View className="-mb-3 gap-2 pt-1">
        {suggestion && (
          <Button
            label={suggestion.label}
            isBusy={tlsChange.isPending}
            onPress={() => retryWithTlsSetting(suggestion.useTls)}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label={t('connections.failure.edit')}
            onPress={openEditor}
            className="flex-1"
          />
          <Button
            variant={suggestion ? 'secondary' : 'primary'}
            label={t('common.retry')}
            onPress={() => onRetry(connection)}
            className="flex-1"
          />
        </View>
        {hasDatabase && (
          <Button
            variant="secondary"
            label={t('connections.failure.openDashboards')}
            onPress={onOpenDashboards}
          />
        )}
      </View>
    </ConfirmSheet>
  );
}
