import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { useServices } from '../../../stores/services-context';
import { useSettingsStore } from '../../../stores/settings-store';
import { useToastStore } from '../../../stores/toast-store';
import { ToggleSection } from './ToggleSection';

export function AppLockSection(): ReactNode {
  const { deviceAuthenticator } = useServices();
  const isEnabled = useSettingsStore(state => state.settings.isAppLockEnabled);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const showToast = useToastStore(state => state.showToast);

  /** Authenticates first, which proves that the user will be able to unlock. */
  async function enableLock(): Promise<void> {
    const reason = t('settings.lock.enableReason');
    if (!(await deviceAuthenticator.isAvailable())) {
      showToast(t('settings.lock.needsPasscode'), 'danger');
    } else if (await deviceAuthenticator.authenticateUser(reason)) {
      await updateSettings({ isAppLockEnabled: true });
    } else {
      showToast(t('settings.lock.notEnabled'), 'danger');
    }
  }
  const enabling = useMutation({ mutationFn: enableLock });

  return (
    <ToggleSection
      sectionLabel={t('settings.lock.label')}
      icon={Lock}
      label={t('settings.lock.title')}
      footer={t('settings.lock.footer')}
      value={isEnabled}
      isDisabled={enabling.isPending}
      onChange={isOn =>
        isOn ? enabling.mutate() : updateSettings({ isAppLockEnabled: false })
      }
    />
  );
}
