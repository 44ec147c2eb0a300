import { randomUUID } from 'react-native-quick-crypto';
import { apiBaseUrl } from '../../app.json';
import { version } from '../../package.json';
import { createMysqlDriver } from '../database/mysql2/create-mysql-driver';
import type { Services } from '../services';
import { createSshTunnel } from '../ssh/create-ssh-tunnel';
import { importPrivateKey } from '../ssh/import-private-key';
import { billing } from './billing';
import { blockStore } from './block-store';
import { clipboard } from './clipboard';
import { deviceAuthenticator } from './device-authenticator';
import { deviceTransport } from './device-transport';
import { files } from './files';
import { keyValueStorage } from './key-value-storage';
import { createNetworkStatus } from './network-status';
import { secureStorage } from './secure-storage';

export function createDeviceServices(): Services {
  return {
    apiBaseUrl,
    appVersion: version,
    createId: () => randomUUID(),
    dbDriver: createMysqlDriver(deviceTransport),
    tunnel: createSshTunnel(deviceTransport),
    importPrivateKey,
    secureStorage,
    blockStore,
    keyValueStorage,
    networkStatus: createNetworkStatus(),
    billing,
    clipboard,
    files,
    deviceAuthenticator,
  };
}
