import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from '../../theme/ThemeProvider';

interface Props {
  children: ReactNode;
}

export function SettingsProvider({ children }: Props): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeProvider scheme={scheme}>{children}</ThemeProvider>;
}
