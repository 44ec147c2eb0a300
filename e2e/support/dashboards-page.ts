import { randomUUID } from 'node:crypto';
import { buildDatabaseKey } from '../../src/storage/local-records';
import { buildDashboard, buildWidget } from '../../test/fakes/build-dashboard';

/** Opens the Dashboards tab with `dashboards` already stored. `fields` override the sample connection. */
export async function openDashboards(app, dashboards, fields = {}) {
  const id = randomUUID();
  const { database } = { ...app.stack.sampleConnection, ...fields };
  await app.launch([{ id, ...fields }]);
  await app.page.evaluate(
    ([key, text]) => localStorage.setItem(`storage:${key}`, text),
    [
      buildDatabaseKey({ connectionId: id, database }, 'dashboards'),
      JSON.stringify({ version: 1, data: dashboards }),
    ],
  );
  await app.openConnection();
  await app.openTab('Dashboards');
}

/** Works from a tablet's sidebar, a phone's list and a phone's open dashboard. */
export async function selectDashboard(app, name) {
  if (await app.getButton('Back').isVisible()) {
    await app.getButton('Back').click();
  }
  await app.page
    .getByRole('button', { name: new RegExp(`^${name} ?\\d`) })
    .click();
  await app.page.getByRole('heading', { name, exact: true }).waitFor();
}

export function getWidget(app, title) {
  return app.page.getByRole('region', { name: title, exact: true });
}

export function getField(app, label) {
  return app.page.getByRole('textbox', { name: label, exact: true });
}

export async function selectWidgetAction(app, title, action) {
  await app.getButton(`Options for ${title}`).click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: action })
    .click();
}

/** Holds a widget's title until the drag starts, then moves to `point` without releasing. */
export async function dragWidget(app, title, point) {
  await getWidget(app, title).getByRole('heading').hover();
  await app.page.mouse.down();
  await app.page.getByTestId('drag-outline').waitFor();
  await app.page.mouse.move(point.x, point.y, { steps: 8 });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends touch events through the DevTools protocol, because Playwright's touchscreen can only tap. */
export async function swipeFrom(app, start, distance) {
  const session = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= 10; step++) {
    await sendTouch('touchMove', [
      {
        x: start.x + (distance.x * step) / 10,
        y: start.y + (distance.y * step) / 10,
      },
    ]);
  }
  await sendTouch('touchEnd', []);
}

/** Opens a dashboard with one widget, titled "Widget". */
export function openWidget(app, chartType, sql, fields) {
  return openDashboards(
    app,
    [buildDashboard('Sales', [buildWidget('Widget', chartType, sql)])],
    fields,
  );
}

export function getWidgetTitles(app) {
  return app.page.getByRole('region').getByRole('heading');
}
