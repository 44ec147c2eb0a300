import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAppLockStore } from '../../../stores/app-lock-store';

export function UnlockPrompt(): ReactNode {
  const isAuthenticating = useAppLockStore(state => state.isAuthenticating);
  const unlockApp = useAppLockStore(state => state.unlockApp);

  // Neither the keyboard nor Android back may reach the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', Keyboard.dismiss),
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    <>
      <Text role="heading" variant="title" className="pt-3 text-center">
        {t('settings.lock.locked')}
      </Text>
      <Text tone="muted" className="text-center">
        {t('settings.lock.lockedMessage')}
      </Text>
      <Button
        icon={LockOpen}
        label={t('settings.lock.unlock')}
        isBusy={isAuthenticating}
        onPress={unlockApp}
        className="mt-4 min-w-40"
      />
    </>
  );
}
