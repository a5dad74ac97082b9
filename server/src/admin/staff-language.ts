import type { Context } from 'hono';
import type { Language } from '../common/taxonomy.ts';
import { getRequestLanguage } from '../http/request-language.ts';

/** The languages of the editor and of its spreadsheets. */
export type StaffLanguage = Extract<Language, 'ja' | 'en'>;

export type StaffText = Record<StaffLanguage, string>;

export function getStaffLanguage(context: Context): StaffLanguage {
  return getRequestLanguage(context) === 'ja' ? 'ja' : 'en';
}
