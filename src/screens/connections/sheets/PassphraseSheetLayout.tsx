import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldRow } from '../../../components/FieldRow';
import { ListSection } from '../../../components/ListSection';
import { ConfirmSheetLayout } from '../../../components/sheets/ConfirmSheet';
import { describeImportError } from '../../../connections/describe-import-error';
import { t } from '../../../i18n';
import type { ImportedPrivateKey } from '../../../ssh/private-key';
import { useServices } from '../../../stores/services-context';
import { SecretField } from '../components/SecretField';
import type { ImportSheetProps } from './ImportSheetLayout';

interface Props extends ImportSheetProps<ImportedPrivateKey> {
  encryptedText: string;
}

export function PassphraseSheetLayout({
  encryptedText,
  onImport,
  onClose,
}: Props): ReactNode {
  const { importPrivateKey } = useServices();
  const [passphrase, setPassphrase] = useState('');
  const [percentage, setPercentage] = useState(0);
  const decryption = useMutation({
    mutationFn: () =>
      importPrivateKey(encryptedText, passphrase, fraction =>
        setPercentage(Math.round(fraction * 100)),
      ),
  });

  function decryptKey(): void {
    if (!decryption.isPending) {
      setPercentage(0);
      decryption.mutate(undefined, { onSuccess: key => onImport(key) });
    }
  }

  return (
    <ConfirmSheetLayout
      icon={KeyRound}
      tone="warning"
      title={t('connections.key.lockedTitle')}
      message={t('connections.key.lockedMessage')}
      action={{
        label: decryption.isPending
          ? t('connections.key.unlocking')
          : t('connections.key.unlock'),
        isBusy: decryption.isPending,
        onPress: decryptKey,
      }}
      onCancel={onClose}
    >
      <ListSection>
        <FieldRow
          label={t('connections.key.passphrase')}
          error={
            decryption.isError
              ? describeImportError(decryption.error)
              : undefined
          }
        >
          <SecretField
            label={t('connections.key.passphrase')}
            value={passphrase}
            onChangeText={setPassphrase}
            autoFocus
            autoComplete="off"
            returnKeyType="go"
            submitBehavior="submit"
            onSubmitEditing={decryptKey}
            className="min-h-11 flex-1"
          />
        </FieldRow>
      </ListSection>
      {decryption.isPending && (
        <View
          accessible
          role="progressbar"
          aria-label={t('connections.key.unlocking')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          className="h-1.5 overflow-hidden rounded-full bg-fill"
        >
          <View
            className="h-full bg-primary"
            style={{ width: `${percentage}%` }}
          />
        </View>
      )}
    </ConfirmSheetLayout>
  );
}
