import type { Language } from '../../common/taxonomy.ts';
import { en, type Translations } from './en.ts';
import { ja } from './ja.ts';
import { ko } from './ko.ts';
import { zh } from './zh.ts';

export const TRANSLATIONS: Record<Language, Translations> = { ja, en, zh, ko };
