import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { useMaxFontScale } from '@/components/ui/font-scale-limit';
import { getFontStyle } from '@/components/ui/fonts';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-language';
import { RADII } from '@/lib/theme';

export type TextInputHandle = ComponentRef<typeof TextInput>;

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInputHandle>;
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  errorMessage: string | null;
};

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.divider;

  return (
    <YStack gap={6}>
      <XStack paddingHorizontal={4} alignItems="center" gap="$cardGap">
        <Text weight="semibold" flex={1}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="footnote" color="$textSecondary">
            {hint}
          </Text>
        )}
      </XStack>
      <TextInput
        {...inputProps}
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          ...getFontStyle(language, 'regular'),
          minHeight: 52,
          paddingHorizontal: 14,
          fontSize: 16,
          color: colors.text,
          backgroundColor: colors.cardBackground,
          borderRadius: RADII.card,
          borderWidth: 1.5,
          borderColor: errorMessage ? colors.danger : validBorderColor,
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      <FieldError message={errorMessage} />
    </YStack>
  );
}
