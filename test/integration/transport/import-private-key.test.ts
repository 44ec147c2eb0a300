import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { findExecutable } from '../../../dev/system';
import { importPrivateKey } from '../../../src/ssh/import-private-key';
import { generateSshKey } from '../support/ssh-keys';

const PASSPHRASE = ' pässphrase with spaces ';

function generateKey(type, passphrase, ...extraArguments) {
  return generateSshKey({
    type,
    passphrase,
    extraArguments: ['-a', '2', ...extraArguments],
  });
}

function generatePuttyKey(type, passphrase, version = 2) {
  const key = generateKey(type, '', '-C', 'Work laptop: 2026');
  writeFileSync(`${key.path}.passphrase`, passphrase);
  execFileSync(findExecutable(['puttygen'], 'PuTTY tools'), [
    key.path,
    `--new-passphrase=${key.path}.passphrase`,
    `--ppk-param=version=${version}`,
    `-o${key.path}.ppk`,
  ]);
  return { ...key, privateKey: readFileSync(`${key.path}.ppk`, 'utf8') };
}

function generatePkcs8Key(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({
    format: 'pem',
    type: 'pkcs8',
  });
}

const FORMATS = [
  ['OpenSSH Ed25519', passphrase => generateKey('ed25519', passphrase)],
  [
    'OpenSSH ECDSA',
    passphrase => generateKey('ecdsa', passphrase, '-b', '521'),
  ],
  ['OpenSSH RSA', passphrase => generateKey('rsa', passphrase)],
  ['PKCS#1', passphrase => generateKey('rsa', passphrase, '-m', 'PEM')],
  ['SEC1', passphrase => generateKey('ecdsa', passphrase, '-m', 'PEM')],
  ['PKCS#8 RSA', passphrase => generateKey('rsa', passphrase, '-m', 'PKCS8')],
  ['PKCS#8 EC', passphrase => generateKey('ecdsa', passphrase, '-m', 'PKCS8')],
  ['PuTTY 2 RSA', passphrase => generatePuttyKey('rsa', passphrase)],
];

const PASTE_VARIANTS = [
  ['as saved', text => text],
  [
    'with CRLF and a byte-order mark',
    text => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  ],
  ['indented', text => text.replace(/^/gm, ' \t ')],
  ['with trailing spaces', text => text.replaceAll('\n', '  \n')],
  ['flattened to spaces', text => text.replaceAll('\n', ' ')],
  ['without line breaks', text => text.replaceAll('\n', '')],
  ['as a .env value', text => `SSH_KEY=${JSON.stringify(text)}`],
  ['with smart dashes', text => text.replaceAll('--', '—')],
  ['inside a message', text => `Here it is:\n\`\`\`\n${text}\`\`\`\nThanks`],
];

function expectError(code, ...args) {
  return expect(importPrivateKey(...args)).rejects.toMatchObject({
    name: 'PrivateKeyError',
    code,
  });
}

describe.each(FORMATS)('%s', (_format, generateFormat) => {
  const plain = generateFormat('');
  const encrypted = generateFormat(PASSPHRASE);

  it.each(PASTE_VARIANTS)('reads a key %s', async (_name, transformText) => {
    expect(
      await importPrivateKey(transformText(plain.privateKey)),
    ).toMatchObject({
      publicKey: plain.publicKey,
      fingerprint: plain.fingerprint,
    });
  });

  it.each(PASTE_VARIANTS)('decrypts a key %s', async (_name, transformText) => {
    const key = await importPrivateKey(
      transformText(encrypted.privateKey),
      PASSPHRASE,
    );

    expect(key.fingerprint).toBe(encrypted.fingerprint);
  });

  it('returns a key that imports unchanged', async () => {
    const key = await importPrivateKey(encrypted.privateKey, PASSPHRASE);

    expect(await importPrivateKey(key.privateKey, key.passphrase)).toEqual(key);
  });

  it('drops a passphrase that is not needed', async () => {
    expect(
      await importPrivateKey(plain.privateKey, 'unused'),
    ).not.toHaveProperty('passphrase');
  });

  it('asks for the passphrase', () =>
    expectError('passphraseRequired', encrypted.privateKey));

  it('rejects a wrong passphrase', () =>
    expectError('wrongPassphrase', encrypted.privateKey, 'wrong'));

  it.each([
    ['start', lines => lines.slice(1)],
    ['middle', lines => [...lines.slice(0, -4), ...lines.slice(-3)]],
    ['end', lines => lines.slice(0, -3)],
  ])('reports a key without its %s', (_part, removeLines) =>
    expectError(
      'truncated',
      removeLines(plain.privateKey.split('\n')).join('\n'),
    ),
  );
});

describe.each([
  'aes256-ctr',
  'aes256-cbc',
  'aes256-gcm@openssh.com',
  'aes128-ctr',
])('OpenSSH cipher %s', cipher => {
  const { privateKey, fingerprint } = generateKey(
    'ed25519',
    PASSPHRASE,
    '-Z',
    cipher,
  );

  it('is removed on import', async () => {
    const key = await importPrivateKey(privateKey, PASSPHRASE);

    expect(await importPrivateKey(key.privateKey)).toMatchObject({
      fingerprint,
    });
  });

  it('rejects a wrong passphrase', () =>
    expectError('wrongPassphrase', privateKey, 'wrong'));
});

describe('decryption', () => {
  const { privateKey } = generateKey('ed25519', PASSPHRASE);

  it('reports progress', async () => {
    const fractions = [];

    await importPrivateKey(privateKey, PASSPHRASE, fraction =>
      fractions.push(fraction),
    );

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('lets timers run between hashes', async () => {
    const calls = [];

    await importPrivateKey(privateKey, PASSPHRASE, () => {
      calls.push('hash');
      setTimeout(() => calls.push('timer'), 0);
    });

    expect(calls.slice(0, 4)).toEqual(['hash', 'timer', 'hash', 'timer']);
  });
});

describe('a public key', () => {
  const key = generateKey('rsa', '');

  it('is recognized as an authorized_keys line', () =>
    expectError('publicKey', key.publicKey));

  it.each(['RFC4716', 'PKCS8', 'PEM'])('is recognized as %s', format =>
    expectError(
      'publicKey',
      execFileSync('ssh-keygen', ['-e', '-m', format, '-f', key.path], {
        encoding: 'utf8',
      }),
    ),
  );
});

it.each([
  ['PuTTY 3', () => generatePuttyKey('rsa', '', 3).privateKey],
  ['PuTTY 2 Ed25519', () => generatePuttyKey('ed25519', '').privateKey],
  [
    'ChaCha20 encryption',
    () =>
      generateKey('ed25519', PASSPHRASE, '-Z', 'chacha20-poly1305@openssh.com')
        .privateKey,
  ],
  ['DSA', () => generatePkcs8Key('dsa', { modulusLength: 1024 })],
  ['PKCS#8 Ed25519', () => generatePkcs8Key('ed25519')],
  [
    'a curve that SSH lacks',
    () => generatePkcs8Key('ec', { namedCurve: 'secp256k1' }),
  ],
])('reports %s as unsupported', (_name, generateText) =>
  expectError('unsupportedFormat', generateText()),
);

it.each([
  ['empty text', ''],
  ['a file path', '~/.ssh/id_ed25519'],
  ['a large file', 'x'.repeat(5_000_000)],
])('reports %s as no key', (_name, text) => expectError('notAKey', text));
