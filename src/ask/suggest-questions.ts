import type { Column, Table } from '../database/schema';
import { splitWords } from './split-words';

/** Table words are plural and column words singular, in lower case: "order items", "payment method". */
export type QuestionSuggestion =
  | { kind: 'countByMonth'; table: string }
  | { kind: 'topParents'; parent: string; child: string }
  | { kind: 'groupByColumn'; table: string; column: string }
  | { kind: 'countRows'; table: string }
  | { kind: 'listRows'; table: string };

const SUGGESTION_COUNT = 3;
const DATE_TYPE = /^(?:date|timestamp)/i;
/** Dates that do not say when the row's event happened. */
const SECONDARY_DATE_NAME = /update|modif|delet|expir|birth|^last/i;
const CATEGORY_NAME =
  /(?:^| )(?:category|channel|country|kind|method|priority|region|role|state|status|type)$/;
/** Tables that frameworks keep for themselves. */
const INTERNAL_TABLE_NAME =
  /^_|migration|^(?:alembic|ar_internal|django|flyway)_|^databasechangelog/i;
const SINGULAR_ENDING_IN_S = /(?:alias|bonus|bus|campus|status)$/;
const UNCHANGED_PLURAL =
  /(?:[^s]s|[^a-z]|ed|children|data|equipment|feedback|history|info|information|inventory|media|meta|people|staff|stock)$/;

/** Builds up to three starter questions about the schema's most central tables. */
export function suggestQuestions(
  tables: readonly Table[],
): QuestionSuggestion[] {
  const rankedTables = rankTables(tables);
  const datedTable = rankedTables.find(table =>
    table.columns.some(isEventDate),
  );
  // The table of the first suggestion goes last, so that the others show more of the schema.
  const variedTables = [
    ...rankedTables.filter(table => table !== datedTable),
    ...(datedTable ? [datedTable] : []),
  ];
  const [firstTable, secondTable = firstTable] = variedTables;
  const suggestions: (QuestionSuggestion | undefined)[] = [
    datedTable && { kind: 'countByMonth', table: humanizeTable(datedTable) },
    suggestTopParents(rankedTables),
    suggestGrouping(variedTables),
    firstTable && { kind: 'countRows', table: humanizeTable(firstTable) },
    secondTable && { kind: 'listRows', table: humanizeTable(secondTable) },
    variedTables[2] && {
      kind: 'countRows',
      table: humanizeTable(variedTables[2]),
    },
  ];
  return suggestions
    .filter(suggestion => suggestion !== undefined)
    .slice(0, SUGGESTION_COUNT);
}

/** Orders tables with rows first, then by relationship count, then by size. */
function rankTables(tables: readonly Table[]): Table[] {
  const referenceCounts = new Map<string, number>();
  for (const { refTable } of tables.flatMap(table => table.foreignKeys)) {
    referenceCounts.set(refTable, (referenceCounts.get(refTable) ?? 0) + 1);
  }
  return tables
    .filter(table => !INTERNAL_TABLE_NAME.test(table.name))
    .map(table => ({
      table,
      rowCount: table.rowEstimate ?? 0,
      relationshipCount:
        table.foreignKeys.length + (referenceCounts.get(table.name) ?? 0),
    }))
    .sort(
      (a, b) =>
        Math.sign(b.rowCount) - Math.sign(a.rowCount) ||
        b.relationshipCount - a.relationshipCount ||
        b.rowCount - a.rowCount,
    )
    .map(({ table }) => table);
}

function suggestTopParents(tables: Table[]): QuestionSuggestion | undefined {
  for (const child of tables) {
    const parentNames = child.foreignKeys
      .filter(
        key => key.refTable !== child.name && !isUniqueKey(child, key.columns),
      )
      .map(key => key.refTable);
    const parent =
      parentNames.length > 0 &&
      tables.find(table => parentNames.includes(table.name));
    if (parent) {
      return {
        kind: 'topParents',
        parent: humanizeTable(parent),
        child: humanizeTable(child),
      };
    }
  }
  return undefined;
}

function suggestGrouping(tables: Table[]): QuestionSuggestion | undefined {
  for (const isCandidate of [isEnum, hasCategoryName]) {
    for (const table of tables) {
      const column = table.columns.find(isCandidate);
      if (column) {
        return {
          kind: 'groupByColumn',
          table: humanizeTable(table),
          column: humanizeName(column.name),
        };
      }
    }
  }
  return undefined;
}

function isUniqueKey(table: Table, columns: string[]): boolean {
  return table.indexes.some(
    index =>
      index.isUnique && index.columns.every(name => columns.includes(name)),
  );
}

function isEventDate(column: Column): boolean {
  return DATE_TYPE.test(column.type) && !SECONDARY_DATE_NAME.test(column.name);
}

function isEnum(column: Column): boolean {
  return column.type.startsWith('enum');
}

function hasCategoryName(column: Column): boolean {
  return !column.isPk && CATEGORY_NAME.test(humanizeName(column.name));
}

function humanizeName(name: string): string {
  return splitWords(name).join(' ') || name;
}

function humanizeTable(table: Table): string {
  const words = humanizeName(table.name).replace(/^tbl /, '');
  if (UNCHANGED_PLURAL.test(words) && !SINGULAR_ENDING_IN_S.test(words)) {
    return words;
  }
  return /(?:s|x|z|ch|sh)$/.test(words)
    ? `${words}es`
    : `${words.replace(/([^aeiou])y$/, '$1ie')}s`;
}
