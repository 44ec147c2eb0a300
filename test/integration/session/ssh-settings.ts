/** Builds `Connection.ssh` for a server from `startOpenSshServer`, with its host key trusted. */
export function buildSshSettings({ tunnelOptions }, overrides = {}) {
  const { host, port, username, privateKey, hostKey } = tunnelOptions;
  return {
    enabled: true,
    host,
    port,
    username,
    authType: 'key',
    privateKey,
    hostKey: { ...hostKey, trustedAt: new Date().toISOString() },
    ...overrides,
  };
}
