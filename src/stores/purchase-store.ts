import { Mutex } from 'es-toolkit';
import type { PurchaseOutcome, StorePurchase } from '../account/billing';
import { convertToMinorUnits } from '../account/money';
import type { PricedPack } from '../account/packs';
import type { ApiError, ApiErrorCode } from '../api/api-error';
import type { ApiSchemas } from '../api/types';
import { t } from '../i18n';
import { getAccountStore } from './account-store';
import { defineStore } from './define-store';
import { getToastStore } from './toast-store';
import { getUsageStore } from './usage-store';

type PurchaseStatus = PurchaseOutcome['status'] | 'failed';
type UncreditedReason =
  | 'unconfirmed'
  | 'pending'
  | 'rejected'
  | 'otherAccount'
  | 'signedOut';

const REASON_BY_CODE: Partial<Record<ApiErrorCode, UncreditedReason>> = {
  purchase_pending: 'pending',
  receipt_invalid: 'rejected',
  order_not_found: 'otherAccount',
  unauthorized: 'signedOut',
};

interface PurchaseState {
  /** Why a paid purchase has not been credited. The store keeps it unfinished. */
  uncreditedReason: UncreditedReason | null;
  /** The orders credited since launch. */
  creditedOrderIds: string[];
  /** Rejects with `ApiError`, before any payment, if the order cannot be created. */
  buyPack(pack: PricedPack): Promise<PurchaseStatus>;
  /** Credits and finishes the store's unfinished purchases. Never rejects. */
  resumePurchases(): Promise<void>;
}

export const [usePurchaseStore, getPurchaseStore] = defineStore<PurchaseState>(
  services => (set, get) => {
    const { billing } = services;
    const accountStore = getAccountStore(services);
    const { callApi, callApiWithBalance } = accountStore.getState();
    // Closing the payment sheet activates the app, which resumes the purchase that `buyPack` is crediting.
    const mutex = new Mutex();

    function announceCredit(order: ApiSchemas['OrderResponse']): void {
      const { creditedOrderIds } = get();
      if (order.status !== 'paid' || creditedOrderIds.includes(order.id)) {
        return;
      }
      set({ creditedOrderIds: [...creditedOrderIds, order.id] });
      const { showToast } = getToastStore(services).getState();
      showToast(t('account.creditsAdded', { count: order.creditCount }));
      getUsageStore(services).getState().trackEvent('pack_purchased');
    }

    async function redeemPurchase({
      orderId,
      receipt,
      transactionId,
    }: StorePurchase): Promise<UncreditedReason | null> {
      try {
        const { order } = await callApiWithBalance(client =>
          client.POST('/orders/verify', {
            body: { orderId, receipt, store: billing.store },
          }),
        );
        announceCredit(order);
      } catch (error) {
        return REASON_BY_CODE[(error as ApiError).code] ?? 'unconfirmed';
      }
      // After a failure the next resume repeats both steps. The server credits only once.
      await billing.finishPurchase(transactionId).catch(() => {});
      return null;
    }

    async function createOrder(pack: PricedPack): Promise<string> {
      const { id: packId, currency } = pack;
      const amountMinor = convertToMinorUnits(pack.priceMicros, currency);
      const order = await callApi(client =>
        client.POST('/orders', { body: { packId, amountMinor, currency } }),
      );
      return order.id;
    }

    accountStore.subscribe((state, previousState) => {
      if (state.account?.email !== previousState.account?.email) {
        set({ uncreditedReason: null });
        void get().resumePurchases();
      }
    });

    return {
      uncreditedReason: null,
      creditedOrderIds: [],

      async buyPack(pack) {
        const orderId = await createOrder(pack);
        await mutex.acquire();
        try {
          const outcome = await billing.purchaseProduct(
            pack.productId,
            orderId,
          );
          if (outcome.status === 'purchased') {
            set({ uncreditedReason: await redeemPurchase(outcome.purchase) });
          }
          return outcome.status;
        } catch {
          return 'failed';
        } finally {
          mutex.release();
        }
      },

      async resumePurchases() {
        await mutex.acquire();
        try {
          const purchases = await billing.getUnfinishedPurchases();
          let uncreditedReason: UncreditedReason | null = null;
          for (const purchase of purchases) {
            uncreditedReason =
              (await redeemPurchase(purchase)) ?? uncreditedReason;
          }
          set({ uncreditedReason });
        } catch {
          // The store is unavailable, and keeps its purchases for the next resume.
        } finally {
          mutex.release();
        }
      },
    };
  },
);
