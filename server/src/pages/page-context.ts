import type { Context } from 'hono';
import { getJapanDate } from '../common/japan-date.ts';
import type { Language } from '../common/taxonomy.ts';
import type { Config } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import { getRequestLanguage } from '../http/request-language.ts';
import type { Translations } from './translations/en.ts';
import { TRANSLATIONS } from './translations/index.ts';

/** What every template needs to know about the request. `today` is the date in Japan. */
export type PageContext = {
  language: Language;
  translations: Translations;
  path: string;
  today: string;
  config: Config;
};

export function createPageContext(context: Context, { clock, config }: Dependencies): PageContext {
  const language = getRequestLanguage(context);
  return {
    language,
    translations: TRANSLATIONS[language],
    path: context.req.path,
    today: getJapanDate(clock.now()),
    config,
  };
}
