import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  createBlankConnection,
  toConnection,
  type ConnectionFormValues,
} from '../../connections/connection-form';
import { t } from '../../i18n';
import type { RootRoutes } from '../../navigation/routes';
import { UnreadableRecordError } from '../../storage/record-format';
import { useConnectionsStore } from '../../stores/connections-store';
import { useServices } from '../../stores/services-context';
import { useToastStore } from '../../stores/toast-store';
import { useTrackEvent } from '../../stores/usage-store';
import { useLayout } from '../../theme/use-layout';
import { EditorColumns } from './components/EditorColumns';
import { UnsavedChangesGuard } from './components/UnsavedChangesGuard';
import { useCreateConnectionForm } from './hooks/use-connection-form';
import { useConnectionTest } from './hooks/use-connection-test';
import { DatabaseSection } from './sections/DatabaseSection';
import { SafetySection } from './sections/SafetySection';
import { SshSection } from './sections/SshSection';
import { TestSection } from './sections/TestSection';

/** Every validated field except the name, which a test does not need. */
const TESTED_FIELDS = [
  'host',
  'port',
  'sshHost',
  'sshPort',
  'sshUsername',
  'sshPassword',
  'sshKey',
] as const;

type Props = NativeStackScreenProps<RootRoutes, 'ConnectionEditor'>;

export function ConnectionEditorScreen({
  navigation,
  route,
}: Props): ReactNode {
  const { connectionId, startsWithUrl = false } = route.params;
  const { createId } = useServices();
  const { isTablet, isWide } = useLayout();
  const trackEvent = useTrackEvent();
  const showToast = useToastStore(state => state.showToast);
  const entries = useConnectionsStore(state => state.entries);
  const saveEdits = useConnectionsStore(state => state.saveEdits);
  const [original] = useState(
    () =>
      entries?.find(entry => entry.connection.id === connectionId)
        ?.connection ?? createBlankConnection(createId()),
  );
  const form = useCreateConnectionForm(original);
  const { run, startTest, cancelTest } = useConnectionTest(form);
  const scrollView = useRef<ScrollView>(null);

  function scrollToTop(): void {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0 });
  }

  function reportInvalidFields(): void {
    showToast(t('connections.validation.summary'), 'danger');
  }

  async function handleTest(): Promise<void> {
    if (await form.trigger(TESTED_FIELDS, { shouldFocus: true })) {
      scrollToTop();
      await startTest();
    } else {
      reportInvalidFields();
    }
  }

  const save = useMutation({
    mutationFn: (values: ConnectionFormValues) =>
      saveEdits(original, toConnection(values)),
    onSuccess() {
      trackEvent('connection_saved');
      showToast(t('connections.editor.saved'));
    },
    onError: scrollToTop,
  });
  // In an effect, so that the guard has been lifted first.
  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
    }
  }, [save.isSuccess, navigation]);

  const testButton = (
    <Button
      variant="secondary"
      size={isTablet ? 'small' : 'regular'}
      icon={PlugZap}
      label={t('connections.test.action')}
      isDisabled={run?.status === 'running'}
      onPress={handleTest}
    />
  );
  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          title={
            connectionId
              ? t('connections.editor.editTitle')
              : t('connections.editor.newTitle')
          }
          leading={
            <Button
              variant="text"
              size="small"
              label={t('common.cancel')}
              onPress={navigation.goBack}
              className="-ml-3"
            />
          }
          trailing={
            <>
              {isTablet && testButton}
              <Button
                size="small"
                label={t('common.save')}
                isDisabled={save.isPending}
                onPress={form.handleSubmit(
                  values => save.mutate(values),
                  reportInvalidFields,
                )}
              />
            </>
          }
          className={`border-b border-border ${isWide ? 'px-12' : 'px-4'}`}
        />
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerClassName={`gap-4 py-6 ${isWide ? 'px-12' : 'px-4'}`}
        >
          {save.isError && <SaveErrorBanner error={save.error} />}
          <EditorColumns
            database={<DatabaseSection startsWithUrl={startsWithUrl} />}
            ssh={<SshSection />}
            safety={<SafetySection />}
            test={
              (isTablet || run) && (
                <TestSection
                  run={run}
                  onTest={handleTest}
                  onCancel={cancelTest}
                />
              )
            }
          />
        </ScrollView>
        {!isTablet && (
          <View className="border-t border-border px-4 py-2">{testButton}</View>
        )}
        <UnsavedChangesGuard isEnabled={!save.isSuccess} />
      </Screen>
    </FormProvider>
  );
}

function SaveErrorBanner({ error }: { error: unknown }): ReactNode {
  return error instanceof UnreadableRecordError ? (
    <ErrorBanner error={error} />
  ) : (
    <Banner
      icon={KeyRound}
      tone="danger"
      title={t('connections.storage.saveTitle')}
      message={t('connections.storage.saveMessage')}
    />
  );
}
