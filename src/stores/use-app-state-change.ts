import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` when the app enters the background or becomes active. iOS's "inactive" state is ignored. */
export function useAppStateChange(listener: (isActive: boolean) => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
