import type { Address } from '../ssh/tunnel';

type Route = Address & { ssh: Address & { enabled: boolean } };

export function formatAddress({ host, port }: Address): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Identifies the server that a host key belongs to. */
export function identifySshServer({ ssh }: Route): string {
  return formatAddress(ssh).toLowerCase();
}

/** Identifies the server that a certificate belongs to. Each SSH server resolves the host for itself. */
export function identifyDatabaseServer(route: Route): string {
  const address = formatAddress(route).toLowerCase();
  return route.ssh.enabled
    ? `${address} via ${identifySshServer(route)}`
    : address;
}

/** Removes surrounding space, invisible characters and the brackets of an IPv6 address. */
export function normalizeHost(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .trim()
    .replace(/^\[(.*)\]$/, '$1');
}

/** Returns null unless `text` is a whole number from 1 to 65535. */
export function parsePort(text: string): number | null {
  const port = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= 65535 ? port : null;
}
