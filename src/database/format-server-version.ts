import type { ServerVersion } from './db-driver';

const ENGINE_NAMES = { mysql: 'MySQL', mariadb: 'MariaDB' } as const;

/** Such as "MariaDB 10.11.19". */
export function formatServerVersion(server: ServerVersion): string {
  return `${ENGINE_NAMES[server.engine]} ${server.version}`;
}
