import { refusals } from './ask-refusals';
import { statement } from './ask-statement';

export const ask = {
  refusals,
  ...statement,
  newQuestion: 'New question',
  writeSql: 'Write SQL',
  signIn: 'Sign in',
  buyCredits: 'Buy credits',
  start: {
    title: 'Ask about {{database}}',
    message: 'You’ll see the SQL before anything runs.',
    signedOut:
      'Sign in to ask in plain language. The AI sees your table structure, never your rows.',
    noTables: 'This database has no tables yet.',
    writeSql: 'Write SQL yourself',
  },
  suggestions: {
    countByMonth: 'How many {{table}} were there each month?',
    topParents: 'Which {{parent}} have the most {{child}}?',
    groupByColumn: 'Show {{table}} by {{column}}',
    countRows: 'How many {{table}} are there?',
    listRows: 'Show the first 20 {{table}}',
  },
  composer: {
    label: 'Question',
    placeholder: 'Ask a question…',
    followUpPlaceholder: 'Ask a follow-up…',
    send: 'Ask',
    tooLong:
      'A question can have up to {{maxLength, number}} characters. This one has {{length, number}}.',
    afterEdit: 'A follow-up starts from the original SQL.',
    afterHandWritten: 'The AI doesn’t see SQL that you wrote.',
    cost: '1 credit · Never sends rows.',
    costWithTables_one:
      '1 credit · Sends your question and the structure of {{count}} table, never rows.',
    costWithTables_other:
      '1 credit · Sends your question and the structure of {{count}} tables, never rows.',
    costWithSomeTables:
      '1 credit · Structure of {{maxTableCount}} of {{tableCount, number}} tables.',
    noCredits: 'You’re out of credits',
    signedOut: 'Sign in to ask in plain language',
    loadingSchema: 'Reading the table structure…',
    noSchema: 'Questions need the table structure, which hasn’t loaded.',
  },
  consent: {
    title: 'Send questions to OpenAI?',
    message:
      'To write SQL, Rowbeam’s server passes each question to OpenAI. You can turn this off in Settings.',
    sent: 'Sent',
    sentDetail:
      'Your questions, the AI’s earlier SQL, and table names, column names, types and keys',
    neverSent: 'Never sent',
    neverSentDetail:
      'Rows, passwords, host and database names, and SQL that you write or edit',
    allow: 'Allow and ask',
    decline: 'Not now',
  },
  request: {
    open: 'See what’s sent',
    title: 'What’s sent',
    message:
      'This is the whole request. Rowbeam’s server passes it to OpenAI and keeps no question, structure or SQL.',
    choice: 'Request',
    next: 'Next question',
    last: 'Last sent',
    showMore: 'Show more',
  },
  answer: {
    pending: 'Writing SQL…',
    repair: 'Fix it',
    partialSchema:
      'The AI saw the {{sentTableCount}} most relevant of {{tableCount, number}} tables. Name a table in your question to include it.',
    retryDelay: 'You can retry in {{delay}}.',
    editQuestion: 'Edit question',
    askAgain: 'Ask again · 1 credit',
  },
  failures: {
    offline: {
      title: 'No network',
      message: 'Your question is saved. Retry when you’re back online.',
    },
    unreachable: {
      title: 'Can’t reach Rowbeam',
      message:
        'Check that this network has internet access. Retrying never charges twice.',
    },
    timeout: {
      title: 'No answer after 30 seconds',
      message: 'Retrying never charges twice for the same question.',
    },
    unavailable: {
      title: 'The AI isn’t available',
      message: 'Nothing was charged. Try again in a moment.',
    },
    signedOut: {
      title: 'You’ve been signed out',
      message: 'Nothing was charged. Sign in, then retry.',
    },
    noCredits: {
      title: 'Not enough credits',
      message: 'Buy credits, then retry this question.',
    },
    rateLimited: {
      title: 'Too many questions',
      message: 'Nothing was charged. Wait, then retry.',
    },
    tooLarge: {
      title: 'The table structure is too large',
      message: 'A request can be up to 1 MB. Nothing was charged.',
    },
    retryExpired: {
      title: 'This question can’t be retried for free',
      message:
        'It was answered and charged earlier, but the answer didn’t reach this device.',
    },
    unanswerable: {
      title: 'No SQL for this question',
      message: 'Nothing was charged.',
    },
    interrupted: {
      title: 'Rowbeam closed before the answer arrived',
      message: 'Retrying never charges twice for the same question.',
    },
  },
  history: {
    title: 'History',
    search: 'Search history',
    today: 'Today',
    yesterday: 'Yesterday',
    emptyTitle: 'No history yet',
    emptyMessage: 'Your questions and SQL appear here, and run again for free.',
    deleteConversation: 'Delete “{{title}}”',
    deleteTitle: 'Delete this conversation?',
    deleteMessage: '“{{title}}” and its SQL will be removed from this device.',
    clear: 'Clear history',
    clearTitle: 'Delete all conversations?',
    clearMessage:
      'Every question and statement about {{database}} will be removed from this device.',
    saveFailed: 'Couldn’t save to history',
    deleteFailed: 'Couldn’t delete from history',
  },
} as const;
