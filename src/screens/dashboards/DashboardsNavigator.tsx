import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useLayout } from '../../theme/use-layout';
import { DashboardListScreen } from './DashboardListScreen';
import { DashboardScreen } from './DashboardScreen';
import type { DashboardsRoutes } from './routes';

const Stack = createNativeStackNavigator<DashboardsRoutes>();

export function DashboardsNavigator(): ReactNode {
  const { isTablet } = useLayout();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isTablet ? 'none' : 'default',
        gestureEnabled: !isTablet,
      }}
    >
      <Stack.Screen name="DashboardList" component={DashboardListScreen} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
    </Stack.Navigator>
  );
}
