import { Text as TamaguiText, type TextProps as TamaguiTextProps } from '@tamagui/core';
import type { ReactElement } from 'react';

import { useMaxFontScale } from '@/components/ui/font-scale-limit';
import { type FontWeight, getFontStyle } from '@/components/ui/fonts';
import { useLanguage } from '@/hooks/use-language';
import { getLocalizedText, resolveTextLanguage } from '@/lib/localized-text';
import { PINNED_MAX_FONT_SCALE } from '@/lib/theme';
import type { Language, LocalizedText } from '@/services/api-types';

const VARIANTS = {
  display: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  heading: { fontSize: 22, lineHeight: 29, weight: 'bold' },
  title: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  subtitle: { fontSize: 16, lineHeight: 21, weight: 'semibold' },
  paragraph: { fontSize: 16, lineHeight: 25, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  footnote: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 'regular' },
} as const;

/** On iOS and Android, Tamagui discards a `userSelect` prop but forwards this style. */
const SELECTABLE_STYLE = { userSelect: 'text' } as const;

export type TextProps = Omit<TamaguiTextProps, 'fontFamily' | 'fontWeight' | 'style' | 'userSelect'> & {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  /** Language of the string, which selects its font. Defaults to the language of the interface. */
  language?: Language;
  isSelectable?: boolean;
};

export function Text({ variant = 'body', weight, language, isSelectable, ...textProps }: TextProps): ReactElement {
  const uiLanguage = useLanguage();
  const maxFontScale = useMaxFontScale();
  const { fontSize, lineHeight, weight: defaultWeight } = VARIANTS[variant];
  const headingLevel = variant === 'display' ? 1 : 2;

  return (
    <TamaguiText
      color="$text"
      fontSize={fontSize}
      lineHeight={lineHeight}
      aria-level={textProps.role === 'heading' ? headingLevel : undefined}
      maxFontSizeMultiplier={variant === 'display' ? PINNED_MAX_FONT_SCALE : maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      style={[getFontStyle(language ?? uiLanguage, weight ?? defaultWeight), isSelectable && SELECTABLE_STYLE]}
      {...textProps}
    />
  );
}

type ContentTextProps = Omit<TextProps, 'children' | 'language'> & { text: LocalizedText };

/** Renders guide content in the user's language or its fallback, with the font of whichever language that is. */
export function ContentText({ text, ...textProps }: ContentTextProps): ReactElement {
  const language = useLanguage();

  return (
    <Text language={resolveTextLanguage(text, language)} {...textProps}>
      {getLocalizedText(text, language)}
    </Text>
  );
}
