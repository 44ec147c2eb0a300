import { createFakeServices } from '../../test/fakes/fake-services';
import settingsRecord from '../../test/fixtures/records/settings-v1.json';
import { getSettingsStore } from './settings-store';
import { getToastStore } from './toast-store';

let services;

const getState = () => getSettingsStore(services).getState();

async function loadSettings(storedText?) {
  services = createFakeServices();
  if (storedText) {
    await services.keyValueStorage.setItem('settings', storedText);
  }
  await getState().loadSettings();
}

it('starts with the system theme, no lock and nothing shared', async () => {
  await loadSettings();

  expect(getState().settings).toEqual({
    theme: 'system',
    isAppLockEnabled: false,
    isAiAllowed: false,
    isUsageShared: false,
  });
});

it('opens the version 1 record', async () => {
  await loadSettings(JSON.stringify(settingsRecord));

  expect(getState().settings).toEqual(settingsRecord.data);
});

it('undoes and reports a change that cannot be stored', async () => {
  await loadSettings();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk is full'));

  await getState().updateSettings({ theme: 'dark' });

  expect(getState().settings.theme).toBe('system');
  expect(getToastStore(services).getState().toast.message).toBe(
    'Couldn’t save this setting',
  );
});

describe.each([
  ['corrupt', '{'],
  ['newer', '{"version":2,"data":{}}'],
])('with a %s record', (_name, storedText) => {
  beforeEach(() => loadSettings(storedText));

  it('turns the lock on and sharing off', () => {
    expect(getState().settings).toMatchObject({
      isAppLockEnabled: true,
      isAiAllowed: false,
      isUsageShared: false,
    });
  });

  it('applies a change without overwriting the record', async () => {
    await getState().updateSettings({ theme: 'dark' });

    expect(getState().settings.theme).toBe('dark');
    expect(services.keyValueStorage.items.get('settings')).toBe(storedText);
  });
});
