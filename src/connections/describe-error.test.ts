import { buildConnection } from '../../test/fakes/build-connection';
import { DatabaseError } from '../database/database-error';
import { TunnelError } from '../ssh/tunnel-error';
import { UnreadableRecordError } from '../storage/record-format';
import { describeError } from './describe-error';

it.each([
  ['No network', new DatabaseError('offline', '')],
  ['Query timed out', new DatabaseError('queryTimeout', '')],
  [
    'Database login failed',
    new DatabaseError('accessDenied', '', { errorNumber: 1045 }),
  ],
  [
    'No access to this database',
    new DatabaseError('accessDenied', '', { errorNumber: 1044 }),
  ],
  ['This connection is read-only', new DatabaseError('readOnly', '')],
  ['Change blocked', new DatabaseError('readOnly', '', { errorNumber: 1792 })],
  ['SSH authentication failed', new TunnelError('sshAuthenticationFailed', '')],
  ['Saved by a newer version', new UnreadableRecordError('newerRecord', '')],
  [
    'Value already exists',
    new DatabaseError('serverError', '', { errorNumber: 1062 }),
  ],
  [
    'Database error',
    new DatabaseError('serverError', '', { errorNumber: 1644 }),
  ],
])('gives the title "%s"', (expected, error) => {
  expect(describeError(error).title).toBe(expected);
});

it("puts the database's own text in the detail", () => {
  const serverMessage = "Duplicate entry '1' for key 'PRIMARY'";

  expect(
    describeError(new DatabaseError('serverError', '', { serverMessage }))
      .detail,
  ).toBe(serverMessage);
});

it('names the SSH user whose key was refused', () => {
  const connection = buildConnection({ ssh: { authType: 'key' } });

  const { message } = describeError(
    new TunnelError('sshAuthenticationFailed', ''),
    connection,
  );

  expect(message).toBe(
    'The server did not accept this key for “deploy”. Check the user, or add the public key to authorized_keys.',
  );
});

it('shows both fingerprints of a changed host key', () => {
  const connection = buildConnection({
    ssh: { hostKey: { fingerprint: 'SHA256:old' } },
  });
  const error = new TunnelError('sshHostKeyChanged', '', {
    hostKey: { fingerprint: 'SHA256:new' },
  });

  expect(describeError(error, connection).detail).toBe(
    'Trusted:\nSHA256:old\n\nReceived:\nSHA256:new',
  );
});

it('shows both fingerprints of a changed certificate', () => {
  const connection = buildConnection({
    tlsTrust: { pinnedFingerprint: 'ab12' },
  });
  const error = new DatabaseError('tlsCertificateChanged', '', {
    fingerprint: 'cd34',
  });

  expect(describeError(error, connection).detail).toBe(
    'Trusted:\nAB:12\n\nReceived:\nCD:34',
  );
});

it('does not show the text of an unexpected error', () => {
  expect(describeError(new TypeError('secret'))).toEqual({
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart Rowbeam.',
  });
});
