import type { ReactNode } from 'react';
import { usePurchaseStore } from '../../../stores/purchase-store';
import { PurchaseBanner } from './PurchaseBanner';

interface Props {
  onRetry: () => void;
}

export function UnfinishedPurchaseBanner({ onRetry }: Props): ReactNode {
  const reason = usePurchaseStore(state => state.uncreditedReason);
  const isPending = usePurchaseStore(state => state.pendingProductId !== null);
  if (reason === null) {
    return isPending && <PurchaseBanner notice="pending" />;
  }
  return (
    <PurchaseBanner
      notice={reason}
      onRetry={reason === 'unconfirmed' ? onRetry : undefined}
    />
  );
}
