import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen cannot follow imports, so these types repeat those in src/account/billing.ts.
type NativeProduct = {
  productId: string;
  displayPrice: string;
  priceMicros: number;
  currency: string;
};

type NativePurchase = {
  transactionId: string;
  productId: string;
  orderId: string;
  receipt: string;
};

type NativePurchaseOutcome = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present only if `status` is "purchased". */
  purchase?: NativePurchase;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(
    productId: string,
    orderId: string,
  ): Promise<NativePurchaseOutcome>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  finishPurchase(transactionId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
