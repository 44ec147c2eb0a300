import type { AskEntry } from '../../src/ask/ask-entry';

/** Builds an answered, unedited entry whose question and SQL contain `id`. */
export function buildAskEntry(
  id: string,
  overrides: Partial<AskEntry> = {},
): AskEntry {
  return {
    id,
    conversationId: 'conversation',
    createdAt: '2027-01-08T10:00:00.000Z',
    status: 'ready',
    question: `Question ${id}`,
    requestId: `request-${id}`,
    explanation: 'Explanation',
    modelSql: `SELECT ${id}`,
    sql: `SELECT ${id}`,
    ...overrides,
  };
}
