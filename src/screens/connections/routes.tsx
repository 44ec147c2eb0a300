import { RootStack } from '../../navigation/root-stack';
import { ConnectionEditorScreen } from './ConnectionEditorScreen';
import { ConnectionsScreen } from './ConnectionsScreen';

export type ConnectionRoutes = {
  Connections: undefined;
  /** Without `connectionId`, the editor creates a connection. */
  ConnectionEditor: { connectionId?: string; startsWithUrl?: boolean };
};

export const connectionScreens = (
  <>
    <RootStack.Screen name="Connections" component={ConnectionsScreen} />
    <RootStack.Screen
      name="ConnectionEditor"
      component={ConnectionEditorScreen}
    />
  </>
);
