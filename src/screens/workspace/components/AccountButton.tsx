import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';

interface Props {
  /** Shows only the balance or, when signed out, only the icon. */
  isCompact?: boolean;
}

export function AccountButton({ isCompact = false }: Props): ReactNode {
  const navigation = useNavigation();
  const account = useAccountStore(state => state.account);
  const credits = t('common.credits', { count: account?.creditBalance ?? 0 });
  return (
    <Pressable
      role="button"
      aria-label={
        account
          ? t('workspace.accountWithCredits', { credits })
          : t('common.account')
      }
      onPress={() => navigation.navigate('Account')}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-3 active:opacity-60 ${
        isCompact ? '' : 'px-6'
      }`}
    >
      {!(isCompact && account) && (
        <Icon icon={CircleUserRound} tone="muted" size={22} />
      )}
      {!isCompact && (
        <Text numberOfLines={1} className="flex-1">
          {t('common.account')}
        </Text>
      )}
      {account && (
        // The tint alone has too little contrast on the light sidebar.
        <View className="rounded-full bg-background">
          <Badge
            label={credits}
            tone={account.creditBalance > 0 ? 'link' : 'warning'}
          />
        </View>
      )}
    </Pressable>
  );
}
