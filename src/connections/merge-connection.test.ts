import { buildConnection } from '../../test/fakes/build-connection';
import { FAKE_HOST_KEY } from '../../test/fakes/fake-tunnel';
import recordV1 from '../../test/fixtures/records/connection-v1.json';
import { mergeEdits, mergeTrust } from './merge-connection';

const hostKey = { ...FAKE_HOST_KEY, trustedAt: '2027-01-03T09:00:00.000Z' };
const tlsTrust = { pinnedFingerprint: 'ab12' };
const trusted = buildConnection({ tlsTrust, ssh: { hostKey } });

describe('mergeTrust', () => {
  it('adds the host key and pin beside a newer password', () => {
    const current = buildConnection({ password: 'newer', ssh: {} });

    expect(mergeTrust(current, trusted)).toEqual({
      ...trusted,
      password: 'newer',
    });
  });

  it('adds nothing once the connection names another SSH server', () => {
    const current = buildConnection({ ssh: { port: 2222 } });

    expect(mergeTrust(current, trusted)).toEqual(current);
  });

  it('keeps what another device has trusted', () => {
    const current = buildConnection({
      tlsTrust: { ca: 'certificate' },
      ssh: { hostKey: { ...hostKey, fingerprint: 'SHA256:other' } },
    });

    expect(mergeTrust(current, trusted)).toEqual(current);
  });
});

describe('mergeEdits', () => {
  const original = buildConnection({ ssh: {} });

  it('keeps newer passwords when the name was edited', () => {
    const current = buildConnection({
      password: 'newer',
      ssh: { password: 'newer' },
    });

    const merged = mergeEdits(current, original, { ...original, name: 'Shop' });

    expect(merged).toEqual({ ...current, name: 'Shop' });
  });

  it('drops a newer host key when the SSH host was edited', () => {
    const edited = buildConnection({ ssh: { host: 'other.example' } });

    expect(mergeEdits(trusted, original, edited).ssh).toEqual(edited.ssh);
  });

  it('applies an edit of every field', () => {
    const { id, createdAt } = recordV1.data.connection;
    const current = buildConnection({
      id,
      createdAt,
      name: '',
      host: '',
      port: 1,
      username: '',
      database: '',
      ssh: { enabled: false, host: '' },
    });

    expect(mergeEdits(current, current, recordV1.data.connection)).toEqual(
      recordV1.data.connection,
    );
  });
});
