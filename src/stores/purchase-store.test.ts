import { waitFor } from '@testing-library/react-native';
import { createSignedInServices, TEST_EMAIL } from '../../test/api-services';
import { getAccountStore } from './account-store';
import { getPurchaseStore } from './purchase-store';

const PACK = {
  id: 'credits_50',
  productId: 'credits_50',
  creditCount: 50,
  displayPrice: '$2.99',
  priceMicros: 2_990_000,
  currency: 'USD',
};

let api;
let services;

const getState = () => getPurchaseStore(services).getState();
const getAccountState = () => getAccountStore(services).getState();
const getBalance = () => getAccountState().account.creditBalance;
const getUnfinishedPurchases = () => services.billing.getUnfinishedPurchases();

function buyPackWithoutCredit() {
  api.failNextRequest('POST /orders/verify', 'internal_error');
  return getState().buyPack(PACK);
}

function signInAs(email) {
  api.codeByEmail.set(email, '123456');
  return getAccountState().signIn(email, '123456');
}

beforeEach(async () => {
  ({ api, services } = await createSignedInServices({ creditBalance: 0 }));
});

it('credits a purchase and finishes it', async () => {
  await getState().buyPack(PACK);

  expect(getBalance()).toBe(50);
  expect(await getUnfinishedPurchases()).toEqual([]);
});

it("records the store's price in the order", async () => {
  await getState().buyPack(PACK);

  expect(api.getRequests('POST /orders')[0].body).toEqual({
    packId: 'credits_50',
    amountMinor: 299,
    currency: 'USD',
  });
});

it('takes no payment if the order cannot be created', async () => {
  services.networkStatus.setOnline(false);

  await expect(getState().buyPack(PACK)).rejects.toMatchObject({
    code: 'offline',
  });
  expect(await getUnfinishedPurchases()).toEqual([]);
});

it.each([
  ['store_unavailable', 'unconfirmed'],
  ['rate_limited', 'unconfirmed'],
  ['purchase_pending', 'pending'],
  ['receipt_invalid', 'rejected'],
  ['order_not_found', 'otherAccount'],
  ['unauthorized', 'signedOut'],
])('leaves the purchase unfinished after %s', async (code, expectedReason) => {
  api.failNextRequest('POST /orders/verify', code);

  await getState().buyPack(PACK);

  expect(getState().uncreditedReason).toBe(expectedReason);
  expect(await getUnfinishedPurchases()).toHaveLength(1);
});

it('recovers a purchase whose verification response was lost', async () => {
  api.interceptNextRequest('POST /orders/verify', runRoute => {
    runRoute();
    return null;
  });
  await getState().buyPack(PACK);

  await getState().resumePurchases();

  expect(getBalance()).toBe(50);
  expect(getState().uncreditedReason).toBeNull();
});

it('finishes a credited purchase on the next resume if finishing failed', async () => {
  jest
    .spyOn(services.billing, 'finishPurchase')
    .mockRejectedValueOnce(new Error('Store is unavailable'));
  await getState().buyPack(PACK);

  await getState().resumePurchases();

  expect(await getUnfinishedPurchases()).toEqual([]);
  expect(getState().creditedOrderIds).toHaveLength(1);
});

it('verifies once when resumes overlap', async () => {
  await buyPackWithoutCredit();
  api.requests.length = 0;

  await Promise.all([
    getState().resumePurchases(),
    getState().resumePurchases(),
  ]);

  expect(api.getRequests('POST /orders/verify')).toHaveLength(1);
});

it("keeps another account's purchase until its buyer signs in", async () => {
  await buyPackWithoutCredit();
  await getAccountState().signOut();
  await signInAs('noor@harbor.example');
  await waitFor(() => expect(getState().uncreditedReason).toBe('otherAccount'));
  await getAccountState().signOut();

  await signInAs(TEST_EMAIL);

  await waitFor(() => expect(getBalance()).toBe(50));
});

it('credits a purchase that is listed after an uncreditable one', async () => {
  await services.billing.purchaseProduct('credits_200', services.createId());
  await buyPackWithoutCredit();

  await getState().resumePurchases();

  expect(getBalance()).toBe(50);
  expect(getState().uncreditedReason).toBe('otherAccount');
});
