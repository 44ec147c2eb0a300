import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useSettingsStore } from '../../stores/settings-store';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { AppLock } from './components/AppLock';

interface Props {
  children: ReactNode;
}

/** Applies the theme and the app lock. `children` mount only once it is known whether the lock is on. */
export function SettingsProvider({ children }: Props): ReactNode {
  const theme = useSettingsStore(state => state.settings.theme);
  const isLoaded = useSettingsStore(state => state.isLoaded);
  const loadSettings = useSettingsStore(state => state.loadSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void loadSettings();
  }, [loadSettings]);

  // The keyboard and system dialogs follow the native appearance.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <ThemeProvider scheme={theme === 'system' ? systemScheme : theme}>
      {isLoaded && <AppLock>{children}</AppLock>}
    </ThemeProvider>
  );
}
