import type { RefusalReason, StatementKind } from './statement-kind';
import type { Token } from './tokenize-sql';
import { createWordSet, skipKeywords, skipWithClause } from './tokens';

const STORED_PROGRAM_TYPES = createWordSet('EVENT FUNCTION PROCEDURE TRIGGER');
const SCHEMA_OBJECT_TYPES = new Set([
  ...createWordSet('DATABASE INDEX SCHEMA SEQUENCE TABLE TABLES VIEW'),
  ...STORED_PROGRAM_TYPES,
]);
const DDL_MODIFIERS = createWordSet(`
  AGGREGATE ALGORITHM DEFINER FULLTEXT IGNORE INVOKER ONLINE OR REPLACE SECURITY
  SPATIAL SQL TEMPORARY UNIQUE VECTOR`);
const ANALYZE_TABLE_KEYWORDS = createWordSet(
  'LOCAL NO_WRITE_TO_BINLOG TABLE TABLES',
);
const FLOW_CONTROL_KEYWORDS = createWordSet('FOR IF LOOP REPEAT WHILE');

/** Selects the reason only: a verb that is absent here is refused too. */
const REFUSED_VERBS: [RefusalReason, ReadonlySet<string>][] = [
  ['sessionState', createWordSet('HANDLER SET USE')],
  [
    'transaction',
    createWordSet('BEGIN COMMIT RELEASE ROLLBACK SAVEPOINT START XA'),
  ],
  ['storedCode', createWordSet('CALL DEALLOCATE DECLARE DO EXECUTE PREPARE')],
  ['fileAccess', createWordSet('IMPORT LOAD SOURCE')],
  ['lock', createWordSet('LOCK UNLOCK')],
  ['multipleStatements', createWordSet('DELIMITER')],
  [
    'administration',
    createWordSet(`
      BACKUP BINLOG CACHE CHANGE CHECK CHECKSUM CLONE FLUSH GRANT INSTALL KILL
      OPTIMIZE PURGE REPAIR RESET RESTART REVOKE SHUTDOWN STOP UNINSTALL`),
  ],
];

/** Classifies a statement's code tokens by its verb. */
export function classifyStatement(tokens: Token[]): StatementKind {
  const verbToken = tokens[skipWithClause(tokens, 0)];
  if (verbToken?.text === '(') {
    return { kind: 'read' };
  }
  const verb = verbToken?.keyword;
  switch (verb) {
    case 'SELECT':
    case 'TABLE':
    case 'VALUES':
    case 'SHOW':
    case 'DESC':
    case 'DESCRIBE':
    case 'EXPLAIN':
      return { kind: 'read' };
    case 'ANALYZE':
      return ANALYZE_TABLE_KEYWORDS.has(tokens[1]?.keyword ?? '')
        ? { kind: 'unsupported', reason: 'administration' }
        : { kind: 'read' };
    case 'INSERT':
    case 'REPLACE':
    case 'UPDATE':
    case 'DELETE':
      return { kind: 'write', verb };
    case 'TRUNCATE':
      return { kind: 'ddl', verb };
    case 'CREATE':
    case 'ALTER':
    case 'DROP':
    case 'RENAME':
      return SCHEMA_OBJECT_TYPES.has(getDdlObjectType(tokens))
        ? { kind: 'ddl', verb }
        : { kind: 'unsupported', reason: 'administration' };
    default:
      return { kind: 'unsupported', reason: getVerbRefusal(tokens) };
  }
}

function getVerbRefusal([first, second]: Token[]): RefusalReason {
  const verb = first?.keyword ?? '';
  if (verb === 'BEGIN' && second?.kind === 'word') {
    return second.keyword === 'WORK' ? 'transaction' : 'storedCode';
  }
  if (verb === 'START' && second?.keyword !== 'TRANSACTION') {
    return 'administration';
  }
  const entry = REFUSED_VERBS.find(([, verbs]) => verbs.has(verb));
  return entry?.[0] ?? 'unknownStatement';
}

/** Returns the keyword after the verb and its modifiers, such as TABLE or USER. */
function getDdlObjectType(tokens: Token[]): string {
  let index = skipKeywords(tokens, 1, DDL_MODIFIERS);
  while (tokens[index]?.text === '=') {
    // The value of ALGORITHM or DEFINER: MERGE, 'name'@'host' or CURRENT_USER().
    index += 2;
    while (tokens[index]?.keyword === '') {
      index++;
    }
    index = skipKeywords(tokens, index, DDL_MODIFIERS);
  }
  return tokens[index]?.keyword ?? '';
}

/** A semicolon separates statements, except inside the body of a stored program. */
export function hasMultipleStatements(tokens: Token[]): boolean {
  const verb = tokens[0]?.keyword;
  const isStoredProgram =
    (verb === 'CREATE' || verb === 'ALTER') &&
    STORED_PROGRAM_TYPES.has(getDdlObjectType(tokens));
  return isStoredProgram
    ? hasSemicolonOutsideBlock(tokens.filter(token => token.depth === 0))
    : tokens.some(token => token.text === ';');
}

function hasSemicolonOutsideBlock(tokens: Token[]): boolean {
  let blockDepth = 0;
  let hasOuterSemicolon = false;
  tokens.forEach(({ keyword, text }, index) => {
    const isAfterEnd = tokens[index - 1]?.keyword === 'END';
    if (keyword === 'BEGIN' || (keyword === 'CASE' && !isAfterEnd)) {
      blockDepth++;
    } else if (text === ';' && blockDepth <= 0) {
      hasOuterSemicolon = true;
    } else if (keyword === 'END') {
      if (!FLOW_CONTROL_KEYWORDS.has(tokens[index + 1]?.keyword ?? '')) {
        blockDepth--;
      } else if (blockDepth === 0) {
        // The body is an IF or a loop without BEGIN, and it encloses the semicolons so far.
        hasOuterSemicolon = false;
      }
    }
  });
  return hasOuterSemicolon;
}
