import type { ConnectionOptions } from 'mysql2';
import type { DriverOptions } from '../db-driver';
import { createEd25519Plugin } from './ed25519-plugin';

/** mysql2's default of 16,000 per connection can exhaust the server-wide limit. */
const MAX_PREPARED_STATEMENT_COUNT = 50;

export function buildConnectionConfig(
  options: DriverOptions,
): ConnectionOptions {
  return {
    user: options.username,
    password: options.password,
    database: options.database,
    ssl: options.tls && {},
    authPlugins: { client_ed25519: createEd25519Plugin(options.password) },
    // The server's RSA key is unauthenticated, so only a tunnel makes retrieving it safe.
    allowPublicKeyRetrieval: options.isTunnelled,
    // Login starts only after the certificate is trusted.
    enableCleartextPlugin: options.tls !== undefined,
    // IGNORE_SPACE would change sql_mode and make function names reserved words.
    flags: ['-LOCAL_FILES', '-IGNORE_SPACE'],
    multipleStatements: false,
    maxPreparedStatements: MAX_PREPARED_STATEMENT_COUNT,
    connectAttributes: { program_name: 'Rowbeam' },
    // The driver's own timeout also covers opening the socket.
    connectTimeout: 0,
    // A "?" in a text query is never a placeholder.
    queryFormat: sql => sql,
    // Rows arrive as arrays of bytes, for `createCellDecoder`.
    rowsAsArray: true,
    typeCast: false,
    disableEval: true,
    supportBigNumbers: true,
    bigNumberStrings: true,
  };
}
