import { z } from 'zod';

/** Describes a stored record, which is the JSON text of `{version, data}`. */
export interface RecordFormat<Data> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
}

export class UnreadableRecordError extends Error {
  override readonly name = 'UnreadableRecordError';

  constructor(readonly code: 'newerRecord' | 'corruptRecord', message: string) {
    super(message);
  }
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function encodeRecord<Data>(
  format: RecordFormat<Data>,
  data: Data,
): string {
  return JSON.stringify({ version: format.version, data });
}

/** Throws `UnreadableRecordError`, whose message omits `text` because a record can hold secrets. */
export function decodeRecord<Data>(
  format: RecordFormat<Data>,
  text: string,
): Data {
  let version: number;
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    version = envelope.version;
    if (version <= format.version) {
      return format.schema.parse(envelope.data);
    }
  } catch {
    throw new UnreadableRecordError(
      'corruptRecord',
      `Record does not match format=${format.name} version=${format.version}`,
    );
  }
  throw new UnreadableRecordError(
    'newerRecord',
    `Record of format=${format.name} has version=${version}, expected at most ${format.version}`,
  );
}
