import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/text-input';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

// iOS sends no touches to a view whose opacity is 0.01 or less.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

type DigitBoxProps = { digit: string | undefined; isActive: boolean; hasError: boolean };

function DigitBox({ digit, isActive, hasError }: DigitBoxProps): ReactElement {
  const validBorderColor = isActive ? '$accent' : '$divider';

  return (
    <View
      flex={1}
      height={56}
      alignItems="center"
      justifyContent="center"
      borderRadius="$card"
      borderWidth={isActive ? 2 : 1}
      borderColor={hasError ? '$danger' : validBorderColor}
      backgroundColor="$cardBackground"
    >
      {isActive && <View width={2} height={24} backgroundColor="$accent" />}
      {digit !== undefined && (
        <Text variant="heading" language="en" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {digit}
        </Text>
      )}
    </View>
  );
}

type CodeInputProps = { code: string; errorMessage: string | null; onChange: (code: string) => void };

/** One invisible input covers the boxes, so that autofill, paste and screen readers treat the code as a single field. */
export function CodeInput({ code, errorMessage, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <YStack gap={8}>
      <View>
        <XStack aria-hidden gap="$cardGap">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={code[index]}
              isActive={isFocused && index === code.length}
              hasError={errorMessage !== null}
            />
          ))}
        </XStack>
        <TextInput
          aria-label={t('account.code.label')}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={(text) => onChange(parseSignInCode(text))}
        />
      </View>
      <FieldError message={errorMessage} />
    </YStack>
  );
}
