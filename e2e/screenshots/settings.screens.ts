import { expect, test } from '../support/fixtures';

test('settings', async ({ app, captureScreen }) => {
  await app.launch();
  await app.getButton('Settings').click();
  await app.page
    .getByRole('switch', { name: 'Allow the AI assistant' })
    .click();
  await captureScreen('settings');

  await app.getButton('Privacy').click();
  await expect(app.getText('What goes where')).toBeVisible();
  await captureScreen('settings-privacy');

  await app.page.evaluate(() => localStorage.setItem('storage:settings', '{'));
  await app.page.reload();
  await expect(app.getButton('Unlock')).toBeEnabled();
  await captureScreen('settings-locked');

  app.page.once('dialog', dialog => dialog.accept());
  await app.getButton('Unlock').click();
  await app.getButton('Settings').click();
  await expect(app.getButton('Replace')).toBeVisible();
  await captureScreen('settings-unreadable');
});
