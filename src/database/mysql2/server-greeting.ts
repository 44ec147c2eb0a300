import type { ServerVersion } from '../db-driver';

/**
 * False if the first bytes cannot start a greeting: a packet under 64 KB with sequence number 0.
 * mysql2 would read the text of an SSH or HTTP server as a length, and wait for megabytes.
 */
export function isGreetingPrefix(chunk: Uint8Array): boolean {
  return chunk.subarray(2, 4).every(byte => byte === 0);
}

export function parseServerVersion(text: string): ServerVersion {
  // MariaDB before 11 prefixes its version for the sake of old replicas.
  const [, version = text] = /^(?:5\.5\.5-)?(\d+(?:\.\d+)*)/.exec(text) ?? [];
  return { engine: /mariadb/i.test(text) ? 'mariadb' : 'mysql', version };
}
