import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { SheetHost } from '../components/sheets/SheetHost';
import { accountScreens } from '../screens/account/routes';
import { useAccountStartup } from '../screens/account/use-account-startup';
import { ConnectPromptSheet } from '../screens/connections/ConnectPromptSheet';
import { connectionScreens } from '../screens/connections/routes';
import { settingsScreens } from '../screens/settings/routes';
import { usePalette } from '../theme/ThemeProvider';
import { RootStack } from './root-stack';
import { WorkspaceNavigator } from './WorkspaceNavigator';

export function RootNavigator(): ReactNode {
  const isReady = useAccountStartup();
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  if (!isReady) {
    return null;
  }
  // A natively presented modal screen would cover SheetHost, so every screen is a card.
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <RootStack.Navigator
          initialRouteName="Connections"
          screenOptions={{ headerShown: false }}
        >
          {connectionScreens}
          <RootStack.Screen
            name="Workspace"
            component={WorkspaceNavigator}
            options={{ gestureEnabled: false }}
          />
          {accountScreens}
          {settingsScreens}
        </RootStack.Navigator>
        <ConnectPromptSheet />
      </SheetHost>
    </NavigationContainer>
  );
}
