import {
  expect,
  generateKey,
  test as baseTest,
} from '../support/connection-fixtures';

const test = baseTest.extend({
  /** Captures the screen once `text` has finished moving into view. */
  captureWithText: ({ app, captureScreen }, provide) =>
    provide(async (name, text) => {
      const element = app.getText(text).last();
      await expect(element).toBeInViewport();
      await (await element.elementHandle()).waitForElementState('stable');
      await captureScreen(`connections-${name}`);
    }),
});

test('list', async ({ app, editor, page, stack, captureWithText }) => {
  const direct = { ...stack.sampleConnection.ssh, enabled: false };
  await app.launch([
    {},
    {
      name: 'Billing, production',
      host: 'billing.internal.example',
      port: 3306,
      database: 'billing',
      color: 'red',
      isReadOnly: true,
      useTls: true,
    },
    {
      name: 'Staging',
      engine: 'mysql',
      host: 'staging.harbor.example',
      port: 3306,
      database: 'shop_staging',
      color: 'green',
      useTls: true,
      ssh: direct,
    },
    {
      name: 'Warehouse replica for the quarterly reports in eu-central-1',
      host: 'warehouse-replica.cluster-ro-c9akciq32.eu-central-1.example',
      port: 3307,
      database: undefined,
      color: 'purple',
    },
  ]);
  await app.openConnection();
  await app.getButton('Disconnect').click();
  await captureWithText('list', 'Just now');

  await editor.chooseAction('Delete');
  await captureWithText('delete', 'Cancel');
  await app.getButton('Cancel').click();
  await app.getButton('Actions for Harbor Coffee').click();
  await captureWithText('menu', 'Delete');
  await app.getButton('Close').click();

  await editor.getField('Search connections').fill('payroll');
  await captureWithText('no-matches', 'Clear search');
  await app.getButton('Clear search').click();

  await page.evaluate(() => {
    localStorage.setItem('keystore:synced:connection.damaged', '{');
    localStorage.setItem(
      'keystore:synced:connection.newer',
      '{"version":99,"data":{}}',
    );
  });
  await app.getButton('Refresh connections').click();
  await app.setOnline(false);
  await captureWithText('notices', 'One connection can’t be read');
});

test('new connection', async ({ app, editor, page, captureWithText }) => {
  const key = generateKey('open sesame');
  await app.launch([]);
  await captureWithText('empty', 'Add your first database');
  await app.getButton('Add').click();
  await captureWithText('editor-new', 'New connection');

  await app.getButton('Paste a connection URL').click();
  await editor.pasteText('postgres://analyst@db.harbor.example/shop');
  await captureWithText('url-error', /^This URL is for another/);
  await app.getButton('Cancel').click();

  await app.getButton('Add CA certificate').click();
  await captureWithText('ca', 'Choose file');
  await app.getButton('Cancel').click();

  await page.getByRole('switch', { name: 'Connect through SSH' }).click();
  await page.getByRole('radio', { name: 'Private key' }).click();
  await editor.fillFields({ Host: 'db.harbor.example:3306', Port: 70000 });
  await app.getButton('Add private key').click();
  await editor.pasteText(key.publicKey);
  await captureWithText('key-error', /^This is a public key/);
  await editor.chooseFile(key.path);
  await editor.getField('Passphrase').fill('open barley');
  await app.getButton('Unlock key').click();
  await captureWithText('key-passphrase', /^This passphrase/);
  await app.getButton('Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.getButton('Cancel').click();
  await captureWithText('discard', 'Keep editing');
  await app.getButton('Keep editing').click();
  await app.getButton('Save').click();
  await captureWithText('editor-invalid', 'Enter a name.');
});

test('test results', async ({
  app,
  editor,
  page,
  captureWithText,
  tlsDatabase,
}) => {
  await editor.openSaved({ port: tlsDatabase.fields.port, useTls: true });
  await app.getButton('Test').click();
  await captureWithText('certificate', 'Trust and connect');
  await app.getButton('Trust and connect').click();
  await captureWithText('test-passed', 'Connected successfully');
  await page.getByRole('radio', { name: 'Red' }).click();
  await captureWithText('editor-trust', 'Colour');

  await app.getButton('Add CA certificate').click();
  await editor.chooseFile(tlsDatabase.certificate.path);
  await editor.fillFields({ Password: 'wrong' });
  await app.getButton('Test').click();
  await captureWithText('test-login-failed', 'Database login failed');

  await editor.fillFields({ Port: app.stack.sampleConnection.port });
  await app.getButton('Test').click();
  await captureWithText('test-no-tls', 'Use SSH without TLS');

  await app.getButton('Replace private key').click();
  await editor.pasteText(generateKey().privateKey);
  await app.getButton('Test').click();
  await captureWithText('test-ssh-failed', 'Not contacted');
});

test('prompts', async ({
  app,
  editor,
  stack,
  captureWithText,
  startBastion,
}) => {
  const ssh = await startBastion({ oneTimeCode: '482917' });
  const { hostKey } = stack.sampleConnection.ssh;
  await app.launch([
    { ssh: { ...ssh, hostKey: undefined } },
    { name: 'Staging', color: 'green', ssh: { ...ssh, hostKey } },
  ]);
  await editor.getCard('Harbor Coffee').click();
  await captureWithText('host-key', 'Trust and connect');
  await app.getButton('Trust and connect').click();
  await editor.getField('Verification code').fill('482');
  await captureWithText('one-time-code', 'Continue');
  await app.getButton('Cancel').click();

  await editor.getCard('Staging').click();
  await captureWithText('host-key-changed', 'Open saved dashboards');
});

test('unavailable storage', async ({ app, editor, page, captureWithText }) => {
  await editor.openNew();
  await editor.fillFields({ Name: 'Shop', Host: 'db.harbor.example' });
  // The preview's keystore lists its items with Object.keys.
  await page.evaluate(() => {
    const { keys } = Object;
    Object.keys = value => keys(value === localStorage ? null : value);
  });
  await app.getButton('Save').click();
  await captureWithText('save-failed', 'Can’t save this connection');

  await app.getButton('Cancel').click();
  await app.getButton('Discard').click();
  await app.getButton('Refresh connections').click();
  await captureWithText('load-failed', 'Can’t read your connections');
});
