import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { NEXT_OUTCOME_KEY } from '../../dev/fake-billing';
import { createDevAccount } from '../../dev/flask-server';

export const BUY_LABEL = 'Buy 50 credits for $2.99';

/** Parallel tests share one server, so each needs its own address. */
export function createEmail() {
  return `maya.${randomUUID().slice(0, 6)}@harbor.example`;
}

/** Creates an account on the server, or sets its balance. Returns a token. */
export function setServerBalance(app, email, creditBalance) {
  return createDevAccount(app.stack.apiUrl, email, creditBalance);
}

export async function fetchSignInCode(app, email) {
  const response = await app.page.request.get(
    `${app.stack.apiUrl}/dev/sign-in-code`,
    {
      params: { email },
    },
  );
  return (await response.json()).code;
}

/** Call before `app.launch`. Stores a session for a new account, and returns its email and token. */
export async function startSignedIn(
  app,
  { creditBalance = 3, isAiAllowed = false } = {},
) {
  const email = createEmail();
  const token = await setServerBalance(app, email, creditBalance);
  const records = {
    'keystore:device:account/session': { token, email },
    'storage:account/balance': creditBalance,
    'storage:settings': {
      theme: 'system',
      isAppLockEnabled: false,
      isAiAllowed,
      isUsageShared: false,
    },
  };
  await app.page.addInitScript(dataByKey => {
    // The script also runs on a reload, which must keep what the test has changed.
    if (localStorage.getItem('storage:settings') === null) {
      for (const [key, data] of Object.entries(dataByKey)) {
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
      }
    }
  }, records);
  return { email, token };
}

/** Submits `email` on the open Sign in screen, and waits for the code field. */
export async function requestSignInCode(app, email) {
  await app.page.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getButton('Send code').click();
  await expect(getCodeField(app)).toBeVisible();
}

export function getCodeField(app) {
  return app.page.getByRole('textbox', { name: 'Sign-in code' });
}

/** Completes the open Sign in screen as a new account with `creditBalance`. Returns its email. */
export async function completeSignIn(app, { creditBalance = 3 } = {}) {
  const email = createEmail();
  await setServerBalance(app, email, creditBalance);
  await requestSignInCode(app, email);
  await getCodeField(app).fill(await fetchSignInCode(app, email));
  await expect(getCodeField(app)).toBeHidden();
  return email;
}

/** Opens Account from the Connections screen. */
export async function openAccount(app) {
  await app.page.getByRole('button', { name: /^Account/ }).click();
}

/** `outcome` is "cancelled", "pending" or "failed". */
export async function setNextPurchaseOutcome(app, outcome) {
  await app.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`billing:${NEXT_OUTCOME_KEY}`, outcome],
  );
}

/** Answers requests to `path` with an API error, until the returned function is called. */
export async function failRequests(app, path, status, code) {
  const pattern = `**/api${path}`;
  const headers = status === 429 ? { 'Retry-After': '42' } : {};
  await app.page.route(pattern, route =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
  return () => app.page.unroute(pattern);
}

/** Pays for a pack while verification fails, which leaves the purchase unfinished. */
export async function buyPackWithoutCredit(app) {
  const restoreRequests = await failRequests(
    app,
    '/orders/verify',
    503,
    'store_unavailable',
  );
  await app.getButton(BUY_LABEL).click();
  await expect(app.getText('Your credits are on their way')).toBeVisible();
  await restoreRequests();
}
