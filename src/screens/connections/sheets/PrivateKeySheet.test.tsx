import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildConnection } from '../../../../test/fakes/build-connection';
import { createFakeServices } from '../../../../test/fakes/fake-services';
import { pressButton, renderApp } from '../../../../test/render-app';
import { readConnection } from '../../../connections/connection-repository';
import { PrivateKeyError } from '../../../ssh/private-key';

const connection = buildConnection({ ssh: { authType: 'key' } });

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function chooseKeyFile() {
  services.files.pickTextFile.mockResolvedValue('key text');
  await renderApp({ services, connections: [connection] });
  await pressButton('Actions for Harbor Coffee');
  await pressButton('Edit');
  await pressButton('Add private key');
  await pressButton('Choose file');
}

function rejectNextImport(code) {
  services.importPrivateKey.mockRejectedValueOnce(
    new PrivateKeyError(code, 'Import failed'),
  );
}

async function submitPassphrase() {
  fireEvent.changeText(await screen.findByLabelText('Passphrase'), 'sesame');
  await pressButton('Unlock key');
}

it.each([
  ['publicKey', /without \.pub/],
  ['truncated', /from the BEGIN line/],
  ['unsupportedFormat', /Export it as an OpenSSH key/],
  ['notAKey', /such as id_ed25519/],
])('gives the remedy for %s', async (code, remedy) => {
  rejectNextImport(code);

  await chooseKeyFile();

  expect(await screen.findByText(remedy)).toBeVisible();
});

it('names the size limit', async () => {
  services.files.pickTextFile.mockRejectedValueOnce(
    new RangeError('Too large'),
  );

  await chooseKeyFile();

  expect(await screen.findByText(/larger than 256 KB/)).toBeVisible();
});

it('reports a wrong passphrase', async () => {
  rejectNextImport('passphraseRequired');
  rejectNextImport('wrongPassphrase');
  await chooseKeyFile();

  await submitPassphrase();

  expect(await screen.findByText(/doesn’t unlock the key/)).toBeVisible();
});

it('shows the progress of the decryption until it ends', async () => {
  rejectNextImport('passphraseRequired');
  let rejectImport;
  services.importPrivateKey.mockReturnValueOnce(
    new Promise((_, reject) => (rejectImport = reject)),
  );
  await chooseKeyFile();
  await submitPassphrase();
  const progressBar = await screen.findByRole('progressbar', {
    name: 'Unlocking key…',
  });

  const [, , onProgress] = services.importPrivateKey.mock.lastCall;
  act(() => onProgress(0.25));

  expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  rejectImport(new Error('Import failed'));
  await screen.findByText('Unlock key');
});

it('stores the passphrase of a key that stays encrypted', async () => {
  const key = { privateKey: 'encrypted key', passphrase: 'sesame' };
  rejectNextImport('passphraseRequired');
  services.importPrivateKey.mockResolvedValue({
    ...key,
    publicKey: 'ssh-rsa AAAA',
    fingerprint: 'SHA256:key',
  });
  await chooseKeyFile();

  await submitPassphrase();
  await screen.findByText('RSA key');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Connections' });
  expect((await readConnection(services, connection.id)).ssh).toMatchObject(
    key,
  );
});
