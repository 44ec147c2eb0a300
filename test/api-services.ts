import { FakeApiServer } from '../dev/api/fake-api-server';
import { saveSession } from '../src/account/session-records';
import { getAccountStore } from '../src/stores/account-store';
import { getSettingsStore } from '../src/stores/settings-store';
import { createFakeServices } from './fakes/fake-services';

export const TEST_EMAIL = 'maya@harbor.example';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map(api => api.stop())));

/** Starts a fake API server, which stops after the test, and returns it with signed-out services. */
export async function createApiServices({ settings, ...overrides } = {}) {
  const api = new FakeApiServer();
  await api.start();
  runningServers.push(api);
  const services = createFakeServices({ apiBaseUrl: api.url, ...overrides });
  if (settings) {
    await getSettingsStore(services).getState().updateSettings(settings);
  }
  return { api, services };
}

/** Like `createApiServices`, signed in as `TEST_EMAIL`. */
export async function createSignedInServices({
  creditBalance = 3,
  ...options
} = {}) {
  const { api, services } = await createApiServices(options);
  await saveSession(services, {
    token: api.createSession(TEST_EMAIL, creditBalance),
    account: { email: TEST_EMAIL, creditBalance },
  });
  await getAccountStore(services).getState().restoreSession();
  return { api, services };
}
