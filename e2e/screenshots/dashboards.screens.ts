import { expect, QUESTIONS, test } from '../support/ask-page';
import {
  dragWidget,
  getCenter,
  getField,
  getWidget,
  openDashboards,
  selectDashboard,
  selectWidgetAction,
} from '../support/dashboards-page';
import {
  EDGE_CASE_DASHBOARDS,
  FAILING_DASHBOARD,
  SALES_DASHBOARD,
} from '../support/dashboards-samples';

async function waitForWidgets(app) {
  await expect(app.getText('Updated just now')).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
}

test('first dashboard and the Widget editor', async ({
  app,
  captureScreen,
}) => {
  await app.openWorkspace('Dashboards');
  await expect(app.getButton('Create a dashboard')).toBeVisible();
  await captureScreen('dashboards-empty');

  await app.getButton('Create a dashboard').click();
  await getField(app, 'Name').fill('Fulfilment');
  await expect(app.getButton('Create')).toBeInViewport();
  await captureScreen('dashboards-new');
  await app.getButton('Create').click();
  await expect(app.getText('No widgets yet')).toBeVisible();
  await captureScreen('dashboards-no-widgets');

  await app.getButton('Add widget').click();
  await expect(app.getButton('Save')).toBeInViewport();
  await captureScreen('dashboards-editor-empty');
  await getField(app, 'SQL').fill('DELETE FROM orders');
  await app.getButton('Run preview').click();
  await app.getButton('Save').click();
  await expect(app.getText('Enter a title.')).toBeVisible();
  await captureScreen('dashboards-editor-errors');

  await getField(app, 'Title').fill('Orders by status');
  await getField(app, 'SQL').fill(
    'SELECT status, COUNT(*) AS orders,\n  SUM(is_gift) AS gifts\nFROM orders GROUP BY status',
  );
  await app.getButton('Run preview').click();
  await expect(app.page.getByRole('img', { name: 'Bar chart' })).toBeVisible();
  await captureScreen('dashboards-editor-preview');
});

test('dashboard', async ({ app, captureScreen }) => {
  await openDashboards(app, [SALES_DASHBOARD, FAILING_DASHBOARD]);
  await expect(app.getText('Failures')).toBeVisible();
  await captureScreen('dashboards-list');
  await selectDashboard(app, 'Sales overview');
  await waitForWidgets(app);
  await getWidget(app, 'Revenue by month').getByRole('img').click();
  await expect(app.page.getByRole('tooltip')).toHaveCSS('opacity', '1');
  await captureScreen('dashboards-overview');

  await dragWidget(
    app,
    'Average order',
    await getCenter(getWidget(app, 'Orders, last 30 days')),
  );
  await captureScreen('dashboards-drag');
  await app.page.mouse.up();

  await app.getButton('Options for Average order').click();
  await expect(app.getButton('Delete widget')).toBeInViewport();
  await captureScreen('dashboards-widget-menu');
  await app.getButton('Delete widget').click();
  await expect(app.getButton('Cancel')).toBeInViewport();
  await captureScreen('dashboards-delete-widget');
  await app.getButton('Cancel').click();

  await selectWidgetAction(app, 'Revenue by month', 'Edit widget');
  await expect(app.getButton('Save')).toBeInViewport();
  await captureScreen('dashboards-edit-widget');
  await app.getButton('Cancel').click();

  await selectDashboard(app, 'Failures');
  await expect(getWidget(app, 'Slow').getByText('Cancel query')).toBeVisible();
  await captureScreen('dashboards-failures');
  await app.page.clock.setSystemTime(Date.now() + 31_000);
  await expect(app.getText('Query timed out')).toBeVisible();
  await captureScreen('dashboards-timeout');

  await app.setOnline(false);
  await selectDashboard(app, 'Sales overview');
  await expect(getWidget(app, 'Average order')).toContainText('No network');
  await captureScreen('dashboards-offline');
});

test('chart edge cases', async ({ app, captureScreen }) => {
  const { width } = app.page.viewportSize();
  await openDashboards(app, EDGE_CASE_DASHBOARDS);
  for (const { name } of EDGE_CASE_DASHBOARDS) {
    await selectDashboard(app, name);
    await waitForWidgets(app);
    const { y, height } = await getWidget(app, '500 points').boundingBox();
    await app.page.setViewportSize({
      width,
      height: Math.ceil(y + height) + 120,
    });
    for (const title of ['Several series', 'Long labels']) {
      for (const chart of await getWidget(app, title).getByRole('img').all()) {
        await chart.click();
        await expect(getWidget(app, title).getByRole('tooltip')).toHaveCSS(
          'opacity',
          '1',
        );
      }
    }
    await captureScreen(`dashboards-chart-${name}`);
  }
});

test('Save as chart', async ({ app, ask, captureScreen }) => {
  await ask.openSignedIn();
  await ask.askQuestion(QUESTIONS.topCustomers);
  await ask.pressRun();
  await app.getButton('Save as chart').click();
  await expect(app.getButton('Save')).toBeInViewport();
  await captureScreen('dashboards-save-as-chart');
});
