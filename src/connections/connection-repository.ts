import type { Services } from '../services';
import { decodeRecord, encodeRecord } from '../storage/record-format';
import { connectionSchema, type Connection } from './connection';

const CONNECTION_FORMAT = {
  name: 'connection',
  version: 1,
  schema: connectionSchema,
};

export function saveConnection(
  { secureStorage }: Services,
  connection: Connection,
): Promise<void> {
  return secureStorage.setItem(
    'synced',
    `connection.${connection.id}`,
    encodeRecord(CONNECTION_FORMAT, connection),
  );
}

export async function listConnections({
  secureStorage,
}: Services): Promise<Connection[]> {
  const keys = await secureStorage.listKeys('synced');
  const records = await Promise.all(
    keys.map(key => secureStorage.getItem('synced', key)),
  );
  return records
    .filter(text => text !== null)
    .map(text => decodeRecord(CONNECTION_FORMAT, text));
}
