import { RootStack } from '../../navigation/root-stack';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = { Settings: undefined; Privacy: undefined };

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
