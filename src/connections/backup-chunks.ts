import { range } from 'es-toolkit';
import type { BlockStoreEntry } from '../storage/block-store';
import { decodeRecord, encodeRecord } from '../storage/record-format';
import { CONNECTION_FORMAT, type ConnectionRecord } from './keystore-item';

/** `<id>.<revision>.<chunk count>.<chunk index>`. The revision keeps chunks of different saves apart. */
const KEY_PATTERN = /^(([^.]+)\.\d+\.(\d+))\.\d+$/;
const MAX_KEY_SUFFIX_LENGTH = '.16.15'.length;

/** With ASCII alone, a character is one byte and a chunk can end anywhere. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns undefined for an entry that is not a chunk. */
export function getChunkConnectionId({
  key,
}: BlockStoreEntry): string | undefined {
  return KEY_PATTERN.exec(key)?.[2];
}

export function splitIntoChunks(
  record: ConnectionRecord,
  maxEntryByteCount: number,
): BlockStoreEntry[] {
  const text = escapeNonAscii(encodeRecord(CONNECTION_FORMAT, record));
  const prefix = `${record.connection.id}.${record.revision}`;
  const chunkLength = maxEntryByteCount - prefix.length - MAX_KEY_SUFFIX_LENGTH;
  const chunkCount = Math.ceil(text.length / chunkLength);
  return range(chunkCount).map(index => ({
    key: `${prefix}.${chunkCount}.${index}`,
    value: text.slice(index * chunkLength, (index + 1) * chunkLength),
  }));
}

/** Joins one connection's chunks. Returns null if one is missing, and throws `UnreadableRecordError`. */
export function joinChunks(chunks: BlockStoreEntry[]): ConnectionRecord | null {
  const [, prefix, , chunkCount] = KEY_PATTERN.exec(chunks[0]?.key ?? '') ?? [];
  const values = range(Number(chunkCount ?? 1)).map(
    index => chunks.find(({ key }) => key === `${prefix}.${index}`)?.value,
  );
  return values.includes(undefined)
    ? null
    : decodeRecord(CONNECTION_FORMAT, values.join(''));
}
