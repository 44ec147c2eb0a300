import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PHONE, pressAndroidBack } from '../../../test/device-events';
import { buildConnection } from '../../../test/fakes/build-connection';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { FAKE_HOST_KEY } from '../../../test/fakes/fake-tunnel';
import { pressButton, renderApp, selectOption } from '../../../test/render-app';
import {
  listConnections,
  saveConnection,
} from '../../connections/connection-repository';
import { DatabaseError } from '../../database/database-error';
import { TunnelError } from '../../ssh/tunnel-error';

const tunnelled = buildConnection({
  ssh: { hostKey: { ...FAKE_HOST_KEY, trustedAt: '2027-01-03T09:00:00.000Z' } },
});

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openNewEditor() {
  await renderApp({ services, size: PHONE });
  await pressButton('Add');
  typeText('Name', 'Shop');
  typeText('Host', 'db.example');
}

async function openSavedEditor(connection = buildConnection()) {
  await renderApp({ services, connections: [connection] });
  await pressButton('Actions for Harbor Coffee');
  await pressButton('Edit');
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveAndReadConnection() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Connections' });
  return (await listConnections(services)).records[0].connection;
}

describe('saving', () => {
  it('turns TLS on and uses port 3306 by default', async () => {
    await openNewEditor();

    expect(await saveAndReadConnection()).toMatchObject({
      host: 'db.example',
      port: 3306,
      useTls: true,
    });
  });

  it('stores the engine, Read-only and the colour', async () => {
    await openNewEditor();

    await selectOption('Engine', 'MariaDB');
    fireEvent.press(screen.getByRole('switch', { name: 'Read-only' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Red' }));

    expect(await saveAndReadConnection()).toMatchObject({
      engine: 'mariadb',
      isReadOnly: true,
      color: 'red',
    });
  });

  it('explains unavailable secure storage and keeps the input', async () => {
    await openNewEditor();
    services.secureStorage.isAvailable = false;

    await pressButton('Save');

    expect(
      await screen.findByText(/secure storage is unavailable/),
    ).toBeVisible();
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('db.example');
  });

  it('keeps a password that synced while the editor was open', async () => {
    await openSavedEditor();
    await saveConnection(services, buildConnection({ password: 'newer' }));

    typeText('Name', 'Shop');

    expect(await saveAndReadConnection()).toMatchObject({
      name: 'Shop',
      password: 'newer',
    });
  });

  it.each([
    ['Reset certificate', { pinnedFingerprint: 'ab12' }],
    ['Remove CA certificate', { ca: 'certificate', hasVerified: true }],
  ])('forgets the trust on %s', async (label, tlsTrust) => {
    await openSavedEditor(buildConnection({ useTls: true, tlsTrust }));

    await pressButton(label);

    expect((await saveAndReadConnection()).tlsTrust).toEqual({});
  });
});

describe('leaving', () => {
  function swipeBack() {
    const [nativeScreen] = screen.UNSAFE_getAllByProps({
      preventNativeDismiss: true,
    });
    act(() =>
      nativeScreen.props.onNativeDismissCancelled({
        nativeEvent: { dismissCount: 1 },
      }),
    );
  }

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Android back', pressAndroidBack],
    ['a back swipe', swipeBack],
  ])('asks about unsaved changes on %s', async (_, leave) => {
    await openNewEditor();

    await leave();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shop');
  });

  it('saves nothing on Discard', async () => {
    await openNewEditor();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await screen.findByText('Add your first database')).toBeVisible();
  });

  it('does not ask if nothing has changed', async () => {
    await openSavedEditor({ ...tunnelled, tlsTrust: { hasVerified: true } });

    await pressButton('Cancel');

    expect(
      await screen.findByRole('heading', { name: 'Connections' }),
    ).toBeVisible();
  });
});

describe('Test', () => {
  it('shows the steps that passed, the one that failed and that the database was not contacted', async () => {
    services.tunnel.forwardError = new TunnelError(
      'sshForwardingDisabled',
      'Refused',
    );
    await openSavedEditor(tunnelled);

    await pressButton('Test');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^SSH forwarding is turned off/,
    );
    expect(screen.getByText('Trusted on 3 Jan 2027')).toBeVisible();
    expect(screen.getByText('Signed in to SSH')).toBeVisible();
    expect(screen.getByText('Not contacted')).toBeVisible();
  });

  it('clears a field error as soon as it is corrected', async () => {
    await openNewEditor();
    typeText('Port', '0');
    await pressButton('Test');
    await screen.findByText(/Enter a port/);

    typeText('Port', '3306');

    await waitFor(() =>
      expect(screen.queryByText(/Enter a port/)).not.toBeOnTheScreen(),
    );
  });

  it('marks its result as outdated only after a setting changes', async () => {
    await openNewEditor();
    await pressButton('Test');
    await screen.findByText('Connected successfully');
    expect(screen.queryByText(/since this test/)).toBeNull();

    typeText('User', 'root');

    expect(await screen.findByText(/since this test/)).toBeVisible();
  });

  it('corrects the engine to the one that answered', async () => {
    await openNewEditor();

    await pressButton('Test');
    await screen.findByText('MariaDB');

    expect((await saveAndReadConnection()).engine).toBe('mariadb');
  });

  it('tests again with TLS when the offer is accepted', async () => {
    services.dbDriver.connectError = new DatabaseError(
      'tlsRequired',
      'Refused',
    );
    await openSavedEditor();
    await pressButton('Test');
    await screen.findByText('The database requires TLS');
    services.dbDriver.connectError = null;

    await pressButton('Turn on TLS');

    expect(await screen.findByText('Encrypted with TLS')).toBeVisible();
  });

  it.each(['Cancel test', 'Cancel'])('closes the tunnel on %s', async label => {
    services.tunnel.openLocalPort = tunnelId =>
      new Promise(
        (_, reject) =>
          (services.tunnel.tunnels.get(tunnelId).interrupt = reject),
      );
    await openSavedEditor(tunnelled);
    await pressButton('Test');
    await screen.findByText('Signed in to SSH');

    await pressButton(label);

    await waitFor(() => expect(services.tunnel.tunnels.size).toBe(0));
  });
});
