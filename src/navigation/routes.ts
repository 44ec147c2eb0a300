import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from '../screens/account/routes';
import type { ConnectionRoutes } from '../screens/connections/routes';
import type { DashboardsRoutes } from '../screens/dashboards/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { TablesRoutes } from '../screens/tables/routes';

export type WorkspaceRoutes = {
  Tables: NavigatorScreenParams<TablesRoutes> | undefined;
  Ask: undefined;
  Dashboards: NavigatorScreenParams<DashboardsRoutes> | undefined;
  Erd: undefined;
};

export type RootRoutes = ConnectionRoutes &
  AccountRoutes &
  SettingsRoutes & {
    Workspace: NavigatorScreenParams<WorkspaceRoutes> | undefined;
  };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
