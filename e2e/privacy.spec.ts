import { randomUUID } from 'node:crypto';
import { expect, mergeTests } from '@playwright/test';
import { runSqlScript } from '../dev/database/database-server';
import { paths } from '../server/openapi.json';
import { completeSignIn, openAccount } from './support/account';
import { test as askTest } from './support/ask-page';
import { generateKey } from './support/connection-fixtures';
import { test as privacyTest } from './support/privacy-fixtures';

const test = mergeTests(askTest, privacyTest);

const MARKERS = {
  ...Object.fromEntries(
    [
      'name',
      'user',
      'password',
      'database',
      'sshUser',
      'sshPassword',
      'default',
      'comment',
      'row',
    ].map(kind => [kind, `${kind}_${randomUUID().slice(0, 8)}`]),
  ),
  // A host must resolve. Every other address in this test is 127.0.0.1.
  host: 'localhost',
};

/** Every route but those that only a load balancer or Apple calls. */
const APP_ROUTES = Object.entries(paths)
  .filter(([path]) => !/health|notifications/.test(path))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );

const DATABASE_SCRIPT = `
  CREATE DATABASE ${MARKERS.database}_crm;
  CREATE TABLE ${MARKERS.database}_crm.owners (id INT PRIMARY KEY);
  CREATE DATABASE ${MARKERS.database};
  CREATE TABLE ${MARKERS.database}.visits (
    id INT PRIMARY KEY,
    guest VARCHAR(40) UNIQUE DEFAULT '${MARKERS.default}' COMMENT '${MARKERS.comment}',
    owner_id INT,
    FOREIGN KEY (owner_id) REFERENCES ${MARKERS.database}_crm.owners (id)
  ) COMMENT '${MARKERS.comment}';
  INSERT INTO ${MARKERS.database}.visits VALUES (1, '${MARKERS.row}', NULL), (2, '${MARKERS.row}!', NULL);
  GRANT ALL ON *.* TO ${MARKERS.user}@'127.0.0.1' IDENTIFIED BY '${MARKERS.password}';`;

async function askQuestions({ app, ask, recorder }) {
  recorder.modelReplies.push(
    'SELECT missing FROM visits',
    'SELECT guest, id FROM visits',
    "UPDATE visits SET guest = REPLACE(guest, '!', '') WHERE id = 2",
    'SELECT COUNT(*) FROM visits',
  );
  await ask.sendQuestion('Who visited?');
  await app.getButton('Allow and ask').click();
  await app.page.getByRole('button', { name: /^Fix it/ }).click();
  await expect(app.getButton('Copy SQL')).toHaveCount(2);
  await ask.pressRun();
  await expect(app.getText(MARKERS.row)).toBeVisible();
  await ask.editSql(`SELECT id FROM visits WHERE guest = '${MARKERS.default}'`);

  await ask.askQuestion('Remove the exclamation mark');
  await ask.pressRun();
  await app.page.getByRole('button', { name: /^Update row/ }).click();
  await expect(
    app.getText(new RegExp(`Duplicate entry '${MARKERS.row}'`)),
  ).toBeVisible();
  await ask.askQuestion('Count them');
}

async function enterBackground(page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

function findMarkers(text, markers) {
  return markers.filter(marker => text.includes(marker));
}

test('connection data and rows stay on the device', async ({
  app,
  ask,
  page,
  recorder,
  stack,
  startBastion,
}) => {
  await runSqlScript(stack.sampleConnection, DATABASE_SCRIPT);
  const { privateKey, publicKey } = generateKey();
  const keyMarker = privateKey.split('\n')[4];
  const ssh = await startBastion({
    username: MARKERS.sshUser,
    authorizedKey: publicKey,
  });
  await app.launch([
    {
      name: MARKERS.name,
      host: MARKERS.host,
      username: MARKERS.user,
      password: MARKERS.password,
      database: MARKERS.database,
      ssh: {
        ...ssh,
        host: MARKERS.host,
        username: MARKERS.sshUser,
        password: MARKERS.sshPassword,
        authType: 'key',
        privateKey,
      },
    },
  ]);

  await test.step('share usage data, sign in and buy credits', async () => {
    await app.getButton('Settings').click();
    await page.getByRole('switch', { name: 'Share usage data' }).click();
    await app.getButton('Done').click();
    await openAccount(app);
    await app.getButton('Sign in').click();
    await completeSignIn(app);
    await page.getByRole('button', { name: /^Buy 50 credits/ }).click();
    await expect(app.getText('53 credits')).toBeVisible();
  });

  await test.step('relaunch, connect and ask', async () => {
    await page.reload();
    await app.openConnection(MARKERS.name);
    await askQuestions({ app, ask, recorder });
  });

  await test.step('sign out, delete an account and send the usage events', async () => {
    await openAccount(app);
    await app.getButton('Sign out').click();
    await app.getButton('Sign in').click();
    await completeSignIn(app);
    await app.getButton('Delete account').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Delete account' })
      .click();
    await enterBackground(page);
  });

  await expect
    .poll(() => [...recorder.calledRoutes].sort())
    .toEqual(APP_ROUTES.sort());
  const { keyValueStorage, ...remoteOutputs } = await recorder.readOutputs();
  expect(remoteOutputs).toMatchObject({
    apiRequests: expect.stringContaining('visits'),
    openAiRequests: expect.stringContaining('visits'),
    serverLog: expect.stringContaining('Sign-in code'),
    postgresDump: expect.stringContaining('question_asked'),
  });
  for (const [name, text] of Object.entries(remoteOutputs)) {
    expect(
      findMarkers(text, [...Object.values(MARKERS), keyMarker]),
      name,
    ).toEqual([]);
  }
  const secretsAndRows = [
    MARKERS.password,
    MARKERS.sshPassword,
    keyMarker,
    MARKERS.row,
  ];
  expect(keyValueStorage).toContain('visits');
  expect(findMarkers(keyValueStorage, secretsAndRows)).toEqual([]);
});
