import type { Billing } from '../src/account/billing';
import type { KeyValueStorage } from '../src/storage/key-value-storage';

export function createFakeBilling(_storage: KeyValueStorage): Billing {
  return {
    store: 'apple',
    getProducts: async () => [],
    purchaseProduct: async () => ({ status: 'cancelled' }),
    getUnfinishedPurchases: async () => [],
    finishPurchase: async () => {},
    subscribe: () => () => {},
  };
}
