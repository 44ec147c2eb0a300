import type { Connection, ResultSetHeader } from 'mysql2';
import type { QueryRequest, QueryResult } from '../query';
import {
  createCellDecoder,
  getColumnKind,
  type CellDecoder,
  type ColumnDefinition,
} from './cell-decoders';

type RawRow = (Buffer | null)[];

function readWriteSummary(header: ResultSetHeader): Partial<QueryResult> {
  // mysql2 reads this unsigned field as signed.
  const insertId = BigInt.asUintN(64, BigInt(header.insertId)).toString();
  return {
    affectedRowCount: Number(header.affectedRows),
    insertId: insertId === '0' ? null : insertId,
    warningCount: header.warningStatus,
  };
}

/**
 * Runs one statement and collects its first result set. Later sets, as from CALL, are read and discarded.
 * Rejects with mysql2's error. If the connection fails, the promise stays pending: mysql2 reports that on `connection`.
 */
export function executeQuery(
  connection: Connection,
  { sql, parameters = [], maxRowCount = Infinity }: QueryRequest,
): Promise<QueryResult> {
  return new Promise((resolve, reject) => {
    const startTime = performance.now();
    const protocol = parameters.length > 0 ? 'binary' : 'text';
    const result: QueryResult = {
      columns: [],
      rows: [],
      isCapped: false,
      affectedRowCount: 0,
      insertId: null,
      warningCount: 0,
      durationMs: 0,
    };
    let decoders: CellDecoder[] = [];
    let resultSetCount = 0;

    function resolveResult(): void {
      resolve({ ...result, durationMs: performance.now() - startTime });
    }

    function startResultSet(columns?: ColumnDefinition[]): void {
      resultSetCount += 1;
      if (columns && resultSetCount === 1) {
        decoders = columns.map(column => createCellDecoder(column, protocol));
        result.columns = columns.map(column => ({
          name: column.name,
          kind: getColumnKind(column),
        }));
      }
    }

    function collectRow(row: RawRow): void {
      if (result.rows.length < maxRowCount) {
        result.rows.push(
          decoders.map((decodeCell, index) => {
            const bytes = row[index];
            return bytes ? decodeCell(bytes) : null;
          }),
        );
      } else if (!result.isCapped) {
        result.isCapped = true;
        resolveResult();
      }
    }

    const command =
      protocol === 'binary'
        ? connection.execute(sql, parameters)
        : connection.query(sql);
    command
      .on('error', reject)
      .on('end', resolveResult)
      .addListener('fields', startResultSet)
      .addListener('result', (packet: RawRow | ResultSetHeader) => {
        if (!Array.isArray(packet)) {
          Object.assign(result, readWriteSummary(packet));
        } else if (resultSetCount === 1) {
          collectRow(packet);
        }
      });
  });
}

/** Prepares `sql` outside mysql2's statement cache, then closes the statement. */
export function prepareAndClose(
  connection: Connection,
  sql: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    connection.prepare(sql, (error, statement) => {
      if (error) {
        reject(error);
      } else {
        statement.close();
        resolve();
      }
    });
  });
}
