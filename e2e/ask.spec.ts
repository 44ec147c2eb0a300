import { completeSignIn } from './support/account';
import {
  expect,
  LARGE_SCHEMA_SCRIPT,
  QUESTIONS,
  RENAMED_COLUMN_SCRIPT,
  test,
} from './support/ask-page';

test('a new user signs in, asks, runs, and has 2 of 3 credits left', async ({
  app,
  ask,
}) => {
  await app.openWorkspace('Ask');
  await app.getButton('Sign in').click();
  await completeSignIn(app, { creditBalance: 3 });

  await ask.sendQuestion('top 5 customers by revenue');
  await app.getButton('Allow and ask').click();
  await expect(app.getText(/^SELECT c\.name[^]*LIMIT 5$/)).toBeVisible();
  await expect(app.getText('Tables and columns exist')).toBeVisible();
  await ask.pressRun();

  await expect(
    ask.resultTable.getByRole('button', { name: /^name: / }),
  ).toHaveCount(5);
  await expect(app.getButton('name: Northside Roasters')).toBeVisible();
  await ask.expectBalance('2 credits');
});

test('a request holds no row values or connection details, also after rows were shown', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.topCustomers);
  await ask.pressRun();
  const cells = ask.resultTable.getByRole('button', {
    name: /^(name|revenue): /,
  });
  await expect(cells).toHaveCount(10);
  const rowValues = await cells.allTextContents();

  await ask.askQuestion(QUESTIONS.followUp);

  const { host, username, password, database } = app.stack.sampleConnection;
  const sentText = JSON.stringify(ask.sentBodies);
  expect(ask.sentBodies.map(body => body.schema.tables.length)).toEqual([9, 9]);
  for (const value of [...rowValues, host, username, password, database]) {
    expect(sentText).not.toContain(value);
  }
});

test('at 0 credits Ask is disabled and "Buy credits" opens the packs', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn({ creditBalance: 0 });

  await expect(app.getButton('Ask')).toBeDisabled();
  await expect(ask.questionField).not.toBeEditable();
  await app.getButton('Buy credits').click();

  await expect(app.getText('200 credits')).toBeVisible();
});

test('declining the permission sends nothing and keeps the question', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn({ isAiAllowed: false });

  await ask.sendQuestion(QUESTIONS.topCustomers);
  await app.getButton('Not now').click();

  await expect(ask.questionField).toHaveValue(QUESTIONS.topCustomers);
  expect(ask.sentBodies).toEqual([]);
});

test('the permission is asked once, also across a relaunch', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn({ isAiAllowed: false });
  await ask.sendQuestion(QUESTIONS.topCustomers);
  await app.getButton('Allow and ask').click();
  await ask.expectBalance('2 credits');

  await ask.relaunchApp();
  await ask.askQuestion(QUESTIONS.payments);

  await ask.expectBalance('1 credit');
});

test('an empty conversation suggests three questions without a request', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();

  await expect(app.getButton(/^(How many|Which|Show) /)).toHaveCount(3);
  expect(ask.sentBodies).toEqual([]);
});

test('a double tap on a suggestion asks it once', async ({ app, ask }) => {
  await ask.openSignedIn();

  await app.getButton(QUESTIONS.payments).dblclick();

  await expect(app.getButton('Run')).toBeEnabled();
  expect(ask.sentBodies).toMatchObject([{ question: QUESTIONS.payments }]);
});

test('"See what’s sent" shows the body that the return key then sends', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();
  await ask.questionField.fill(QUESTIONS.topCustomers);

  await app.getButton('See what’s sent').click();
  const shownText = await app.page.getByTestId('request-body').textContent();
  await app.getButton('Close').click();
  await ask.questionField.press('Enter');

  await expect(app.getButton('Run')).toBeVisible();
  expect(ask.sentBodies).toEqual([JSON.parse(shownText)]);
});

test('a follow-up to an edited answer says so and sends the original SQL', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.allOrders);
  await ask.editSql("SELECT * FROM customers WHERE name = 'Pier 9 Bakery'");

  await expect(
    app.getText('A follow-up starts from the original SQL.'),
  ).toBeVisible();
  await ask.askQuestion(QUESTIONS.followUp);

  expect(ask.sentBodies[1].history).toEqual([
    {
      question: QUESTIONS.allOrders,
      sql: 'SELECT *\nFROM orders\nORDER BY created_at DESC',
    },
  ]);
});

test('history survives a relaunch and runs again without a credit', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn({ creditBalance: 1 });
  await ask.askQuestion(QUESTIONS.topCustomers);

  await ask.relaunchApp();
  await app.getButton(QUESTIONS.topCustomers).click();
  await ask.pressRun();

  await expect(app.getText(/^5 rows · /)).toBeVisible();
  expect(ask.sentBodies).toHaveLength(1);
});

test('history is searched by question and SQL', async ({ app, ask }) => {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.topCustomers);
  await app.getButton('New question').click();
  await ask.askQuestion(QUESTIONS.pages);

  await app.page
    .getByRole('searchbox', { name: 'Search history' })
    .fill('PAGES request_log');

  await expect(app.getButton(QUESTIONS.topCustomers)).toBeHidden();
  await expect(app.getButton(QUESTIONS.pages)).toBeVisible();
});

test('a deleted conversation stays deleted', async ({ app, ask }) => {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.topCustomers);

  await app.getButton(`Delete “${QUESTIONS.topCustomers}”`).click();
  await app.getButton('Delete').click();
  await expect(app.getText('Ask about shop')).toBeVisible();
  await ask.relaunchApp();

  await expect(app.getText('No history yet')).toBeVisible();
});

test('an answer that arrives after a database switch stays with its database', async ({
  app,
  ask,
  createDatabase,
}) => {
  const { name } = await createDatabase(RENAMED_COLUMN_SCRIPT);
  await ask.openSignedIn();
  const releaseQuestion = await ask.delayNextQuestion();
  await ask.sendQuestion(QUESTIONS.topCustomers);

  await ask.switchDatabase(name);
  await expect(app.getText(`Ask about ${name}`)).toBeVisible();
  releaseQuestion();
  await ask.expectBalance('2 credits');

  await expect(app.getText('No history yet')).toBeVisible();
  await ask.switchDatabase('shop');
  await expect(app.getText('Tables and columns exist')).toBeVisible();
});

test('an edit is verified again, and its failure offers no "Fix it"', async ({
  app,
  ask,
}) => {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.topCustomers);
  await expect(app.getText('Tables and columns exist')).toBeVisible();

  await ask.editSql('SELECT emial FROM customers');

  await expect(app.getText(/^Unknown column 'emial'/)).toBeVisible();
  await expect(app.getText('Tables and columns exist')).toBeHidden();
  await expect(app.getButton('Fix it · 1 credit')).toBeHidden();
});

test('"Fix it" sends the error number and offset for one credit', async ({
  app,
  ask,
  createDatabase,
}) => {
  const { name } = await createDatabase(RENAMED_COLUMN_SCRIPT);
  await ask.openSignedIn({ database: name });
  await ask.askQuestion(QUESTIONS.payments);

  await app.getButton('Fix it · 1 credit').click();

  await ask.expectBalance('1 credit');
  const { repair } = ask.sentBodies[1];
  expect(repair).toEqual({
    sql: expect.stringMatching(/ORDER BY total DESC$/),
    errorNumber: 1054,
    offset: repair.sql.indexOf('amount'),
  });
  expect(JSON.stringify(ask.sentBodies)).not.toContain('Unknown column');
});

test('a large schema is cut to 150 tables that include the named one, with a notice', async ({
  app,
  ask,
  createDatabase,
}) => {
  const { name } = await createDatabase(LARGE_SCHEMA_SCRIPT);
  await ask.openSignedIn({ database: name });

  await ask.askQuestion(QUESTIONS.payments);

  const tableNames = ask.sentBodies[0].schema.tables.map(table => table.name);
  expect(tableNames).toHaveLength(150);
  expect(tableNames).toContain('payments');
  await expect(
    app.getText(/^The AI saw the 150 most relevant of 201 tables/),
  ).toBeVisible();
});
