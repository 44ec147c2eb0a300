import { act, screen } from '@testing-library/react-native';
import { PHONE, pressAndroidBack } from '../../../test/device-events';
import { buildConnection } from '../../../test/fakes/build-connection';
import {
  pressButton,
  renderApp,
  renderWorkspace,
} from '../../../test/render-app';

it('shows the database and server version in the sidebar of a tablet', async () => {
  await renderWorkspace('Ask');

  expect(await screen.findByText(/^shop · \w+ \d+\.\d+$/)).toBeVisible();
});

it('shows the status and four tabs on a phone', async () => {
  await renderWorkspace('Ask', { size: PHONE });

  expect(await screen.findByText('Connected')).toBeVisible();
  expect(screen.getAllByRole('tab')).toHaveLength(4);
});

it('returns to the connections on Disconnect', async () => {
  await renderWorkspace('Ask');

  await pressButton('Disconnect');

  expect(await screen.findByRole('button', { name: /^Open / })).toBeVisible();
});

it('asks for a database if the connection has no default', async () => {
  await renderApp({ connections: [buildConnection({ database: undefined })] });
  await pressButton(/^Open /);

  await pressButton('shop');

  expect(await screen.findByText(/^shop · /)).toBeVisible();
});

it('shows a banner while offline', async () => {
  const { networkStatus } = await renderWorkspace('Ask');

  await act(async () => networkStatus.setOnline(false));

  expect(
    screen.getByText('You can still read what’s saved on this device.'),
  ).toBeVisible();
});

it('closes a sheet, not the workspace, on Android back', async () => {
  await renderWorkspace('Ask');
  await pressButton(/switch database/);
  await screen.findByRole('button', { name: 'shop' });

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeVisible();
});
