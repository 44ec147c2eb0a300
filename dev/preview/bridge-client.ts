import type { Services } from '../../src/services';
import { createBridgeEndpoint } from './bridge-endpoint';
import { BRIDGE_PATH } from './bridge-messages';

type BridgedServices = Pick<
  Services,
  'dbDriver' | 'tunnel' | 'importPrivateKey'
>;

/** A browser has no TCP sockets, so these services run in the preview's Node process. */
export async function connectBridge(): Promise<BridgedServices> {
  const socket = new WebSocket(`ws://${window.location.host}${BRIDGE_PATH}`);
  const endpoint = createBridgeEndpoint(text => socket.send(text));
  socket.onmessage = event => endpoint.receiveMessage(event.data);
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = reject;
  });

  function createFunctionProxy(functionName: string): unknown {
    return (...values: unknown[]) =>
      endpoint.callFunction(functionName, values);
  }

  function createServiceProxy(serviceName: string): unknown {
    return new Proxy(
      {},
      {
        get: (_target, methodName) =>
          createFunctionProxy(`${serviceName}.${String(methodName)}`),
      },
    );
  }

  return {
    dbDriver: createServiceProxy('dbDriver'),
    tunnel: createServiceProxy('tunnel'),
    importPrivateKey: createFunctionProxy('importPrivateKey'),
  } as BridgedServices;
}
