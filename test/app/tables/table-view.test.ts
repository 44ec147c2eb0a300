import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildConnection } from '../../fakes/build-connection';
import { pressButton, selectOption } from '../../render-app';
import {
  buildOrders,
  createOrderServices,
  deferQuery,
  FULL_PAGE,
  listStatements,
  ORDER_ROWS_PATTERN,
  pullToRefresh,
  renderOrders,
  typeText,
} from './render-orders';

it('shows the first page while the count is running', async () => {
  const services = createOrderServices(FULL_PAGE);
  deferQuery(services.dbDriver, 'COUNT(*)');

  await renderOrders({ services });

  expect(await screen.findByLabelText('id: 1')).toBeVisible();
  expect(screen.getByText('Page 1')).toBeVisible();
});

it('shortens the last page once the count arrives', async () => {
  const services = createOrderServices(FULL_PAGE);
  services.dbDriver.onQuery('`id` DESC', buildOrders(range(120, 69, -1)));
  const answerCount = deferQuery(services.dbDriver, 'COUNT(*)');
  await renderOrders({ services });
  await pressButton('Last page');
  await screen.findByLabelText('id: 71');

  await answerCount({ rows: [['120']] });

  expect(await screen.findByText('Rows 101–120 of 120')).toBeVisible();
  expect(screen.getAllByLabelText(/^id: /)[0]).toHaveTextContent('101');
});

it('counts a very large table only on request', async () => {
  const services = createOrderServices(FULL_PAGE);
  const { dbDriver } = services;
  dbDriver.tables = dbDriver.tables.map(table => ({
    ...table,
    rowEstimate: 1e8,
  }));
  dbDriver.onQuery('COUNT(*)', { rows: [['100000000']] });
  await renderOrders({ services });
  await screen.findByLabelText('id: 1');
  expect(listStatements(dbDriver, /COUNT/)).toEqual([]);

  await pressButton('Count rows');

  expect(await screen.findByText('Page 1 of 2,000,000')).toBeVisible();
});

it('cancels an older request and never shows its result', async () => {
  const { dbDriver } = await renderOrders();
  const answerOlderRequest = deferQuery(dbDriver, 'ORDER BY `total`');
  dbDriver.onQuery('ORDER BY `status`', buildOrders([3]));
  await pressButton('Sort by total');
  await waitFor(() =>
    expect(listStatements(dbDriver, /BY `total`/)).toHaveLength(1),
  );

  await pressButton('Sort by status');
  await waitFor(() => expect(dbDriver.cancelCount).toBe(1));
  await answerOlderRequest(buildOrders([2]));

  expect(await screen.findByLabelText('id: 3')).toBeVisible();
});

it('offers to cancel a slow read', async () => {
  await renderOrders({
    services: createOrderServices(() => new Promise(() => {})),
  });

  await pressButton('Cancel query');

  expect(await screen.findByText('Query cancelled')).toBeVisible();
});

it('offers a way out of a sort that fails', async () => {
  const { dbDriver } = await renderOrders();
  dbDriver.onQuery('ORDER BY `total`', new Error('Sort failed'));
  await pressButton('Sort by total');

  await pressButton('Stop sorting by total');

  expect(await screen.findByLabelText('id: 1')).toBeVisible();
});

it('binds a filter’s value as a parameter', async () => {
  const { dbDriver } = await renderOrders();
  dbDriver.onQuery('`total` >=', buildOrders([2]));
  await pressButton('Filter');
  await selectOption('Column', 'total');
  await selectOption('Operator', '≥');
  await typeText('Value', ' 9.50 ');

  fireEvent(screen.getByLabelText('Value'), 'submitEditing');

  await screen.findByLabelText('id: 2');
  expect(listStatements(dbDriver, /`total` >=/)[0].parameters).toEqual([
    '9.50',
  ]);
});

it('names a search without matches, and clears it', async () => {
  const { dbDriver } = await renderOrders();
  dbDriver.onQuery('LIKE', { rows: [] });

  await typeText('Search rows', 'espresso');
  expect(await screen.findByText(/“espresso”/)).toBeVisible();

  await pressButton('Show all rows');
  expect(await screen.findByLabelText('id: 1')).toBeVisible();
});

it('reloads on pull-to-refresh', async () => {
  const { dbDriver } = await renderOrders();
  await screen.findByLabelText('id: 1');
  dbDriver.onQuery(ORDER_ROWS_PATTERN, buildOrders([2]));

  await pullToRefresh('grid-vertical-scroll');

  expect(await screen.findByLabelText('id: 2')).toBeVisible();
});

it('keeps the rows while offline', async () => {
  const { networkStatus } = await renderOrders();
  await screen.findByLabelText('id: 1');

  await act(async () => networkStatus.setOnline(false));

  expect(screen.getByLabelText('id: 1')).toBeVisible();
});

it('hides the edit controls on a read-only connection', async () => {
  await renderOrders({ connection: buildConnection({ isReadOnly: true }) });
  expect(
    await screen.findByText(/this connection allows no changes/),
  ).toBeVisible();
  expect(screen.queryByLabelText('Add row')).toBeNull();

  await pressButton('id: 1');

  await screen.findByText('No matching row');
  expect(screen.queryByLabelText('Edit')).toBeNull();
});

it('lists columns, indexes and foreign keys', async () => {
  await renderOrders();
  await screen.findByLabelText('id: 1');

  fireEvent.press(screen.getByRole('radio', { name: 'Structure' }));

  expect(screen.getByText("Not null · Default 'pending'")).toBeVisible();
  expect(screen.getByText('PRIMARY')).toBeVisible();
  expect(screen.getByText('customer_id → customers (id)')).toBeVisible();
});

it('says that a CSV file omits the other pages before sharing it', async () => {
  const services = createOrderServices(FULL_PAGE);
  services.dbDriver.onQuery('COUNT(*)', { rows: [['120']] });
  await renderOrders({ services });
  await screen.findByText('Page 1 of 3');
  await pressButton('Share page as CSV');
  expect(screen.getByText('Share only this page?')).toBeOnTheScreen();

  await pressButton('Share 50 rows');

  await screen.findByRole('button', { name: 'Share page as CSV', busy: false });
  expect(services.files.shareTextFile).toHaveBeenCalledTimes(1);
});
