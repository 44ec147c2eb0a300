import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  createApiServices,
  createSignedInServices,
} from '../../../../test/api-services';
import {
  changeAppState,
  pressAndroidBack,
} from '../../../../test/device-events';
import { buildConnection } from '../../../../test/fakes/build-connection';
import { openAccount } from '../../../../test/open-account';
import { pressButton, renderApp } from '../../../../test/render-app';

const LOCKED_TITLE = 'Rowbeam is locked';
const settings = { isAppLockEnabled: true };

let services;
let authenticateUser;

const queryContent = () => screen.queryByRole('button', { name: /^Settings/ });
const findContent = () => screen.findByRole('button', { name: /^Settings/ });

async function launchLocked() {
  authenticateUser.mockResolvedValueOnce(false);
  await renderApp({ services });
  await screen.findByText(LOCKED_TITLE);
}

async function launchUnlocked() {
  await renderApp({ services });
  await findContent();
  authenticateUser.mockClear();
}

/** Returns a function that answers the open system prompt. */
async function launchWithOpenPrompt() {
  let resolvePrompt;
  authenticateUser.mockReturnValueOnce(
    new Promise(resolve => (resolvePrompt = resolve)),
  );
  await renderApp({ services });
  await screen.findByText(LOCKED_TITLE);
  return isOwner => act(async () => resolvePrompt(isOwner));
}

beforeEach(async () => {
  // A copy has new stores, so the app reads the settings from storage as it does at launch.
  services = { ...(await createApiServices({ settings })).services };
  ({ authenticateUser } = services.deviceAuthenticator);
});

describe('app lock', () => {
  // Activation clears the background disconnect timer, which would keep Jest running.
  afterEach(() => changeAppState('active'));

  it('hides the content at launch until the user authenticates', async () => {
    await launchLocked();
    expect(queryContent()).toBeNull();

    await pressButton('Unlock');

    expect(await findContent()).toBeVisible();
  });

  it('locks on return from the background', async () => {
    await launchUnlocked();
    authenticateUser.mockResolvedValue(false);

    await changeAppState('background');
    await changeAppState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
    expect(queryContent()).toBeNull();
  });

  it('covers the content in the app switcher without prompting afterwards', async () => {
    await launchUnlocked();

    await changeAppState('inactive');
    expect(queryContent()).toBeNull();
    await changeAppState('active');

    expect(queryContent()).toBeVisible();
    expect(authenticateUser).not.toHaveBeenCalled();
  });

  it('does not repeat a cancelled prompt', async () => {
    const answerPrompt = await launchWithOpenPrompt();

    await changeAppState('inactive');
    await answerPrompt(false);
    await changeAppState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('stays locked on iOS if the user leaves before a successful prompt closes', async () => {
    const answerPrompt = await launchWithOpenPrompt();

    await changeAppState('background');
    await answerPrompt(true);

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });

  it("unlocks after Android's passcode activity sent the app to the background", async () => {
    const answerPrompt = await launchWithOpenPrompt();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await changeAppState('background');
    platform.restore();

    await answerPrompt(true);
    await changeAppState('active');

    expect(await findContent()).toBeVisible();
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it("keeps an SSH server's one-time-code prompt while locked", async () => {
    services.tunnel.challenge = {
      instructions: '',
      prompts: [{ text: 'Verification code: ', isSecret: true }],
    };
    const ssh = {
      hostKey: {
        ...services.tunnel.hostKey,
        trustedAt: '2027-01-03T09:00:00Z',
      },
    };
    await renderApp({ services, connections: [buildConnection({ ssh })] });
    await pressButton(/^Open Harbor Coffee/);
    fireEvent.changeText(
      await screen.findByLabelText(/^Verification code/),
      '48',
    );

    await changeAppState('background');
    await changeAppState('active');

    expect(await screen.findByDisplayValue('48')).toBeVisible();
  });

  it('keeps typed text while locked', async () => {
    await openAccount(services);
    await pressButton('Sign in');
    fireEvent.changeText(await screen.findByLabelText('Email'), 'maya@');

    await changeAppState('background');
    await changeAppState('active');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maya@');
  });

  it('keeps a covered sheet open when Android back leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await openAccount((await createSignedInServices({ settings })).services);
    await screen.findByText('$2.99');
    await pressButton('Delete account');
    await changeAppState('background');
    expect(screen.queryByText('Delete your account?')).toBeNull();

    await pressAndroidBack();
    await changeAppState('active');

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(await screen.findByText('Delete your account?')).toBeVisible();
  });

  it('locks if the settings are unreadable', async () => {
    await services.keyValueStorage.setItem('settings', '{');

    await launchLocked();

    expect(queryContent()).toBeNull();
  });

  it('opens with a notice after the device passcode was removed', async () => {
    services.deviceAuthenticator.isAvailable.mockResolvedValue(false);

    await renderApp({ services });

    expect(await screen.findByText(/^App lock is paused/)).toBeVisible();
    expect(await findContent()).toBeVisible();
  });

  it('stays locked if the passcode check fails', async () => {
    services.deviceAuthenticator.isAvailable.mockRejectedValue(
      new Error('Keystore is unavailable'),
    );

    await renderApp({ services });

    expect(
      await screen.findByRole('button', { name: 'Unlock', disabled: false }),
    ).toBeVisible();
  });

  it('covers nothing while the lock is off', async () => {
    await services.keyValueStorage.removeItems(['settings']);
    await launchUnlocked();

    await changeAppState('background');

    expect(queryContent()).toBeVisible();
  });
});
