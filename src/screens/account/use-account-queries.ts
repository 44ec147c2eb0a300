import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchPricedPacks, type PricedPack } from '../../account/packs';
import type { ApiSchemas } from '../../api/types';
import { useAccountStore } from '../../stores/account-store';
import { usePurchaseStore } from '../../stores/purchase-store';
import { useIsOnline, useServices } from '../../stores/services-context';

interface AccountQueries {
  ordersQuery: UseQueryResult<ApiSchemas['OrderListResponse']>;
  packsQuery: UseQueryResult<PricedPack[]>;
}

/** Loads the history and packs, then their prices. Reloads after a purchase and when the network returns. */
export function useAccountQueries(email: string): AccountQueries {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const callApiWithBalance = useAccountStore(state => state.callApiWithBalance);
  const creditedOrderIds = usePurchaseStore(state => state.creditedOrderIds);

  const ordersQuery = useQuery({
    queryKey: ['orders', email, creditedOrderIds],
    queryFn: ({ signal }) =>
      callApiWithBalance(client => client.GET('/orders'), signal),
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  const packs = ordersQuery.data?.packs ?? [];
  const packsQuery = useQuery({
    queryKey: ['packs', packs],
    queryFn: () => fetchPricedPacks(billing, packs),
    enabled: isOnline && ordersQuery.data !== undefined,
  });
  return { ordersQuery, packsQuery };
}
