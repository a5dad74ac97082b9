import type { ErrorBody } from '@/services/api-types';

import type { FakeAccount, FakeDatabase } from './database';

export type FakeRequest = {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  token: string;
  body: unknown;
};
export type FakeResponse = { status: number; body: unknown };

type RouteContext = FakeRequest & {
  database: FakeDatabase;
  /** The values of the route's `:name` segments, in order. */
  params: string[];
};

/** Handlers by `METHOD /path/:param`. A handler returns the body of a 200 response, or nothing for 204. */
export type Routes = Record<string, (context: RouteContext) => object | void>;

export class HttpError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function requireAccount({ database, token }: RouteContext): FakeAccount {
  const account = database.accountsByToken.get(token);
  if (!account) throw new HttpError(401, 'unauthorized', 'The bearer token is missing or invalid');
  return account;
}

export function assertValidInput(isValid: boolean): void {
  if (!isValid) throw new HttpError(422, 'validation_failed', 'Please check what you entered.');
}

function callHandler(routes: Routes, database: FakeDatabase, request: FakeRequest): object | void {
  for (const [route, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(`${request.method} ${request.path}`);
    if (match) return handler({ ...request, database, params: match.slice(1).map(decodeURIComponent) });
  }
  throw new HttpError(404, 'not_found', `No route for ${request.method} ${request.path}`);
}

export function handleRequest(routes: Routes, database: FakeDatabase, request: FakeRequest): FakeResponse {
  try {
    const body = callHandler(routes, database, request);
    return { status: body ? 200 : 204, body };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } satisfies ErrorBody };
  }
}
