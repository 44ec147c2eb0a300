import { groupBy, orderBy } from 'es-toolkit';
import { matchesSearch } from '../i18n/matches-search';
import type { AskEntry } from './ask-entry';

const MAX_TITLE_LENGTH = 120;

export interface ConversationSummary {
  id: string;
  /** The first question or statement, on one line. */
  title: string;
  /** When the last entry was created, in ISO 8601. */
  updatedAt: string;
}

/** Lists, newest first, the conversations with a question or SQL that matches `query`. Takes `entries` oldest first. */
export function listConversations(
  entries: AskEntry[],
  query: string,
): ConversationSummary[] {
  const summaries = Object.entries(
    groupBy(entries, entry => entry.conversationId),
  )
    .filter(([, conversation]) =>
      conversation.some(({ question, sql }) =>
        matchesSearch(`${question}\n${sql}`, query),
      ),
    )
    .map(([id, conversation]) => ({
      id,
      title: formatTitle(conversation[0]?.question || conversation[0]?.sql),
      updatedAt: conversation.at(-1)?.createdAt ?? '',
    }));
  return orderBy(summaries, ['updatedAt'], ['desc']);
}

function formatTitle(text = ''): string {
  return text.trim().replace(/\s+/g, ' ').slice(0, MAX_TITLE_LENGTH);
}
