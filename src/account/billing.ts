export interface StoreProduct {
  productId: string;
  /** Formatted by the store for the user's storefront. */
  displayPrice: string;
  priceMicros: number;
  /** ISO 4217. */
  currency: string;
}

export interface StorePurchase {
  transactionId: string;
  productId: string;
  /** The order that the store recorded with the purchase. */
  orderId: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's own billing. */
export interface Billing {
  readonly store: 'apple' | 'google';
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, orderId: string): Promise<PurchaseOutcome>;
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Call only after the server has credited the purchase. */
  finishPurchase(transactionId: string): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchaseProduct`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
