import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSettingsStore } from '../../stores/settings-store';
import { ThemeProvider } from '../../theme/ThemeProvider';

interface Props {
  children: ReactNode;
}

export function SettingsProvider({ children }: Props): ReactNode {
  const loadSettings = useSettingsStore(state => state.loadSettings);
  useEffect(() => {
    void loadSettings();
  }, [loadSettings]);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeProvider scheme={scheme}>{children}</ThemeProvider>;
}
