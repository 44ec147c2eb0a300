import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Account } from '../../../account/session-records';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

function describeBalance(creditBalance: number): string {
  if (creditBalance === 0) {
    return t('account.balance.zero');
  }
  return t(`account.balance.${creditBalance > 0 ? 'positive' : 'negative'}`);
}

interface Props {
  account: Account;
}

export function BalanceCard({ account }: Props): ReactNode {
  const { email, creditBalance } = account;
  return (
    <View className="flex-row items-center gap-4 rounded-card bg-card p-4">
      <View className="flex-1 gap-0.5">
        <Text variant="footnote" tone="muted">
          {email}
        </Text>
        <Text variant="display">
          {t('common.credits', { count: creditBalance })}
        </Text>
        <Text variant="footnote" tone="muted">
          {describeBalance(creditBalance)}
        </Text>
      </View>
      <IconTile icon={Sparkles} tone={creditBalance > 0 ? 'link' : 'warning'} />
    </View>
  );
}
