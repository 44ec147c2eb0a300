import { useState } from 'react';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { t } from '../../../i18n';
import {
  PrivateKeyError,
  type ImportedPrivateKey,
} from '../../../ssh/private-key';
import { useServices } from '../../../stores/services-context';
import { ImportSheetLayout, type ImportSheetProps } from './ImportSheetLayout';
import { PassphraseSheetLayout } from './PassphraseSheetLayout';

export const PrivateKeySheet = defineSheet(
  (props: ImportSheetProps<ImportedPrivateKey>) => {
    const { importPrivateKey } = useServices();
    const [encryptedText, setEncryptedText] = useState<string | null>(null);

    async function parseKey(text: string): Promise<ImportedPrivateKey> {
      try {
        return await importPrivateKey(text);
      } catch (error) {
        if (
          error instanceof PrivateKeyError &&
          error.code === 'passphraseRequired'
        ) {
          setEncryptedText(text);
        }
        throw error;
      }
    }

    return encryptedText === null ? (
      <ImportSheetLayout
        title={t('connections.ssh.privateKey')}
        hint={t('connections.key.hint')}
        placeholder={t('connections.key.placeholder')}
        acceptsFile
        parseText={parseKey}
        {...props}
      />
    ) : (
      <PassphraseSheetLayout encryptedText={encryptedText} {...props} />
    );
  },
);
