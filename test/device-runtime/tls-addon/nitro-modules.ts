// Stands in for Nitro: compiles the patched C++ TLS client as a Node addon, on Node's OpenSSL.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { findExecutable } from '../../../dev/system';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/tls-addon');
const INCLUDE_DIRECTORIES = [
  __dirname,
  path.join(process.execPath, '../../include/node'),
  path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native-quick-crypto/cpp/utils',
  ),
];

function runCompiler(args) {
  return execFileSync(
    findExecutable(['c++'], 'a C++ compiler'),
    [
      '-std=c++20',
      ...INCLUDE_DIRECTORIES.map(directory => `-I${directory}`),
      path.join(__dirname, 'addon.cpp'),
      ...args,
    ],
    { maxBuffer: Infinity },
  );
}

/** Returns the addon's path. It is named after the preprocessed source, so test files share one build. */
function buildAddon() {
  const digest = createHash('sha256')
    .update(runCompiler(['-E']))
    .digest('hex');
  const addonPath = path.join(OUTPUT_DIRECTORY, `${digest}.node`);
  if (!existsSync(addonPath)) {
    // Another Jest worker must not load a partly written file.
    const temporaryPath = `${addonPath}.${process.pid}`;
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    runCompiler([
      '-shared',
      '-fPIC',
      ...(process.platform === 'darwin'
        ? ['-undefined', 'dynamic_lookup']
        : []),
      `-o${temporaryPath}`,
    ]);
    renameSync(temporaryPath, addonPath);
  }
  return addonPath;
}

// Compiling on first use would stall a handshake past the server's connect_timeout.
const addon = require(buildAddon());

export const NitroModules = { createHybridObject: () => addon };
