export type WriteVerb = 'INSERT' | 'REPLACE' | 'UPDATE' | 'DELETE';
export type DdlVerb = 'CREATE' | 'ALTER' | 'DROP' | 'TRUNCATE' | 'RENAME';

export type RefusalReason =
  /** Only white space, comments or semicolons. */
  | 'empty'
  | 'multipleStatements'
  /** Curly quotes or a long dash outside a string. `fixSmartPunctuation` corrects it. */
  | 'smartPunctuation'
  /** A non-breaking or zero-width character outside a string. `fixSmartPunctuation` corrects it. */
  | 'invisibleCharacter'
  | 'unterminatedQuote'
  | 'unterminatedComment'
  | 'unbalancedParentheses'
  /** A comment that starts with `/*!` or `/*M!`, which the server runs. */
  | 'executableComment'
  /** An optimizer hint that overrides the timeout or another session setting. */
  | 'settingHint'
  /** INTO OUTFILE, LOAD_FILE() or LOAD DATA. */
  | 'fileAccess'
  /** A locking read, LOCK TABLES or GET_LOCK(). */
  | 'lock'
  /** A read that advances or sets a sequence. */
  | 'sequenceChange'
  /** A write or DDL statement inside a read: in a CTE, or after EXPLAIN or ANALYZE. */
  | 'nestedWrite'
  /** SET, USE, HANDLER or SELECT INTO a variable. */
  | 'sessionState'
  | 'transaction'
  /** CALL, DO, EXECUTE or an anonymous block, whose effect the text does not show. */
  | 'storedCode'
  /** Accounts, privileges, maintenance, replication and other server-wide statements. */
  | 'administration'
  /** The text is not SQL: it starts with no known verb, or has a malformed number. */
  | 'unknownStatement';

export type StatementKind =
  | { kind: 'read' }
  | { kind: 'write'; verb: WriteVerb }
  | { kind: 'ddl'; verb: DdlVerb }
  | { kind: 'unsupported'; reason: RefusalReason };
