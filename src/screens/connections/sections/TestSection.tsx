import { isEqual, omit } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/ListSection';
import { hasTunnelErrorCode } from '../../../connections/connect-errors';
import type { Connection } from '../../../connections/connection';
import {
  describeTestSteps,
  type TestRun,
} from '../../../connections/describe-test-steps';
import { suggestTlsSetting } from '../../../connections/suggest-tls-setting';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';
import { useLayout } from '../../../theme/use-layout';
import { TestStepRow } from '../components/TestStepRow';
import {
  useConnectionForm,
  useEditedConnection,
} from '../hooks/use-connection-form';
import { usePublicKey } from '../hooks/use-public-key';

const UNTESTED_FIELDS = ['name', 'engine', 'isReadOnly', 'color'] as const;

function getFooter(
  run: TestRun | null,
  edited: Connection,
): string | undefined {
  if (!run) {
    return t('connections.test.idle');
  }
  const isCurrent = isEqual(
    omit(run.connection, UNTESTED_FIELDS),
    omit(edited, UNTESTED_FIELDS),
  );
  return isCurrent ? undefined : t('connections.test.outdated');
}

interface Props {
  run: TestRun | null;
  onTest: () => void;
  onCancel: () => void;
}

export function TestSection({ run, onTest, onCancel }: Props): ReactNode {
  const { setValue } = useConnectionForm();
  const { isTablet } = useLayout();
  const edited = useEditedConnection();
  const copyText = useToastStore(state => state.copyText);
  const key = usePublicKey(edited.ssh);
  const isKeyRejected = hasTunnelErrorCode(
    run?.error,
    'sshAuthenticationFailed',
  );
  const suggestion = run && suggestTlsSetting(run.error, edited);
  const steps = describeTestSteps(
    run ?? { connection: edited, status: 'idle', completedSteps: [] },
  );

  function testWithTlsSetting(useTls: boolean): void {
    setValue('useTls', useTls);
    onTest();
  }

  return (
    <View className="gap-3">
      <ListSection
        label={t('connections.test.section')}
        footer={getFooter(run, edited)}
      >
        {steps.map((step, index) => (
          <TestStepRow key={index} step={step} />
        ))}
      </ListSection>
      {suggestion && (
        <Button
          label={suggestion.label}
          onPress={() => testWithTlsSetting(suggestion.useTls)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {isKeyRejected && key && (
          <Button
            variant="secondary"
            icon={Copy}
            label={t('connections.key.copyPublicKey')}
            onPress={() => copyText(key.publicKey)}
            className="grow"
          />
        )}
        {run?.status === 'running' && (
          <Button
            variant="secondary"
            label={t('connections.test.cancel')}
            onPress={onCancel}
            className="grow"
          />
        )}
        {isTablet && run && run.status !== 'running' && (
          <Button
            variant="secondary"
            icon={RotateCw}
            label={t('connections.test.again')}
            onPress={onTest}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
