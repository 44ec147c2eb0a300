import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ListRow } from '../../../components/ListRow';
import type { Connection } from '../../../connections/connection';
import type { SshKey } from '../../../connections/connection-form';
import { formatKeyAlgorithm } from '../../../connections/format-fingerprint';
import { t } from '../../../i18n';
import { useConnectionForm } from '../hooks/use-connection-form';
import { usePublicKey } from '../hooks/use-public-key';
import { PrivateKeySheet } from '../sheets/PrivateKeySheet';
import { CredentialRow } from './CredentialRow';

interface Props {
  ssh: Connection['ssh'];
}

export function PrivateKeyRow({ ssh }: Props): ReactNode {
  const { control, clearErrors } = useConnectionForm();
  const { field, fieldState } = useController({ control, name: 'sshKey' });
  const key = usePublicKey(ssh);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyKey({ privateKey, passphrase }: SshKey): void {
    field.onChange({ privateKey, passphrase });
    clearErrors('sshKey');
    setIsSheetOpen(false);
  }

  return (
    <>
      {ssh.privateKey ? (
        <CredentialRow
          icon={KeyRound}
          tone="warning"
          title={
            key
              ? t('connections.key.name', {
                  algorithm: formatKeyAlgorithm(key.publicKey),
                })
              : t('connections.ssh.privateKey')
          }
          fingerprint={key?.fingerprint}
          action={{
            text: t('connections.editor.replace'),
            label: t('connections.key.replace'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      ) : (
        <ListRow
          icon={KeyRound}
          tone={fieldState.invalid ? 'danger' : 'link'}
          title={t('connections.key.add')}
          subtitle={fieldState.error?.message}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PrivateKeySheet
          onImport={applyKey}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
