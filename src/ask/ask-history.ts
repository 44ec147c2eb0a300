import { noop } from 'es-toolkit';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  buildDatabaseKey,
  listKeysWithPrefix,
  readRecord,
  writeRecord,
  type DatabaseScope,
} from '../storage/local-records';
import type { RecordFormat } from '../storage/record-format';
import { askEntrySchema, type AskEntry } from './ask-entry';

const ASK_ENTRY_FORMAT: RecordFormat<AskEntry> = {
  name: 'ask-entry',
  version: 1,
  schema: askEntrySchema,
};

interface StoredEntries {
  entries: AskEntry[];
  /** One error for each record that could not be read. */
  errors: unknown[];
}

/** A request does not outlive the app, so an entry that was stored as pending needs a retry. */
function failIfPending(entry: AskEntry): AskEntry {
  return entry.status === 'pending'
    ? { ...entry, status: 'failed', error: 'interrupted' }
    : entry;
}

/** Stores the entries of one database, one record each. Operations run in the order of their calls. */
export class AskHistory {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly scope: DatabaseScope,
  ) {}

  readEntries(): Promise<StoredEntries> {
    return this.enqueueOperation(async () => {
      const keys = await listKeysWithPrefix(this.storage, this.buildKey(''));
      const errors: unknown[] = [];
      const records = await Promise.all(
        keys.map(key =>
          readRecord(this.storage, ASK_ENTRY_FORMAT, key).catch(error => {
            errors.push(error);
            return null;
          }),
        ),
      );
      const entries = records.filter(record => record !== null);
      return { entries: entries.map(failIfPending), errors };
    });
  }

  addEntry(entry: AskEntry): Promise<void> {
    return this.enqueueOperation(() => this.writeEntry(entry));
  }

  /** Does nothing if the record is gone: an answer can arrive after its connection was deleted. */
  updateEntry(entry: AskEntry): Promise<void> {
    return this.enqueueOperation(async () => {
      if ((await this.storage.getItem(this.buildKey(entry.id))) !== null) {
        await this.writeEntry(entry);
      }
    });
  }

  removeEntries(entryIds: string[]): Promise<void> {
    return this.enqueueOperation(() =>
      this.storage.removeItems(entryIds.map(id => this.buildKey(id))),
    );
  }

  private writeEntry(entry: AskEntry): Promise<void> {
    const key = this.buildKey(entry.id);
    return writeRecord(this.storage, ASK_ENTRY_FORMAT, key, entry);
  }

  private buildKey(entryId: string): string {
    return buildDatabaseKey(this.scope, `ask/${entryId}`);
  }

  private enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(noop);
    return result;
  }
}
