import { OpenAPIHono } from '@hono/zod-openapi';
import type { UserRow } from '../database/schema.ts';
import { createValidationError } from './api-error.ts';
import { getFieldErrors } from './field-errors.ts';

/** `requireUser` sets both variables. */
export type AppEnv = { Variables: { user: UserRow; token: string } };
export type Router = OpenAPIHono<AppEnv>;

/** Returns a router that responds with 422 and fieldErrors to a request that fails its route's schemas. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(getFieldErrors(result.error));
    },
  });
}
