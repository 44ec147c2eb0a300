import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';
import { usePurchaseStore } from '../../../stores/purchase-store';
import { AccountHeader } from './AccountHeader';
import { PurchaseBanner } from './PurchaseBanner';

export function SignedOutAccount(): ReactNode {
  const navigation = useNavigation();
  const hasRestoreError = useAccountStore(state => state.restoreError !== null);
  const restoreSession = useAccountStore(state => state.restoreSession);
  const uncreditedReason = usePurchaseStore(state => state.uncreditedReason);
  return (
    <>
      <AccountHeader />
      <EmptyState
        icon={Sparkles}
        title={t('account.signedOut.title')}
        message={t('account.signedOut.message')}
        action={{
          label: t('account.signIn.action'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      >
        <View className="w-full gap-2">
          {hasRestoreError && (
            <Banner
              icon={CircleAlert}
              tone="danger"
              title={t('account.keystore.readFailed')}
              message={t('account.keystore.readFailedMessage')}
              action={{ label: t('common.retry'), onPress: restoreSession }}
            />
          )}
          {uncreditedReason === 'signedOut' && (
            <PurchaseBanner notice="signedOut" />
          )}
        </View>
      </EmptyState>
    </>
  );
}
