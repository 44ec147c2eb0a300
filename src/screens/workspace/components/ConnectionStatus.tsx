import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { usePalette } from '../../../theme/ThemeProvider';

const STATUS_TONES = {
  idle: 'muted',
  connecting: 'warning',
  connected: 'success',
  reconnecting: 'warning',
  disconnected: 'danger',
  failed: 'danger',
} as const;

export function ConnectionStatus(): ReactNode {
  const palette = usePalette();
  const status = useWorkspaceStore(state => state.status);
  const tone = STATUS_TONES[status];
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: palette[tone] }}
      />
      <Text
        aria-live="polite"
        variant="footnote"
        tone={tone}
        numberOfLines={1}
        className="font-semibold"
      >
        {t(`workspace.status.${status}`)}
      </Text>
    </View>
  );
}
