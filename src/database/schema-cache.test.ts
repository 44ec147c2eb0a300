import { range } from 'es-toolkit';
import { FakeKeyValueStorage } from '../../test/fakes/fake-key-value-storage';
import { buildTable, SAMPLE_TABLES } from '../../test/fakes/sample-schema';
import chunkRecord from '../../test/fixtures/records/schema-chunk-v1.json';
import manifestRecord from '../../test/fixtures/records/schema-manifest-v1.json';
import { SchemaCache } from './schema-cache';

const SCOPE = { connectionId: 'c1', database: 'shop' };
const MANIFEST_KEY = 'connection/c1/database/shop/schema/manifest';
const FIRST_CHUNK_KEY = 'connection/c1/database/shop/schema/chunk/1/0';

const SMALL_SCHEMA = {
  database: 'shop',
  fetchedAt: '2027-01-03T09:00:00.000Z',
  tables: SAMPLE_TABLES,
};
const LARGE_SCHEMA = {
  ...SMALL_SCHEMA,
  tables: range(2000).map(index =>
    buildTable(`table_${index}`, { kind: `enum('${'注'.repeat(500)}')` }),
  ),
};

let storage;
let cache;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
  cache = new SchemaCache(storage);
});

it('has nothing for another database', async () => {
  await cache.writeSchema(SCOPE, SMALL_SCHEMA);

  expect(await cache.readSchema({ ...SCOPE, database: 'archive' })).toBeNull();
});

it('returns a large schema unchanged', async () => {
  await cache.writeSchema(SCOPE, LARGE_SCHEMA);

  expect(await cache.readSchema(SCOPE)).toEqual(LARGE_SCHEMA);
});

it('stores no value above 1.25 MB, even for an oversized table', async () => {
  const oversizedTable = buildTable('wide', {
    kind: `enum('${'注'.repeat(700_000)}')`,
  });

  await cache.writeSchema(SCOPE, {
    ...LARGE_SCHEMA,
    tables: [...LARGE_SCHEMA.tables, oversizedTable],
  });

  const byteCounts = [...storage.items.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_250_000);
});

it('removes the chunks of the earlier schema', async () => {
  await Promise.all([
    cache.writeSchema(SCOPE, LARGE_SCHEMA),
    cache.writeSchema(SCOPE, SMALL_SCHEMA),
  ]);

  expect(storage.items.size).toBe(2);
  expect(await cache.readSchema(SCOPE)).toEqual(SMALL_SCHEMA);
});

it.each(['chunk/2/0', 'chunk/2/2', 'manifest'])(
  'keeps the earlier schema if writing %s fails',
  async suffix => {
    await cache.writeSchema(SCOPE, SMALL_SCHEMA);
    storage.setItem = async (key, value) =>
      key.endsWith(suffix)
        ? Promise.reject(new Error('Disk is full'))
        : storage.items.set(key, value);

    await expect(cache.writeSchema(SCOPE, LARGE_SCHEMA)).rejects.toThrow(
      'Disk is full',
    );

    expect(await cache.readSchema(SCOPE)).toEqual(SMALL_SCHEMA);
    expect(storage.items.size).toBe(2);
  },
);

it('reports a missing chunk instead of returning fewer tables', async () => {
  await cache.writeSchema(SCOPE, LARGE_SCHEMA);
  storage.items.delete(FIRST_CHUNK_KEY);

  await expect(cache.readSchema(SCOPE)).rejects.toMatchObject({
    code: 'corruptRecord',
  });
});

it('leaves the cache of a newer release intact', async () => {
  const text = JSON.stringify({ version: 2, data: {} });
  storage.items.set(MANIFEST_KEY, text);

  await expect(cache.writeSchema(SCOPE, SMALL_SCHEMA)).rejects.toMatchObject({
    code: 'newerRecord',
  });

  expect([...storage.items]).toEqual([[MANIFEST_KEY, text]]);
});

it('opens a cache stored at version 1', async () => {
  storage.items.set(MANIFEST_KEY, JSON.stringify(manifestRecord));
  storage.items.set(FIRST_CHUNK_KEY, JSON.stringify(chunkRecord));

  expect(await cache.readSchema(SCOPE)).toEqual({
    ...SMALL_SCHEMA,
    tables: chunkRecord.data,
  });
});
