import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { ConfirmSheetLayout } from '../../../components/sheets/ConfirmSheet';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { Challenge } from '../../../ssh/tunnel';
import { CodeCard } from '../components/CodeCard';
import { SecretField } from '../components/SecretField';

interface Props {
  challenge: Challenge;
  onSubmit: (answers: string[]) => void;
  onCancel: () => void;
}

/** Authenticator apps show a code as "123 456". A password is sent exactly as typed. */
function normalizeAnswer(promptText: string, answer = ''): string {
  const isCode =
    /code|token|otp|one-time/i.test(promptText) && /^[\d\s]+$/.test(answer);
  return isCode ? answer.replace(/\s/g, '') : answer;
}

export const ChallengeSheet = defineSheet(
  ({ challenge: { instructions, prompts }, onSubmit, onCancel }: Props) => {
    const [answers, setAnswers] = useState<Record<number, string>>({});
    const inputs = useRef<(TextInput | null)[]>([]);

    function submitAnswers(): void {
      setAnswers({});
      onSubmit(
        prompts.map(({ text }, index) => normalizeAnswer(text, answers[index])),
      );
    }

    return (
      <ConfirmSheetLayout
        icon={ShieldCheck}
        title={t('connections.prompts.challengeTitle')}
        message={t('connections.prompts.challengeMessage')}
        action={{
          label: t('connections.prompts.submit'),
          onPress: submitAnswers,
        }}
        onCancel={onCancel}
      >
        {instructions.trim() !== '' && <CodeCard text={instructions.trim()} />}
        {prompts.map(({ text, isSecret }, index) => {
          const Field = isSecret ? SecretField : TextField;
          const label =
            text.trim().replace(/:$/, '') || t('connections.prompts.answer');
          const isLast = index === prompts.length - 1;
          return (
            <View key={index} className="rounded-card bg-card px-4 pt-3">
              <Text variant="footnote" tone="muted">
                {label}
              </Text>
              <View className="flex-row items-center">
                <Field
                  ref={input => {
                    inputs.current[index] = input;
                  }}
                  label={label}
                  value={answers[index] ?? ''}
                  onChangeText={answer =>
                    setAnswers({ ...answers, [index]: answer })
                  }
                  autoFocus={index === 0}
                  autoComplete="one-time-code"
                  returnKeyType={isLast ? 'go' : 'next'}
                  submitBehavior="submit"
                  onSubmitEditing={
                    isLast
                      ? submitAnswers
                      : () => inputs.current[index + 1]?.focus()
                  }
                  className="min-h-11 flex-1"
                />
              </View>
            </View>
          );
        })}
      </ConfirmSheetLayout>
    );
  },
);
