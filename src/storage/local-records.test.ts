import { z } from 'zod';
import { FakeKeyValueStorage } from '../../test/fakes/fake-key-value-storage';
import {
  buildDatabaseKey,
  readRecord,
  removeConnectionRecords,
  writeRecord,
} from './local-records';

const FORMAT = {
  name: 'note',
  version: 1,
  schema: z.object({ title: z.string() }),
};
let storage;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
});

it('reads a written record', async () => {
  await writeRecord(storage, FORMAT, 'key', { title: 'Sales' });

  expect(await readRecord(storage, FORMAT, 'key')).toEqual({ title: 'Sales' });
});

it('reads an absent key as null', async () => {
  expect(await readRecord(storage, FORMAT, 'key')).toBeNull();
});

it.each([
  ['{"version":2,"data":{"title":"Sales"}}', 'newerRecord'],
  ['{"version":1,"data":{"title":7}}', 'corruptRecord'],
  ['{"version":1,"da', 'corruptRecord'],
  ['', 'corruptRecord'],
])('rejects %j with %s', async (text, code) => {
  await storage.setItem('key', text);

  await expect(readRecord(storage, FORMAT, 'key')).rejects.toMatchObject({
    code,
  });
});

it('keeps a database name with a slash out of the key path', () => {
  const key = buildDatabaseKey({ connectionId: 'a', database: 'x/y' }, 'erd');

  expect(key).toBe('connection/a/database/x%2Fy/erd');
});

it('removes the records of one connection only', async () => {
  const [removedKey, keptKey] = ['a', 'ab'].map(connectionId =>
    buildDatabaseKey({ connectionId, database: 'shop' }, 'erd'),
  );
  await storage.setItem(removedKey, '{}');
  await storage.setItem(keptKey, '{}');

  await removeConnectionRecords(storage, 'a');

  expect(await storage.listKeys()).toEqual([keptKey]);
});
