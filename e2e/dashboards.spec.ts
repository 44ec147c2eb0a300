import { buildDashboard } from '../test/fakes/build-dashboard';
import { expect, QUESTIONS, test } from './support/ask-page';
import {
  dragWidget,
  getCenter,
  getField,
  getWidget,
  getWidgetTitles,
  openDashboards,
  openWidget,
  selectWidgetAction,
} from './support/dashboards-page';
import {
  FAILING_DASHBOARD,
  SALES_DASHBOARD,
} from './support/dashboards-samples';

async function relaunchApp(app) {
  await app.page.reload();
  await app.openConnection();
  await app.openTab('Dashboards');
}

async function runTopCustomers(ask) {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.topCustomers);
  await ask.pressRun();
}

test('acceptance 11: an AI result saved as a bar chart renders, also after a relaunch', async ({
  app,
  ask,
}) => {
  await runTopCustomers(ask);
  await app.getButton('Save as chart').click();
  await expect(
    app.page.getByRole('combobox', { name: 'Chart type' }),
  ).toHaveText('Bar');
  await app.getButton('Save').click();
  await expect(app.getText('Saved to Overview')).toBeVisible();

  const bars = getWidget(app, QUESTIONS.topCustomers)
    .getByRole('img', { name: 'Bar chart. revenue.' })
    .locator('path');
  const fiveBars = /^(M[^M]+Z){5}$/;
  await app.openTab('Dashboards');
  await expect(bars).toHaveAttribute('d', fiveBars);

  await relaunchApp(app);
  await expect(bars).toHaveAttribute('d', fiveBars);
  await expect(bars).toBeVisible();
});

test('Save as chart creates another dashboard or picks an existing one', async ({
  app,
  ask,
}) => {
  await runTopCustomers(ask);
  await app.getButton('Save as chart').click();
  await app.getButton('Save').click();

  await app.getButton('Save as chart').click();
  await app.selectOption('Dashboard', 'New dashboard');
  await app.getButton('Save').click();
  await expect(app.getText('Enter a name.')).toBeVisible();
  await getField(app, 'Name').fill('Customers');
  await app.getButton('Save').click();

  await app.getButton('Save as chart').click();
  await app.selectOption('Dashboard', 'Overview');
  await app.getButton('Save').click();

  await app.openTab('Dashboards');
  await expect(app.getButton('Overview 2 widgets')).toBeVisible();
  await expect(app.getButton('Customers 1 widget')).toBeVisible();
});

test('builds a dashboard from hand-written SQL while signed out', async ({
  app,
}) => {
  await app.openWorkspace('Dashboards');
  await app.getButton('New dashboard').click();
  await getField(app, 'Name').fill('Stock');
  await getField(app, 'Name').press('Enter');
  await app.getButton('Add your first widget').click();
  await getField(app, 'Title').fill('Products');
  await getField(app, 'SQL').fill('select count(*)\r\nfrom products;');
  await app.getButton('Run preview').click();
  await expect(app.getText('42')).toBeVisible();
  await app.getButton('Save').click();

  await expect(getWidget(app, 'Products')).toContainText('42');
});

test('renames a dashboard', async ({ app }) => {
  await openDashboards(app, [buildDashboard('Sales')]);

  await app.getButton('Dashboard options').click();
  await app.getButton('Rename dashboard').click();
  await getField(app, 'Name').fill('Revenue');
  await app.getButton('Save').click();

  await expect(app.getButton('Revenue 0 widgets')).toBeVisible();
});

test('deletes the last dashboard after confirmation', async ({ app }) => {
  await openDashboards(app, [SALES_DASHBOARD]);

  await app.getButton('Dashboard options').click();
  await app.getButton('Delete dashboard').click();
  await app.getButton('Delete').click();

  await expect(app.getText('Build your first dashboard')).toBeVisible();
});

test('edits a widget to draw two columns with the same name', async ({
  app,
}) => {
  await openWidget(app, 'bar', "SELECT 'A' AS name, 900 AS total, 2 AS total");
  await expect(app.page.getByRole('img', { name: 'Bar chart' })).toBeVisible();

  await selectWidgetAction(app, 'Widget', 'Edit widget');
  await app.page.getByRole('checkbox', { name: 'total (2)' }).click();
  await app.getButton('Save').click();

  await expect(getWidget(app, 'Widget').getByRole('img')).toHaveAccessibleName(
    'Bar chart. total. A: 900. total (2). A: 2.',
  );
});

test('deletes a widget after confirmation', async ({ app }) => {
  await openWidget(app, 'number', 'SELECT 1');

  await selectWidgetAction(app, 'Widget', 'Delete widget');
  await app.getButton('Delete').click();

  await expect(app.getText('No widgets yet')).toBeVisible();
});

test('keeps a dragged widget’s position after a relaunch', async ({ app }) => {
  await openDashboards(app, [SALES_DASHBOARD]);

  await dragWidget(
    app,
    'Low on stock',
    await getCenter(getWidget(app, 'Revenue by month')),
  );
  await app.page.mouse.up();
  await expect(getWidgetTitles(app).nth(3)).toHaveText('Low on stock');

  await relaunchApp(app);
  await expect(getWidgetTitles(app).nth(3)).toHaveText('Low on stock');
});

test('shows changed data on Refresh', async ({ app, createDatabase }) => {
  const database = await createDatabase(
    'CREATE TABLE totals AS SELECT 41 AS total;',
  );
  await openWidget(app, 'number', 'SELECT total FROM totals', {
    database: database.name,
  });
  await expect(app.getText('41')).toBeVisible();

  await database.runSql('UPDATE totals SET total = 42');
  await app.getButton('Refresh').click();

  await expect(app.getText('42')).toBeVisible();
});

test('gives each failing widget its own message', async ({ app }) => {
  await openDashboards(app, [FAILING_DASHBOARD]);

  await expect(getWidget(app, 'Dropped table')).toContainText(
    "Table 'shop.refunds' doesn't exist",
  );
  await expect(getWidget(app, 'Write')).toContainText('Widgets only read data');
  await expect(getWidget(app, 'Renamed column')).toContainText(
    'no longer returns “cost”',
  );
  await expect(getWidget(app, 'Text values')).toContainText(
    '“email” has values that aren’t numbers',
  );
  await app.getButton('Cancel query').click();
  await expect(getWidget(app, 'Slow')).toContainText('Query cancelled');
});

test('stops a read on the server on leaving the dashboard', async ({
  app,
  createDatabase,
}) => {
  const database = await createDatabase('');
  const countReads = async () =>
    Number(
      await database.runSql(
        "SELECT COUNT(*) FROM information_schema.PROCESSLIST WHERE DB = DATABASE() AND INFO LIKE 'SELECT SLEEP%'",
      ),
    );
  await openWidget(app, 'number', 'SELECT SLEEP(55)', {
    database: database.name,
  });
  await expect.poll(countReads).toBe(1);

  await app.openTab('Ask');

  await expect.poll(countReads).toBe(0);
});

test('opens offline, and runs its widgets once connected', async ({ app }) => {
  await openWidget(app, 'number', 'SELECT 42');
  await app.getButton('Disconnect').click();
  await app.setOnline(false);
  await app.page.getByRole('button', { name: 'Open Harbor Coffee' }).click();
  await app.openTab('Dashboards');
  await expect(getWidget(app, 'Widget')).toContainText('No network');

  await app.setOnline(true);

  await expect(getWidget(app, 'Widget')).toContainText('42');
});

test('does not show one database’s dashboards on another', async ({
  app,
  createDatabase,
}) => {
  const database = await createDatabase('');
  await openWidget(app, 'number', 'SELECT 42', { database: database.name });
  await expect(app.getText('42')).toBeVisible();

  await app.getButton('Harbor Coffee, switch database').click();
  await app.getButton('shop').click();
  await app.openTab('Dashboards');

  await expect(app.getText('Build your first dashboard')).toBeVisible();
});

test('deleting the connection removes its dashboards and widgets', async ({
  app,
}) => {
  const readStorage = () =>
    app.page.evaluate(() => JSON.stringify(localStorage));
  await openWidget(app, 'number', 'SELECT 42 AS answer');
  await app.getButton('Disconnect').click();
  expect(await readStorage()).toContain('SELECT 42 AS answer');

  await app.getButton('Actions for Harbor Coffee').click();
  await app.getButton('Delete').click();
  await app.getButton('Delete connection').click();

  await expect.poll(readStorage).not.toContain('SELECT 42 AS answer');
});
