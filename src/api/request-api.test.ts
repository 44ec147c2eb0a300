import { createApiServices, TEST_EMAIL } from '../../test/api-services';
import { requestApi } from './request-api';

const getAccount = client => client.GET('/account');

let api;
let services;

beforeEach(async () => {
  ({ api, services } = await createApiServices());
});

afterEach(() => jest.useRealTimers());

function getRequestError(options?) {
  return requestApi(services, getAccount, options).catch(error => error);
}

it('sends the token and resolves to the response body', async () => {
  const token = api.createSession(TEST_EMAIL, 7);

  const account = await requestApi(services, getAccount, { token });

  expect(account).toEqual({ email: TEST_EMAIL, creditBalance: 7 });
});

it.each(['unauthorized', 'insufficient_credits', 'model_unavailable'])(
  "rejects with the server's code %s",
  async code => {
    api.failNextRequest('GET /account', code);

    expect(await getRequestError()).toMatchObject({ name: 'ApiError', code });
  },
);

it('reads Retry-After', async () => {
  api.failNextRequest('GET /account', 'rate_limited', 42);

  expect(await getRequestError()).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 42,
  });
});

it.each([
  [502, 'internal_error'],
  [401, 'unauthorized'],
])("maps a proxy's status %d page to %s", async (status, code) => {
  api.interceptNextRequest('GET /account', () => ({ status, body: '<html>' }));

  expect(await getRequestError()).toMatchObject({ code });
});

it('sends nothing while offline', async () => {
  services.networkStatus.setOnline(false);

  expect(await getRequestError()).toMatchObject({ code: 'offline' });
  expect(api.requests).toEqual([]);
});

it('reports a dropped connection as unreachable', async () => {
  api.interceptNextRequest('GET /account', () => null);

  expect(await getRequestError()).toMatchObject({ code: 'unreachable' });
});

it('times out after 30 seconds', async () => {
  api.delayNextResponse('GET /account');
  jest.useFakeTimers();

  const error = getRequestError();
  jest.advanceTimersByTime(30_000);

  expect(await error).toMatchObject({ code: 'timeout' });
});

it('stops when the caller aborts', async () => {
  const controller = new AbortController();
  api.delayNextResponse('GET /account');

  const error = getRequestError({ signal: controller.signal });
  controller.abort();

  expect(await error).toMatchObject({ code: 'cancelled' });
});
