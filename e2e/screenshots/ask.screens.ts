import { setServerBalance } from '../support/account';
import {
  expect,
  LARGE_SCHEMA_SCRIPT,
  QUESTIONS,
  RENAMED_COLUMN_SCRIPT,
  test as askTest,
} from '../support/ask-page';

const test = askTest.extend({
  /** Captures the screen once `text` is in view. */
  captureWhenShown: ({ app, captureScreen }, provide) =>
    provide(async (text, name) => {
      await expect(app.getText(text).last()).toBeInViewport({ ratio: 0.9 });
      await captureScreen(`ask-${name}`);
    }),
});

test('ask: conversation', async ({ app, ask, captureWhenShown }) => {
  await ask.openSignedIn({ creditBalance: 43, isAiAllowed: false });
  await captureWhenShown(QUESTIONS.payments, 'start');

  await ask.sendQuestion(QUESTIONS.topCustomers);
  await captureWhenShown('Not now', 'consent');

  const releaseQuestion = await ask.delayNextQuestion();
  await app.getButton('Allow and ask').click();
  await captureWhenShown('Writing SQL…', 'pending');

  releaseQuestion();
  await captureWhenShown('Tables and columns exist', 'answer');

  await ask.pressRun();
  await captureWhenShown(/^5 rows/, 'result');

  await app.page.getByRole('radio', { name: 'Chart' }).click();
  await expect(app.page.getByRole('img', { name: /^Bar chart/ })).toBeVisible();
  await captureWhenShown(/^5 rows/, 'result-chart');

  await app.getButton('See what’s sent').click();
  await captureWhenShown('Last sent', 'request');

  await app.getButton('Close').click();
  await app.getButton('Edit').click();
  await ask.sqlField.fill(
    "SELECT name, emial, DATE_FORMAT(created_at, '%Y-%m') AS signup_month, UPPER(name) AS label\nFROM customers -- newest\nWHERE name = '山田' OR id > 100",
  );
  await captureWhenShown('The database can’t run this', 'edit');

  await ask.saveSql('SELECT name, email\nFROM customers\nWHERE id < 0');
  await ask.pressRun();
  await captureWhenShown('The query returned no rows.', 'edited-no-rows');

  await app.getButton('New question').click();
  await ask.askQuestion(QUESTIONS.allOrders);
  await ask.pressRun();
  await captureWhenShown(/^First 500 rows/, 'capped');

  if (await app.getButton('History').isVisible()) {
    await app.getButton('History').click();
  }
  await captureWhenShown('Clear history', 'history');

  await app.getButton(`Delete “${QUESTIONS.allOrders}”`).click();
  await captureWhenShown('Cancel', 'history-delete');

  await app.getButton('Cancel').click();
  await app.page
    .getByRole('searchbox', { name: 'Search history' })
    .fill('refunds');
  await captureWhenShown('Clear search', 'history-no-matches');
});

test('ask: writes and DDL', async ({
  app,
  ask,
  createDatabase,
  captureWhenShown,
}) => {
  const { name } = await createDatabase();
  await ask.openSignedIn({ creditBalance: 43, database: name });
  await ask.askQuestion(QUESTIONS.cancelOrders);
  await ask.pressRun();
  await expect(app.getButton(/^Show all/)).toBeVisible();
  await expect(app.getButton('Update rows')).toBeEnabled();
  await captureWhenShown('Cancel', 'write-confirm');

  await app.getButton(/^Show all/).click();
  await captureWhenShown('customer_id', 'write-matching-rows');

  await app.getButton('Close').click();
  await app.getButton('Update rows').click();
  await captureWhenShown(/rows affected$/, 'write-result');

  await ask.writeSql('DELETE FROM orders');
  await ask.pressRun();
  await expect(app.getButton(/^Show the first/)).toBeVisible();
  await expect(app.getButton('Delete rows')).toBeEnabled();
  await captureWhenShown('Delete rows', 'write-no-where');

  await app.getButton('Cancel').click();
  await ask.editSql('DELETE FROM orders WHERE totl = 0');
  await captureWhenShown('Recheck', 'write-rejected');

  await ask.editSql("INSERT INTO categories (id, name)\nVALUES (1, 'Tea')");
  await ask.pressRun();
  await expect(app.getButton('Insert rows')).toBeEnabled();
  await captureWhenShown('Cancel', 'write-no-preview');

  await app.getButton('Insert rows').click();
  await captureWhenShown(/^Duplicate entry/, 'database-error');

  await app.getButton('New question').click();
  await ask.askQuestion(QUESTIONS.dropLog);
  await captureWhenShown('Changes structure', 'ddl-refused');

  await ask.editSql('DROP TABLE IF EXISTS request_log');
  await ask.pressRun();
  await captureWhenShown('Cancel', 'ddl-first-confirmation');

  await app.getButton('Continue').click();
  await app.page.getByRole('switch').click();
  await captureWhenShown('Cancel', 'ddl-second-confirmation');

  await app.getButton('Run DROP').click();
  await captureWhenShown('Structure changed', 'ddl-result');
});

test('ask: signed out on a read-only connection', async ({
  app,
  ask,
  captureWhenShown,
}) => {
  await app.openWorkspace('Ask', { isReadOnly: true });
  await captureWhenShown('Sign in', 'signed-out');

  await app.getButton('Write SQL yourself').click();
  await captureWhenShown(/^Your own SQL is free/, 'write-sql');

  await ask.saveSql('SELECT * FROM orders WHERE status = ‘paid’');
  await ask.writeSql('DELETE FROM orders WHERE id = 7');
  await captureWhenShown('Changes data', 'refusals');
});

test('ask: failures', async ({ app, ask, captureWhenShown }) => {
  await app.page.clock.install();
  const { email } = await ask.openSignedIn();
  await ask.failNextQuestion(502, 'model_unavailable');
  await ask.sendQuestion('Revenue by month');
  await expect(app.getText('The AI isn’t available')).toBeVisible();
  await ask.failNextQuestion(429, 'rate_limited', { 'Retry-After': '120' });
  await ask.sendQuestion('Revenue by category');
  await expect(app.getText(/^You can retry in/)).toBeVisible();
  await app.setOnline(false);
  await ask.sendQuestion(QUESTIONS.pages);
  await captureWhenShown(/^Your question is saved/, 'failures');

  await app.setOnline(true);
  await app.getButton('New question').click();
  await ask.sendQuestion('Will it rain tomorrow?');
  await captureWhenShown('Edit question', 'unanswerable');

  await app.getButton('New question').click();
  await ask.questionField.fill('Which customers ordered twice? '.repeat(70));
  await captureWhenShown(/^A question can have up to/, 'too-long');

  await setServerBalance(app, email, 0);
  await ask.sendQuestion(QUESTIONS.pages);
  await captureWhenShown('Buy credits', 'no-credits');

  await ask.writeSql('SELECT path, SLEEP(50)\nFROM request_log');
  await ask.pressRun();
  await app.page.clock.fastForward(31_000);
  await captureWhenShown('Edit SQL', 'query-timeout');
});

test('ask: large schema and repair', async ({
  ask,
  createDatabase,
  captureWhenShown,
}) => {
  const { name } = await createDatabase(
    `${LARGE_SCHEMA_SCRIPT} DROP TABLE payments; ${RENAMED_COLUMN_SCRIPT}`,
  );
  await ask.openSignedIn({ database: name });
  await ask.askQuestion(QUESTIONS.payments);
  await captureWhenShown('Fix it · 1 credit', 'fix-it');
});
