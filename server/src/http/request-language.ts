import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import { LANGUAGES, type Language } from '../common/taxonomy.ts';

/** Returns the first supported language among `?lang=` and Accept-Language; otherwise English. */
export function getRequestLanguage(context: Context): Language {
  const acceptedTags = parseAccept(context.req.header('Accept-Language') ?? '').map(({ type }) => type);
  const languages = [context.req.query('lang') ?? '', ...acceptedTags].map((tag) =>
    LANGUAGES.find((language) => language === tag.toLowerCase().split('-')[0]),
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}
