import { useMutation } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import type { Account } from '../../../account/session-records';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { t } from '../../../i18n';
import { usePurchaseStore } from '../../../stores/purchase-store';
import { useIsOnline } from '../../../stores/services-context';
import { useAccountQueries } from '../use-account-queries';
import { AccountActions } from './AccountActions';
import { AccountHeader } from './AccountHeader';
import { BalanceCard } from './BalanceCard';
import { OrderList } from './OrderList';
import { PackList } from './PackList';
import { PurchaseBanner } from './PurchaseBanner';
import { ScrollColumn } from './ScrollColumn';

interface Props {
  account: Account;
}

export function SignedInAccount({ account }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { ordersQuery, packsQuery } = useAccountQueries(account.email);
  const buyPack = usePurchaseStore(state => state.buyPack);
  const resumePurchases = usePurchaseStore(state => state.resumePurchases);
  const uncreditedReason = usePurchaseStore(state => state.uncreditedReason);
  const creditedOrderCount = usePurchaseStore(
    state => state.creditedOrderIds.length,
  );
  const purchase = useMutation({
    mutationFn: buyPack,
    onMutate: () => ({ creditedOrderCount }),
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The app is not told of a declined approval, so only this screen remembers a pending purchase.
  const isAwaitingPayment =
    purchase.data === 'pending' &&
    purchase.context?.creditedOrderCount === creditedOrderCount;
  const unfinishedNotice =
    uncreditedReason ?? (isAwaitingPayment ? 'pending' : null);

  async function refreshAccount(): Promise<void> {
    if (!purchase.isPending) {
      purchase.reset();
    }
    setIsRefreshing(true);
    await Promise.all([ordersQuery.refetch(), resumePurchases()]);
    setIsRefreshing(false);
  }

  return (
    <>
      <AccountHeader isRefreshing={isRefreshing} onRefresh={refreshAccount} />
      <ScrollColumn
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshAccount}
          />
        }
      >
        <View className="gap-3">
          <BalanceCard account={account} />
          {!isOnline && (
            <Banner
              icon={WifiOff}
              tone="warning"
              title={t('common.noNetwork')}
              message={t('account.offline')}
            />
          )}
          {isOnline && ordersQuery.isError && (
            <ErrorBanner error={ordersQuery.error} onRetry={refreshAccount} />
          )}
          {isOnline && packsQuery.isError && (
            <PurchaseBanner
              notice="pricesUnavailable"
              onRetry={packsQuery.refetch}
            />
          )}
          {isOnline && purchase.isError && (
            <ErrorBanner
              error={purchase.error}
              onRetry={() => purchase.mutate(purchase.variables)}
            />
          )}
          {(purchase.data === 'cancelled' || purchase.data === 'failed') && (
            <PurchaseBanner notice={purchase.data} />
          )}
          {unfinishedNotice && (
            <PurchaseBanner
              notice={unfinishedNotice}
              onRetry={
                unfinishedNotice === 'unconfirmed' ? refreshAccount : undefined
              }
            />
          )}
        </View>
        {(packsQuery.data || packsQuery.isLoading || ordersQuery.isLoading) && (
          <PackList
            packs={packsQuery.data}
            busyPackId={purchase.isPending ? purchase.variables.id : null}
            isDisabled={!isOnline || purchase.isPending}
            onBuy={purchase.mutate}
          />
        )}
        {(ordersQuery.data || ordersQuery.isLoading) && (
          <OrderList orders={ordersQuery.data?.orders} />
        )}
        <AccountActions account={account} />
      </ScrollColumn>
    </>
  );
}
