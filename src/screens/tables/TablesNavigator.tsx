import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useLayout } from '../../theme/use-layout';
import type { TablesRoutes } from './routes';
import { TableListScreen } from './TableListScreen';
import { TableViewScreen } from './TableViewScreen';

const Stack = createNativeStackNavigator<TablesRoutes>();

export function TablesNavigator(): ReactNode {
  const animation = useLayout().isTablet ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="TableList" component={TableListScreen} />
      <Stack.Screen
        name="TableView"
        component={TableViewScreen}
        // A swipe inside the grid scrolls it; only one from the edge goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
