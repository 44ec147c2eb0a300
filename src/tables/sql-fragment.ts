import type { CellValue } from '../database/query';
import { quoteIdentifier } from '../sql/quote-identifier';

/** SQL text and the values of its placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: CellValue[];
}

/** Composes fragments. It accepts no strings, so a user's value cannot become SQL text. */
export function sql(
  texts: TemplateStringsArray,
  ...parts: (SqlFragment | number)[]
): SqlFragment {
  const fragments = parts.map(part =>
    typeof part === 'number' ? { sql: String(part), parameters: [] } : part,
  );
  return {
    sql: texts
      .map((text, index) => text + (fragments[index]?.sql ?? ''))
      .join(''),
    parameters: fragments.flatMap(fragment => fragment.parameters),
  };
}

export function bindParameter(value: CellValue): SqlFragment {
  return { sql: '?', parameters: [value] };
}

/** Quotes the parts of a name, such as a database and a table. */
export function quoteName(...parts: string[]): SqlFragment {
  return { sql: parts.map(quoteIdentifier).join('.'), parameters: [] };
}

export function joinFragments(
  fragments: SqlFragment[],
  separator: ', ' | ' AND ' | ' OR ',
): SqlFragment {
  return {
    sql: fragments.map(fragment => fragment.sql).join(separator),
    parameters: fragments.flatMap(fragment => fragment.parameters),
  };
}

/** Returns an empty fragment if there are no `conditions`. */
export function buildWhere(conditions: SqlFragment[]): SqlFragment {
  const operands = conditions.map(condition => sql`(${condition})`);
  return operands.length > 0
    ? sql` WHERE ${joinFragments(operands, ' AND ')}`
    : sql``;
}
