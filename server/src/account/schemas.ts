import { z } from '@hono/zod-openapi';
import { languageSchema, textSchema, timestampSchema } from '../common/schemas.ts';
import { ROLES } from '../common/taxonomy.ts';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    uiLanguage: languageSchema,
    socialLinked: z.boolean(),
    role: z.enum(ROLES),
    createdAt: timestampSchema,
  })
  .openapi('User');

export const profileUpdateSchema = z.object({
  displayName: textSchema.min(1).max(MAX_DISPLAY_NAME_LENGTH).optional(),
  uiLanguage: languageSchema.optional(),
});

/** Returns the local part of email, shortened to a valid display name. */
export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
}
