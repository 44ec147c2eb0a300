import type { Token } from './tokenize-sql';
import {
  createWordSet,
  findClosingIndex,
  getIdentifierName,
  readQualifiedName,
  skipKeywords,
} from './tokens';

export interface TableName {
  /** Undefined for the session's default database. */
  database?: string;
  table: string;
}

/** The clauses of an UPDATE or DELETE, each without its leading keyword. */
export interface WriteClauses {
  /** One entry per table reference, with its alias, hints and join condition. */
  tableReferences: Token[][];
  /** The name or alias of each modified table. Undefined where the statement leaves it implicit. */
  targetAliases: (string | undefined)[];
  assignedColumns: string[];
  where?: Token[];
  /** Starts with BY. */
  order?: Token[];
  limit?: Token[];
}

const MODIFIERS = createWordSet(
  'DELAYED HIGH_PRIORITY IGNORE INTO LOW_PRIORITY',
);
const DELETE_MODIFIERS = createWordSet('IGNORE LOW_PRIORITY QUICK');
const KEYWORDS_AFTER_TABLE = createWordSet(
  'CROSS FORCE IGNORE INNER LEFT NATURAL ON RIGHT USE USING',
);
const UPDATE_CLAUSES = createWordSet('SET WHERE ORDER LIMIT RETURNING');
const DELETE_CLAUSES = createWordSet('FROM USING WHERE ORDER LIMIT RETURNING');

/** `tokens` starts at UPDATE. */
export function parseUpdate(tokens: Token[]): WriteClauses {
  const body = tokens.slice(skipKeywords(tokens, 1, MODIFIERS));
  const { head, clauses } = splitClauses(body, UPDATE_CLAUSES);
  const columnNames = readAssignedNames(clauses.get('SET') ?? []);
  return {
    tableReferences: splitList(head, isTableSeparator),
    targetAliases: columnNames.map(parts => parts.at(-2)),
    assignedColumns: columnNames.flatMap(parts => parts.slice(-1)),
    where: clauses.get('WHERE'),
    order: clauses.get('ORDER'),
    limit: clauses.get('LIMIT'),
  };
}

/** `tokens` starts at DELETE. */
export function parseDelete(tokens: Token[]): WriteClauses {
  const body = tokens.slice(skipKeywords(tokens, 1, DELETE_MODIFIERS));
  const { head, clauses } = splitClauses(body, DELETE_CLAUSES);
  const from = clauses.get('FROM') ?? [];
  const using = clauses.get('USING');
  return {
    tableReferences: splitList(using ?? from, isTableSeparator),
    targetAliases: splitList(using ? from : head, isComma).map(target =>
      readQualifiedName(target, 0).parts.at(-1),
    ),
    assignedColumns: [],
    where: clauses.get('WHERE'),
    order: clauses.get('ORDER'),
    limit: clauses.get('LIMIT'),
  };
}

/** `tokens` starts at INSERT or REPLACE. The assigned columns are those of ON DUPLICATE KEY UPDATE. */
export function parseInsert(tokens: Token[]): {
  target: TableName | undefined;
  assignedColumns: string[];
} {
  const body = tokens.slice(skipKeywords(tokens, 1, MODIFIERS));
  const updateIndex = body.findIndex(
    (token, index) =>
      token.keyword === 'UPDATE' && body[index - 1]?.keyword === 'KEY',
  );
  const assignments = updateIndex === -1 ? [] : body.slice(updateIndex + 1);
  return {
    target: readTableName(body),
    assignedColumns: readAssignedNames(assignments).flatMap(parts =>
      parts.slice(-1),
    ),
  };
}

/** Returns the modified table, or undefined if there are several or the text does not say which. */
export function findTarget({
  tableReferences,
  targetAliases,
}: WriteClauses): TableName | undefined {
  const targets = targetAliases.map(alias =>
    alias === undefined && tableReferences.length === 1
      ? tableReferences[0]
      : tableReferences.find(reference => hasAlias(reference, alias)),
  );
  const [target] = targets;
  return target && targets.every(other => other === target)
    ? readTableName(target)
    : undefined;
}

/** Splits a table reference. PARTITION follows the alias in MySQL's DELETE and precedes it elsewhere. */
export function splitTableReference(reference: Token[]): {
  name: Token[];
  partition: Token[];
  rest: Token[];
} {
  const { endIndex } = readQualifiedName(reference, 0);
  const rest = reference.slice(endIndex);
  const index = rest.findIndex(token => token.keyword === 'PARTITION');
  const partition =
    index === -1
      ? []
      : rest.splice(index, findClosingIndex(rest, index + 1) + 1 - index);
  return { name: reference.slice(0, endIndex), partition, rest };
}

function hasAlias(reference: Token[], alias: string | undefined): boolean {
  const { name, rest } = splitTableReference(reference);
  const aliasToken = rest[0]?.keyword === 'AS' ? rest[1] : rest[0];
  const isAliased = aliasToken && !KEYWORDS_AFTER_TABLE.has(aliasToken.keyword);
  return (
    alias !== undefined &&
    getIdentifierName(isAliased ? aliasToken : name.at(-1)) === alias
  );
}

function readTableName(tokens: Token[]): TableName | undefined {
  const { parts } = readQualifiedName(tokens, 0);
  const table = parts.at(-1);
  return table === undefined ? undefined : { database: parts.at(-2), table };
}

function readAssignedNames(assignments: Token[]): string[][] {
  return splitList(assignments, isComma).map(
    assignment => readQualifiedName(assignment, 0).parts,
  );
}

function splitClauses(
  tokens: Token[],
  keywords: ReadonlySet<string>,
): { head: Token[]; clauses: Map<string, Token[]> } {
  const head: Token[] = [];
  const clauses = new Map<string, Token[]>();
  let clause = head;
  tokens.forEach((token, index) => {
    const isIndexHint = tokens[index - 1]?.keyword === 'FOR';
    const isJoinCondition =
      token.keyword === 'USING' &&
      tokens[index + 1]?.text === '(' &&
      head.length > 0;
    if (
      token.depth === 0 &&
      keywords.has(token.keyword) &&
      !clauses.has(token.keyword) &&
      !isIndexHint &&
      !isJoinCondition
    ) {
      clause = [];
      clauses.set(token.keyword, clause);
    } else {
      clause.push(token);
    }
  });
  return { head, clauses };
}

function splitList(
  tokens: Token[],
  isSeparator: (token: Token) => boolean,
): Token[][] {
  const items: Token[][] = [[]];
  for (const token of tokens) {
    if (token.depth === 0 && isSeparator(token)) {
      items.push([]);
    } else {
      items.at(-1)?.push(token);
    }
  }
  return items;
}

function isComma(token: Token): boolean {
  return token.text === ',';
}

function isTableSeparator(token: Token): boolean {
  return (
    isComma(token) ||
    token.keyword === 'JOIN' ||
    token.keyword === 'STRAIGHT_JOIN'
  );
}
