import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.ts';
import { emailSchema, languageSchema } from '../common/schemas.ts';

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });

export const codeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .max(100)
  .openapi({ description: 'Six digits; full-width digits are accepted.' });

export const codeVerificationSchema = z.object({ email: emailSchema, code: codeSchema });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).openapi('Session');

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
