import {
  BUY_LABEL,
  buyPackWithoutCredit,
  createEmail,
  failRequests,
  getCodeField,
  openAccount,
  requestSignInCode,
  setNextPurchaseOutcome,
  startSignedIn,
} from '../support/account';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ app, captureScreen }) => {
  await app.launch();
  await openAccount(app);
  await expect(app.getButton('Sign in')).toBeVisible();
  await captureScreen('account-signed-out');

  await app.getButton('Sign in').click();
  const emailField = app.page.getByRole('textbox', { name: 'Email' });
  await expect(emailField).toBeVisible();
  await captureScreen('sign-in-email');

  await emailField.fill('maya@harbor');
  await app.getButton('Send code').click();
  await expect(app.getText(/^Enter one email/)).toBeVisible();
  await captureScreen('sign-in-email-invalid');

  const restoreRequests = await failRequests(
    app,
    '/auth/code',
    429,
    'rate_limited',
  );
  await emailField.fill('maya@harbor.example');
  await app.getButton('Send code').click();
  await expect(app.getText('Too many requests')).toBeVisible();
  await captureScreen('sign-in-rate-limited');

  await restoreRequests();
  await requestSignInCode(app, createEmail());
  await getCodeField(app).fill('481');
  await captureScreen('sign-in-code');

  await failRequests(app, '/auth/verify', 400, 'code_incorrect');
  await getCodeField(app).fill('481000');
  await expect(app.getText(/^That code isn’t right/)).toBeVisible();
  await captureScreen('sign-in-code-wrong');
});

test('purchases', async ({ app, captureScreen }) => {
  await startSignedIn(app, { creditBalance: 0 });
  await app.launch();
  await openAccount(app);
  await expect(app.getButton(BUY_LABEL)).toBeVisible();
  await captureScreen('account-empty');

  for (const [outcome, title] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'Purchase didn’t go through'],
    ['pending', 'Waiting for payment'],
  ]) {
    await setNextPurchaseOutcome(app, outcome);
    await app.getButton(BUY_LABEL).click();
    await expect(app.getText(title)).toBeVisible();
    await expect(app.getButton(BUY_LABEL)).toBeEnabled();
    await captureScreen(`account-purchase-${outcome}`);
  }

  await buyPackWithoutCredit(app);
  await captureScreen('account-purchase-unconfirmed');

  await app.getButton('Retry').click();
  await expect(app.getText('Paid')).toHaveCount(1);
  await app.getButton('Buy 200 credits for $8.99').click();
  await expect(app.getText('Paid')).toHaveCount(2);
  await expect(app.getText('200 credits added')).toBeHidden();
  await captureScreen('account');

  await app.getButton('Delete account').click();
  await expect(app.getButton('Cancel')).toBeInViewport({ ratio: 1 });
  await captureScreen('account-delete');

  await app.getButton('Cancel').click();
  await app.setOnline(false);
  await expect(app.getText('No network')).toBeVisible();
  await captureScreen('account-offline');
});

test('loading and failure', async ({ app, captureScreen }) => {
  await startSignedIn(app, { creditBalance: -12 });
  await app.launch();
  const pendingRoutes = [];
  await app.page.route('**/api/orders', route => pendingRoutes.push(route));
  await openAccount(app);
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen('account-loading');

  await pendingRoutes[0].abort();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('account-error');
});
