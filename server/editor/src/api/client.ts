import i18next from 'i18next';
import createClient from 'openapi-fetch';

import { ApiError } from './api-error';
import type { paths } from './api-types.generated';

const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 300_000;

function sendRequest(request: Request): Promise<Response> {
  const isUpload = request.headers.get('Content-Type')?.startsWith('multipart/');
  request.headers.set('Accept-Language', i18next.language);
  return fetch(request, { signal: AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS) });
}

export const apiClient = createClient<paths>({ fetch: sendRequest });

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Awaits an `apiClient` call. Throws an `ApiError` unless the status is 2xx. */
export async function getResponseData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, error);
  // `data` is undefined only for a 204 response, which declares no content.
  return data as Data;
}

/** Returns the `apiClient` options that send `file` as the multipart field "file". */
export function createFileBody(file: File): { body: { file: string }; bodySerializer: () => FormData } {
  const formData = new FormData();
  formData.set('file', file);
  return { body: { file: file.name }, bodySerializer: () => formData };
}
