import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PHONE, pressAndroidBack } from '../../../test/device-events';
import { buildConnection } from '../../../test/fakes/build-connection';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { SAMPLE_DATABASE } from '../../../test/fakes/sample-schema';
import { pressButton, renderWorkspace } from '../../../test/render-app';
import { buildLayoutKey, loadLayout, saveLayout } from '../../erd/saved-layout';
import { getUsageStore } from '../../stores/usage-store';

const connection = buildConnection();
const SCOPE = { connectionId: connection.id, database: SAMPLE_DATABASE };
const SCHEMA_QUERY = /information_schema/i;

let services;

beforeEach(() => {
  services = createFakeServices();
});

function renderScreen() {
  return renderWorkspace('ERD', { services, connection, size: PHONE });
}

function findOrdersBox() {
  return screen.findByRole('button', { name: /^orders,/ });
}

async function renderDiagram() {
  await renderScreen();
  await fireEventAsync(await screen.findByTestId('erd-viewport'), 'layout', {
    nativeEvent: { layout: { width: 393, height: 640 } },
  });
  await findOrdersBox();
}

async function performBoxAction(actionName) {
  await fireEventAsync(await findOrdersBox(), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function loadOrdersPosition() {
  const { positions } = await loadLayout(services.keyValueStorage, SCOPE);
  return positions.get('orders');
}

it('tells a screen reader what a table references', async () => {
  await renderDiagram();

  expect(await findOrdersBox()).toHaveAccessibleName(
    'orders, 6 columns, references customers',
  );
});

it('opens a table through a screen reader action', async () => {
  await renderDiagram();

  await performBoxAction('activate');

  expect(
    await screen.findByRole('heading', { name: 'orders' }),
  ).toBeOnTheScreen();
});

it('moves a box through a screen reader action', async () => {
  await renderDiagram();
  const { x, y } = await loadOrdersPosition();

  await performBoxAction('right');

  expect(await loadOrdersPosition()).toEqual({ x: x + 40, y });
});

it('reports a layout that cannot be saved', async () => {
  await renderDiagram();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk is full'));

  await performBoxAction('right');

  expect(await screen.findByText('Couldn’t save the layout')).toBeOnTheScreen();
});

it.each([
  ['{', 'Can’t open your saved layout'],
  ['{"version":2,"data":{}}', 'Update Rowbeam to open your saved layout'],
])('reports the record %s and leaves it intact', async (text, title) => {
  await services.keyValueStorage.setItem(buildLayoutKey(SCOPE), text);
  await renderDiagram();

  await performBoxAction('right');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(await services.keyValueStorage.getItem(buildLayoutKey(SCOPE))).toBe(
    text,
  );
});

it('continues from the saved layout once Retry can read it', async () => {
  await services.keyValueStorage.setItem(buildLayoutKey(SCOPE), '{');
  await renderDiagram();
  await saveLayout(services.keyValueStorage, SCOPE, {
    positions: new Map([['orders', { x: 7, y: 9 }]]),
    hasMovedBoxes: true,
  });

  await pressButton('Retry');

  await waitFor(async () => {
    const { positions } = await loadLayout(services.keyValueStorage, SCOPE);
    expect(positions.size).toBe(9);
  });
  expect(await loadOrdersPosition()).toEqual({ x: 7, y: 9 });
});

it('shows a skeleton while the schema loads', async () => {
  services.dbDriver.onQuery(SCHEMA_QUERY, () => new Promise(() => {}));

  await renderScreen();

  expect(await screen.findByText('Reading the tables…')).toBeOnTheScreen();
});

it('offers Retry when the schema fails to load', async () => {
  services.dbDriver.onQuery(SCHEMA_QUERY, new Error('Query failed'));

  await renderScreen();

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('keeps the diagram when a refresh fails', async () => {
  await renderDiagram();
  services.dbDriver.onQuery(SCHEMA_QUERY, new Error('Query failed'));

  await pressButton('Refresh diagram');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(await findOrdersBox()).toBeOnTheScreen();
});

it('closes Find on Android back', async () => {
  await renderDiagram();
  await pressButton('Find a table');
  await screen.findByRole('searchbox');

  await pressAndroidBack();

  expect(screen.queryByRole('searchbox')).toBeNull();
});

it('counts one usage event when it opens', async () => {
  const trackEvent = jest.fn();
  getUsageStore(services).setState({ trackEvent });

  await renderDiagram();

  expect(
    trackEvent.mock.calls.filter(([name]) => name === 'erd_opened'),
  ).toHaveLength(1);
});
