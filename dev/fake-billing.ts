import type { Billing, StorePurchase } from '../src/account/billing';
import type { KeyValueStorage } from '../src/storage/key-value-storage';

/** Browser tests write this key instead of calling `setNextOutcome`. */
export const NEXT_OUTCOME_KEY = 'next-outcome';
const PURCHASES_KEY = 'purchases';

const PRODUCTS = [
  { productId: 'credits_50', displayPrice: '$2.99', priceMicros: 2_990_000 },
  { productId: 'credits_200', displayPrice: '$8.99', priceMicros: 8_990_000 },
  {
    productId: 'credits_1000',
    displayPrice: '$34.99',
    priceMicros: 34_990_000,
  },
].map(product => ({ ...product, currency: 'USD' }));

interface StoredPurchase {
  purchase: StorePurchase;
  isPending: boolean;
}

interface FakeBilling extends Billing {
  setNextOutcome(outcome: 'cancelled' | 'pending' | 'failed'): Promise<void>;
  /** Completes the pending purchases, as a parent's approval or a cash payment does. */
  approvePendingPurchases(): Promise<void>;
}

/** A store that charges nothing. Like a real one, it keeps unfinished purchases across launches. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const listeners = new Set<() => void>();

  async function readPurchases(): Promise<StoredPurchase[]> {
    return JSON.parse((await storage.getItem(PURCHASES_KEY)) ?? '[]');
  }

  function writePurchases(purchases: StoredPurchase[]): Promise<void> {
    return storage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
  }

  return {
    store: 'apple',

    getProducts: async productIds =>
      PRODUCTS.filter(product => productIds.includes(product.productId)),

    async purchaseProduct(productId, orderId) {
      const outcome = await storage.getItem(NEXT_OUTCOME_KEY);
      await storage.removeItems([NEXT_OUTCOME_KEY]);
      if (outcome === 'failed') {
        throw new Error(`The fake store declined productId=${productId}`);
      }
      if (outcome === 'cancelled') {
        return { status: 'cancelled' };
      }
      const transactionId = `transaction-${orderId}`;
      // server/dev/fake_store.py accepts this format.
      const receipt = `fake:${transactionId}:${productId}:${orderId}`;
      const purchase = { transactionId, productId, orderId, receipt };
      const isPending = outcome === 'pending';
      await writePurchases([
        ...(await readPurchases()),
        { purchase, isPending },
      ]);
      return isPending
        ? { status: 'pending' }
        : { status: 'purchased', purchase };
    },

    async getUnfinishedPurchases() {
      const entries = await readPurchases();
      return entries
        .filter(entry => !entry.isPending)
        .map(entry => entry.purchase);
    },

    async finishPurchase(transactionId) {
      const entries = await readPurchases();
      await writePurchases(
        entries.filter(entry => entry.purchase.transactionId !== transactionId),
      );
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setNextOutcome: outcome => storage.setItem(NEXT_OUTCOME_KEY, outcome),

    async approvePendingPurchases() {
      const entries = await readPurchases();
      await writePurchases(
        entries.map(entry => ({ ...entry, isPending: false })),
      );
      listeners.forEach(listener => listener());
    },
  };
}
