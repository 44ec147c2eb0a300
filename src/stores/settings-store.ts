import { t } from '../i18n';
import {
  DEFAULT_SETTINGS,
  readSettings,
  STRICTEST_SETTINGS,
  writeSettings,
  type Settings,
} from '../settings/settings-record';
import { defineStore } from './define-store';
import { getToastStore } from './toast-store';

interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  /** Why the stored record could not be read. While it is set, changes are not stored. */
  loadError: unknown;
  /** Never rejects: a failure sets `loadError`. */
  loadSettings(): Promise<void>;
  /** Applies `changes` at once. Never rejects: a failed write is undone and shown in a toast. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Overwrites an unreadable record with the settings in force. */
  replaceStoredSettings(): Promise<void>;
}

export const [useSettingsStore, getSettingsStore] = defineStore<SettingsState>(
  services => (set, get) => {
    async function saveSettings(settings: Settings): Promise<void> {
      const previousState = get();
      set({ settings, loadError: null });
      try {
        await writeSettings(services.keyValueStorage, settings);
      } catch {
        set(previousState);
        const { showToast } = getToastStore(services).getState();
        showToast(t('settings.saveFailed'), 'danger');
      }
    }

    return {
      settings: DEFAULT_SETTINGS,
      isLoaded: false,
      loadError: null,
      loadSettings: () =>
        readSettings(services.keyValueStorage).then(
          settings => set({ settings, isLoaded: true, loadError: null }),
          loadError =>
            set({ settings: STRICTEST_SETTINGS, isLoaded: true, loadError }),
        ),
      async updateSettings(changes) {
        const settings = { ...get().settings, ...changes };
        if (get().loadError) {
          set({ settings });
        } else {
          await saveSettings(settings);
        }
      },
      replaceStoredSettings: () => saveSettings(get().settings),
    };
  },
);
