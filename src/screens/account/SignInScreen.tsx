import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { buildSentCode, sendSignInCode } from '../../account/send-sign-in-code';
import { signInFormSchema } from '../../account/sign-in-input';
import { getRetryAfterSeconds, hasApiErrorCode } from '../../api/api-error';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import type { RootRoutes } from '../../navigation/routes';
import { useAccountStore } from '../../stores/account-store';
import { useServices } from '../../stores/services-context';
import { FieldError } from './components/FieldError';
import { SignInLayout } from './components/SignInLayout';

type Props = NativeStackScreenProps<RootRoutes, 'SignIn'>;

export function SignInScreen({ navigation }: Props): ReactNode {
  const services = useServices();
  const isSignedIn = useAccountStore(state => state.account !== null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const sending = useMutation({
    mutationFn: (email: string) => sendSignInCode(services, email),
  });

  useEffect(() => {
    if (isSignedIn) {
      navigation.popTo('SignIn');
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  const submitEmail = handleSubmit(({ email }) => {
    if (sending.data?.email === email && Date.now() < sending.data.resendTime) {
      navigation.navigate('SignInCode', sending.data);
    } else if (!sending.isPending) {
      sending.mutate(email, {
        onSuccess: sentCode => navigation.navigate('SignInCode', sentCode),
      });
    }
  });

  const isEmailRefused = hasApiErrorCode(sending.error, 'invalid_request');
  const fieldError = isEmailRefused
    ? t('account.signIn.emailInvalid')
    : fieldState.error?.message;
  const retryAfterSeconds = getRetryAfterSeconds(sending.error);

  return (
    <SignInLayout
      icon={CircleUserRound}
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
    >
      <View className="gap-2">
        <Text variant="footnote" tone="muted" className="font-semibold">
          {t('account.signIn.email')}
        </Text>
        <TextField
          label={t('account.signIn.email')}
          placeholder={t('account.signIn.emailPlaceholder')}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            if (sending.isError) {
              sending.reset();
            }
          }}
          onSubmitEditing={() => submitEmail()}
          submitBehavior="submit"
          autoFocus
          autoComplete="email"
          inputMode="email"
          enterKeyHint="send"
          className={`min-h-[52px] rounded-card border bg-card px-4 ${
            fieldError ? 'border-danger' : 'border-border'
          }`}
        />
        {fieldError ? <FieldError message={fieldError} /> : null}
      </View>
      {sending.isError && !isEmailRefused && (
        <ErrorBanner error={sending.error} />
      )}
      <View className="gap-1">
        <Button
          label={t('account.signIn.sendCode')}
          isBusy={sending.isPending}
          onPress={submitEmail}
        />
        {sending.isError && retryAfterSeconds !== null && (
          <Button
            variant="text"
            label={t('account.signIn.enterEarlierCode')}
            onPress={() =>
              navigation.navigate(
                'SignInCode',
                buildSentCode(sending.variables, retryAfterSeconds),
              )
            }
          />
        )}
        <Text variant="footnote" tone="muted" className="py-3 text-center">
          {t('account.signIn.footnote')}
        </Text>
      </View>
    </SignInLayout>
  );
}
