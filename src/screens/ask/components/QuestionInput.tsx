import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { getQuestionLength, MAX_QUESTION_LENGTH } from '../../../ask/ask-entry';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useAskStore } from '../hooks/use-ask-store';
import { useCanAsk, useHasCredits } from '../hooks/use-can-ask';

interface Props {
  isFollowUp: boolean;
}

export function QuestionInput({ isFollowUp }: Props): ReactNode {
  const schema = useWorkspaceStore(state => state.schema);
  const draft = useAskStore(state => state.draft);
  const setDraft = useAskStore(state => state.setDraft);
  const askQuestion = useAskStore(state => state.askQuestion);
  const hasCredits = useHasCredits();
  const length = getQuestionLength(draft);
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = useCanAsk() && schema !== null && length > 0 && !isTooLong;

  function sendDraft(): void {
    if (canSend) {
      Keyboard.dismiss();
      void askQuestion(draft, schema);
    }
  }

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="footnote" tone="danger" className="px-4">
          {t('ask.composer.tooLong', {
            length,
            maxLength: MAX_QUESTION_LENGTH,
          })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View
          className={`max-h-36 flex-1 overflow-hidden rounded-sheet bg-card ${
            hasCredits ? 'opacity-100' : 'opacity-50'
          }`}
        >
          {/* This invisible copy gives the input its height. */}
          <Text aria-hidden className="px-4 py-3 opacity-0">{`${draft}.`}</Text>
          <TextField
            label={t('ask.composer.label')}
            placeholder={
              isFollowUp
                ? t('ask.composer.followUpPlaceholder')
                : t('ask.composer.placeholder')
            }
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
            readOnly={!hasCredits}
            multiline
            blurOnSubmit
            enterKeyHint="send"
            autoCapitalize="sentences"
            autoCorrect
            className="absolute inset-0 px-4 py-3 leading-5"
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('ask.composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
          className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${
            canSend ? 'bg-primary' : 'bg-fill'
          }`}
        >
          <Icon icon={ArrowUp} tone={canSend ? 'white' : 'muted'} size={22} />
        </Pressable>
      </View>
    </>
  );
}
