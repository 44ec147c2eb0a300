import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { useLayout } from '../../theme/use-layout';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { HistoryList } from './components/HistoryList';
import type { AskRoutes } from './routes';

type Props = NativeStackScreenProps<AskRoutes, 'History'>;

/** The history where there is no sidebar. */
export function HistoryScreen({ navigation }: Props): ReactNode {
  const { isTablet } = useLayout();
  useEffect(() => {
    if (isTablet) {
      navigation.popTo('Conversation');
    }
  }, [isTablet, navigation]);

  const showConversation = (): void => navigation.popTo('Conversation');
  return (
    <WorkspaceScreen title={t('ask.history.title')} onBack={showConversation}>
      <View className="flex-1 px-4 pt-3">
        <HistoryList onOpen={showConversation} />
      </View>
    </WorkspaceScreen>
  );
}
