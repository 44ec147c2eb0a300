import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from './src/components/Toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { SettingsProvider } from './src/screens/settings/SettingsProvider';
import type { Services } from './src/services';
import { createQueryClient } from './src/stores/query-client';
import { ServicesContext } from './src/stores/services-context';
import { useAppStateChange } from './src/stores/use-app-state-change';
import { getWorkspaceStore } from './src/stores/workspace-store';

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useAppStateChange(
    getWorkspaceStore(services).getState().handleAppStateChange,
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <SettingsProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator />
                <Toast />
              </ErrorBoundary>
            </SettingsProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
