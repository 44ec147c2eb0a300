import { classifyDialError, type DialFailure } from '../../ssh/transport';
import { DatabaseError, type DatabaseErrorCode } from '../database-error';

/** An error from mysql2 or its socket. Only an error packet from the server has `sqlMessage`. */
export interface MysqlError extends Error {
  code?: string;
  errno?: number;
  sqlMessage?: string;
  fatal?: boolean;
}

export type Phase = 'dial' | 'login' | 'tls' | 'ready' | 'closed';

const DIAL_ERROR_CODES: Record<DialFailure, DatabaseErrorCode> = {
  hostNotFound: 'hostNotFound',
  timeout: 'connectTimeout',
  unreachable: 'unreachable',
};

const LOGIN_CODES_BY_NUMBER: Record<number, DatabaseErrorCode> = {
  1044: 'accessDenied', // ER_DBACCESS_DENIED_ERROR
  1045: 'accessDenied', // ER_ACCESS_DENIED_ERROR
  1049: 'unknownDatabase', // ER_BAD_DB_ERROR
  1251: 'authPluginUnsupported', // ER_NOT_SUPPORTED_AUTH_MODE
  1698: 'accessDenied', // ER_ACCESS_DENIED_NO_PASSWORD_ERROR
  3159: 'tlsRequired', // ER_SECURE_TRANSPORT_REQUIRED
};

const LOGIN_CODES_BY_CLIENT_CODE: Record<string, DatabaseErrorCode> = {
  AUTH_SWITCH_PLUGIN_ERROR: 'authPluginUnsupported',
  HANDSHAKE_INSECURE_DATA: 'tlsFailed',
  HANDSHAKE_NO_SSL_SUPPORT: 'tlsUnsupported',
  HANDSHAKE_UNKNOWN_ERROR: 'protocolMismatch',
  MYSQL_CLEAR_PASSWORD_NOT_ENABLED: 'tlsRequired',
  PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED: 'tlsRequired',
};

const QUERY_CODES_BY_NUMBER: Record<number, DatabaseErrorCode> = {
  1049: 'unknownDatabase', // ER_BAD_DB_ERROR
  1053: 'connectionLost', // ER_SERVER_SHUTDOWN
  1317: 'queryCancelled', // ER_QUERY_INTERRUPTED
  1792: 'readOnly', // ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION
  1927: 'connectionLost', // MariaDB's ER_CONNECTION_KILLED
  1969: 'queryTimeout', // MariaDB's ER_STATEMENT_TIMEOUT
  3024: 'queryTimeout', // MySQL's ER_QUERY_TIMEOUT
  4031: 'connectionLost', // MySQL's ER_CLIENT_INTERACTION_TIMEOUT
};

function convertServerError(
  { errno = 0, sqlMessage }: MysqlError,
  codesByNumber: Record<number, DatabaseErrorCode>,
): DatabaseError {
  return new DatabaseError(
    codesByNumber[errno] ?? 'serverError',
    `Server returned errorNumber=${errno}`,
    { errorNumber: errno, serverMessage: sqlMessage },
  );
}

function convertLoginError(error: MysqlError): DatabaseError {
  if (error.sqlMessage !== undefined) {
    return convertServerError(error, LOGIN_CODES_BY_NUMBER);
  }
  return new DatabaseError(
    LOGIN_CODES_BY_CLIENT_CODE[error.code ?? ''] ?? 'connectionLost',
    `Login failed: code=${error.code ?? error.name}`,
  );
}

export function convertQueryError(error: MysqlError): DatabaseError {
  if (error.sqlMessage !== undefined) {
    return convertServerError(error, QUERY_CODES_BY_NUMBER);
  }
  return new DatabaseError(
    error.fatal ? 'connectionLost' : 'serverError',
    `Statement failed: code=${error.code ?? error.name}`,
  );
}

/** Leaves out the error's own message, which can name the host. */
export function convertFatalError(
  phase: Phase,
  error: MysqlError,
): DatabaseError {
  if (error instanceof DatabaseError) {
    return error;
  }
  const message = `Connection failed: phase=${phase} code=${error.code}`;
  switch (phase) {
    case 'dial':
      return new DatabaseError(
        DIAL_ERROR_CODES[classifyDialError(error)],
        message,
      );
    case 'login':
      return convertLoginError(error);
    case 'tls':
      return new DatabaseError('tlsFailed', message);
    default:
      return new DatabaseError('connectionLost', message);
  }
}
