import { create, type AxiosAdapter, type AxiosResponse } from 'axios';

import { runWithTimeout } from '@/lib/async-tasks';
import { isRecord } from '@/lib/json';
import { ApiError, ConnectionError } from '@/services/api-errors';
import type { ErrorBody } from '@/services/api-types';

/** The longest time that a request may receive no data. A catalog page can take longer in total on a slow network. */
export const REQUEST_TIMEOUT_MS = 10_000;

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token: string | null;
  query?: Record<string, string | undefined>;
  body?: object;
  /** A key that the body of a successful response must have. Without it, success is a 204. */
  responseKey?: string;
};

/** Resolves to the response body. Rejects with `ApiError` or `ConnectionError`. */
export type HttpClient = <Body>(request: HttpRequest) => Promise<Body>;

type HttpClientOptions = {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getLanguage: () => string;
  onReachabilityChange: (isReachable: boolean) => void;
  /** Receives the token that the server rejected. */
  onUnauthorized: (token: string) => void;
};

function isErrorBody(body: unknown): body is ErrorBody {
  return isRecord(body) && typeof body.code === 'string' && typeof body.message === 'string';
}

/** Captive portals and proxies send HTML with any status, including 200 and 401, so the body decides. */
function isApiResponse({ responseKey }: HttpRequest, { status, data }: AxiosResponse<unknown>): boolean {
  if (status >= 300) return isErrorBody(data);
  return responseKey === undefined ? status === 204 : isRecord(data) && responseKey in data;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const axiosInstance = create({ baseURL: options.baseUrl, adapter: options.adapter, validateStatus: null });

  // axios's own timeout limits the total duration on Android, and only inactivity on iOS.
  function fetchResponse({ method, path, token, query, body }: HttpRequest): Promise<AxiosResponse<unknown>> {
    const headers = { 'Accept-Language': options.getLanguage(), Authorization: token && `Bearer ${token}` };
    return runWithTimeout(REQUEST_TIMEOUT_MS, (signal, restartTimer) =>
      axiosInstance.request({
        method,
        url: path,
        params: query,
        data: body,
        headers,
        signal,
        onDownloadProgress: restartTimer,
      }),
    );
  }

  return async <Body>(request: HttpRequest): Promise<Body> => {
    function throwConnectionError(reason: string, cause?: unknown): never {
      options.onReachabilityChange(false);
      throw new ConnectionError(`${request.method} ${request.path} ${reason}`, { cause });
    }

    const response = await fetchResponse(request).catch((cause: unknown) =>
      throwConnectionError('received no response', cause),
    );
    if (!isApiResponse(request, response))
      throwConnectionError(`received a non-API response with status ${response.status}`);

    options.onReachabilityChange(true);
    if (response.status < 300) return response.data as Body;

    if (response.status === 401 && request.token) options.onUnauthorized(request.token);
    throw new ApiError(response.status, response.data as ErrorBody);
  };
}
