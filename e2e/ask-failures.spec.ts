import { completeSignIn, setServerBalance } from './support/account';
import { expect, QUESTIONS, test } from './support/ask-page';

test('offline, the question is kept and can be retried', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();
  await expect(app.getButton(QUESTIONS.payments)).toBeVisible();
  await app.setOnline(false);

  await ask.sendQuestion(QUESTIONS.topCustomers);
  await expect(
    app.page
      .getByRole('alert')
      .filter({ hasText: /^No network.*Your question is saved/ }),
  ).toBeVisible();
  await app.setOnline(true);
  await app.getButton('Retry').click();

  await expect(app.getText('Only reads data')).toBeVisible();
  await ask.expectBalance('2 credits');
});

test('after a server error, Retry sends the same body', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();
  await ask.failNextQuestion(502, 'model_unavailable');
  await ask.sendQuestion(QUESTIONS.topCustomers);
  await expect(app.getText('The AI isn’t available')).toBeVisible();

  await app.getButton('Retry').click();

  await ask.expectBalance('2 credits');
  expect(ask.sentBodies[1]).toEqual(ask.sentBodies[0]);
});

test('no answer after 30 seconds offers Retry', async ({ app, ask }) => {
  await app.page.clock.install();
  await ask.openSignedIn();
  await ask.delayNextQuestion();
  await ask.sendQuestion(QUESTIONS.topCustomers);
  await expect.poll(() => ask.sentBodies).toHaveLength(1);

  await app.page.clock.fastForward(30_000);

  await expect(app.getText('No answer after 30 seconds')).toBeVisible();
  await expect(app.getButton('Retry')).toBeEnabled();
  await ask.expectBalance('3 credits');
});

test('an answer that took the last credit while the app closed is retried for free', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn({ creditBalance: 1 });
  let serverStatus;
  await app.page.route(
    '**/ask',
    async route => {
      serverStatus = (await route.fetch()).status();
    },
    { times: 1 },
  );
  await ask.sendQuestion(QUESTIONS.topCustomers);
  await expect.poll(() => serverStatus).toBe(200);

  await ask.relaunchApp();
  await ask.expectBalance('0 credits');
  await app.getButton(QUESTIONS.topCustomers).click();
  await app.getButton('Retry').click();

  await expect(app.getButton('Run')).toBeEnabled();
  await ask.expectBalance('0 credits');
});

test('a revoked session signs out, and the question is retried after signing in', async ({
  app,
  ask,
}) => {
  const { token } = await ask.openSignedIn();
  await app.page.request.post(`${app.stack.apiUrl}/auth/sign-out`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  await ask.sendQuestion(QUESTIONS.topCustomers);
  await app.getButton('Sign in').click();
  await completeSignIn(app, { creditBalance: 3 });
  await app.getButton('Retry').click();

  await expect(app.getButton('Run')).toBeEnabled();
});

test('credits spent on another device disable Ask and keep the question', async ({
  app,
  ask,
}) => {
  const { email } = await ask.openSignedIn();
  await setServerBalance(app, email, 0);

  await ask.sendQuestion(QUESTIONS.topCustomers);

  await expect(app.getButton('Buy credits')).toBeVisible();
  await expect(ask.questionField).not.toBeEditable();
  await expect(app.getButton('Retry')).toBeDisabled();
  await expect(app.getButton(QUESTIONS.topCustomers)).toBeVisible();
});

test('a rate limit says when to retry', async ({ app, ask }) => {
  await ask.openSignedIn();
  await ask.failNextQuestion(429, 'rate_limited', { 'Retry-After': '600' });

  await ask.sendQuestion(QUESTIONS.topCustomers);

  await expect(app.getText('You can retry in 10 minutes.')).toBeVisible();
});

test('an unanswerable question is free and can be edited', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();

  await ask.sendQuestion('Will it rain tomorrow?');
  await app.getButton('Edit question').click();

  await expect(ask.questionField).toHaveValue('Will it rain tomorrow?');
  await ask.expectBalance('3 credits');
});

test('a database error is shown and not stored', async ({ app, ask }) => {
  await app.openWorkspace('Ask');
  await ask.writeSql('SELECT (SELECT name FROM customers)');

  await ask.pressRun();

  await expect(app.getText('Subquery returns more than 1 row')).toBeVisible();
  expect(
    await app.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain('Subquery');
});

test('a query that timed out is stopped on the server by Cancel query', async ({
  app,
  ask,
  createDatabase,
}) => {
  const { name, runSql } = await createDatabase('');
  const countSleepingQueries = async () =>
    Number(
      await runSql(
        "SELECT COUNT(*) FROM information_schema.PROCESSLIST WHERE DB = DATABASE() AND STATE = 'User sleep'",
      ),
    );
  await app.page.clock.install();
  await app.openWorkspace('Ask', { database: name });
  await ask.writeSql('SELECT SLEEP(55)');
  await ask.pressRun();
  await expect.poll(countSleepingQueries).toBe(1);

  await app.page.clock.fastForward(30_000);
  await expect(app.getText('Query timed out')).toBeVisible();
  await app.getButton('Cancel query').click();

  await expect(app.getText('Query cancelled')).toBeVisible();
  await expect.poll(countSleepingQueries).toBe(0);
});
