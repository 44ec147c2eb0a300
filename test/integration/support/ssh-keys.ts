import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findExecutable } from '../../../dev/system';
import { createTemporaryDirectory } from './temporary-directory';

function runSshKeygen(...args) {
  return execFileSync(findExecutable(['ssh-keygen'], 'OpenSSH'), args, {
    encoding: 'utf8',
  });
}

/** Generates a key with `ssh-keygen`. `extraArguments` are passed on, such as `['-m', 'PEM']`. */
export function generateSshKey({
  type = 'ed25519',
  passphrase = '',
  extraArguments = [],
} = {}) {
  const keyPath = path.join(createTemporaryDirectory(), 'key');
  const size = type === 'rsa' ? ['-b', '2048'] : [];
  runSshKeygen(
    '-t',
    type,
    '-N',
    passphrase,
    '-f',
    keyPath,
    ...size,
    ...extraArguments,
  );
  const [algorithm, base64] = readFileSync(`${keyPath}.pub`, 'utf8').split(' ');
  return {
    path: keyPath,
    privateKey: readFileSync(keyPath, 'utf8'),
    publicKey: `${algorithm} ${base64}`,
    algorithm,
    fingerprint: runSshKeygen('-l', '-f', `${keyPath}.pub`).split(' ')[1],
  };
}
