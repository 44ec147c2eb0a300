import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { ApiSchemas } from '../../src/api/types';
import { FakeApi, type ApiRequest } from './fake-api';
import { buildErrorReply, type Reply } from './replies';

/** `runRoute` applies the route's normal behaviour. Returning null drops the connection. */
type Interceptor = (
  runRoute: () => Reply,
) => Reply | null | Promise<Reply | null>;

/** Serves `FakeApi` on a loopback port, records the requests and injects failures. */
export class FakeApiServer extends FakeApi {
  readonly requests: ApiRequest[] = [];

  private interceptors: { route: string; interceptor: Interceptor }[] = [];
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(error =>
      response.destroy(error),
    );
  });

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  getRequests(route: string): ApiRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Handles the next request to `route`. Several calls apply to successive requests. */
  interceptNextRequest(route: string, interceptor: Interceptor): void {
    this.interceptors.push({ route, interceptor });
  }

  failNextRequest(
    route: string,
    code: ApiSchemas['ErrorCode'],
    retryAfterSeconds?: number,
  ): void {
    this.interceptNextRequest(route, () =>
      buildErrorReply(code, retryAfterSeconds),
    );
  }

  /** Handles the next request to `route` at once, but responds only when the returned function is called. */
  delayNextResponse(route: string): () => void {
    let sendResponse!: () => void;
    const release = new Promise<void>(resolve => (sendResponse = resolve));
    this.interceptNextRequest(route, async runRoute => {
      const reply = runRoute();
      await release;
      return reply;
    });
    return sendResponse;
  }

  private async handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const bodyText = await readText(message);
    const request = {
      route: `${message.method} ${message.url}`,
      token: message.headers.authorization?.replace('Bearer ', '') ?? null,
      body: bodyText ? JSON.parse(bodyText) : null,
    };
    this.requests.push(request);

    const match = this.interceptors.find(
      ({ route }) => route === request.route,
    );
    this.interceptors = this.interceptors.filter(entry => entry !== match);
    const runRoute = (): Reply => this.routeRequest(request);
    const reply = match ? await match.interceptor(runRoute) : runRoute();
    if (reply === null) {
      response.destroy();
      return;
    }
    response
      .writeHead(reply.status, {
        'Content-Type': 'application/json',
        ...reply.headers,
      })
      .end(JSON.stringify(reply.body));
  }
}
