/** What iOS's Smart Punctuation inserts for each key. French guillemets come with a non-breaking space. */
const SINGLE_QUOTE = /^[‘’‚]$/;
const DOUBLE_QUOTE = /^\u00a0?[“”„«»]\u00a0?$/;

/**
 * Returns `sql` with the key that the user pressed, if the keyboard substituted a curly quote or a long dash
 * in the edit since `previousSql`. React Native cannot turn that off without hiding non-Latin keyboards.
 */
export function straightenKeystroke(previousSql: string, sql: string): string {
  const maxLength = Math.min(previousSql.length, sql.length);
  let start = 0;
  while (start < maxLength && previousSql[start] === sql[start]) {
    start++;
  }
  let previousEnd = previousSql.length;
  let end = sql.length;
  while (
    Math.min(previousEnd, end) > start &&
    previousSql[previousEnd - 1] === sql[end - 1]
  ) {
    previousEnd--;
    end--;
  }
  const typedText = getTypedText(
    previousSql.slice(start, previousEnd),
    sql.slice(start, end),
  );
  return sql.slice(0, start) + typedText + sql.slice(end);
}

function getTypedText(removedText: string, insertedText: string): string {
  if (removedText === '-' && insertedText === '—') {
    return '--';
  }
  if (removedText === '..' && insertedText === '…') {
    return '...';
  }
  return insertedText.replace(SINGLE_QUOTE, "'").replace(DOUBLE_QUOTE, '"');
}
