import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type GenericAbortSignal,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeRequest, FakeResponse } from './router';

/**
 * What happens to a request. With `lostResponse` the server handles it, but its response never arrives. With `hang` it
 * stays open until the client aborts it. With `slow` its response arrives in chunks over `SLOW_RESPONSE_DURATION_MS`.
 * A `FakeResponse` is returned instead of the server's.
 */
export type NetworkBehavior = 'online' | 'offline' | 'timeout' | 'hang' | 'slow' | 'lostResponse' | FakeResponse;

export const SLOW_RESPONSE_DURATION_MS = 90_000;
const CHUNK_INTERVAL_MS = 5000;
const PROGRESS_EVENT = { loaded: 0, bytes: 0, lengthComputable: false };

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

export function rejectOnAbort(signal: GenericAbortSignal | undefined): Promise<never> {
  return new Promise((_resolve, reject) => void signal?.addEventListener?.('abort', () => reject(new CanceledError())));
}

/** Calls `onChunk` at intervals for `SLOW_RESPONSE_DURATION_MS`. Rejects when `signal` has aborted. */
export async function simulateSlowTransfer(signal: GenericAbortSignal | undefined, onChunk: () => void): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < SLOW_RESPONSE_DURATION_MS; elapsedMs += CHUNK_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS));
    if (signal?.aborted) throw new CanceledError();
    onChunk();
  }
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
      if (behavior === 'hang') return rejectOnAbort(config.signal);
      if (behavior === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (behavior === 'timeout') throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);

      const response = serializeResponse(config, typeof behavior === 'object' ? behavior : handleRequest(request));
      await responseDelay;
      if (behavior === 'slow') {
        await simulateSlowTransfer(config.signal, () => config.onDownloadProgress?.(PROGRESS_EVENT));
      }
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
