import { RootStack } from '../../navigation/root-stack';
import { ConnectionsScreen } from './ConnectionsScreen';

export type ConnectionRoutes = { Connections: undefined };

export const connectionScreens = (
  <RootStack.Screen name="Connections" component={ConnectionsScreen} />
);
