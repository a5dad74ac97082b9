import { z } from '@hono/zod-openapi';

const socialProviderSchema = z
  .object({ name: z.string(), authorizationEndpoint: z.string(), clientId: z.string(), scopes: z.array(z.string()) })
  .openapi('SocialProvider');

export const socialProviderResponseSchema = z.object({ provider: z.union([socialProviderSchema, z.null()]) });

export const authorizationGrantSchema = z.object({
  code: z.string().min(1).max(4096),
  codeVerifier: z.string().min(1).max(128),
  redirectUri: z.url().max(2048),
});

export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;
