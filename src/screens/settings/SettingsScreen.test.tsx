import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createApiServices } from '../../../test/api-services';
import { changeAppState } from '../../../test/device-events';
import { pressButton, renderApp } from '../../../test/render-app';
import { readSettings } from '../../settings/settings-record';

let services;

const readStoredSettings = () => readSettings(services.keyValueStorage);

async function openSettings(settings?) {
  ({ services } = await createApiServices({ settings }));
  await renderApp({ services });
  await pressButton(/^Settings/);
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

it.each([
  ['Dark', 'dark'],
  ['System', 'unspecified'],
])(
  'applies the %s theme to the keyboard and system dialogs',
  async (name, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings({ theme: 'light' });

    await pressControl('radio', name);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);

it('withdraws the AI permission', async () => {
  await openSettings({ isAiAllowed: true });

  await pressControl('switch', 'Allow the AI assistant');

  expect(await readStoredSettings()).toMatchObject({ isAiAllowed: false });
});

it('turns the app lock on after the user authenticates', async () => {
  await openSettings();

  await pressControl('switch', 'App lock');

  expect(services.deviceAuthenticator.authenticateUser).toHaveBeenCalledTimes(
    1,
  );
  expect(await readStoredSettings()).toMatchObject({ isAppLockEnabled: true });
});

it.each([
  ['authenticateUser', 'App lock wasn’t turned on'],
  ['isAvailable', /^Set up a passcode/],
])(
  'leaves the app lock off if %s is false',
  async (method, expectedMessage) => {
    await openSettings();
    services.deviceAuthenticator[method].mockResolvedValue(false);

    await pressControl('switch', 'App lock');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  },
);

it('replaces unreadable settings on request', async () => {
  ({ services } = await createApiServices());
  await services.keyValueStorage.setItem('settings', '{');
  await renderApp({ services });
  await pressButton(/^Settings/);

  await pressControl('button', 'Replace');

  expect(screen.queryByText('Can’t read your saved settings')).toBeNull();
  expect(await readStoredSettings()).toMatchObject({ isAppLockEnabled: true });
});

it('shows the version', async () => {
  await openSettings();

  expect(await screen.findByText(services.appVersion)).toBeVisible();
});

it('names the recipient of questions on the privacy page', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(
    await screen.findByText('Rowbeam and OpenAI, if you allow'),
  ).toBeVisible();
});

it('sends app_opened when the app enters the background', async () => {
  const context = await createApiServices({
    settings: { isUsageShared: true },
  });
  await renderApp({ services: context.services });

  await changeAppState('background');
  await changeAppState('active');

  await waitFor(() =>
    expect(context.api.requests[0].body).toEqual({ names: ['app_opened'] }),
  );
});
