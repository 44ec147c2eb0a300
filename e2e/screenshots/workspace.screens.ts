import { expect, test } from '../support/fixtures';

test('workspace', async ({ app, captureScreen }) => {
  await app.launch([{ database: undefined }]);
  await app.openConnection();
  await expect(app.getButton('shop')).toBeVisible();
  await captureScreen('workspace-choose-database');

  await app.getButton('shop').click();
  await expect(app.page.getByRole('tab', { name: 'Ask' })).toBeVisible();
  await app.getButton('Harbor Coffee, switch database').click();
  await expect(app.getButton('shop')).toBeInViewport();
  await captureScreen('workspace-switch-database');

  await app.getButton('Close').click();
  await app.setOnline(false);
  await expect(app.getText('Disconnected')).toBeVisible();
  await captureScreen('workspace-offline');
});
