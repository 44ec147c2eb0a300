import { Platform } from 'react-native';
import type { Billing, PurchaseOutcome } from '../account/billing';
import NativeBilling from './specs/NativeBilling';

export const billing: Billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  getProducts: productIds => NativeBilling.getProducts(productIds),
  // Codegen has no discriminated unions.
  purchaseProduct: (productId, orderId) =>
    NativeBilling.purchaseProduct(
      productId,
      orderId,
    ) as Promise<PurchaseOutcome>,
  getUnfinishedPurchases: () => NativeBilling.getUnfinishedPurchases(),
  finishPurchase: transactionId => NativeBilling.finishPurchase(transactionId),
  subscribe(listener) {
    const subscription = NativeBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
