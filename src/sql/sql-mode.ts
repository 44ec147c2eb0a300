export interface SqlOptions {
  /** The session's `sql_mode`: a comma-separated list, as the server reports it. */
  sqlMode?: string;
}

/** The parts of `sql_mode` that change how the server reads a statement. */
export interface Dialect {
  hasAnsiQuotes: boolean;
  hasBackslashEscapes: boolean;
  /** `[name]` is an identifier. */
  hasBracketQuotes: boolean;
  /** `name.NEXTVAL` advances a sequence. */
  hasOracleSequences: boolean;
}

const ANSI_QUOTES_MODES =
  /\b(?:ANSI_QUOTES|ANSI|DB2|MAXDB|MSSQL|ORACLE|POSTGRESQL)\b/i;

export function parseSqlMode(sqlMode = ''): Dialect {
  return {
    hasAnsiQuotes: ANSI_QUOTES_MODES.test(sqlMode),
    hasBackslashEscapes: !/\bNO_BACKSLASH_ESCAPES\b/i.test(sqlMode),
    hasBracketQuotes: /\bMSSQL\b/i.test(sqlMode),
    hasOracleSequences: /\bORACLE\b/i.test(sqlMode),
  };
}
