import { useEffect, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { AppMark } from '../../../components/AppMark';
import { useAppLockStore } from '../../../stores/app-lock-store';
import { useSettingsStore } from '../../../stores/settings-store';
import { UnlockPrompt } from './UnlockPrompt';

interface Props {
  children: ReactNode;
}

/** Covers `children` while locked and in the app switcher. They stay mounted, so drafts and sheets survive. */
export function AppLock({ children }: Props): ReactNode {
  const isEnabled = useSettingsStore(state => state.settings.isAppLockEnabled);
  const { isLocked, isAppActive, handleAppStateChange } = useAppLockStore(
    state => state,
  );

  useEffect(() => {
    handleAppStateChange(AppState.currentState);
    const subscription = AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    return () => subscription.remove();
  }, [handleAppStateChange]);

  const isCovered = isLocked || (isEnabled && !isAppActive);
  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
      {isCovered && (
        <View className="absolute inset-0 items-center justify-center gap-2 bg-background p-6">
          <AppMark size={72} />
          {isLocked && <UnlockPrompt />}
        </View>
      )}
    </>
  );
}
