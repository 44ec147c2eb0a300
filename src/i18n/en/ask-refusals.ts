export const refusals = {
  empty: {
    title: 'No statement',
    message: 'Enter an SQL statement, such as a SELECT.',
  },
  multipleStatements: {
    title: 'More than one statement',
    message: 'Rowbeam runs one statement at a time. Remove the others.',
  },
  smartPunctuation: {
    title: 'Curly quotes or long dashes',
    message: 'SQL needs straight quotes and plain hyphens.',
  },
  invisibleCharacter: {
    title: 'Invisible characters',
    message: 'The text has hidden or special spaces, often left by pasting.',
  },
  unterminatedQuote: {
    title: 'A quote isn’t closed',
    message: 'Add the closing quote to the text or name.',
  },
  unterminatedComment: {
    title: 'A comment isn’t closed',
    message: 'End the comment with */.',
  },
  unbalancedParentheses: {
    title: 'Parentheses don’t match',
    message: 'Check that every opening parenthesis has a closing one.',
  },
  executableComment: {
    title: 'A comment contains code',
    message:
      'The database runs comments that start with /*! or /*M!. Remove the comment, or write its code plainly.',
  },
  settingHint: {
    title: 'A hint changes a setting',
    message:
      'Remove the SET_VAR, MAX_EXECUTION_TIME or RESOURCE_GROUP hint. It could override Rowbeam’s safeguards.',
  },
  fileAccess: {
    title: 'Uses files on the server',
    message:
      'Rowbeam doesn’t read or write server files. To export rows, run a SELECT and share its result.',
  },
  lock: {
    title: 'Takes a lock',
    message:
      'A lock could block other users if this device loses its connection. Remove the locking clause or function.',
  },
  sequenceChange: {
    title: 'Changes a sequence',
    message: 'This looks like a read, but it would advance or set a sequence.',
  },
  nestedWrite: {
    title: 'A change inside a read',
    message: 'Run the part that changes data or structure on its own.',
  },
  sessionState: {
    title: 'Changes the session',
    message:
      'SET, USE and SELECT … INTO aren’t available, because each statement may run on a different connection.',
  },
  transaction: {
    title: 'Transactions aren’t available',
    message: 'Each statement is committed on its own, after you confirm it.',
  },
  storedCode: {
    title: 'Runs stored code',
    message:
      'Rowbeam can’t tell what CALL, DO, EXECUTE or a code block would change, so it doesn’t run them.',
  },
  administration: {
    title: 'Administers the server',
    message:
      'Rowbeam doesn’t run statements for accounts, privileges, maintenance or replication.',
  },
  unknownStatement: {
    title: 'Not recognised as SQL',
    message:
      'Check for a typo. A statement starts with a word such as SELECT, SHOW, INSERT or UPDATE.',
  },
} as const;
