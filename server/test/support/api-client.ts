/** `body` is sent as JSON, unless it is form data or a string. */
type RequestOptions = { token?: string; body?: unknown; headers?: Record<string, string> };

/** `body` is the parsed JSON of a JSON response, and otherwise its text. */
export type ApiResponse = { status: number; headers: Headers; body: ReturnType<typeof JSON.parse>; bytes: Buffer };

export type SendRequest = (method: string, path: string, options?: RequestOptions) => Promise<ApiResponse>;

type Fetch = (path: string, init: RequestInit) => Response | Promise<Response>;

export function createApiClient(fetchPath: Fetch): SendRequest {
  return async (method, path, { token, body, headers } = {}) => {
    const isRawBody =
      body === undefined || typeof body === 'string' || body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetchPath(path, {
      method,
      body: isRawBody ? body : JSON.stringify(body),
      headers: {
        ...(!isRawBody && { 'Content-Type': 'application/json' }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json') && /^[[{]/.test(text);
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text, bytes };
  };
}
