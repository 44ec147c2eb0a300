import { waitFor } from '@testing-library/react-native';
import { createSignedInServices } from '../../test/api-services';
import { getSettingsStore } from './settings-store';
import { getUsageStore } from './usage-store';

let api;
let services;

const getState = () => getUsageStore(services).getState();
const setUsageShared = isUsageShared =>
  getSettingsStore(services).getState().updateSettings({ isUsageShared });

beforeEach(async () => {
  ({ api, services } = await createSignedInServices());
});

it('sends only event names, without the token', async () => {
  await setUsageShared(true);
  getState().trackEvent('table_opened');
  getState().trackEvent('row_saved');

  await getState().flushEvents();

  expect(api.requests).toEqual([
    {
      route: 'POST /events',
      token: null,
      body: { names: ['table_opened', 'row_saved'] },
    },
  ]);
});

it('never sends an event from before the user opted in', async () => {
  getState().trackEvent('table_opened');
  await setUsageShared(true);

  await getState().flushEvents();

  expect(api.requests).toEqual([]);
});

it('drops queued events when the user opts out', async () => {
  await setUsageShared(true);
  getState().trackEvent('table_opened');
  await setUsageShared(false);

  await getState().flushEvents();

  expect(api.requests).toEqual([]);
});

it('sends a batch 30 seconds after its first event', async () => {
  await setUsageShared(true);
  jest.useFakeTimers();

  getState().trackEvent('table_opened');
  jest.advanceTimersByTime(30_000);
  jest.useRealTimers();

  await waitFor(() => expect(api.requests).toHaveLength(1));
});

it("sends a batch when it reaches the server's limit", async () => {
  await setUsageShared(true);
  const names = Array(100).fill('query_run');

  names.forEach(name => getState().trackEvent(name));

  await waitFor(() => expect(api.requests[0].body).toEqual({ names }));
});
