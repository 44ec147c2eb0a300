import { memoize } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { listIdentifiers } from '../sql/list-identifiers';
import {
  createIdentifierMatcher,
  EXACT_MATCH,
  type IdentifierMatch,
} from './match-terms';

export interface SelectableTable {
  name: string;
  columns: readonly { name: string }[];
  foreignKeys: readonly { refTable: string }[];
}

interface Candidate<T extends SelectableTable = SelectableTable> {
  table: T;
  nameMatch: IdentifierMatch;
  /** For each question term that the table's name or columns contain, how strongly they do. */
  termWeights: Map<string, number>;
  isInEarlierSql: boolean;
  score: number;
  /** The highest score among the tables that it references or is referenced by. */
  neighborScore: number;
}

/** Relative to a match in a column name. */
const NAME_WEIGHT = 3;
const NEIGHBOR_WEIGHT = 0.4;
const KEY_SUFFIX = /_?id$/i;

/**
 * Returns `tables` if they fit within `maxTableCount`, otherwise the most relevant ones in order:
 * tables that `question` names in full, tables in `earlierSql`, tables with a word of `question`
 * in their name, then tables with a similar name, matching columns or a matching neighbor.
 */
export function selectTables<T extends SelectableTable>(
  tables: readonly T[],
  question: string,
  maxTableCount = 150,
  earlierSql: string[] = [],
): T[] {
  if (tables.length <= maxTableCount) {
    return [...tables];
  }
  const matchIdentifier = createIdentifierMatcher(question);
  const earlierNames = new Set(earlierSql.flatMap(sql => listIdentifiers(sql)));
  const candidates = tables.map(table => ({
    table,
    nameMatch: matchIdentifier(table.name),
    termWeights: weighTerms(table, matchIdentifier),
    isInEarlierSql: earlierNames.has(table.name.toLowerCase()),
    score: 0,
    neighborScore: 0,
  }));
  assignScores(candidates);
  assignNeighborScores(candidates);
  return candidates
    .map(candidate => ({
      table: candidate.table,
      priority: getPriority(candidate),
      score: candidate.score + NEIGHBOR_WEIGHT * candidate.neighborScore,
    }))
    .sort((a, b) => b.priority - a.priority || b.score - a.score)
    .slice(0, maxTableCount)
    .map(({ table }) => table);
}

function getPriority({ nameMatch, isInEarlierSql }: Candidate): number {
  if (nameMatch.coverage === 1) {
    return 3;
  }
  if (isInEarlierSql) {
    return 2;
  }
  return nameMatch.termMatches.some(match => match.strength === EXACT_MATCH)
    ? 1
    : 0;
}

function weighTerms(
  table: SelectableTable,
  matchIdentifier: (identifier: string) => IdentifierMatch,
): Map<string, number> {
  const termWeights = new Map<string, number>();
  const addIdentifier = (identifier: string, baseWeight: number): void => {
    const { termMatches, coverage } = matchIdentifier(identifier);
    for (const { term, strength } of termMatches) {
      const weight = baseWeight * strength * (1 + coverage);
      termWeights.set(term, Math.max(weight, termWeights.get(term) ?? 0));
    }
  };
  addIdentifier(table.name, NAME_WEIGHT);
  for (const column of table.columns) {
    addIdentifier(column.name, 1);
  }
  return termWeights;
}

/** Weights each term by inverse document frequency, so that a word in every table counts for little. */
function assignScores(candidates: Candidate[]): void {
  const tableCounts = new Map<string, number>();
  for (const { termWeights } of candidates) {
    for (const term of termWeights.keys()) {
      tableCounts.set(term, (tableCounts.get(term) ?? 0) + 1);
    }
  }
  const getRarity = (tableCount = 1): number =>
    Math.log(1 + candidates.length / tableCount);
  for (const candidate of candidates) {
    candidate.score = candidate.isInEarlierSql ? NAME_WEIGHT * getRarity(1) : 0;
    for (const [term, weight] of candidate.termWeights) {
      candidate.score += weight * getRarity(tableCounts.get(term));
    }
  }
}

/** Follows foreign keys and, since many schemas declare none, column names such as `customer_id`. */
function assignNeighborScores(candidates: Candidate[]): void {
  const byName = new Map(candidates.map(item => [item.table.name, item]));
  const byStem = new Map(
    candidates.map(item => [stemName(item.table.name), item]),
  );
  const findByKeyColumn = memoize((columnName: string) =>
    KEY_SUFFIX.test(columnName)
      ? byStem.get(stemName(columnName.replace(KEY_SUFFIX, '')))
      : undefined,
  );
  for (const child of candidates) {
    for (const { refTable } of child.table.foreignKeys) {
      linkNeighbors(child, byName.get(refTable));
    }
    for (const { name } of child.table.columns) {
      linkNeighbors(child, findByKeyColumn(name));
    }
  }
}

function linkNeighbors(child: Candidate, parent: Candidate | undefined): void {
  if (parent && parent !== child) {
    child.neighborScore = Math.max(child.neighborScore, parent.score);
    parent.neighborScore = Math.max(parent.neighborScore, child.score);
  }
}

function stemName(name: string): string {
  return stemmer(name.replaceAll('_', ''));
}
