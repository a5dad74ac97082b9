import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
export const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

type Environment = Record<string, string | undefined>;

function isSecureUrl(value: string): boolean {
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// URL' })
  .refine(isSecureUrl, 'must use https:// unless its host is localhost');

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an email address').includes('@'),
  AUTH_SECRET: z.string(`must have at least ${MIN_SECRET_LENGTH} characters`).min(MIN_SECRET_LENGTH),
  PUBLIC_URL: secureUrlSchema.refine((value) => new URL(value).pathname === '/', 'must have no path'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a non-negative integer').int().min(0).default(0),
  SIGN_IN_LIMIT_PER_EMAIL: z.coerce.number('must be a positive integer').int().min(1).default(5),
  SIGN_IN_LIMIT_PER_IP: z.coerce.number('must be a positive integer').int().min(1).default(100),
  MAPBOX_ACCESS_TOKEN: z.string().startsWith('pk.', 'must be a public token, starting with pk.').optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  APP_STORE_URL: secureUrlSchema.optional(),
  PLAY_STORE_URL: secureUrlSchema.optional(),
});

const oauthSchema = z.object({
  OAUTH_PROVIDER_NAME: z.string('is required with the other OAUTH_ variables'),
  OAUTH_AUTHORIZATION_URL: secureUrlSchema,
  OAUTH_TOKEN_URL: secureUrlSchema,
  OAUTH_CLIENT_ID: z.string('is required with the other OAUTH_ variables'),
  OAUTH_CLIENT_SECRET: z.string().optional(),
  OAUTH_ISSUER: secureUrlSchema.optional(),
  OAUTH_SCOPES: z.string().default(''),
});

export type OAuthConfig = {
  name: string;
  issuer: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  clientSecret: string | undefined;
  scopes: string[];
};

export type Config = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  port: number;
  logLevel: string;
  trustedProxyCount: number;
  /** Sign-in codes per hour. */
  signInLimits: { perEmail: number; perIp: number };
  mapboxAccessToken: string | null;
  contactEmail: string | null;
  appStoreUrl: string | null;
  playStoreUrl: string | null;
  oauth: OAuthConfig | null;
};

/** The error names each invalid variable but never its value, which may be a secret. */
function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

function parseOAuthConfig(environment: Environment): OAuthConfig | null {
  if (!Object.keys(oauthSchema.shape).some((name) => environment[name])) return null;
  const variables = parseVariables(oauthSchema, environment);
  return {
    name: variables.OAUTH_PROVIDER_NAME,
    issuer: variables.OAUTH_ISSUER ?? new URL(variables.OAUTH_AUTHORIZATION_URL).origin,
    authorizationEndpoint: variables.OAUTH_AUTHORIZATION_URL,
    tokenEndpoint: variables.OAUTH_TOKEN_URL,
    clientId: variables.OAUTH_CLIENT_ID,
    clientSecret: variables.OAUTH_CLIENT_SECRET,
    scopes: variables.OAUTH_SCOPES.split(' ').filter(Boolean),
  };
}

/** For commands that need the database and nothing else. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseVariables(databaseSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment): Config {
  const variables = parseVariables(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    signInLimits: { perEmail: variables.SIGN_IN_LIMIT_PER_EMAIL, perIp: variables.SIGN_IN_LIMIT_PER_IP },
    mapboxAccessToken: variables.MAPBOX_ACCESS_TOKEN ?? null,
    contactEmail: variables.CONTACT_EMAIL ?? null,
    appStoreUrl: variables.APP_STORE_URL ?? null,
    playStoreUrl: variables.PLAY_STORE_URL ?? null,
    oauth: parseOAuthConfig(environment),
  };
}
