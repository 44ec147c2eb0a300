import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { AskScreen } from '../screens/ask/AskScreen';
import { DashboardsNavigator } from '../screens/dashboards/DashboardsNavigator';
import { ErdScreen } from '../screens/erd/ErdScreen';
import { TablesNavigator } from '../screens/tables/TablesNavigator';
import { ChooseDatabaseScreen } from '../screens/workspace/ChooseDatabaseScreen';
import { BottomTabs } from '../screens/workspace/components/BottomTabs';
import { Sidebar } from '../screens/workspace/components/Sidebar';
import { useWorkspaceStore } from '../stores/workspace-store';
import { useLayout } from '../theme/use-layout';
import type { WorkspaceRoutes } from './routes';

const Tabs = createBottomTabNavigator<WorkspaceRoutes>();

function renderSidebar(props: BottomTabBarProps): ReactNode {
  return <Sidebar {...props} />;
}

function renderBottomTabs(props: BottomTabBarProps): ReactNode {
  return <BottomTabs {...props} />;
}

export function WorkspaceNavigator(): ReactNode {
  const { isTablet } = useLayout();
  const database = useWorkspaceStore(state => state.database);
  const disconnect = useWorkspaceStore(state => state.disconnect);

  // Every way of leaving the workspace, Android back included, ends the session.
  useEffect(
    () => () => {
      void disconnect();
    },
    [disconnect],
  );

  if (database === null) {
    return <ChooseDatabaseScreen />;
  }
  // `navigationKey` discards open tables and drafts, which must never apply to another database.
  return (
    <Tabs.Navigator
      initialRouteName="Ask"
      backBehavior="history"
      tabBar={isTablet ? renderSidebar : renderBottomTabs}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}
    >
      <Tabs.Group navigationKey={database}>
        <Tabs.Screen name="Tables" component={TablesNavigator} />
        <Tabs.Screen name="Ask" component={AskScreen} />
        <Tabs.Screen name="Dashboards" component={DashboardsNavigator} />
        <Tabs.Screen name="Erd" component={ErdScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
