import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';

export function PrivacyNote(): ReactNode {
  const { isTablet } = useLayout();
  return (
    <View className="mt-auto flex-row items-center justify-center gap-2 py-6">
      <Icon icon={ShieldCheck} tone="muted" size={16} />
      <Text variant="footnote" tone="muted" className="shrink">
        {isTablet ? t('connections.privacy') : t('connections.privacyShort')}
      </Text>
    </View>
  );
}
