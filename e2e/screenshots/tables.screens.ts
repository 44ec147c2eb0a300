import {
  EDGE_CASE_SCRIPT,
  expect,
  SLOW_VIEW_SCRIPT,
  test,
} from '../support/tables-page';

async function waitUntilLoaded(app) {
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
}

test('browsing tables', async ({ app, tables, captureScreen }) => {
  await app.openWorkspace('Tables');
  await expect(app.getText('9 tables')).toBeVisible();
  await captureScreen('tables-list');

  await app.page.getByRole('searchbox').fill('invoices');
  await expect(app.getButton('Clear search')).toBeVisible();
  await captureScreen('tables-list-no-matches');

  await tables.showPaidOrdersByTotal();
  await expect(app.page.getByText('Page 1 of')).toBeVisible();
  await captureScreen('tables-rows');

  await app.getButton('Share page as CSV').click();
  await expect(app.getButton('Share 50 rows')).toBeInViewport();
  await captureScreen('tables-share');
  await app.getButton('Cancel').click();

  await tables.getColumnCells('id').nth(2).click();
  await expect(app.page.getByText('customers · id')).toBeInViewport();
  await waitUntilLoaded(app);
  await captureScreen('tables-row-details');
  await app.getButton('Close row details').click();

  await app.getButton('Filter').click();
  await app.selectOption('Column', 'created_at');
  await tables.getField('Value').fill('03/04/2027');
  await app.getButton('Apply').click();
  await captureScreen('tables-filter');

  await tables.getField('Value').fill('1999-04-03');
  await app.getButton('Apply').click();
  await expect(app.getText('No matching rows')).toBeVisible();
  await captureScreen('tables-rows-no-matches');
  await app.getButton('Show all rows').click();

  await app.page.getByRole('radio', { name: 'Structure' }).click();
  await captureScreen('tables-structure');

  await tables.openTable('request_log');
  await expect(app.page.getByText('Page 1 of')).toBeVisible();
  await captureScreen('tables-read-only');

  await app.setOnline(false);
  await expect(app.getText('Disconnected')).toBeVisible();
  await captureScreen('tables-offline');

  await tables.openTable('products');
  await captureScreen('tables-offline-unloaded');
});

test('editing rows', async ({ app, tables, createDatabase, captureScreen }) => {
  const database = await createDatabase();
  await app.openWorkspace('Tables', { database: database.name });
  await tables.openTable('orders');
  await tables.editRow('id: 3');
  await app.page.getByRole('combobox', { name: 'status' }).click();
  await expect(
    app.page.getByRole('radio', { name: 'pending' }),
  ).toBeInViewport();
  await captureScreen('tables-editor-enum');

  await app.page.getByRole('radio', { name: 'pending' }).click();
  await captureScreen('tables-editor');

  await app.getButton('Look up customer_id').click();
  await expect(app.getText('id 2')).toBeInViewport();
  await captureScreen('tables-editor-lookup');
  await app.getButton('Close').click();

  await tables.getField('total').fill('1,5');
  await app.getButton('Save').click();
  await captureScreen('tables-editor-invalid');

  await database.runSql('UPDATE orders SET total = 80 WHERE id = 3');
  await tables.getField('total').fill('1.5');
  await app.getButton('Save').click();
  await expect(app.getText('was 80.00')).toBeVisible();
  await captureScreen('tables-editor-conflict');

  await app.getButton('Delete row').click();
  await expect(app.getButton('Delete')).toBeInViewport();
  await captureScreen('tables-delete');
  await app.getButton('Delete').click();

  await app.getButton('Add row').click();
  await expect(tables.getField('note')).toBeInViewport();
  await captureScreen('tables-editor-new');

  await tables.getField('customer_id').fill('12');
  await tables.saveRow();
  await expect(app.page.getByText('New row on top')).toBeVisible();
  await captureScreen('tables-row-added');
});

test('unusual tables', async ({
  app,
  tables,
  createDatabase,
  captureScreen,
}) => {
  const database = await createDatabase('');
  await app.openWorkspace('Tables', { database: database.name });
  await expect(app.getText('No tables yet')).toBeVisible();
  await captureScreen('tables-list-empty');

  await database.runSql(
    `${EDGE_CASE_SCRIPT}${SLOW_VIEW_SCRIPT} CREATE TABLE coupons (id INT PRIMARY KEY, code TEXT);`,
  );
  await app.getButton('Refresh').click();
  await tables.openTable('column_types');
  await tables.waitForRows();
  await captureScreen('tables-types');

  await tables.scrollGrid('horizontal', 10_000);
  await expect(tables.getCell('location: NULL')).toBeInViewport();
  await captureScreen('tables-large-values');

  await tables.getColumnCells('long_text').first().click();
  await expect(app.getButton('Copy')).toBeInViewport();
  await captureScreen('tables-cell');
  await app.getButton('Close').click();

  await tables.scrollGrid('horizontal', 0);
  await tables.editRow('id: 1');
  await expect(tables.getField('label')).toBeInViewport();
  await captureScreen('tables-editor-types');
  await expect(app.getButton('Load to edit')).toHaveCount(3);
  await app.getButton('Delete row').scrollIntoViewIfNeeded();
  await captureScreen('tables-editor-large-values');
  await app.getButton('Load to edit').first().click();
  await app.getButton('Replace').scrollIntoViewIfNeeded();
  await captureScreen('tables-editor-oversized-value');
  await app.getButton('Cancel').click();

  await tables.openTable('coupons');
  await expect(app.getText('No rows yet')).toBeVisible();
  await captureScreen('tables-rows-empty');

  await tables.openTable('invalid_view');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('tables-rows-error');

  await tables.openTable('slow_report');
  await expect(app.getButton('Cancel query')).toBeVisible();
  await captureScreen('tables-rows-loading');
});
