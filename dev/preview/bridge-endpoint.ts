import {
  decodeMessage,
  encodeMessage,
  type BridgeArgument,
} from './bridge-messages';

interface BridgeEndpoint {
  callFunction(functionName: string, values: unknown[]): Promise<unknown>;
  receiveMessage(text: string): Promise<void>;
}

/** One side of a two-way call channel. It serves `functions` and any callback that it sends. */
export function createBridgeEndpoint(
  sendMessage: (text: string) => void,
  functions = new Map<string, Function>(),
): BridgeEndpoint {
  const pendingCalls = new Map<
    number,
    Record<'resolve' | 'reject', (value: unknown) => void>
  >();
  let nextCallId = 0;

  function encodeArgument(value: unknown): BridgeArgument {
    if (typeof value !== 'function') {
      return { value };
    }
    const callbackName = `callback.${functions.size}`;
    functions.set(callbackName, value);
    return { callbackName };
  }

  function decodeArgument(argument: BridgeArgument): unknown {
    return 'value' in argument
      ? argument.value
      : (...values: unknown[]) => callFunction(argument.callbackName, values);
  }

  function callFunction(
    functionName: string,
    values: unknown[],
  ): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const callId = nextCallId++;
      pendingCalls.set(callId, { resolve, reject });
      sendMessage(
        encodeMessage({
          type: 'call',
          callId,
          functionName,
          callArguments: values.map(encodeArgument),
        }),
      );
    });
  }

  async function receiveMessage(text: string): Promise<void> {
    const message = decodeMessage(text);
    const { callId } = message;
    if (message.type !== 'call') {
      pendingCalls.get(callId)?.[message.type](message.value);
      pendingCalls.delete(callId);
      return;
    }
    try {
      const target = functions.get(message.functionName);
      if (!target) {
        throw new Error(`Unknown functionName=${message.functionName}`);
      }
      const value = await target(...message.callArguments.map(decodeArgument));
      sendMessage(encodeMessage({ type: 'resolve', callId, value }));
    } catch (error) {
      sendMessage(encodeMessage({ type: 'reject', callId, value: error }));
    }
  }

  return { callFunction, receiveMessage };
}
