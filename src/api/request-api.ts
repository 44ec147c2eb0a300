import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '../services';
import { ApiError } from './api-error';
import type { paths } from './schema';
import type { ApiSchemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiResult<Data> {
  data?: Data;
  error?: ApiSchemas['ErrorResponse'];
  response: Response;
}

/** One call on the typed client, such as `client => client.GET('/account')`. */
export type ApiOperation<Data> = (
  client: Client<paths>,
) => Promise<ApiResult<Data>>;

interface RequestOptions {
  token?: string;
  signal?: AbortSignal;
}

function unwrapResult<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (response.ok) {
    return data as Data;
  }
  // A proxy's error page has no `code`.
  const code = error?.code ?? 'internal_error';
  throw new ApiError(
    response.status === 401 ? 'unauthorized' : code,
    `API returned status=${response.status} code=${code}`,
    Number(response.headers.get('Retry-After')) || null,
  );
}

/** Resolves to the response body. Every failure rejects with `ApiError`. */
export async function requestApi<Data>(
  services: Pick<Services, 'apiBaseUrl' | 'networkStatus'>,
  operation: ApiOperation<Data>,
  { token, signal }: RequestOptions = {},
): Promise<Data> {
  const controller = new AbortController();

  function buildTransportError(): ApiError {
    if (signal?.aborted) {
      return new ApiError('cancelled', 'The caller aborted the request');
    }
    if (!services.networkStatus.isOnline()) {
      return new ApiError('offline', 'The device has no network');
    }
    return controller.signal.aborted
      ? new ApiError(
          'timeout',
          `Request exceeded timeoutMs=${REQUEST_TIMEOUT_MS}`,
        )
      : new ApiError('unreachable', 'The API sent no valid response');
  }

  if (signal?.aborted || !services.networkStatus.isOnline()) {
    throw buildTransportError();
  }
  const client = createClient<paths>({
    baseUrl: services.apiBaseUrl,
    headers: { Authorization: token && `Bearer ${token}` },
    signal: controller.signal,
  });
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    return unwrapResult(await operation(client));
  } catch (error) {
    throw error instanceof ApiError ? error : buildTransportError();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
