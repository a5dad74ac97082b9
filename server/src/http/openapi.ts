import { z } from '@hono/zod-openapi';

const apiErrorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional().openapi({ description: 'Keyed by dotted field path.' }),
  })
  .openapi('ApiError');

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

const ERROR_DESCRIPTIONS = {
  400: 'The body is malformed.',
  401: 'The credentials are missing, invalid or expired.',
  403: 'The user may not perform this operation.',
  404: 'The resource does not exist.',
  409: 'The request conflicts with the stored state.',
  410: 'The cursor is unknown; download the collection again.',
  413: 'The body is too large.',
  415: 'The media type is not supported.',
  422: 'A parameter or field is invalid.',
  429: 'The rate limit is exceeded; see Retry-After.',
  502: 'An upstream service failed.',
  503: 'The database is unavailable.',
};

type JsonContent<Schema> = { content: { 'application/json': { schema: Schema } } };
type JsonResponse<Schema> = JsonContent<Schema> & { description: string };
type ErrorResponses<Status extends number> = Record<Status, JsonResponse<typeof apiErrorSchema>>;

export const BEARER_SECURITY = [{ bearerAuth: [] }];

export const NOT_MODIFIED_RESPONSE = { description: 'If-None-Match matches the current ETag.' };

/** The statuses with which any operation that has a request body can fail. */
export const BODY_ERROR_STATUSES = [400, 413, 415, 422] as const;

/** Marks the body as required, since a missing optional body would skip validation. */
export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

/** Describes the error responses for statuses, plus 503, with which any operation can fail. */
export function describeErrors<Status extends keyof typeof ERROR_DESCRIPTIONS = never>(
  ...statuses: Status[]
): ErrorResponses<Status | 503> {
  const entries = [...statuses, 503 as const].map((status) => [
    status,
    describeJsonResponse(apiErrorSchema, ERROR_DESCRIPTIONS[status]),
  ]);
  return Object.fromEntries(entries) as ErrorResponses<Status | 503>;
}
