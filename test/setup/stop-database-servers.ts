export default async function stopDatabaseServers() {
  await Promise.all(globalThis.databaseServers.map(server => server.stop()));
}
