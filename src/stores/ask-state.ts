import type { AskEntry, AskRepair } from '../ask/ask-entry';
import type { AskRequest } from '../ask/build-ask-request';
import type { DatabaseSchema } from '../database/schema';

/** A pending entry with the body of its request. */
export interface Submission {
  entry: AskEntry;
  body: AskRequest;
}

/**
 * The conversations about one database. No action rejects. An action that sends a request
 * does nothing while the open conversation has a pending entry.
 */
export interface AskState {
  /** Oldest first. */
  entries: AskEntry[];
  isHistoryLoaded: boolean;
  /** Why some or all stored entries are missing from `entries`. */
  historyError: unknown;
  /** The open conversation, which may have no entry yet. */
  conversationId: string;
  draft: string;
  /** Chosen in advance, so that "See what's sent" shows the exact body. */
  nextRequestId: string;
  /** The bodies sent since launch, by `requestId`. A retry is free only if its body is identical. */
  sentBodies: Record<string, AskRequest>;
  /** Held back until the user allows sending questions to OpenAI. */
  awaitingConsent: Submission | null;
  loadHistory(): Promise<void>;
  /** Starts a new conversation if `conversationId` is omitted. */
  openConversation(conversationId?: string): void;
  deleteConversations(conversationIds: string[]): Promise<void>;
  setDraft(draft: string): void;
  /** Returns what `askQuestion` would send. */
  previewQuestion(question: string, schema: DatabaseSchema): Submission;
  askQuestion(question: string, schema: DatabaseSchema): Promise<void>;
  retryEntry(entry: AskEntry, schema: DatabaseSchema): Promise<void>;
  repairEntry(
    entry: AskEntry,
    repair: AskRepair,
    schema: DatabaseSchema,
  ): Promise<void>;
  answerConsent(isAllowed: boolean): Promise<void>;
  /** Adds hand-written SQL to the open conversation. */
  addStatement(sql: string): void;
  editSql(entryId: string, sql: string): void;
  markAsRun(entryId: string): void;
}

export function selectConversation({
  entries,
  conversationId,
}: AskState): AskEntry[] {
  return entries.filter(entry => entry.conversationId === conversationId);
}

export function selectIsPending(state: AskState): boolean {
  return selectConversation(state).some(entry => entry.status === 'pending');
}
