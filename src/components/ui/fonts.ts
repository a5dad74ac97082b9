import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { ZenKakuGothicNew_500Medium } from '@expo-google-fonts/zen-kaku-gothic-new/500Medium';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';

import type { Language } from '@/services/api-types';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ZenKakuGothicNew_500Medium,
  ZenKakuGothicNew_700Bold,
};

export type FontWeight = 'regular' | 'semibold' | 'bold';

type FontStyle = { fontFamily: keyof typeof FONT_FILES } | { fontWeight: '400' | '600' | '700' };

const SYSTEM_FONT: Record<FontWeight, FontStyle> = {
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

/** Japanese has a bundled font because a phone set to another language draws its Han characters in Chinese forms. */
const FONTS: Record<Language, Record<FontWeight, FontStyle>> = {
  en: {
    regular: { fontFamily: 'Inter_400Regular' },
    semibold: { fontFamily: 'Inter_600SemiBold' },
    bold: { fontFamily: 'Inter_700Bold' },
  },
  ja: {
    regular: { fontFamily: 'ZenKakuGothicNew_500Medium' },
    semibold: { fontFamily: 'ZenKakuGothicNew_700Bold' },
    bold: { fontFamily: 'ZenKakuGothicNew_700Bold' },
  },
  zh: SYSTEM_FONT,
  ko: SYSTEM_FONT,
};

export function getFontStyle(language: Language, weight: FontWeight): FontStyle {
  return FONTS[language][weight];
}
