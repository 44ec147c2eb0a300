import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { sendSignInCode } from '../../account/send-sign-in-code';
import { CODE_LENGTH, parseCodeInput } from '../../account/sign-in-input';
import { ApiError } from '../../api/api-error';
import { describeApiError } from '../../api/describe-api-error';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { RootRoutes } from '../../navigation/routes';
import { useAccountStore } from '../../stores/account-store';
import { useServices } from '../../stores/services-context';
import { CodeField } from './components/CodeField';
import { FieldError } from './components/FieldError';
import { ResendButton } from './components/ResendButton';
import { SignInLayout } from './components/SignInLayout';

type Props = NativeStackScreenProps<RootRoutes, 'SignInCode'>;

export function SignInCodeScreen({ route }: Props): ReactNode {
  const { email } = route.params;
  const services = useServices();
  const signIn = useAccountStore(state => state.signIn);
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [requestError, setRequestError] = useState<Error | null>(null);

  function clearErrors(): void {
    setFieldError(null);
    setRequestError(null);
  }

  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn(email, enteredCode),
    onMutate: clearErrors,
    onError(error) {
      if (!(error instanceof ApiError)) {
        setFieldError(t('account.keystore.signInFailed'));
      } else if (['code_incorrect', 'code_expired'].includes(error.code)) {
        setCode('');
        setFieldError(describeApiError(error).message);
      } else {
        setRequestError(error);
      }
    },
  });
  const resending = useMutation({
    mutationFn: () => sendSignInCode(services, email),
    onMutate: clearErrors,
    onSuccess: () => setCode(''),
    onError: error => setRequestError(error),
  });

  function changeCode(text: string): void {
    if (verification.isPending) {
      return;
    }
    const nextCode = parseCodeInput(text, code);
    setFieldError(nextCode === null ? t('account.code.tooLong') : null);
    setCode(nextCode ?? code);
    if (nextCode?.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  return (
    <SignInLayout
      icon={Mail}
      title={t(
        resending.isSuccess ? 'account.code.resent' : 'account.code.title',
      )}
      message={
        <>
          {t('account.code.messageBeforeEmail')}
          <Text>{email}</Text>
          {t('account.code.messageAfterEmail')}
        </>
      }
    >
      <View className="gap-2">
        <CodeField
          code={code}
          hasError={fieldError !== null}
          onChangeText={changeCode}
        />
        {fieldError !== null && <FieldError message={fieldError} />}
      </View>
      {requestError && <ErrorBanner error={requestError} />}
      <View className="gap-1">
        <Button
          label={t('account.signIn.action')}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <ResendButton
          resendTime={(resending.data ?? route.params).resendTime}
          isBusy={resending.isPending}
          onPress={resending.mutate}
        />
      </View>
    </SignInLayout>
  );
}
