import {
  buildRootConnection,
  openNodeSession,
} from '../../../dev/node-session';

const sessions = [];

afterAll(() => Promise.all(sessions.map(session => session.close())));

/**
 * Opens the production `DatabaseSession` as `root`. `overrides` are `Connection` fields.
 * The session is closed after the test file, or earlier through its `close`.
 */
export async function openTestSession(server, database, overrides = {}) {
  const session = await openNodeSession(
    buildRootConnection(server, { database, ...overrides }),
  );
  sessions.push(session);
  return session;
}
