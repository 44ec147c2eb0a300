// Stands in for Nitro: compiles the patched C++ TLS client as a Node addon, on Node's OpenSSL.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { findExecutable } from '../../../dev/system';
import { createTemporaryDirectory } from '../../integration/support/temporary-directory';

let addon;

function buildAddon() {
  const addonPath = path.join(createTemporaryDirectory(), 'tls-client.node');
  const includeDirectories = [
    __dirname,
    path.join(process.execPath, '../../include/node'),
    path.join(
      __dirname,
      '../../../node_modules/react-native-quick-crypto/cpp/utils',
    ),
  ];
  execFileSync(findExecutable(['c++'], 'a C++ compiler'), [
    '-std=c++20',
    '-shared',
    '-fPIC',
    ...(process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
    ...includeDirectories.map(directory => `-I${directory}`),
    path.join(__dirname, 'addon.cpp'),
    `-o${addonPath}`,
  ]);
  return require(addonPath);
}

export const NitroModules = {
  createHybridObject: () => (addon ??= buildAddon()),
};
