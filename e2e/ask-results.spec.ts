import { readFile } from 'node:fs/promises';
import { expect, test } from './support/ask-page';

test.beforeEach(({ app }) => app.openWorkspace('Ask'));

test('signed out, hand-written SQL shows its added LIMIT and the capped result', async ({
  app,
  ask,
}) => {
  await app.getButton('Write SQL yourself').click();
  await ask.saveSql('SELECT id FROM orders;');

  await expect(app.getText('SELECT id FROM orders LIMIT 500')).toBeVisible();
  await ask.pressRun();

  await expect(app.getText(/^500 rows · [\d.]+ m?s$/)).toBeVisible();
  await expect(app.getText(/^First 500 rows/)).toBeVisible();
  expect(ask.sentBodies).toEqual([]);
});

test('smart punctuation is corrected with one tap', async ({ app, ask }) => {
  await ask.writeSql('SELECT ‘paid’ AS status');

  await app.getButton('Correct').click();
  await ask.pressRun();

  await expect(app.getButton('status: paid')).toBeVisible();
});

test('typed curly quotes become straight around text in any script', async ({
  app,
  ask,
}) => {
  await app.getButton('Write SQL yourself').click();

  await ask.sqlField.pressSequentially('SELECT ‘山田’ AS name');
  await app.getButton('Done').click();
  await ask.pressRun();

  await expect(app.getButton('name: 山田')).toBeVisible();
});

test('the highlighting scrolls with the line being typed', async ({
  app,
  ask,
}) => {
  await app.getButton('Write SQL yourself').click();
  await ask.sqlField.fill(`SELECT\n${'id,\n'.repeat(60)}`);

  await app.page.keyboard.type('total FROM orders');

  await expect(app.page.getByText('FROM', { exact: true })).toBeInViewport();
  await expect(ask.sqlField).toHaveJSProperty('scrollTop', 0);
});

test('a refusal names its reason', async ({ app, ask }) => {
  await ask.writeSql('SELECT 1; SELECT 2');

  await expect(app.getText('More than one statement')).toBeVisible();
  await expect(app.getButton('Run')).toBeHidden();
});

test('columns with the same name keep their own values', async ({
  app,
  ask,
}) => {
  await ask.writeSql("SELECT 1 AS id, 'two' AS id, x'00ff' AS id");
  await ask.pressRun();

  await expect(app.getButton(/^id: /)).toHaveText([
    '1',
    'two',
    '(binary, 2 bytes)',
  ]);
});

test('a long cell is copied whole', async ({ app, ask }) => {
  await ask.writeSql("SELECT REPEAT('ab', 600) AS note");
  await ask.pressRun();

  await app.getButton(/^note: /).click();
  await app.getButton('Copy').click();

  await expect(app.getText('Copied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    'ab'.repeat(600),
  );
});

test('a shared CSV file keeps formula-like text as text', async ({
  app,
  ask,
}) => {
  await ask.writeSql("SELECT '=1+1' AS note, -5 AS total");
  await ask.pressRun();

  const downloadEvent = app.page.waitForEvent('download');
  await app.getButton('Share').click();

  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(text.split('\r\n')[1]).toBe("'=1+1,-5");
});

test('a result is drawn as a chart', async ({ app, ask }) => {
  await ask.writeSql(
    'SELECT method, COUNT(*) AS payments FROM payments GROUP BY method',
  );
  await ask.pressRun();

  await app.page.getByRole('radio', { name: 'Chart' }).click();

  await expect(app.page.getByRole('img', { name: /chart\./ })).toBeVisible();
  await expect(ask.resultTable).toBeHidden();
});
