import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket } from 'ws';
import { createBridgeEndpoint } from '../../dev/preview/bridge-endpoint';
import { attachBridge } from '../../dev/preview/bridge-server';
import { listenOnPort } from '../../dev/system';

const PREVIEW_ORIGIN = 'http://127.0.0.1:5173';
const httpServer = createServer();
const closeBridge = attachBridge(httpServer, [PREVIEW_ORIGIN]);
let url;

beforeAll(async () => {
  url = `ws://127.0.0.1:${await listenOnPort(httpServer)}/bridge`;
});

afterAll(() => {
  closeBridge();
  httpServer.close();
});

it.each(['https://other.example', undefined])(
  'refuses origin=%s',
  async origin => {
    const socket = new WebSocket(url, { origin });

    await expect(once(socket, 'open')).rejects.toThrow('403');
  },
);

it('returns the error code of a production service', async () => {
  const socket = new WebSocket(url, { origin: PREVIEW_ORIGIN });
  const endpoint = createBridgeEndpoint(text => socket.send(text));
  socket.on('message', data => endpoint.receiveMessage(data.toString()));
  await once(socket, 'open');

  const result = endpoint.callFunction('importPrivateKey', ['hello']);

  await expect(result).rejects.toMatchObject({ code: 'notAKey' });
});
