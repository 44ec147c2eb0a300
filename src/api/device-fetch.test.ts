import { createFakeServices } from '../../test/fakes/fake-services';
import { requestApi } from './request-api';

const services = createFakeServices({ apiBaseUrl: 'https://api.example' });
const sendCode = client =>
  client.POST('/auth/code', { body: { email: 'a@b.example' } });

let xhr;

/** React Native's fetch runs on XMLHttpRequest, whose native side is absent in Jest. */
class FakeXmlHttpRequest {
  headers = {};
  open = jest.fn();
  send = jest.fn();

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.onabort();
  }

  sendResponse(status, response, headers = '') {
    Object.assign(this, {
      status,
      response,
      getAllResponseHeaders: () => headers,
    });
    this.onload();
  }
}

beforeAll(() => {
  const { fetch, Headers, Request, Response } = require('whatwg-fetch');
  const { AbortController } = require('abort-controller/dist/abort-controller');
  Object.assign(global, {
    fetch,
    Headers,
    Request,
    Response,
    AbortController,
    XMLHttpRequest: jest.fn(() => xhr),
  });
});

beforeEach(() => {
  xhr = new FakeXmlHttpRequest();
});

describe("with React Native's fetch, Request, Response and AbortController", () => {
  it('sends the address, headers and body', async () => {
    const response = requestApi(services, sendCode, { token: 'abc' });
    xhr.sendResponse(204, '');
    await response;

    expect(xhr.open).toHaveBeenCalledWith(
      'POST',
      'https://api.example/auth/code',
      true,
    );
    expect(xhr.headers).toEqual({
      authorization: 'Bearer abc',
      'content-type': 'application/json',
    });
    expect(xhr.send).toHaveBeenCalledWith('{"email":"a@b.example"}');
  });

  it('parses a response', async () => {
    const response = requestApi(services, sendCode);

    xhr.sendResponse(200, '{"resendAfterSeconds":60}', 'Content-Length: 25');

    expect(await response).toEqual({ resendAfterSeconds: 60 });
  });

  it('parses an error and its Retry-After', async () => {
    const response = requestApi(services, sendCode);

    xhr.sendResponse(429, '{"code":"rate_limited"}', 'Retry-After: 9');

    await expect(response).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 9,
    });
  });

  it("reports a captive portal's page as unreachable", async () => {
    const response = requestApi(services, sendCode);

    xhr.sendResponse(200, '<html>');

    await expect(response).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('aborts the request', async () => {
    const controller = new AbortController();
    const response = requestApi(services, sendCode, {
      signal: controller.signal,
    });

    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  });
});
