import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { PHONE, pressAndroidBack, TABLET } from '../../device-events';
import { createFakeServices } from '../../fakes/fake-services';
import { buildTable } from '../../fakes/sample-schema';
import { pressButton, renderWorkspace } from '../../render-app';
import {
  createOrderServices,
  pullToRefresh,
  renderOrders,
  typeText,
} from './render-orders';

it('finds a table, with its estimated row count', async () => {
  await renderWorkspace('Tables', { size: PHONE });

  await typeText('Search tables', 'REQUEST log');

  expect(await screen.findByText('~1.2M rows · 2 columns')).toBeVisible();
  expect(screen.queryByText('orders')).toBeNull();
});

it('mounts only a screenful of 5,000 tables', async () => {
  const services = createFakeServices();
  services.dbDriver.tables = range(5000).map(index =>
    buildTable(`entity_${index}`),
  );

  await renderWorkspace('Tables', { services, size: PHONE });

  expect((await screen.findAllByText(/^entity_/)).length).toBeLessThan(50);
});

it('shows a new table after pull-to-refresh', async () => {
  const { dbDriver } = await renderWorkspace('Tables', { size: PHONE });
  await screen.findByText('orders');
  dbDriver.tables = [buildTable('coupons')];

  await pullToRefresh('table-list');

  expect(await screen.findByText('coupons')).toBeVisible();
});

it('stays readable while offline', async () => {
  const { networkStatus } = await renderWorkspace('Tables', { size: PHONE });
  await screen.findByText('orders');

  await act(async () => networkStatus.setOnline(false));

  expect(screen.getByText('orders')).toBeVisible();
});

it('returns from a table on Android back', async () => {
  await renderOrders();
  await screen.findByLabelText('id: 1');

  await pressAndroidBack();

  expect(screen.getByLabelText('Search tables')).toBeVisible();
});

it('does not reopen a table after switching database', async () => {
  const services = createOrderServices();
  services.dbDriver.databases = ['shop', 'staging'];
  await renderWorkspace('Tables', { services, size: TABLET });
  await pressButton('~18K');
  await screen.findByLabelText('id: 1');

  await pressButton(/switch database/);
  await pressButton('staging');

  await screen.findByText(/^staging · /);
  expect(
    screen.queryByLabelText('Search rows', { includeHiddenElements: true }),
  ).toBeNull();
});
