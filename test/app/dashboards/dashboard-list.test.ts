import { screen } from '@testing-library/react-native';
import { buildDashboardsKey } from '../../../src/dashboards/dashboard-repository';
import { getUsageStore } from '../../../src/stores/usage-store';
import { PHONE, pressAndroidBack, setWindowSize } from '../../device-events';
import { buildDashboard } from '../../fakes/build-dashboard';
import { createFakeServices } from '../../fakes/fake-services';
import { pressButton } from '../../render-app';
import {
  fillField,
  renderDashboards,
  saveWidget,
  SCOPE,
} from './render-dashboards';

jest.useFakeTimers();

const DASHBOARDS = [buildDashboard('Sales'), buildDashboard('Stock')];

it('opens a new dashboard on a phone', async () => {
  await renderDashboards([], { size: PHONE });

  await pressButton('Create a dashboard');
  await fillField('Name', 'Sales');
  await pressButton('Create');

  expect(await screen.findByText('No widgets yet')).toBeOnTheScreen();
});

it('returns to a phone’s list on Android back', async () => {
  await renderDashboards(DASHBOARDS, { size: PHONE });
  await pressButton(/^Sales/);
  await screen.findByText('No widgets yet');

  await pressAndroidBack();

  expect(await screen.findByText('Stock')).toBeOnTheScreen();
});

it('reaches the list after a tablet’s window narrows', async () => {
  await renderDashboards(DASHBOARDS);
  await screen.findByText('No widgets yet');

  setWindowSize(PHONE);
  await pressButton('Back');

  expect(await screen.findByText('Stock')).toBeOnTheScreen();
});

it('selects another dashboard after the open one is deleted', async () => {
  await renderDashboards(DASHBOARDS);

  await pressButton('Dashboard options');
  await pressButton('Delete dashboard');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: /^Stock/, selected: true }),
  ).toBeOnTheScreen();
});

it('reports an unreadable record and offers no way to overwrite it', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setItem(buildDashboardsKey(SCOPE), '{');

  await renderDashboards([], { services });

  await screen.findByText('Can’t read saved data');
  expect(screen.queryByText('New dashboard')).not.toBeOnTheScreen();
});

it('counts an opened dashboard and a saved widget by event name only', async () => {
  const services = createFakeServices();
  const trackEvent = jest.fn();
  getUsageStore(services).setState({ trackEvent });
  await renderDashboards(DASHBOARDS, { services });

  await pressButton('Add widget');
  await fillField('Title', 'One');
  await fillField('SQL', 'SELECT 1');
  await saveWidget(services);

  expect(trackEvent.mock.calls.slice(-2)).toEqual([
    ['dashboard_opened'],
    ['widget_saved'],
  ]);
});
