import { startSignedIn } from './support/account';
import { expect, test } from './support/fixtures';

const getSwitch = (app, name) => app.page.getByRole('switch', { name });

/** The preview's confirm dialog stands in for the biometric prompt. Playwright dismisses it by default. */
function acceptNextPrompt(app) {
  app.page.once('dialog', dialog => dialog.accept());
}

test.beforeEach(async ({ app }) => {
  await startSignedIn(app, { isAiAllowed: true });
  await app.launch();
  await app.getButton('Settings').click();
});

test('keeps the dark theme after a relaunch', async ({ app }) => {
  await app.page.getByRole('radio', { name: 'Dark' }).click();

  await app.page.reload();
  await app.getButton('Settings').click();

  await expect(app.getText('App lock')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('follows the system theme by default', async ({ app }) => {
  await expect(app.getText('App lock')).toHaveCSS('color', 'rgb(17, 17, 19)');

  await app.page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.getText('App lock')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('locks at launch until the user authenticates', async ({ app }) => {
  acceptNextPrompt(app);
  await getSwitch(app, 'App lock').click();
  await expect(getSwitch(app, 'App lock')).toBeChecked();
  await app.page.reload();
  await expect(app.getButton('Unlock')).toBeEnabled();
  await expect(app.getButton('Settings')).toBeHidden();

  acceptNextPrompt(app);
  await app.getButton('Unlock').click();

  await expect(app.getButton('Settings')).toBeVisible();
});

test('keeps the AI permission withdrawn after a relaunch', async ({ app }) => {
  await getSwitch(app, 'Allow the AI assistant').click();

  await app.page.reload();
  await app.getButton('Settings').click();

  await expect(getSwitch(app, 'Allow the AI assistant')).not.toBeChecked();
});

test('shares only event names after the user opts in', async ({ app }) => {
  await getSwitch(app, 'Share usage data').click();
  await app.page.reload();
  await expect(app.getButton('Settings')).toBeVisible();
  const pendingResponse = app.page.waitForResponse('**/api/events');

  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  const response = await pendingResponse;
  expect(response.status()).toBe(204);
  expect(response.request().postDataJSON()).toEqual({ names: ['app_opened'] });
  expect(response.request().headers()).not.toHaveProperty('authorization');
});
