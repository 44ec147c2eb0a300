import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { ConversationScreen } from './ConversationScreen';
import { HistoryScreen } from './HistoryScreen';
import { useAskStore } from './hooks/use-ask-store';
import type { AskRoutes } from './routes';

const Stack = createNativeStackNavigator<AskRoutes>();

export function AskScreen(): ReactNode {
  const loadHistory = useAskStore(state => state.loadHistory);
  useEffect(() => {
    void loadHistory();
  }, [loadHistory]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
