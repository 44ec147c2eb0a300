import FileBadge from 'lucide-react-native/icons/file-badge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { formatCertificateFingerprint } from '../../../connections/format-fingerprint';
import { t } from '../../../i18n';
import { findPemBlocks } from '../../../ssh/pem';
import { ColorRow } from '../components/ColorRow';
import { CredentialRow } from '../components/CredentialRow';
import { ToggleRow } from '../components/ToggleRow';
import {
  useConnectionForm,
  useEditedConnection,
} from '../hooks/use-connection-form';
import { CertificateSheet } from '../sheets/CertificateSheet';

export function SafetySection(): ReactNode {
  const { setValues } = useConnectionForm();
  const { useTls, tlsTrust, ssh } = useEditedConnection();
  const { ca, pinnedFingerprint, hasVerified } = tlsTrust;
  const certificateCount = useMemo(() => findPemBlocks(ca ?? '').length, [ca]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** A pin would take precedence over the new CA, and an earlier verification says nothing about it. */
  function applyCa(certificates: string): void {
    setValues({ ca: certificates, trustedCertificate: null });
    setIsSheetOpen(false);
  }

  const resetAction = {
    text: t('connections.editor.reset'),
    label: t('connections.tls.reset'),
    onPress: () => setValues({ trustedCertificate: null }),
  };
  return (
    <>
      <ListSection
        label={t('connections.editor.safetySection')}
        footer={
          useTls || ssh.enabled ? undefined : t('connections.tls.unencrypted')
        }
      >
        <ToggleRow
          name="useTls"
          label={t('connections.tls.enable')}
          hint={t('connections.tls.hint')}
        />
        {useTls && !ca && (
          <ListRow
            icon={FileBadge}
            tone="link"
            title={t('connections.ca.add')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {useTls && ca && (
          <CredentialRow
            icon={FileBadge}
            tone="keyword"
            title={t('connections.ca.title')}
            subtitle={t('connections.ca.count', { count: certificateCount })}
            action={{
              text: t('connections.editor.remove'),
              label: t('connections.ca.remove'),
              onPress: () => applyCa(''),
            }}
          />
        )}
        {useTls && pinnedFingerprint && (
          <CredentialRow
            icon={ShieldCheck}
            tone="link"
            title={t('connections.tls.pinned')}
            fingerprint={formatCertificateFingerprint(pinnedFingerprint)}
            action={resetAction}
          />
        )}
        {useTls && hasVerified && (
          <CredentialRow
            icon={ShieldCheck}
            tone="success"
            title={t('connections.tls.verified')}
            subtitle={t('connections.tls.verifiedHint')}
            action={resetAction}
          />
        )}
        <ToggleRow
          name="isReadOnly"
          label={t('connections.editor.readOnly')}
          hint={t('connections.editor.readOnlyHint')}
        />
        <ColorRow />
      </ListSection>
      {isSheetOpen && (
        <CertificateSheet
          onImport={applyCa}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
