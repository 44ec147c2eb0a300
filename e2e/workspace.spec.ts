import { expect, test } from './support/fixtures';

test('connects to the sample database over SSH', async ({ app }) => {
  await app.openWorkspace('Ask');

  await expect(app.getText('Connected')).toBeVisible();
  await expect(app.getText(/^shop · MariaDB \d+\.\d+$/)).toBeVisible();
});

test('Disconnect returns to the connections', async ({ app, page }) => {
  await app.openWorkspace('Ask');

  await app.getButton('Disconnect').click();

  await expect(
    page.getByRole('button', { name: 'Open Harbor Coffee' }),
  ).toBeVisible();
});

test('a connection without a default database asks for one', async ({
  app,
}) => {
  await app.launch([{ database: undefined }]);
  await app.openConnection();

  await app.getButton('shop').click();

  await expect(app.getText(/^shop · MariaDB/)).toBeVisible();
});

test('the sidebar header switches database', async ({
  app,
  createDatabase,
}) => {
  const { name } = await createDatabase(
    'CREATE TABLE notes (id INT PRIMARY KEY)',
  );
  await app.openWorkspace('Ask');

  await app.getButton('Harbor Coffee, switch database').click();
  await app.getButton(name).click();

  await expect(app.getText(new RegExp(`^${name} · MariaDB`))).toBeVisible();
});

test('reconnects when the network returns', async ({ app }) => {
  await app.openWorkspace('Ask');
  await app.setOnline(false);
  await expect(app.getText('Disconnected')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText('Connected')).toBeVisible();
});
