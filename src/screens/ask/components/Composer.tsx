import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isEdited, isHandWritten } from '../../../ask/ask-entry';
import { Button, type ButtonProps } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';
import { useConversation } from '../hooks/use-ask-store';
import { useHasCredits } from '../hooks/use-can-ask';
import { Note } from './Note';
import { QuestionInput } from './QuestionInput';
import { RequestSummary } from './RequestSummary';

function AccountPrompt({
  message,
  action,
}: {
  message: string;
  action: ButtonProps;
}): ReactNode {
  return (
    <View className="min-h-[52px] flex-row items-center rounded-card bg-card pl-4">
      <Text className="flex-1 py-2">{message}</Text>
      <Button variant="text" {...action} />
    </View>
  );
}

/** The question input, with what a question costs and sends, or what it needs first. */
export function Composer(): ReactNode {
  const navigation = useNavigation();
  const entries = useConversation();
  const isSignedIn = useAccountStore(state => state.account !== null);
  const hasCredits = useHasCredits();
  const lastStatement = entries.filter(entry => entry.sql !== '').at(-1);

  if (!isSignedIn && entries.length === 0) {
    return null;
  }
  return (
    <View className="w-full max-w-[804px] gap-2 self-center px-3 py-2">
      {!isSignedIn && (
        <AccountPrompt
          message={t('ask.composer.signedOut')}
          action={{
            label: t('ask.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {isSignedIn && !hasCredits && (
        <AccountPrompt
          message={t('ask.composer.noCredits')}
          action={{
            label: t('ask.buyCredits'),
            onPress: () => navigation.navigate('Account'),
          }}
        />
      )}
      {hasCredits && lastStatement && isEdited(lastStatement) && (
        <Note text={t('ask.composer.afterEdit')} className="px-4" />
      )}
      {hasCredits && lastStatement && isHandWritten(lastStatement) && (
        <Note text={t('ask.composer.afterHandWritten')} className="px-4" />
      )}
      {isSignedIn && (
        <QuestionInput
          isFollowUp={entries.some(entry => entry.modelSql !== undefined)}
        />
      )}
      {hasCredits && <RequestSummary />}
    </View>
  );
}
