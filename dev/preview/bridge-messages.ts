import { parse, stringify } from 'devalue';
import { DatabaseError } from '../../src/database/database-error';
import { PrivateKeyError } from '../../src/ssh/private-key';
import { TunnelError } from '../../src/ssh/tunnel-error';

export const BRIDGE_PATH = '/bridge';

/** A function argument is replaced by the name under which its sender serves it. */
export type BridgeArgument = { value: unknown } | { callbackName: string };

export type BridgeMessage =
  | {
      type: 'call';
      callId: number;
      functionName: string;
      callArguments: BridgeArgument[];
    }
  | { type: 'resolve' | 'reject'; callId: number; value: unknown };

export function encodeMessage(message: BridgeMessage): string {
  return stringify(message, {
    DatabaseError: value =>
      value instanceof DatabaseError && [
        value.code,
        value.message,
        value.details,
      ],
    TunnelError: value =>
      value instanceof TunnelError && [
        value.code,
        value.message,
        value.details,
      ],
    PrivateKeyError: value =>
      value instanceof PrivateKeyError && [value.code, value.message],
    Error: value => value instanceof Error && [value.message],
  });
}

export function decodeMessage(text: string): BridgeMessage {
  return parse(text, {
    DatabaseError: ([code, message, details]) =>
      new DatabaseError(code, message, details),
    TunnelError: ([code, message, details]) =>
      new TunnelError(code, message, details),
    PrivateKeyError: ([code, message]) => new PrivateKeyError(code, message),
    Error: ([message]) => new Error(message),
  });
}
