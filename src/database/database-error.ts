export type DatabaseErrorCode =
  | 'offline'
  | 'notConnected'
  | 'hostNotFound'
  | 'unreachable'
  | 'connectTimeout'
  | 'connectCancelled'
  | 'protocolMismatch'
  | 'tlsUnsupported'
  | 'tlsRequired'
  | 'tlsUnknownIssuer'
  | 'tlsHostNameMismatch'
  | 'tlsCertificateExpired'
  | 'tlsCertificateChanged'
  | 'tlsFailed'
  | 'accessDenied'
  | 'authPluginUnsupported'
  | 'unknownDatabase'
  | 'connectionLost'
  | 'writeOutcomeUnknown'
  | 'queryCancelled'
  | 'queryTimeout'
  | 'resultTooLarge'
  | 'readOnly'
  | 'serverError';

export interface DatabaseErrorDetails {
  errorNumber?: number;
  /** The server's own text. It can contain row values, so it never leaves the device and is never stored. */
  serverMessage?: string;
  /** SHA-256 of the presented certificate, for the `tls` codes. */
  fingerprint?: string;
}

/** `message` is safe to log: server text is kept in `details`. */
export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';

  constructor(
    readonly code: DatabaseErrorCode,
    message: string,
    readonly details: DatabaseErrorDetails = {},
  ) {
    super(message);
  }
}
