import type { ApiSchemas } from '../api/types';
import type { Billing, StoreProduct } from './billing';

export type Pack = ApiSchemas['PackResponse'];
export type PricedPack = Pack & StoreProduct;

/** Omits the packs that the user's storefront does not sell, and rejects if it sells none. */
export async function fetchPricedPacks(
  billing: Billing,
  packs: Pack[],
): Promise<PricedPack[]> {
  const productIds = packs.map(pack => pack.productId);
  const products = await billing.getProducts(productIds);
  if (products.length === 0) {
    throw new Error(`The store has none of productIds=${productIds.join()}`);
  }
  return packs.flatMap(pack => {
    const product = products.find(
      ({ productId }) => productId === pack.productId,
    );
    return product ? { ...pack, ...product } : [];
  });
}
