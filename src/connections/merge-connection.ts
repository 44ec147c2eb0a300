import { isEqual } from 'es-toolkit';
import type { Connection } from './connection';
import {
  identifyDatabaseServer,
  identifySshServer,
} from './connection-address';

/** Fields that are only valid together, so that editing one takes the whole group. */
const FIELD_GROUPS: (keyof Connection)[][] = [
  ['name'],
  ['engine'],
  ['host', 'port', 'tlsTrust'],
  ['username', 'password'],
  ['database'],
  ['useTls'],
  ['isReadOnly'],
  ['color'],
];
const SSH_FIELD_GROUPS: (keyof Connection['ssh'])[][] = [
  ['enabled'],
  ['host', 'port', 'hostKey'],
  ['username', 'authType', 'password', 'privateKey', 'passphrase'],
];

function copyEditedGroups<Fields>(
  current: Fields,
  original: Fields,
  edited: Fields,
  groups: (keyof Fields)[][],
): Fields {
  const merged = { ...current };
  const editedGroups = groups.filter(group =>
    group.some(field => !isEqual(original[field], edited[field])),
  );
  for (const field of editedGroups.flat()) {
    merged[field] = edited[field];
  }
  return merged;
}

/** Applies the changes from `original` to `edited` on `current`, which another device may have saved meanwhile. */
export function mergeEdits(
  current: Connection,
  original: Connection,
  edited: Connection,
): Connection {
  return {
    ...copyEditedGroups(current, original, edited, FIELD_GROUPS),
    ssh: copyEditedGroups(
      current.ssh,
      original.ssh,
      edited.ssh,
      SSH_FIELD_GROUPS,
    ),
  };
}

/** Copies a newly trusted host key or certificate, if `current` still names that server and has none of its own. */
export function mergeTrust(
  current: Connection,
  trusted: Connection,
): Connection {
  const { ssh, tlsTrust } = current;
  const { hostKey } = trusted.ssh;
  const acceptsHostKey =
    identifySshServer(current) === identifySshServer(trusted) && !ssh.hostKey;
  const acceptsCertificate =
    identifyDatabaseServer(current) === identifyDatabaseServer(trusted) &&
    tlsTrust.ca === trusted.tlsTrust.ca &&
    !tlsTrust.pinnedFingerprint &&
    !tlsTrust.hasVerified;
  return {
    ...current,
    ssh: acceptsHostKey && hostKey ? { ...ssh, hostKey } : ssh,
    tlsTrust: acceptsCertificate ? trusted.tlsTrust : tlsTrust,
  };
}
