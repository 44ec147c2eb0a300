import { buildDashboard, buildWidget } from '../test/fakes/build-dashboard';
import {
  dragWidget,
  getCenter,
  getWidget,
  getWidgetTitles,
  openDashboards,
  openWidget,
  selectDashboard,
  swipeFrom,
} from './support/dashboards-page';
import {
  EDGE_CASE_DASHBOARDS,
  SALES_DASHBOARD,
} from './support/dashboards-samples';
import { expect, test } from './support/fixtures';

test('shows the exact value and unshifted date of a touched point', async ({
  app,
}) => {
  await openWidget(
    app,
    'line',
    "SELECT TIMESTAMP '2026-03-29 02:30:00' AS at, 12345678901234567890.125 AS total",
  );

  await getWidget(app, 'Widget')
    .getByRole('img', { name: 'Line chart' })
    .click();

  await expect(app.page.getByRole('tooltip')).toHaveText(
    'Mar 29, 2026, 02:30:00 12,345,678,901,234,567,890.125',
    { useInnerText: true },
  );
});

test('says that a chart is drawn from a capped result', async ({ app }) => {
  await openWidget(app, 'line', 'SELECT created_at, total FROM orders');

  await expect(app.getText('Only the first 500 rows are shown.')).toBeVisible();
});

for (const chartType of ['bar', 'line']) {
  test(`level labels of ${chartType} charts do not overlap when drawn`, async ({
    app,
  }) => {
    await openDashboards(
      app,
      EDGE_CASE_DASHBOARDS.filter(({ name }) => name === chartType),
    );
    const charts = app.page.getByRole('img', { name: 'chart' }).locator('svg');
    await expect(charts).toHaveCount(8);

    const labels = await charts
      .locator('text:not([transform])')
      .evaluateAll(elements =>
        elements.map(element => ({
          text: element.textContent,
          ...element.getBoundingClientRect().toJSON(),
        })),
      );

    const overlappingLabels = labels.filter(a =>
      labels.some(
        b =>
          a !== b &&
          a.left < b.right &&
          b.left < a.right &&
          a.top < b.bottom &&
          b.top < a.bottom,
      ),
    );
    expect(labels.length).toBeGreaterThan(60);
    expect(overlappingLabels).toEqual([]);
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: { width: 393, height: 852 }, hasTouch: true });

  test.beforeEach(async ({ app }) => {
    await openDashboards(app, [SALES_DASHBOARD]);
    await selectDashboard(app, 'Sales overview');
  });

  test('a vertical swipe on a chart scrolls the dashboard', async ({ app }) => {
    const chart = app.page.getByRole('img', { name: 'Line chart' });

    await swipeFrom(app, await getCenter(chart), { x: 0, y: -300 });

    await expect(getWidgetTitles(app).first()).not.toBeInViewport();
    await expect(app.page.getByRole('tooltip')).toBeHidden();
  });

  test('a horizontal swipe on a chart shows a value', async ({ app }) => {
    const chart = app.page.getByRole('img', { name: 'Line chart' });

    await swipeFrom(app, await getCenter(chart), { x: 120, y: 0 });

    await expect(app.page.getByRole('tooltip')).toBeVisible();
  });

  test('a widget held at the bottom edge scrolls to the last position', async ({
    app,
  }) => {
    await dragWidget(app, 'Average order', { x: 200, y: 785 });
    await expect(getWidget(app, 'Low on stock')).toBeInViewport({ ratio: 0.9 });
    await app.page.mouse.up();

    await expect(getWidgetTitles(app).last()).toHaveText('Average order');
  });
});

test('a table shows more rows beside a taller widget', async ({ app }) => {
  const sql =
    "SELECT CONCAT('Wholesale customer ', seq) AS name, seq AS total FROM seq_1_to_20";
  await openDashboards(app, [
    buildDashboard('Sales', [
      buildWidget('Shares', 'pie', sql),
      buildWidget('Totals', 'table', sql),
    ]),
  ]);

  await expect(
    getWidget(app, 'Totals').getByLabel('total: 6'),
  ).toBeInViewport();
});
