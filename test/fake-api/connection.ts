import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeRequest, FakeResponse } from './router';

/**
 * What happens to a request. With `lostResponse` the server handles it, but its response never arrives. With `hang` it
 * stays open until the client aborts it. A `FakeResponse` is returned instead of the server's.
 */
export type NetworkBehavior = 'online' | 'offline' | 'timeout' | 'hang' | 'lostResponse' | FakeResponse;

export const CAPTIVE_PORTAL_RESPONSE: FakeResponse = { status: 200, body: '<!doctype html><title>Hotel Wi-Fi</title>' };
export const SERVER_ERROR_RESPONSE: FakeResponse = {
  status: 503,
  body: { code: 'service_unavailable', message: 'The database is unavailable' },
};

/** One device's link to the fake API. */
export type FakeConnection = {
  httpAdapter: AxiosAdapter;
  requests: FakeRequest[];
  /** Sets the behavior of all later requests, or a function that chooses it for each request. */
  setNetworkBehavior: (behavior: NetworkBehavior | ((request: FakeRequest) => NetworkBehavior)) => void;
  /** The server keeps handling requests, but their responses arrive only after the returned function is called. */
  deferResponses: () => () => void;
};

function parseRequest(config: InternalAxiosRequestConfig<unknown>): FakeRequest {
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    path: config.url ?? '',
    query: { ...(config.params as FakeRequest['query'] | undefined) },
    token: String(config.headers.get('Authorization') ?? '').replace('Bearer ', ''),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
  };
}

function serializeResponse(
  config: InternalAxiosRequestConfig,
  { status, body = '' }: FakeResponse,
): AxiosResponse<string> {
  return { status, statusText: '', headers: {}, config, data: typeof body === 'string' ? body : JSON.stringify(body) };
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => void signal?.addEventListener?.('abort', () => reject(new CanceledError())));
}

export function createFakeConnection(handleRequest: (request: FakeRequest) => FakeResponse): FakeConnection {
  const requests: FakeRequest[] = [];
  let getBehavior: (request: FakeRequest) => NetworkBehavior = () => 'online';
  let responseDelay = Promise.resolve();

  return {
    requests,

    httpAdapter: async (config) => {
      const request = parseRequest(config);
      requests.push(request);

      const behavior = getBehavior(request);
      if (behavior === 'hang') return rejectOnAbort(config);
      if (behavior === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (behavior === 'timeout') throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);

      const response = serializeResponse(config, typeof behavior === 'object' ? behavior : handleRequest(request));
      await responseDelay;
      if (behavior === 'lostResponse') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return response;
    },

    setNetworkBehavior: (behavior) => {
      getBehavior = typeof behavior === 'function' ? behavior : () => behavior;
    },

    deferResponses: () => {
      let releaseResponses = (): void => undefined;
      responseDelay = new Promise((resolve) => (releaseResponses = resolve));
      return releaseResponses;
    },
  };
}
