import { Platform, type AppStateStatus } from 'react-native';
import { t } from '../i18n';
import { defineStore } from './define-store';
import { getSettingsStore } from './settings-store';
import { getToastStore } from './toast-store';

interface AppLockState {
  isLocked: boolean;
  isAppActive: boolean;
  isAuthenticating: boolean;
  /** Shows the system prompt. Never rejects: after a failure the app stays locked. */
  unlockApp(): Promise<void>;
  handleAppStateChange(appState: AppStateStatus): void;
}

/** Must first be used after the settings have loaded, because they decide whether the app starts locked. */
export const [useAppLockStore] = defineStore<AppLockState>(
  services => (set, get) => {
    const { deviceAuthenticator } = services;

    function isLockEnabled(): boolean {
      return getSettingsStore(services).getState().settings.isAppLockEnabled;
    }

    async function authenticateOwner(): Promise<boolean> {
      if (await deviceAuthenticator.isAvailable()) {
        return deviceAuthenticator.authenticateUser(
          t('settings.lock.unlockReason'),
        );
      }
      // Only someone who knew the passcode could remove it, and no prompt can succeed without one.
      getToastStore(services)
        .getState()
        .showToast(t('settings.lock.paused'), 'danger');
      return true;
    }

    let isPromptDue = isLockEnabled();

    return {
      isLocked: isLockEnabled(),
      isAppActive: true,
      isAuthenticating: false,

      async unlockApp() {
        isPromptDue = false;
        set({ isAuthenticating: true });
        const isOwner = await authenticateOwner().catch(() => false);
        // A prompt is due again if the user left the app before this one closed.
        set({ isAuthenticating: false, isLocked: !isOwner || isPromptDue });
      },

      handleAppStateChange(appState) {
        set({ isAppActive: appState === 'active' });
        const { isAuthenticating } = get();
        // Android's passcode prompt is another activity, which sends this one to the background.
        if (isAuthenticating && Platform.OS === 'android') {
          return;
        }
        if (appState === 'background' && isLockEnabled()) {
          isPromptDue = true;
          set({ isLocked: true });
        } else if (appState === 'active' && isPromptDue && !isAuthenticating) {
          void get().unlockApp();
        }
      },
    };
  },
);
