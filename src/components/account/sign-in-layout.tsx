import { YStack } from '@tamagui/stacks';
import { useRef, useState, type ComponentRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Mascot } from '@/components/ui/mascot';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { CARD_GAP } from '@/lib/theme';

/** With less space than this, as above a small phone's keyboard, the mascot would push the input out of view. */
const MIN_HEIGHT_WITH_MASCOT = 320;

type SignInLayoutProps = PropsWithChildren<{ title: string; message: ReactNode; submitButton: ReactNode }>;

/** A sign-in step. The form scrolls, and the submit button stays above the keyboard. */
export function SignInLayout({ title, message, submitButton, children }: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const introHeightRef = useRef(0);
  const [hasMascot, setHasMascot] = useState(true);

  /** Does nothing while the content fits. */
  function scrollToInput(): void {
    scrollRef.current?.scrollTo({ y: introHeightRef.current });
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHasMascot(nativeEvent.layout.height >= MIN_HEIGHT_WITH_MASCOT * fontScale);
    scrollToInput();
  }

  function handleIntroLayout({ nativeEvent }: LayoutChangeEvent): void {
    introHeightRef.current = nativeEvent.layout.height;
    scrollToInput();
  }

  return (
    <Screen>
      <ScreenHeader title={t('account.signIn')} />
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={CARD_GAP - bottomInset} style={{ flex: 1 }}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={handleViewportLayout}
          onContentSizeChange={scrollToInput}
        >
          <YStack paddingHorizontal={16}>
            <YStack alignItems="center" gap={6} paddingBottom={hasMascot ? 20 : 10} onLayout={handleIntroLayout}>
              {hasMascot && <Mascot pose="waving" size={112} />}
              <FontScaleLimit>
                <Text role="heading" variant="heading" textAlign="center">
                  {title}
                </Text>
                <Text color="$textSecondary" textAlign="center">
                  {message}
                </Text>
              </FontScaleLimit>
            </YStack>
            {children}
          </YStack>
        </ScrollView>
        <YStack paddingHorizontal={16} paddingTop="$cardGap" paddingBottom={bottomInset}>
          {submitButton}
        </YStack>
      </KeyboardAvoidingView>
    </Screen>
  );
}
