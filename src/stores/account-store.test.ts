import { waitFor } from '@testing-library/react-native';
import {
  createApiServices,
  createSignedInServices,
  TEST_EMAIL,
} from '../../test/api-services';
import sessionRecord from '../../test/fixtures/records/account-session-v1.json';
import balanceRecord from '../../test/fixtures/records/credit-balance-v1.json';
import { revokeQueuedTokens } from '../account/session-records';
import { getAccountStore } from './account-store';

let api;
let services;

const getState = () => getAccountStore(services).getState();

async function relaunchApp() {
  services = { ...services };
  await getState().restoreSession();
}

function signInAs(email) {
  api.codeByEmail.set(email, '123456');
  return getState().signIn(email, '123456');
}

function askQuestion() {
  const body = {
    requestId: services.createId(),
    question: 'How many?',
    schema: { tables: [] },
  };
  return getState().callApiWithBalance(client => client.POST('/ask', { body }));
}

/** Starts a refresh, and returns a function that delivers its response. */
async function startSlowRefresh() {
  const sendResponse = api.delayNextResponse('GET /account');
  const refresh = getState().refreshBalance();
  await waitFor(() => expect(api.getRequests('GET /account')).toHaveLength(1));
  return () => {
    sendResponse();
    return refresh;
  };
}

describe('signed out', () => {
  beforeEach(async () => {
    ({ api, services } = await createApiServices());
  });

  it("stores the token only in the keystore's device scope", async () => {
    await signInAs(TEST_EMAIL);

    const [token] = api.emailByToken.keys();
    const { device, synced } = services.secureStorage.items;
    expect(device.get('account/session')).toContain(token);
    expect([...synced, ...services.keyValueStorage.items].join()).not.toContain(
      token,
    );
  });

  it('opens the version 1 records', async () => {
    await services.secureStorage.setItem(
      'device',
      'account/session',
      JSON.stringify(sessionRecord),
    );
    await services.keyValueStorage.setItem(
      'account/balance',
      JSON.stringify(balanceRecord),
    );

    await relaunchApp();

    expect(getState().account).toEqual({
      email: TEST_EMAIL,
      creditBalance: 42,
    });
  });

  it('reports an unreadable session and leaves it intact', async () => {
    await services.secureStorage.setItem('device', 'account/session', '{');

    await relaunchApp();

    expect(getState().restoreError).toMatchObject({ code: 'corruptRecord' });
    expect(services.secureStorage.items.device.get('account/session')).toBe(
      '{',
    );
  });

  it('refuses an authenticated call without sending it', async () => {
    await expect(askQuestion()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(api.requests).toEqual([]);
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    ({ api, services } = await createSignedInServices({ creditBalance: 3 }));
  });

  it('restores the last balance offline', async () => {
    await askQuestion();
    services.networkStatus.setOnline(false);

    await relaunchApp();
    await getState().refreshBalance();

    expect(getState().account).toEqual({ email: TEST_EMAIL, creditBalance: 2 });
  });

  it('signs out on status 401', async () => {
    api.emailByToken.clear();

    await getState().refreshBalance();

    expect(getState().account).toBeNull();
    expect(services.secureStorage.items.device.size).toBe(0);
  });

  it('stays signed in on status 500', async () => {
    api.failNextRequest('GET /account', 'internal_error');

    await getState().refreshBalance();

    expect(getState().account.creditBalance).toBe(3);
  });

  it('has no credits as soon as it gets status 402', async () => {
    api.getAccount(TEST_EMAIL).creditBalance = 0;

    await expect(askQuestion()).rejects.toMatchObject({
      code: 'insufficient_credits',
    });

    expect(getState().account.creditBalance).toBe(0);
  });

  it('fetches a negative balance after status 402', async () => {
    api.getAccount(TEST_EMAIL).creditBalance = -5;

    await expect(askQuestion()).rejects.toThrow();

    await waitFor(() => expect(getState().account.creditBalance).toBe(-5));
  });

  it('keeps a newer balance when an older response arrives', async () => {
    const finishRefresh = await startSlowRefresh();
    await askQuestion();

    await finishRefresh();

    expect(getState().account.creditBalance).toBe(2);
  });

  it('keeps a newer balance when an older status 402 arrives', async () => {
    api.getAccount(TEST_EMAIL).creditBalance = 0;
    api.interceptNextRequest('POST /ask', async runRoute => {
      const reply = runRoute();
      api.getAccount(TEST_EMAIL).creditBalance = 50;
      await getState().refreshBalance();
      return reply;
    });

    await expect(askQuestion()).rejects.toThrow();

    expect(getState().account.creditBalance).toBe(50);
  });

  it('shows the charge of a slow question that a refresh overtook', async () => {
    api.interceptNextRequest('POST /ask', async runRoute => {
      await getState().refreshBalance();
      return runRoute();
    });

    await askQuestion();

    await waitFor(() => expect(getState().account.creditBalance).toBe(2));
  });

  it("ignores the previous account's late balance", async () => {
    const finishRefresh = await startSlowRefresh();
    await signInAs('noor@harbor.example');

    await finishRefresh();

    expect(getState().account.creditBalance).toBe(0);
  });

  it("ignores the previous session's late status 401", async () => {
    api.emailByToken.clear();
    const finishRefresh = await startSlowRefresh();
    await signInAs('noor@harbor.example');

    await finishRefresh();

    expect(getState().account.email).toBe('noor@harbor.example');
  });

  it('revokes the token on sign-out', async () => {
    await getState().signOut();

    await waitFor(() =>
      expect(services.secureStorage.items.device.size).toBe(0),
    );
    expect(api.emailByToken.size).toBe(0);
  });

  it('revokes the token of an offline sign-out after a relaunch and a server error', async () => {
    services.networkStatus.setOnline(false);
    await getState().signOut();
    await revokeQueuedTokens(services);
    await relaunchApp();
    services.networkStatus.setOnline(true);
    api.failNextRequest('POST /auth/sign-out', 'internal_error');

    await revokeQueuedTokens(services);
    await revokeQueuedTokens(services);

    expect(getState().account).toBeNull();
    expect(api.emailByToken.size).toBe(0);
  });

  it('discards a queued token that has already expired', async () => {
    api.emailByToken.clear();

    await getState().signOut();

    await waitFor(() =>
      expect(services.secureStorage.items.device.size).toBe(0),
    );
  });
});
