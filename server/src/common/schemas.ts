import { z } from '@hono/zod-openapi';
import { CITIES, GENRES, LANGUAGES } from './taxonomy.ts';

export const languageSchema = z.enum(LANGUAGES).openapi('Language');
export const citySchema = z.enum(CITIES).openapi('City');
export const genreSchema = z.enum(GENRES).openapi('Genre');

/** Trimmed text that PostgreSQL can store: it rejects NUL characters, and unpaired surrogates in jsonb. */
export const textSchema = z
  .string()
  .trim()
  .refine((value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value));

export const localizedTextSchema = z
  .object({ ja: textSchema, en: textSchema, zh: textSchema, ko: textSchema })
  .openapi('LocalizedText', { description: 'An empty string is a missing translation.' });

export const contentIdSchema = z
  .string()
  .regex(/^[\w-]{1,100}$/)
  .openapi({ example: 'izumo-taisha' });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

// ISO 8601 admits the year 0000, which PostgreSQL rejects.
function hasSupportedYear(isoDate: string): boolean {
  return isoDate >= '1900' && isoDate < '3000';
}

export const dateSchema = z.iso.date().refine(hasSupportedYear);
export const timestampSchema = z.iso.datetime({ offset: true }).refine(hasSupportedYear);

/** Normalizes width, case and surrounding spaces, so that one mailbox is one account. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email())
  .openapi({ format: 'email' });
