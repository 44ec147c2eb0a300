/** Text as the `mariadb` client prints it (BIT as its number), bytes for binary data, or NULL. */
export type CellValue = string | Uint8Array | null;

export type ResultColumnKind =
  | 'number'
  | 'date'
  | 'datetime'
  | 'timestamp'
  | 'time'
  | 'text'
  | 'binary';

export interface ResultColumn {
  /** Not unique within a result. */
  name: string;
  kind: ResultColumnKind;
}

export interface QueryRequest {
  sql: string;
  /** With parameters, `sql` runs as a server-side prepared statement; without, as a text query. */
  parameters?: CellValue[];
  /** Rows beyond this count are not collected, and the result has `isCapped`. */
  maxRowCount?: number;
}

export interface QueryResult {
  columns: ResultColumn[];
  rows: CellValue[][];
  /** True if the statement may have more rows than `rows` holds. */
  isCapped: boolean;
  /** For an UPDATE, the matched rows, whether or not their values changed. */
  affectedRowCount: number;
  insertId: string | null;
  /** Always 0 for a statement that returns rows. */
  warningCount: number;
  durationMs: number;
}
