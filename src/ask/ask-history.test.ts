import { buildAskEntry } from '../../test/fakes/build-ask-entry';
import { FakeKeyValueStorage } from '../../test/fakes/fake-key-value-storage';
import record from '../../test/fixtures/records/ask-entry-v1.json';
import { removeConnectionRecords } from '../storage/local-records';
import { AskHistory } from './ask-history';

const KEY_PREFIX = 'connection/harbor/database/shop/ask/';
let storage;
let history;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
  history = new AskHistory(storage, {
    connectionId: 'harbor',
    database: 'shop',
  });
});

it('opens a version 1 record', async () => {
  storage.items.set(KEY_PREFIX + record.data.id, JSON.stringify(record));

  expect(await history.readEntries()).toEqual({
    entries: [record.data],
    errors: [],
  });
});

it('reads a pending entry as interrupted', async () => {
  await history.addEntry(buildAskEntry('1', { status: 'pending' }));

  const { entries } = await history.readEntries();

  expect(entries).toMatchObject([{ status: 'failed', error: 'interrupted' }]);
});

it('reports an unreadable record, leaves it intact and reads the others', async () => {
  storage.items.set(`${KEY_PREFIX}newer`, '{"version":2,"data":{}}');
  await history.addEntry(buildAskEntry('1'));

  expect(await history.readEntries()).toMatchObject({
    entries: [{ id: '1' }],
    errors: [{ code: 'newerRecord' }],
  });
  expect(storage.items.get(`${KEY_PREFIX}newer`)).toBe(
    '{"version":2,"data":{}}',
  );
});

it('does not read the entries of another database', async () => {
  await new AskHistory(storage, {
    connectionId: 'harbor',
    database: 'shop/ask',
  }).addEntry(buildAskEntry('1'));

  expect((await history.readEntries()).entries).toEqual([]);
});

it('does not recreate the entry of a deleted connection', async () => {
  await history.addEntry(buildAskEntry('1', { status: 'pending' }));
  await removeConnectionRecords(storage, 'harbor');

  await history.updateEntry(buildAskEntry('1'));

  expect(storage.items.size).toBe(0);
});

it('removes an entry whose update is still in progress', async () => {
  await history.addEntry(buildAskEntry('1'));

  await Promise.all([
    history.updateEntry(buildAskEntry('1')),
    history.removeEntries(['1']),
  ]);

  expect(storage.items.size).toBe(0);
});
