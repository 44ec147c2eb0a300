import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DatabaseError } from '../../../src/database/database-error';
import { buildDashboard, buildWidget } from '../../fakes/build-dashboard';
import { createFakeServices } from '../../fakes/fake-services';
import { pressButton } from '../../render-app';
import {
  buildCount,
  createPendingResponse,
  renderDashboards,
} from './render-dashboards';

jest.useFakeTimers();

const ORDERS = buildWidget('Orders', 'number', 'SELECT COUNT(*) FROM orders');
const CUSTOMERS = buildWidget(
  'Customers',
  'number',
  'SELECT COUNT(*) FROM customers',
);

function renderWidgets(widgets, responses, services) {
  return renderDashboards([buildDashboard('Sales', widgets)], {
    responses,
    services,
  });
}

/** Shows the value 41, then answers the next run with `nextResponse`. */
async function renderLoadedWidget(nextResponse) {
  const services = await renderWidgets([ORDERS], { orders: buildCount('41') });
  await screen.findByText('41');
  services.dbDriver.onQuery('orders', nextResponse);
  return services;
}

function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

it('runs a widget once on open, with a row limit', async () => {
  const { dbDriver } = await renderLoadedWidget();

  expect(dbDriver.queries.map(query => query.sql)).toEqual([
    `${ORDERS.sql} LIMIT 500`,
  ]);
});

it('shows one widget while another is still running', async () => {
  await renderWidgets([ORDERS, CUSTOMERS], {
    orders: createPendingResponse,
    customers: buildCount('480'),
  });

  expect(await screen.findByText('480')).toBeOnTheScreen();
});

it('retries a widget that failed', async () => {
  const error = new DatabaseError('serverError', 'Query failed', {
    serverMessage: 'Table is locked',
  });
  const { dbDriver } = await renderWidgets([ORDERS], { orders: error });
  await screen.findByText('Table is locked');

  dbDriver.onQuery('orders', buildCount('42'));
  await pressButton('Retry');

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

it.each([
  'DELETE FROM orders',
  'DROP TABLE orders',
  'SELECT 1; DELETE FROM orders',
])('never sends the stored statement %s', async sql => {
  const { dbDriver } = await renderWidgets([{ ...ORDERS, sql }]);

  await screen.findByRole('button', { name: 'Edit widget' });
  expect(dbDriver.queries).toEqual([]);
});

it('runs again on pull-to-refresh', async () => {
  await renderLoadedWidget(buildCount('42'));

  await act(
    screen.getByTestId('widget-grid').props.refreshControl.props.onRefresh,
  );

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

it('keeps the earlier value during a refresh and after cancelling it', async () => {
  await renderLoadedWidget(createPendingResponse);

  await pressButton('Refresh');
  await screen.findByText('Cancel query');
  expect(screen.getByText('41')).toBeOnTheScreen();

  await pressButton('Cancel query');
  await waitFor(() =>
    expect(screen.queryByText('Cancel query')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('41')).toBeOnTheScreen();
});

it('replaces the earlier value if a refresh fails', async () => {
  await renderLoadedWidget(
    new DatabaseError('queryTimeout', 'Read exceeded its limit'),
  );

  await pressButton('Refresh');

  await screen.findByText('Query timed out');
  expect(screen.queryByText('41')).not.toBeOnTheScreen();
});

it('offers to cancel a query that times out', async () => {
  const { dbDriver } = await renderWidgets([ORDERS], {
    orders: createPendingResponse,
  });
  await screen.findByText('Cancel query');

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await screen.findByText('Query timed out');
  await pressButton('Cancel query');

  await screen.findByText('Query cancelled');
  expect(dbDriver.cancelCount).toBe(1);
});

it('cancels its read on leaving the tab', async () => {
  const { dbDriver } = await renderWidgets([ORDERS], {
    orders: createPendingResponse,
  });
  await waitFor(() => expect(dbDriver.queries).toHaveLength(1));

  selectTab('Ask');

  await waitFor(() => expect(dbDriver.cancelCount).toBe(1));
});

it('cancels its read on opening another dashboard', async () => {
  const { dbDriver } = await renderDashboards(
    [buildDashboard('Sales', [ORDERS]), buildDashboard('Stock')],
    {
      responses: { orders: createPendingResponse },
    },
  );
  await waitFor(() => expect(dbDriver.queries).toHaveLength(1));

  await pressButton(/^Stock/);

  await waitFor(() => expect(dbDriver.cancelCount).toBe(1));
});

it('runs again on returning to the tab', async () => {
  await renderLoadedWidget(buildCount('42'));

  selectTab('Ask');
  selectTab('Dashboards');

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

it('runs again after a reconnect', async () => {
  const { networkStatus } = await renderLoadedWidget(buildCount('42'));

  await act(async () => networkStatus.setOnline(false));
  await act(async () => networkStatus.setOnline(true));

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

it('keeps its value when the network drops', async () => {
  const { networkStatus } = await renderLoadedWidget();

  await act(async () => networkStatus.setOnline(false));

  await screen.findByText('No network');
  expect(screen.getByText('41')).toBeOnTheScreen();
});

it('shows "No network" instead of data when opened offline', async () => {
  const services = createFakeServices();
  services.networkStatus.setOnline(false);

  await renderWidgets([ORDERS], {}, services);

  expect(await screen.findByLabelText('Orders')).toHaveTextContent(
    /No network/,
  );
});

it('moves a widget from its menu without running it again', async () => {
  const { dbDriver } = await renderWidgets([ORDERS, CUSTOMERS], {
    COUNT: buildCount('41'),
  });

  await pressButton('Options for Orders');
  await pressButton('Move later');

  await waitFor(() =>
    expect(screen.getAllByLabelText(/^Options for/)[0]).toHaveAccessibleName(
      'Options for Customers',
    ),
  );
  expect(dbDriver.queries).toHaveLength(2);
});

it('reports a move that could not be saved, and keeps the order', async () => {
  const { keyValueStorage } = await renderWidgets([ORDERS, CUSTOMERS]);
  await pressButton('Options for Customers');

  jest
    .spyOn(keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk is full'));
  await pressButton('Move earlier');

  await screen.findByText('Couldn’t save. Nothing was changed.');
  expect(screen.getAllByLabelText(/^Options for/)[0]).toHaveAccessibleName(
    'Options for Orders',
  );
});
