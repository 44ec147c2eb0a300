import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const MAX_BYTECODE_MB = 12;
const NON_RELEASE_SOURCE =
  /^(dev|test|e2e|bench|scripts)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

function listNonReleaseSources(sourceMapPath: string): string[] {
  const sources: string[] = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ).sources;
  return sources
    .map(source => path.relative('.', source))
    .filter(source => NON_RELEASE_SOURCE.test(source));
}

function buildReleaseBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const nonReleaseSources = listNonReleaseSources(sourceMapPath);
  if (nonReleaseSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${nonReleaseSources.join(', ')}`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const bytecodeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${bytecodeMb.toFixed(1)} MB of Hermes bytecode`);
  if (bytecodeMb > MAX_BYTECODE_MB) {
    throw new Error(
      `${bytecodePath} exceeds MAX_BYTECODE_MB=${MAX_BYTECODE_MB}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// One after the other: loading the Metro configuration clears NativeWind's cache.
buildReleaseBundle('ios');
buildReleaseBundle('android');
