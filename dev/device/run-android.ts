// Installs a debug build, then makes the local servers reachable at 127.0.0.1 on each device.
import { spawnSync } from 'node:child_process';
import {
  adb,
  getAdbPath,
  tryRunAdbReverse,
} from '@react-native-community/cli-platform-android';
import { DEV_PORTS } from '../ports';

// This runs first because it starts an emulator if no device is attached.
const { status } = spawnSync(
  'react-native',
  [
    'run-android',
    '--no-packager',
    '--active-arch-only',
    ...process.argv.slice(2),
  ],
  { stdio: 'inherit' },
);
if (status !== 0) {
  process.exit(status ?? 1);
}

for (const deviceId of adb.getDevices(getAdbPath())) {
  for (const port of [DEV_PORTS.api, DEV_PORTS.database, DEV_PORTS.ssh]) {
    tryRunAdbReverse(port, deviceId);
  }
}
