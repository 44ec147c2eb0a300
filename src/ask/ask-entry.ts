import { z } from 'zod';

export const MAX_QUESTION_LENGTH = 2000;
/** Keeps a stored entry far below Android's limit of about 2 MB for one value. */
export const MAX_SQL_LENGTH = 100_000;

const askFailureSchema = z.enum([
  'offline',
  'unreachable',
  'timeout',
  'unavailable',
  'signedOut',
  'noCredits',
  'rateLimited',
  'tooLarge',
  /** The server charged `requestId` earlier and no longer repeats it for free. */
  'retryExpired',
  /** The app closed while the entry was pending. */
  'interrupted',
  /** The model returned an explanation and no SQL. */
  'unanswerable',
]);

/** One question and its answer, or one hand-written statement. It holds no rows and no database error text. */
export const askEntrySchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(['pending', 'ready', 'ran', 'failed']),
  /** Why `status` is failed. */
  error: askFailureSchema.optional(),
  /** When the server's rate limit ends. */
  retryAt: z.iso.datetime().optional(),
  /** Empty for hand-written SQL. */
  question: z.string(),
  requestId: z.string(),
  /** Set if the entry asks the model to correct the SQL of `entryId`. */
  repair: z
    .object({
      entryId: z.string(),
      errorNumber: z.number(),
      offset: z.number().optional(),
    })
    .optional(),
  /** Set if the request held only part of the schema. */
  partialSchema: z
    .object({ sentTableCount: z.number(), tableCount: z.number() })
    .optional(),
  explanation: z.string(),
  /** The SQL as the model returned it. */
  modelSql: z.string().optional(),
  /** The SQL with the user's edits. It can hold row values, so it is never sent. */
  sql: z.string(),
});

export type AskFailure = z.infer<typeof askFailureSchema>;
export type AskEntry = z.infer<typeof askEntrySchema>;
export type AskRepair = NonNullable<AskEntry['repair']>;

export function isHandWritten(entry: AskEntry): boolean {
  return entry.question === '';
}

export function isEdited(entry: AskEntry): boolean {
  return entry.modelSql !== undefined && entry.sql !== entry.modelSql;
}

/** Counts code points without outer white space, as the server does. */
export function getQuestionLength(question: string): number {
  return Array.from(question.trim()).length;
}
