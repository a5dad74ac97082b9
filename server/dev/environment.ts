/** The PostgreSQL server of the development server, tests and benchmarks. */
export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/kumoji';

/** A valid value for each required variable. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Kumoji <no-reply@example.test>',
  AUTH_SECRET: 'development-secret-not-for-production',
  PUBLIC_URL: 'http://localhost:3000',
};
