import Copy from 'lucide-react-native/icons/copy';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { FieldRow } from '../../../components/FieldRow';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';
import { CredentialRow } from '../components/CredentialRow';
import { PrivateKeyRow } from '../components/PrivateKeyRow';
import { TextRow } from '../components/TextRow';
import { ToggleRow } from '../components/ToggleRow';
import {
  useConnectionForm,
  useEditedConnection,
} from '../hooks/use-connection-form';
import { usePublicKey } from '../hooks/use-public-key';

export function SshSection(): ReactNode {
  const { setValue } = useConnectionForm();
  const { ssh } = useEditedConnection();
  const key = usePublicKey(ssh);
  const copyText = useToastStore(state => state.copyText);
  const usesKey = ssh.authType === 'key';
  const toggle = (
    <ToggleRow
      key="toggle"
      name="sshEnabled"
      label={t('connections.ssh.enable')}
    />
  );

  if (!ssh.enabled) {
    return (
      <ListSection
        label={t('connections.ssh.section')}
        footer={t('connections.ssh.offHint')}
      >
        {toggle}
      </ListSection>
    );
  }
  return (
    <ListSection
      label={t('connections.ssh.section')}
      footer={t('connections.ssh.onHint')}
    >
      {toggle}
      <TextRow
        name="sshHost"
        nextName="sshPort"
        label={t('connections.ssh.host')}
        shortLabel={t('connections.editor.host')}
        placeholder={t('connections.ssh.hostPlaceholder')}
        inputMode="url"
      />
      <TextRow
        name="sshPort"
        nextName="sshUsername"
        label={t('connections.ssh.port')}
        shortLabel={t('connections.editor.port')}
        inputMode="numeric"
      />
      <TextRow
        name="sshUsername"
        nextName={usesKey ? undefined : 'sshPassword'}
        label={t('connections.ssh.user')}
        shortLabel={t('connections.editor.user')}
        placeholder={t('connections.editor.required')}
      />
      <FieldRow label={t('connections.ssh.method')}>
        <SegmentedControl
          label={t('connections.ssh.method')}
          options={[
            { value: 'password', label: t('connections.editor.password') },
            { value: 'key', label: t('connections.ssh.privateKey') },
          ]}
          value={ssh.authType}
          onChange={authType => setValue('sshAuthType', authType)}
          className="my-1.5 flex-1"
        />
      </FieldRow>
      {usesKey ? (
        <PrivateKeyRow ssh={ssh} />
      ) : (
        <TextRow
          name="sshPassword"
          label={t('connections.ssh.password')}
          shortLabel={t('connections.editor.password')}
          placeholder={t('connections.editor.required')}
          isSecret
        />
      )}
      {key && (
        <ListRow
          icon={Copy}
          tone="link"
          title={t('connections.key.copyPublicKey')}
          onPress={() => copyText(key.publicKey)}
        />
      )}
      {ssh.hostKey && (
        <CredentialRow
          icon={Fingerprint}
          tone="link"
          title={t('connections.ssh.hostKey')}
          fingerprint={ssh.hostKey.fingerprint}
          action={{
            text: t('connections.editor.reset'),
            label: t('connections.ssh.resetHostKey'),
            onPress: () => setValue('trustedHostKey', null),
          }}
        />
      )}
    </ListSection>
  );
}
