// Compiles the patched part of quick-crypto against the real Nitro and JSI headers and the host's OpenSSL.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { findExecutable } from '../dev/system';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/tls-client');

function resolvePackagePath(relativePath: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', relativePath);
}

/** CocoaPods and Gradle expose Nitro's headers in one NitroModules directory. */
function linkNitroHeaders(): void {
  const sourceDirectory = resolvePackagePath('react-native-nitro-modules/cpp');
  const targetDirectory = path.join(OUTPUT_DIRECTORY, 'NitroModules');
  mkdirSync(targetDirectory, { recursive: true });
  readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.hpp'))
    .forEach(file =>
      symlinkSync(
        path.join(sourceDirectory, file),
        path.join(targetDirectory, path.basename(file)),
      ),
    );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
linkNitroHeaders();

const includeDirectories = [
  'react-native/ReactCommon/jsi',
  'react-native/ReactCommon/callinvoker',
  'react-native-quick-crypto/nitrogen/generated/shared/c++',
  'react-native-quick-crypto/deps/ncrypto/include',
  'react-native-quick-crypto/deps/simdutf/include',
].map(resolvePackagePath);

execFileSync(
  findExecutable(['c++'], 'a C++ compiler'),
  [
    '-std=c++20',
    ...[OUTPUT_DIRECTORY, ...includeDirectories].map(
      directory => `-isystem${directory}`,
    ),
    '-c',
    resolvePackagePath('react-native-quick-crypto/cpp/utils/HybridUtils.cpp'),
    `-o${path.join(OUTPUT_DIRECTORY, 'HybridUtils.o')}`,
  ],
  { stdio: 'inherit' },
);
console.log("The TLS client compiles against the host's OpenSSL.");
