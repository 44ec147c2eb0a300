import type { Connection } from '../../src/connections/connection';
import { SAMPLE_DATABASE } from './sample-schema';

/** Builds a direct connection without TLS. Passing any `ssh` fields turns SSH on. */
export function buildConnection({ ssh, ...overrides } = {}): Connection {
  return {
    id: 'connection-1',
    name: 'Harbor Coffee',
    engine: 'mariadb',
    host: 'db.harbor.example',
    port: 3306,
    username: 'analyst',
    password: 'database-password',
    database: SAMPLE_DATABASE,
    useTls: false,
    tlsTrust: {},
    ssh: {
      enabled: ssh !== undefined,
      host: 'bastion.harbor.example',
      port: 22,
      username: 'deploy',
      authType: 'password',
      password: 'ssh-password',
      ...ssh,
    },
    isReadOnly: false,
    color: 'blue',
    createdAt: '2027-01-03T09:00:00.000Z',
    ...overrides,
  };
}
