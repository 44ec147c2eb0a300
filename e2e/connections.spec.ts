import { expect, generateKey, test } from './support/connection-fixtures';

test('acceptance 1: a fresh install shows the empty state and Add', async ({
  app,
}) => {
  await app.launch([]);

  await expect(app.getText('Add your first database')).toBeVisible();
  await expect(app.getButton('Add')).toBeVisible();
});

test('acceptance 2: port 70000 shows an error and saves nothing', async ({
  app,
  editor,
  page,
}) => {
  await editor.openNew();
  await editor.fillFields({ Name: 'Shop', Host: '127.0.0.1', Port: 70000 });

  await app.getButton('Save').click();

  await expect(app.getText('Enter a port from 1 to 65535.')).toBeVisible();
  await page.reload();
  await expect(app.getText('Add your first database')).toBeVisible();
});

test('acceptance 3: Test shows success with the server version', async ({
  app,
  editor,
  stack,
  tlsDatabase,
}) => {
  const { host, username, password } = stack.sampleConnection;
  const [version] = (await tlsDatabase.runSql('SELECT VERSION()')).split('-');
  await editor.openNew();
  await editor.fillFields({
    Host: host,
    Port: tlsDatabase.fields.port,
    User: username,
    Password: password,
  });

  await app.getButton('Test').click();
  await app.getButton('Trust and connect').click();

  await expect(app.getText('Connected successfully')).toBeVisible();
  await expect(app.getText(`MariaDB ${version}`)).toBeVisible();
});

test('acceptance 4: a wrong key fails SSH authentication and the database sees no connection', async ({
  app,
  editor,
  tlsDatabase,
}) => {
  const getConnectionCount = async () =>
    Number(
      (await tlsDatabase.runSql("SHOW GLOBAL STATUS LIKE 'Connections'")).split(
        '\t',
      )[1],
    );
  await editor.openSaved({ port: tlsDatabase.fields.port });
  await app.getButton('Replace private key').click();
  await editor.pasteText(generateKey().privateKey);
  const initialCount = await getConnectionCount();

  await app.getButton('Test').click();

  await expect(app.getText('SSH authentication failed')).toBeVisible();
  await expect(app.getText('Not contacted')).toBeVisible();
  // Reading the counter takes one connection.
  expect(await getConnectionCount()).toBe(initialCount + 1);
});

test('a host key is confirmed once and remembered after a relaunch', async ({
  app,
  page,
  startBastion,
}) => {
  const ssh = await startBastion();
  await app.launch([{ ssh: { ...ssh, hostKey: undefined } }]);
  await page.getByRole('button', { name: 'Open Harbor Coffee' }).click();
  await expect(app.getText(ssh.hostKey.fingerprint)).toBeVisible();
  await app.getButton('Trust and connect').click();
  await expect(app.getText('Connected')).toBeVisible();

  await page.reload();
  await app.openConnection();

  await expect(app.getText('Connected')).toBeVisible();
});

test('a changed host key blocks and shows both fingerprints', async ({
  app,
  editor,
  page,
  stack,
  startBastion,
}) => {
  const ssh = await startBastion();
  const { hostKey } = stack.sampleConnection.ssh;
  await app.launch([{ ssh: { ...ssh, hostKey } }]);

  await editor.getCard('Harbor Coffee').click();

  const sheet = page.getByRole('dialog', { name: 'Server identity changed' });
  await expect(sheet).toContainText(hostKey.fingerprint);
  await expect(sheet).toContainText(ssh.hostKey.fingerprint);
  await expect(app.getButton('Trust and connect')).toBeHidden();
});

test('after a reset, the new host key can be trusted', async ({
  app,
  editor,
  stack,
  startBastion,
}) => {
  const { hostKey } = stack.sampleConnection.ssh;
  await editor.openSaved({ ssh: { ...(await startBastion()), hostKey } });

  await app.getButton('Reset host key').click();
  await app.getButton('Test').click();
  await app.getButton('Trust and connect').click();
  await expect(app.getText('Connected successfully')).toBeVisible();
  await app.getButton('Save').click();
  await app.openConnection();

  await expect(app.getText('Connected')).toBeVisible();
});

test('a one-time code after a key completes the login and is not stored', async ({
  app,
  editor,
  page,
  startBastion,
}) => {
  const { privateKey, publicKey } = generateKey();
  const ssh = await startBastion({
    authorizedKey: publicKey,
    oneTimeCode: '48291736',
  });
  await app.launch([{ ssh: { ...ssh, authType: 'key', privateKey } }]);
  await editor.getCard('Harbor Coffee').click();

  await editor.getField('Verification code').fill('4829 1736');
  await app.getButton('Continue').click();

  await expect(app.getText('Connected')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(
    /4829 ?1736/,
  );
});

test('Retry after a wrong one-time code asks for a new one', async ({
  app,
  editor,
  startBastion,
}) => {
  await app.launch([{ ssh: await startBastion({ oneTimeCode: '482917' }) }]);
  await editor.getCard('Harbor Coffee').click();
  await editor.getField('Verification code').fill('000000');
  await app.getButton('Continue').click();

  await app.getButton('Retry').click();

  await expect(editor.getField('Verification code')).toHaveValue('');
});

test('a key file with a passphrase is unlocked once and then logs in', async ({
  app,
  editor,
  page,
  startBastion,
}) => {
  const key = generateKey('open sesame');
  await editor.openSaved({
    ssh: await startBastion({ authorizedKey: key.publicKey }),
  });
  await page.getByRole('radio', { name: 'Private key' }).click();
  await app.getButton('Add private key').click();

  await editor.chooseFile(key.path);
  await editor.getField('Passphrase').fill('open sesame');
  await app.getButton('Unlock key').click();
  await expect(app.getText(key.fingerprint)).toBeVisible();
  await app.getButton('Save').click();
  await app.openConnection();

  await expect(app.getText('Connected')).toBeVisible();
});

test('a public key is refused with the remedy', async ({ app, editor }) => {
  await editor.openSaved();
  await app.getButton('Replace private key').click();

  await editor.chooseFile(`${generateKey().path}.pub`);

  await expect(
    app.getText(/^This is a public key.*without \.pub/),
  ).toBeVisible();
});

test('Copy public key copies a line for authorized_keys', async ({
  app,
  editor,
  page,
  stack,
}) => {
  const { privateKey, publicKey } = generateKey();
  await editor.openSaved({
    ssh: { ...stack.sampleConnection.ssh, privateKey },
  });

  await app.getButton('Copy public key').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(publicKey);
});

test('a certificate from an unknown issuer is pinned once', async ({
  app,
  editor,
  page,
  tlsDatabase,
}) => {
  await app.launch([tlsDatabase.fields]);
  await editor.getCard('Harbor Coffee').click();
  await expect(app.getText(tlsDatabase.certificate.fingerprint)).toBeVisible();
  await app.getButton('Trust and connect').click();
  await expect(app.getText('Connected')).toBeVisible();

  await page.reload();
  await app.openConnection();

  await expect(app.getText('Connected')).toBeVisible();
});

test('a certificate that differs from the pin blocks', async ({
  app,
  editor,
  tlsDatabase,
}) => {
  const tlsTrust = { pinnedFingerprint: 'ab'.repeat(32) };
  await app.launch([{ ...tlsDatabase.fields, tlsTrust }]);

  await editor.getCard('Harbor Coffee').click();

  await expect(app.getText('Certificate changed')).toBeVisible();
});

test('an added CA verifies the certificate without a prompt', async ({
  app,
  editor,
  tlsDatabase,
}) => {
  await editor.openSaved(tlsDatabase.fields);
  await app.getButton('Add CA certificate').click();
  await editor.chooseFile(tlsDatabase.certificate.path);

  await app.getButton('Test').click();

  await expect(app.getText('Connected successfully')).toBeVisible();
});

test('a pasted URL becomes a connection that opens', async ({
  app,
  editor,
  stack,
}) => {
  const { host, port, username, password } = stack.sampleConnection;
  await app.launch([]);
  await app.getButton('Paste a connection URL').click();

  await editor.pasteText(
    `export DATABASE_URL="mariadb://${username}:${password}@${host}:${port}/shop?ssl-mode=DISABLED"\r\n`,
  );
  await app.getButton('Save').click();
  await app.openConnection('shop');

  await expect(app.getText(/^shop · MariaDB/)).toBeVisible();
});

test('a duplicate made by long press connects', async ({ app, editor }) => {
  await app.launch();

  await editor.getCard('Harbor Coffee').hover();
  await app.page.mouse.down();
  await expect(app.getButton('Duplicate')).toBeVisible();
  await app.page.mouse.up();
  await app.getButton('Duplicate').click();
  await app.openConnection('Harbor Coffee copy');

  await expect(app.getText('Connected')).toBeVisible();
});
