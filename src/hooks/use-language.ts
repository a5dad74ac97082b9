import { createContext, use } from 'react';

import type { Language } from '@/services/api-types';

export const LanguageContext = createContext<Language>('en');

/** Returns the language of the interface. */
export function useLanguage(): Language {
  return use(LanguageContext);
}
