import { difference, Mutex, range } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  buildDatabaseKey,
  listKeysWithPrefix,
  readRecord,
  writeRecord,
  type DatabaseScope,
} from '../storage/local-records';
import { UnreadableRecordError } from '../storage/record-format';
import { tableSchema, type DatabaseSchema, type Table } from './schema';

/** In UTF-16 code units of JSON, so at most 1.2 MB as UTF-8. Android cannot read a value of 2 MB. */
const MAX_CHUNK_LENGTH = 400_000;

const MANIFEST_FORMAT = {
  name: 'schema-manifest',
  version: 1,
  schema: z.object({
    fetchedAt: z.string(),
    generation: z.int(),
    chunkCount: z.int().nonnegative(),
  }),
};
const CHUNK_FORMAT = {
  name: 'schema-chunk',
  version: 1,
  schema: z.array(tableSchema),
};

type Manifest = z.infer<typeof MANIFEST_FORMAT.schema>;

function buildManifestKey(scope: DatabaseScope): string {
  return buildDatabaseKey(scope, 'schema/manifest');
}

function buildChunkPrefix(scope: DatabaseScope): string {
  return buildDatabaseKey(scope, 'schema/chunk/');
}

function listChunkKeys(scope: DatabaseScope, manifest: Manifest): string[] {
  return range(manifest.chunkCount).map(
    index => `${buildChunkPrefix(scope)}${manifest.generation}/${index}`,
  );
}

/** A table too large for a chunk of its own is left out; it appears once the schema has loaded. */
function splitIntoChunks(tables: Table[]): Table[][] {
  const chunks: Table[][] = [];
  let chunk: Table[] = [];
  let freeLength = 0;
  for (const table of tables) {
    const length = JSON.stringify(table).length;
    if (length > MAX_CHUNK_LENGTH) {
      continue;
    }
    if (length > freeLength) {
      chunk = [];
      chunks.push(chunk);
      freeLength = MAX_CHUNK_LENGTH;
    }
    chunk.push(table);
    freeLength -= length;
  }
  return chunks;
}

/**
 * Stores each schema as chunks of tables and a manifest that names them. New chunks get new keys
 * and the manifest is written last, so an interrupted write leaves the earlier cache readable.
 */
export class SchemaCache {
  /** A write removes the chunks that a concurrent read or write would use. */
  private readonly mutex = new Mutex();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to null if nothing is cached. Rejects with `UnreadableRecordError`. */
  readSchema(scope: DatabaseScope): Promise<DatabaseSchema | null> {
    return this.runExclusively(async () => {
      const manifest = await this.readManifest(scope);
      if (!manifest) {
        return null;
      }
      const chunks = await Promise.all(
        listChunkKeys(scope, manifest).map(key => this.readChunk(key)),
      );
      return {
        database: scope.database,
        fetchedAt: manifest.fetchedAt,
        tables: chunks.flat(),
      };
    });
  }

  /** Rejects without a change if the stored manifest is unreadable. */
  writeSchema(scope: DatabaseScope, schema: DatabaseSchema): Promise<void> {
    return this.runExclusively(async () => {
      const { storage } = this;
      const previous = await this.readManifest(scope);
      const chunks = splitIntoChunks(schema.tables);
      const manifest = {
        fetchedAt: schema.fetchedAt,
        generation: (previous?.generation ?? 0) + 1,
        chunkCount: chunks.length,
      };
      const keys = listChunkKeys(scope, manifest);
      try {
        for (const [index, key] of keys.entries()) {
          await writeRecord(storage, CHUNK_FORMAT, key, chunks[index]);
        }
        await writeRecord(
          storage,
          MANIFEST_FORMAT,
          buildManifestKey(scope),
          manifest,
        );
      } catch (error) {
        // On a full store, unused chunks would take the space that dashboards need.
        await storage.removeItems(keys);
        throw error;
      }
      const storedKeys = await listKeysWithPrefix(
        storage,
        buildChunkPrefix(scope),
      );
      await storage.removeItems(difference(storedKeys, keys));
    });
  }

  private readManifest(scope: DatabaseScope): Promise<Manifest | null> {
    return readRecord(this.storage, MANIFEST_FORMAT, buildManifestKey(scope));
  }

  private async readChunk(key: string): Promise<Table[]> {
    const tables = await readRecord(this.storage, CHUNK_FORMAT, key);
    if (!tables) {
      throw new UnreadableRecordError(
        'corruptRecord',
        'Schema manifest names a chunk that is not stored',
      );
    }
    return tables;
  }

  private async runExclusively<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    await this.mutex.acquire();
    return operation().finally(() => this.mutex.release());
  }
}
