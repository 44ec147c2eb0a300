import { buildConnection } from '../../test/fakes/build-connection';
import { FAKE_HOST_KEY } from '../../test/fakes/fake-tunnel';
import { toConnection, toFormValues, toUrlValues } from './connection-form';
import { findFormErrors } from './find-form-errors';
import { parseConnectionUrl } from './parse-connection-url';

const connection = buildConnection({
  useTls: true,
  tlsTrust: { pinnedFingerprint: 'ab12' },
  ssh: { hostKey: { ...FAKE_HOST_KEY, trustedAt: '2027-01-03T09:00:00.000Z' } },
});

function buildValues(changes = {}) {
  return { ...toFormValues(connection), ...changes };
}

describe('toConnection', () => {
  it('returns an unedited connection as it was', () => {
    expect(toConnection(buildValues())).toEqual(connection);
  });

  it('trims everything except passwords', () => {
    const values = buildValues({
      name: ' Shop ',
      host: ' [::1]\r\n',
      port: ' 3307 ',
      username: 'analyst ',
      password: ' secret ',
      database: ' ',
    });

    expect(toConnection(values)).toMatchObject({
      name: 'Shop',
      host: '::1',
      port: 3307,
      username: 'analyst',
      password: ' secret ',
      database: undefined,
    });
  });

  it.each([{ sshHost: 'other' }, { sshPort: '2222' }])(
    'resets the host key for %j',
    changes => {
      expect(toConnection(buildValues(changes)).ssh.hostKey).toBeUndefined();
    },
  );

  it.each([{ host: 'other' }, { port: '3307' }, { sshHost: 'other' }])(
    'resets the pin for %j',
    changes => {
      expect(toConnection(buildValues(changes)).tlsTrust).toEqual({});
    },
  );

  it('keeps the host key when only the case of the host changes', () => {
    const { ssh } = toConnection(
      buildValues({ sshHost: 'Bastion.Harbor.example ' }),
    );

    expect(ssh.hostKey).toEqual(connection.ssh.hostKey);
  });

  it('drops the SSH password once a key is used', () => {
    const values = buildValues({
      sshAuthType: 'key',
      sshKey: { privateKey: 'key' },
    });

    expect(toConnection(values).ssh).toMatchObject({
      privateKey: 'key',
      password: undefined,
    });
  });
});

describe('toUrlValues', () => {
  const fields = parseConnectionUrl('mysql://reader@other/blog');

  it('keeps the name and the TLS setting', () => {
    expect(toUrlValues(fields, buildValues())).toMatchObject({
      name: 'Harbor Coffee',
      useTls: true,
    });
  });

  it('clears the password of the previous host', () => {
    expect(toUrlValues(fields, buildValues()).password).toBe('');
  });
});

describe('findFormErrors', () => {
  it.each([
    { name: '🐬'.repeat(60) },
    { port: '1' },
    { port: '65535' },
    { host: '2001:db8::1' },
    { host: '[fe80::1%en0]' },
    { host: 'db_1\u200b' },
    { sshEnabled: false, sshHost: '', sshPort: 'x', sshPassword: '' },
  ])('accepts %j', changes => {
    expect(findFormErrors(buildValues(changes))).toEqual({});
  });

  it.each([
    ['name', '  ', 'Enter a name'],
    ['name', 'n'.repeat(61), 'at most 60'],
    ['host', '', 'Enter a host'],
    ['host', 'db:3306', 'goes in Port'],
    ['host', 'mysql://db', 'Paste a connection URL'],
    ['host', 'my db', 'only the letters'],
    ['port', '0', '1 to 65535'],
    ['port', '65536', '1 to 65535'],
    ['port', '1e3', '1 to 65535'],
    ['sshHost', 'deploy@bastion', 'goes in User'],
    ['sshPort', '', '1 to 65535'],
    ['sshUsername', ' ', 'Enter the SSH user'],
    ['sshPassword', '', 'Enter the SSH password'],
  ])('rejects %s=%j', (field, value, message) => {
    expect(findFormErrors(buildValues({ [field]: value }))).toEqual({
      [field]: expect.stringContaining(message),
    });
  });

  it('requires a key for key sign-in', () => {
    const errors = findFormErrors(buildValues({ sshAuthType: 'key' }));

    expect(Object.keys(errors)).toEqual(['sshKey']);
  });
});
