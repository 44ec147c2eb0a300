import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { changeAppState, pressAndroidBack } from '../../../test/device-events';
import { buildConnection } from '../../../test/fakes/build-connection';
import { FakeBlockStore } from '../../../test/fakes/fake-block-store';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { FAKE_HOST_KEY } from '../../../test/fakes/fake-tunnel';
import { pressButton, renderApp } from '../../../test/render-app';
import { synchronizeBackup } from '../../connections/connection-backup';
import {
  readConnection,
  saveConnection,
} from '../../connections/connection-repository';
import { DatabaseError } from '../../database/database-error';
import { getWorkspaceStore } from '../../stores/workspace-store';

const connection = buildConnection();
const CARD_NAME = /^Open Harbor Coffee/;

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function renderList(connections = [connection]) {
  await renderApp({ services, connections });
  return screen.findByRole('button', { name: CARD_NAME });
}

function listCardNames() {
  return screen
    .queryAllByLabelText(/^Open /)
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

describe('reading the keystore', () => {
  it('shows an error instead of the empty state, and recovers on Retry', async () => {
    await saveConnection(services, connection);
    services.secureStorage.isAvailable = false;
    await renderApp({ services });
    await screen.findByText('Can’t read your connections');
    expect(screen.queryByText('Add your first database')).toBeNull();

    services.secureStorage.isAvailable = true;
    await pressButton('Retry');

    expect(await screen.findByText('Harbor Coffee')).toBeVisible();
  });

  it('lists the other connections beside an unreadable one', async () => {
    services.secureStorage.items.synced.set('connection.damaged', '{');

    await renderList();

    expect(screen.getByText('One connection can’t be read')).toBeVisible();
  });

  it('deletes an unreadable connection after a confirmation', async () => {
    services.secureStorage.items.synced.set('connection.damaged', '{');
    await renderApp({ services });

    await pressButton('Delete');
    await pressButton('Delete connection');

    await screen.findByText('Connection deleted');
    expect(services.secureStorage.items.synced.has('connection.damaged')).toBe(
      false,
    );
  });

  it.each([
    ['on resume', () => changeAppState('active')],
    ['on Refresh', () => pressButton('Refresh connections')],
    [
      'on a pull',
      () =>
        act(async () =>
          screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
        ),
    ],
  ])('shows a connection from another device %s', async (_, reload) => {
    await renderList();
    await saveConnection(
      services,
      buildConnection({ id: 'two', name: 'Blog' }),
    );

    await reload();

    expect(await screen.findByText('Blog')).toBeVisible();
  });
});

describe('with Block Store', () => {
  beforeEach(() => {
    services.blockStore = new FakeBlockStore();
  });

  it('lists the connections of the previous device', async () => {
    const previousDevice = createFakeServices();
    await saveConnection(previousDevice, connection);
    await synchronizeBackup(previousDevice.secureStorage, services.blockStore);

    expect(await renderList([])).toBeVisible();
  });

  it('labels a connection that does not fit', async () => {
    await renderList([
      buildConnection({ tlsTrust: { ca: 'c'.repeat(20_000) } }),
    ]);

    expect(await screen.findByText('On this device only')).toBeVisible();
  });

  it('deletes the backup with the connection', async () => {
    fireEvent(await renderList(), 'longPress');
    await waitFor(() => expect(services.blockStore.entries.size).toBe(1));

    await pressButton('Delete');
    await pressButton('Delete connection');

    await screen.findByText('Add your first database');
    await waitFor(() => expect(services.blockStore.entries.size).toBe(0));
  });
});

it('searches hosts as well as names', async () => {
  await renderList([
    connection,
    buildConnection({ id: 'two', name: 'Blog', host: 'wordpress.example' }),
  ]);

  fireEvent.changeText(
    screen.getByLabelText('Search connections'),
    ' WordPress',
  );

  expect(listCardNames()).toEqual(['Open Blog']);
});

it('lists the connection used last first', async () => {
  fireEvent.press(
    await renderList([
      connection,
      buildConnection({ id: 'two', name: 'Blog' }),
    ]),
  );

  await pressButton('Disconnect');

  await screen.findByText('Just now');
  expect(listCardNames()).toEqual(['Open Harbor Coffee', 'Open Blog']);
});

describe('connecting', () => {
  it('uses a password that synced after the list was read', async () => {
    const card = await renderList();
    await saveConnection(services, { ...connection, password: 'newer' });

    fireEvent.press(card);

    await screen.findByText('Connected');
    expect(services.dbDriver.connectOptions[0].password).toBe('newer');
  });

  it('stores a trusted host key beside a password that synced during the prompt', async () => {
    const tunnelled = buildConnection({ ssh: {} });
    fireEvent.press(await renderList([tunnelled]));
    await screen.findByText('Trust this SSH server?');
    await saveConnection(services, { ...tunnelled, password: 'newer' });

    await pressButton('Trust and connect');

    await screen.findByText('Connected');
    expect(await readConnection(services, connection.id)).toMatchObject({
      password: 'newer',
      ssh: { hostKey: FAKE_HOST_KEY },
    });
  });

  it('declines a host key on Android back', async () => {
    fireEvent.press(await renderList([buildConnection({ ssh: {} })]));
    await screen.findByText('Trust this SSH server?');

    await pressAndroidBack();

    await screen.findByText('Never used');
    expect(
      (await readConnection(services, connection.id)).ssh.hostKey,
    ).toBeUndefined();
  });

  it('sends a password as typed and a code without its spaces', async () => {
    services.tunnel.challenge = {
      instructions: '',
      prompts: [
        { text: 'Password: ', isSecret: true },
        { text: 'Code: ', isSecret: false },
      ],
    };
    const hostKey = { ...FAKE_HOST_KEY, trustedAt: connection.createdAt };
    fireEvent.press(await renderList([buildConnection({ ssh: { hostKey } })]));

    fireEvent.changeText(await screen.findByLabelText('Password'), '12 34');
    fireEvent.changeText(screen.getByLabelText('Code'), '123 456');
    await pressButton('Continue');

    await screen.findByText('Connected');
    expect(services.tunnel.receivedAnswers).toEqual([['12 34', '123456']]);
  });

  it.each(['Cancel connecting', 'Add'])('stops on %s', async label => {
    services.dbDriver.connect = jest.fn(() => new Promise(() => {}));
    fireEvent.press(await renderList());
    await waitFor(() => expect(services.dbDriver.connect).toHaveBeenCalled());

    await pressButton(label);

    await waitFor(() =>
      expect(getWorkspaceStore(services).getState().status).toBe('idle'),
    );
  });

  it('opens the dashboards with "No network" while offline', async () => {
    services.networkStatus.setOnline(false);

    fireEvent.press(await renderList());

    await screen.findByText('Build your first dashboard');
    expect(screen.getByText('No network')).toBeVisible();
  });
});

describe('a failed connect', () => {
  async function failToConnect(code) {
    services.dbDriver.connectError = new DatabaseError(code, 'Connect failed', {
      serverMessage: 'Text from the server',
    });
    fireEvent.press(await renderList());
    await screen.findByRole('button', { name: 'Retry' });
    services.dbDriver.connectError = null;
  }

  it('shows its cause and the text of the database', async () => {
    await failToConnect('accessDenied');

    expect(screen.getByText('Database login failed')).toBeVisible();
    expect(screen.getByText('Text from the server')).toBeVisible();
  });

  it.each([
    ['Retry', 'Connected'],
    ['Edit connection', 'Connect through SSH'],
    ['Open saved dashboards', 'Build your first dashboard'],
  ])('leads on through %s', async (label, expectedText) => {
    await failToConnect('unreachable');

    await pressButton(label);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('offers to turn TLS on when the database requires it', async () => {
    await failToConnect('tlsRequired');

    await pressButton('Turn on TLS');

    await screen.findByText('Connected');
    expect((await readConnection(services, connection.id)).useTls).toBe(true);
  });

  it('does not offer to turn TLS off for a direct connection', async () => {
    await failToConnect('tlsUnsupported');

    expect(screen.queryByRole('button', { name: /TLS/ })).toBeNull();
  });
});
