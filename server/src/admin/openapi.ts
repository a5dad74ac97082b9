import { z } from '@hono/zod-openapi';
import { BEARER_SECURITY, BODY_ERROR_STATUSES } from '../http/openapi.ts';

export const ADMIN_SECURITY: Record<string, string[]>[] = [...BEARER_SECURITY, { sessionCookie: [] }];

/** The statuses with which any editor operation can fail. */
export const ADMIN_ERROR_STATUSES = [401, 403] as const;
/** For an operation with a request body. */
export const ADMIN_BODY_ERROR_STATUSES = [...ADMIN_ERROR_STATUSES, ...BODY_ERROR_STATUSES] as const;

const fileFormSchema = z.object({ file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }) });

export const FILE_BODY = { required: true, content: { 'multipart/form-data': { schema: fileFormSchema } } };
