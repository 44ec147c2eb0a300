import {
  BUY_LABEL,
  buyPackWithoutCredit,
  completeSignIn,
  createEmail,
  fetchSignInCode,
  getCodeField,
  openAccount,
  requestSignInCode,
  startSignedIn,
} from './support/account';
import { expect, test } from './support/fixtures';

async function openSignIn(app) {
  await app.launch();
  await openAccount(app);
  await app.getButton('Sign in').click();
}

async function openSignedInAccount(app) {
  const session = await startSignedIn(app, { creditBalance: 3 });
  await app.launch();
  await openAccount(app);
  await expect(app.getButton(BUY_LABEL)).toBeVisible();
  return session;
}

async function fetchStatus(app, token, path = '/account', method = 'GET') {
  const response = await app.page.request.fetch(app.stack.apiUrl + path, {
    method,
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.status();
}

test('signs up with a code and starts with no credits', async ({ app }) => {
  const email = createEmail();
  await openSignIn(app);
  await requestSignInCode(app, ` ${email.toUpperCase()} `);

  await app.page.keyboard.type(await fetchSignInCode(app, email));

  await expect(app.getText('0 credits')).toBeVisible();
  await expect(app.getText(email)).toBeVisible();
});

test('accepts a pasted code after a wrong one', async ({ app }) => {
  const email = createEmail();
  await openSignIn(app);
  await requestSignInCode(app, email);
  const code = await fetchSignInCode(app, email);
  await getCodeField(app).fill(code === '000000' ? '111111' : '000000');
  await expect(app.getText(/^That code isn’t right/)).toBeVisible();

  await app.page.keyboard.insertText(
    `Your code is ${code}. It lasts 10 minutes.`,
  );

  await expect(app.getText('0 credits')).toBeVisible();
});

test('stays signed in after a relaunch', async ({ app }) => {
  await openSignIn(app);
  const email = await completeSignIn(app);

  await app.page.reload();
  await openAccount(app);

  await expect(app.getText(email)).toBeVisible();
});

test('buys a pack', async ({ app }) => {
  await openSignedInAccount(app);

  await app.getButton(BUY_LABEL).click();

  await expect(app.getText('53 credits')).toBeVisible();
  await expect(app.getText(/ · \$2\.99$/)).toBeVisible();
  await expect(app.getText('Paid')).toBeVisible();
});

test('credits an interrupted purchase at the next launch', async ({ app }) => {
  await openSignedInAccount(app);
  await buyPackWithoutCredit(app);

  await app.page.reload();
  await openAccount(app);

  await expect(app.getText('53 credits')).toBeVisible();
});

test("keeps another account's purchase for its buyer", async ({ app }) => {
  const { email } = await openSignedInAccount(app);
  await buyPackWithoutCredit(app);
  await app.getButton('Sign out').click();
  await app.getButton('Sign in').click();
  await completeSignIn(app, { creditBalance: 1 });
  await expect(
    app.getText('A purchase belongs to another account'),
  ).toBeVisible();
  await expect(app.getText('1 credit')).toBeVisible();

  await app.getButton('Sign out').click();
  await app.getButton('Sign in').click();
  await requestSignInCode(app, email);
  await getCodeField(app).fill(await fetchSignInCode(app, email));

  await expect(app.getText('53 credits')).toBeVisible();
});

test('revokes the token of an offline sign-out', async ({ app }) => {
  const { token } = await openSignedInAccount(app);
  await app.setOnline(false);
  await app.getButton('Sign out').click();
  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await fetchStatus(app, token)).toBe(200);

  await app.setOnline(true);

  await expect.poll(() => fetchStatus(app, token)).toBe(401);
});

test('signs out when the server has revoked the token', async ({ app }) => {
  const { token } = await openSignedInAccount(app);
  await fetchStatus(app, token, '/auth/sign-out', 'POST');

  await app.getButton('Refresh').click();

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('deletes the account and keeps the connections', async ({ app }) => {
  const { token } = await openSignedInAccount(app);

  await app.getButton('Delete account').click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' })
    .click();

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await fetchStatus(app, token)).toBe(401);
  await app.getButton('Done').click();
  await app.openConnection();
});
