import { DatabaseError } from '../../src/database/database-error';
import type {
  DbDriver,
  DriverOptions,
  ServerVersion,
} from '../../src/database/db-driver';
import type { QueryRequest, QueryResult } from '../../src/database/query';
import type { Table } from '../../src/database/schema';
import { buildSchemaSql } from '../../src/database/schema-query';
import { SERVER_INFO_SQL } from '../../src/database/server-info';
import { SAMPLE_DATABASE, SAMPLE_TABLES } from './sample-schema';
import { listSchemaRows } from './schema-rows';

type CannedResult = Partial<QueryResult> | Error;
type QueryResponse =
  | CannedResult
  | ((request: QueryRequest) => CannedResult | Promise<CannedResult>);

/** Builds a result from `{name: kind}` or from names, which are text columns. */
export function buildResult(columns, rows, overrides = {}): QueryResult {
  return {
    columns: Array.isArray(columns)
      ? columns.map(name => ({ name, kind: 'text' }))
      : Object.entries(columns).map(([name, kind]) => ({ name, kind })),
    rows,
    isCapped: false,
    affectedRowCount: 0,
    insertId: null,
    warningCount: 0,
    durationMs: 12,
    ...overrides,
  };
}

/** Answers the session's own statements from `tables`, and others from `onQuery` or with an empty result. */
export class FakeDbDriver implements DbDriver {
  server: ServerVersion = { engine: 'mariadb', version: '10.11.19' };
  sqlMode = 'STRICT_ALL_TABLES';
  timeZone = 'UTC';
  databases = [SAMPLE_DATABASE];
  /** The tables of every database that `tablesByDatabase` does not name. */
  tables: Table[] = SAMPLE_TABLES;
  tablesByDatabase: Record<string, Table[]> = {};
  connectError: Error | null = null;
  prepareError: Error | null = null;
  /** If set, the certificate has an unknown issuer and this fingerprint. */
  selfSignedFingerprint: string | null = null;

  /** Statements in the order received, without the session's own. */
  queries: QueryRequest[] = [];
  preparedStatements: string[] = [];
  connectOptions: DriverOptions[] = [];
  cancelCount = 0;
  /** The open connections, by handle. */
  connections = new Map();

  private responses: { pattern: string | RegExp; response: QueryResponse }[] =
    [];

  /** The latest matching pattern wins. For a pending query, pass `() => new Promise(() => {})`. */
  onQuery(pattern: string | RegExp, response: QueryResponse) {
    this.responses.unshift({ pattern, response });
  }

  /** Ends every connection, as a database restart does. */
  dropConnections() {
    for (const [handle, { onEvent }] of [...this.connections]) {
      this.close(handle);
      onEvent({ type: 'lost' });
    }
  }

  async connect(handle, options, onEvent) {
    this.connectOptions.push(options);
    const error = this.connectError ?? this.findCertificateError(options.tls);
    const code = error?.code ?? '';
    const isLoginReached =
      !error || /^(accessDenied|unknownDatabase|serverError)$/.test(code);
    if (isLoginReached || code.startsWith('tls')) {
      onEvent({ type: 'reached' });
    }
    if (isLoginReached && options.tls) {
      onEvent({ type: 'tlsVerified' });
    }
    if (error) {
      throw error;
    }
    this.connections.set(handle, { onEvent });
    return this.server;
  }

  runQuery(handle, request) {
    return new Promise<QueryResult>((resolve, reject) => {
      this.getConnection(handle).interrupt = reject;
      this.answerQuery(request).then(resolve, reject);
    });
  }

  async prepareStatement(handle, sql) {
    this.getConnection(handle);
    this.preparedStatements.push(sql);
    if (this.prepareError) {
      throw this.prepareError;
    }
  }

  async cancelQuery(handle) {
    this.cancelCount += 1;
    this.connections.get(handle)?.interrupt?.(
      new DatabaseError('queryCancelled', 'Statement was killed', {
        errorNumber: 1317,
      }),
    );
    await this.close(handle);
  }

  async close(handle) {
    this.connections
      .get(handle)
      ?.interrupt?.(
        new DatabaseError('connectionLost', 'Connection was closed'),
      );
    this.connections.delete(handle);
  }

  private getConnection(handle) {
    if (!this.connections.has(handle)) {
      throw new DatabaseError(
        'notConnected',
        `No connection has handle=${handle}`,
      );
    }
    return this.connections.get(handle);
  }

  private findCertificateError(tls) {
    const fingerprint = this.selfSignedFingerprint;
    if (!tls || !fingerprint || tls.pinnedFingerprint === fingerprint) {
      return null;
    }
    const code = tls.pinnedFingerprint
      ? 'tlsCertificateChanged'
      : 'tlsUnknownIssuer';
    return new DatabaseError(code, 'Certificate is not trusted', {
      fingerprint,
    });
  }

  private async answerQuery(request) {
    const { sql, maxRowCount = Infinity } = request;
    const sessionRows = this.findSessionRows(sql);
    if (!sessionRows) {
      this.queries.push(request);
    }
    // Only a pattern that names information_schema or DATABASES replaces one of the session's own answers.
    const match = this.responses.find(
      ({ pattern }) =>
        (typeof pattern === 'string'
          ? sql.includes(pattern)
          : pattern.test(sql)) &&
        (!sessionRows || /information_schema|DATABASES/.test(String(pattern))),
    );
    const response = match?.response ?? { rows: sessionRows ?? [] };
    const canned = await (typeof response === 'function'
      ? response(request)
      : response);
    if (canned instanceof Error) {
      throw canned;
    }
    const result = buildResult([], [], canned);
    return result.rows.length > maxRowCount
      ? { ...result, rows: result.rows.slice(0, maxRowCount), isCapped: true }
      : result;
  }

  private findSessionRows(sql) {
    if (/^(SET (NAMES|SESSION t\w+_read_only) |DO 1$)/.test(sql)) {
      return [];
    }
    if (sql === SERVER_INFO_SQL) {
      return [[this.sqlMode, 'SYSTEM', this.timeZone, 'fake-server']];
    }
    if (sql === 'SHOW DATABASES') {
      return this.databases.map(name => [name]);
    }
    if (sql.includes('information_schema.REFERENTIAL_CONSTRAINTS')) {
      const database = Object.keys(this.tablesByDatabase).find(
        name => buildSchemaSql(name) === sql,
      );
      return listSchemaRows(this.tablesByDatabase[database] ?? this.tables);
    }
    return null;
  }
}
