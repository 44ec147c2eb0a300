import type { Token } from './tokenize-sql';

export function isCodeToken(token: Token): boolean {
  return token.kind !== 'whitespace' && token.kind !== 'comment';
}

/** The server runs the text of such a comment. */
export function isExecutableComment(token: Token): boolean {
  return token.kind === 'comment' && /^\/\*M?!/.test(token.text);
}

/** Returns the unquoted name, or undefined if `token` cannot be an identifier. */
export function getIdentifierName(
  token: Token | undefined,
): string | undefined {
  if (token?.kind === 'quotedIdentifier') {
    const quote = token.text.slice(-1);
    return token.text.slice(1, -1).replaceAll(quote + quote, quote);
  }
  return token?.kind === 'word' ? token.text : undefined;
}

/** Reads the dotted name at `startIndex`, such as `shop.orders`. `parts` is empty if there is none. */
export function readQualifiedName(
  tokens: Token[],
  startIndex: number,
): { parts: string[]; endIndex: number } {
  const parts: string[] = [];
  let endIndex = startIndex;
  for (let index = startIndex; ; index += 2) {
    const part = getIdentifierName(tokens[index]);
    if (part !== undefined) {
      parts.push(part);
      endIndex = index + 1;
    }
    if (part === undefined || tokens[index + 1]?.text !== '.') {
      return { parts, endIndex };
    }
  }
}

/** Returns the upper-case name at `index` if a parenthesis follows it. A built-in function's name may be quoted. */
export function getFunctionName(
  tokens: Token[],
  index: number,
): string | undefined {
  return tokens[index + 1]?.text === '('
    ? getIdentifierName(tokens[index])?.toUpperCase()
    : undefined;
}

/** Returns the index of the parenthesis that closes the one at `openIndex`, or `tokens.length`. */
export function findClosingIndex(tokens: Token[], openIndex: number): number {
  const depth = tokens[openIndex]?.depth;
  let index = openIndex + 1;
  while (index < tokens.length && tokens[index]?.depth !== depth) {
    index++;
  }
  return index;
}

/** Returns the index after the WITH clause at `startIndex`, or `startIndex` if there is none. */
export function skipWithClause(tokens: Token[], startIndex: number): number {
  if (tokens[startIndex]?.keyword !== 'WITH') {
    return startIndex;
  }
  let index = startIndex;
  do {
    index = findClosingIndex(tokens, skipPastKeyword(tokens, index, 'AS')) + 1;
    if (tokens[index]?.keyword === 'CYCLE') {
      index = skipPastKeyword(tokens, index, 'RESTRICT');
    }
  } while (tokens[index]?.text === ',');
  return index;
}

function skipPastKeyword(
  tokens: Token[],
  startIndex: number,
  keyword: string,
): number {
  let index = startIndex;
  while (index < tokens.length && tokens[index]?.keyword !== keyword) {
    index++;
  }
  return index + 1;
}

/** Returns the first index from `startIndex` whose token is none of `keywords`. */
export function skipKeywords(
  tokens: Token[],
  startIndex: number,
  keywords: ReadonlySet<string>,
): number {
  let index = startIndex;
  while (keywords.has(tokens[index]?.keyword ?? '')) {
    index++;
  }
  return index;
}

/** Returns the code tokens without leading and trailing semicolons. */
export function getStatementTokens(tokens: Token[]): Token[] {
  const codeTokens = tokens.filter(isCodeToken);
  while (codeTokens.at(-1)?.text === ';') {
    codeTokens.pop();
  }
  const firstIndex = codeTokens.findIndex(token => token.text !== ';');
  return firstIndex > 0 ? codeTokens.slice(firstIndex) : codeTokens;
}

/** Builds a set from words separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
