import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../stores/toast-store';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;
/** Clears the tab bar and a composer or pager above it. */
const BOTTOM_OFFSET = 136;

export function Toast(): ReactNode {
  const toast = useToastStore(state => state.toast);
  const hideToast = useToastStore(state => state.hideToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2 rounded-sheet border border-muted/40 bg-card px-4 py-3 shadow-lg"
      >
        <Icon
          icon={toast.tone === 'success' ? CircleCheck : CircleAlert}
          tone={toast.tone}
        />
        <Text className="shrink font-semibold">{toast.message}</Text>
      </View>
    </View>
  );
}
