import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createSignedInServices, TEST_EMAIL } from '../../../test/api-services';
import { changeAppState } from '../../../test/device-events';
import { buildConnection } from '../../../test/fakes/build-connection';
import { openAccount } from '../../../test/open-account';
import { pressButton, renderApp } from '../../../test/render-app';

const BUY_LABEL = 'Buy 50 credits for $2.99';

let api;
let services;

const setOnline = isOnline =>
  act(async () => services.networkStatus.setOnline(isOnline));

async function openLoadedAccount(options?) {
  await openAccount(services, options);
  await screen.findByRole('button', { name: BUY_LABEL });
}

beforeEach(async () => {
  ({ api, services } = await createSignedInServices({ creditBalance: 3 }));
});

describe('balance', () => {
  it('shows no screen until the session is restored', async () => {
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockReturnValue(new Promise(() => {}));

    await renderApp({ services: { ...services } });

    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('explains a negative balance', async () => {
    api.getAccount(TEST_EMAIL).creditBalance = -12;

    await openLoadedAccount();

    expect(screen.getByText('-12 credits')).toBeVisible();
    expect(screen.getByText(/^A refund took back/)).toBeVisible();
  });

  it.each([
    ['Refresh', () => pressButton('Refresh')],
    [
      'pull-to-refresh',
      () =>
        act(async () =>
          fireEvent(
            screen.UNSAFE_getAllByType(RefreshControl).at(-1),
            'refresh',
          ),
        ),
    ],
    ['activation', () => changeAppState('active')],
  ])('updates on %s', async (_name, triggerRefresh) => {
    await openLoadedAccount();
    api.getAccount(TEST_EMAIL).creditBalance = 9;

    await triggerRefresh();

    expect(await screen.findByText('9 credits')).toBeVisible();
  });

  it('recovers the session once the keystore is available', async () => {
    services.secureStorage.isAvailable = false;
    await openAccount({ ...services });
    await screen.findByText('Can’t read your saved sign-in');
    services.secureStorage.isAvailable = true;

    await pressButton('Retry');

    expect(await screen.findByText(TEST_EMAIL)).toBeVisible();
  });
});

describe('purchases', () => {
  it('adds a bought pack to the balance and the history', async () => {
    await openLoadedAccount();

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Paid')).toBeVisible();
    expect(screen.getByText(/^\d+ \w{3} \d{4} · \$2\.99$/)).toBeVisible();
    expect(screen.getByText('53 credits')).toBeVisible();
  });

  it("offers only the storefront's packs, at its localized prices", async () => {
    jest.spyOn(services.billing, 'getProducts').mockResolvedValue([
      {
        productId: 'credits_200',
        displayPrice: '9,99 €',
        priceMicros: 9_990_000,
        currency: 'EUR',
      },
    ]);

    await openAccount(services);

    expect(
      await screen.findByRole('button', { name: /^Buy / }),
    ).toHaveAccessibleName('Buy 200 credits for 9,99 €');
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'Purchase didn’t go through'],
    ['pending', 'Waiting for payment'],
  ])('reports a %s purchase', async (outcome, expectedTitle) => {
    await openLoadedAccount();
    await services.billing.setNextOutcome(outcome);

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(expectedTitle)).toBeVisible();
    expect(screen.getByText('3 credits')).toBeVisible();
  });

  it('credits a pending purchase when the store approves it', async () => {
    await openLoadedAccount();
    await services.billing.setNextOutcome('pending');
    await pressButton(BUY_LABEL);
    await screen.findByText('Waiting for payment');

    await act(services.billing.approvePendingPurchases);

    expect(await screen.findByText('Paid')).toBeVisible();
    expect(screen.queryByText('Waiting for payment')).toBeNull();
  });

  it('stops reporting a purchase that was never approved on Refresh', async () => {
    await openLoadedAccount();
    await services.billing.setNextOutcome('pending');
    await pressButton(BUY_LABEL);
    await screen.findByText('Waiting for payment');

    await pressButton('Refresh');

    await screen.findByRole('button', { name: 'Refresh', busy: false });
    expect(screen.queryByText('Waiting for payment')).toBeNull();
  });

  it('credits an unconfirmed purchase on Retry', async () => {
    await openLoadedAccount();
    api.failNextRequest('POST /orders/verify', 'store_unavailable');
    await pressButton(BUY_LABEL);
    await screen.findByText('Your credits are on their way');

    await pressButton('Retry');

    expect(await screen.findByText('53 credits')).toBeVisible();
  });

  it('says that a purchase is waiting while signed out', async () => {
    await services.billing.purchaseProduct('credits_50', services.createId());
    await openLoadedAccount();

    await pressButton('Sign out');

    expect(await screen.findByText('A purchase is waiting')).toBeVisible();
  });

  it('disables the packs while offline', async () => {
    await openLoadedAccount();

    await setOnline(false);

    expect(screen.getByText('No network')).toBeVisible();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  it('loads the packs when the network returns', async () => {
    services.networkStatus.setOnline(false);
    await openAccount(services);

    await setOnline(true);

    expect(await screen.findByText('$2.99')).toBeVisible();
  });

  it.each([
    [
      'Rowbeam had a problem',
      () => api.failNextRequest('GET /orders', 'internal_error'),
    ],
    [
      'Can’t load prices',
      () =>
        jest.spyOn(services.billing, 'getProducts').mockResolvedValueOnce([]),
    ],
  ])('loads the packs on Retry after "%s"', async (title, injectFailure) => {
    injectFailure();
    await openAccount(services);
    await screen.findByText(title);

    await pressButton('Retry');

    expect(await screen.findByText('$2.99')).toBeVisible();
  });
});

describe('leaving', () => {
  it('revokes the token of an offline sign-out when the network returns', async () => {
    await openLoadedAccount();
    await setOnline(false);
    await pressButton('Sign out');
    await screen.findByText('Sign in to ask questions');

    await setOnline(true);

    await waitFor(() => expect(api.emailByToken.size).toBe(0));
  });

  it('warns about unused credits before deleting', async () => {
    await openLoadedAccount();

    await pressButton('Delete account');

    expect(
      await screen.findByText('You’ll lose 3 unused credits'),
    ).toBeVisible();
    expect(api.accountByEmail.size).toBe(1);
  });

  it('deletes the account and keeps the saved connections', async () => {
    await openLoadedAccount({ connections: [buildConnection()] });
    await pressButton('Delete account');

    await pressButton('Delete account');
    await screen.findByText('Account deleted');
    await pressButton('Done');

    expect(api.accountByEmail.size).toBe(0);
    expect(
      await screen.findByRole('button', { name: /^Open Harbor Coffee/ }),
    ).toBeVisible();
  });

  it('stays signed in if deletion fails', async () => {
    await openLoadedAccount();
    api.failNextRequest('DELETE /account', 'internal_error');
    await pressButton('Delete account');

    await pressButton('Delete account');
    await screen.findByText('Rowbeam had a problem');
    await pressButton('Cancel');

    expect(await screen.findByText(TEST_EMAIL)).toBeVisible();
  });
});
