import {
  buildEdgeCaseScript,
  buildLargeScript,
  expect,
  LINKED_TABLES_SCRIPT,
  test,
} from '../support/erd-page';

test('the sample diagram', async ({ app, erd, page, captureScreen }) => {
  await erd.openDiagram();
  await captureScreen('erd');

  await erd.openFind();
  await expect(app.getButton('request_log')).toBeInViewport();
  await captureScreen('erd-find');
  await erd.searchField.fill('invoices');
  await expect(app.getButton('Clear search')).toBeInViewport();
  await captureScreen('erd-find-no-matches');
  await app.getButton('Clear search').click();
  await app.getButton('orders').click();
  await expect(erd.zoomButton).toHaveText('100%');
  await captureScreen('erd-selected');

  await app.getButton('Move').click();
  await app.getButton('Move left').click();
  await erd.zoomThrough('Zoom in', [125, 150]);
  await captureScreen('erd-move');

  await app.getButton('Arrange').click();
  await expect(app.getButton('Arrange tables')).toBeInViewport();
  await captureScreen('erd-arrange');
  await app.getButton('Arrange tables').click();

  await app.setOnline(false);
  await expect(erd.getBox('orders')).toBeVisible();
  await captureScreen('erd-offline');

  await page.evaluate(() => {
    const key = Object.keys(localStorage).find(name =>
      name.endsWith('erd-layout'),
    );
    localStorage.setItem(key, '{');
  });
  await erd.relaunchApp();
  await expect(erd.getBox('orders')).toBeVisible();
  await captureScreen('erd-unreadable-layout');
});

test('an empty database, then every kind of key', async ({
  app,
  erd,
  createDatabase,
  captureScreen,
}) => {
  const library = await createDatabase(LINKED_TABLES_SCRIPT);
  const database = await createDatabase('');
  await app.openWorkspace('ERD', { database: database.name });
  await expect(app.getText('Nothing to draw yet')).toBeVisible();
  await captureScreen('erd-empty');

  await database.runSql(buildEdgeCaseScript(library.name));
  await app.getButton('Refresh').click();
  await expect(erd.getBox('staff')).toBeVisible();
  await captureScreen('erd-keys');
  await erd.findTable('staff');
  await captureScreen('erd-keys-selected');
});

test('a schema that is slow, then fails', async ({
  app,
  page,
  captureScreen,
}) => {
  let releaseQuery;
  const released = new Promise(resolve => (releaseQuery = resolve));
  await page.routeWebSocket('**/bridge', client => {
    const server = client.connectToServer();
    client.onMessage(async message => {
      if (message.includes('REFERENTIAL_CONSTRAINTS')) {
        await released;
      }
      server.send(message.replace('REFERENTIAL_CONSTRAINTS', 'MISSING'));
    });
  });

  await app.openWorkspace('ERD');
  await expect(app.getText('Reading the tables…')).toBeVisible();
  await captureScreen('erd-loading');

  releaseQuery();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('erd-error');
});

test('500 tables', async ({ app, erd, createDatabase, captureScreen }) => {
  const database = await createDatabase(buildLargeScript(500));
  await erd.openDiagram({ database: database.name });
  await captureScreen('erd-large');

  await erd.zoomThrough('Zoom out', [60, 40]);
  await captureScreen('erd-large-names');

  await app.getButton('Fit').click();
  await expect(erd.boxes).toHaveCount(0);
  await captureScreen('erd-large-fit');
});
