import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { type PropsWithChildren, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type NativeScrollEvent, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/back-button';
import { GradientScrim } from '@/components/ui/gradient-scrim';
import type { ScrollViewHandle } from '@/components/ui/horizontal-scroll';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { ContentText } from '@/components/ui/text';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { PINNED_MAX_FONT_SCALE, RADII, SHADOWS } from '@/lib/theme';
import type { LocalizedText } from '@/services/api-types';

const TITLE_BAR_HEIGHT = 60;
/** Below the status bar. */
const HERO_HEIGHT = 270;

/** The scroll offset at which the top of the content reaches the title bar. */
export const DETAIL_CONTENT_OFFSET = HERO_HEIGHT - RADII.sheet - TITLE_BAR_HEIGHT;

type DetailLayoutProps = PropsWithChildren<{
  /** Fills the area at the top, under the status bar. */
  hero: ReactNode;
  /** Appears in a bar once the hero has scrolled away. */
  title: LocalizedText;
  /** Appears under the title, in that bar. */
  pinnedContent?: ReactNode;
  scrollRef?: Ref<ScrollViewHandle>;
  onScroll?: (event: NativeScrollEvent) => void;
}>;

/** A detail screen: a hero image, and the content on a sheet that scrolls over the page. Adds no horizontal inset. */
export function DetailLayout({
  hero,
  title,
  pinnedContent,
  scrollRef,
  onScroll,
  children,
}: DetailLayoutProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  function handleScroll(event: NativeScrollEvent): void {
    setIsHeroVisible(event.contentOffset.y < DETAIL_CONTENT_OFFSET);
    onScroll?.(event);
  }

  return (
    <View flex={1} backgroundColor="$pageBackground">
      {isHeroVisible && <LightStatusBar />}
      <YStack
        position="absolute"
        top={0}
        left={0}
        right={0}
        zIndex={1}
        paddingTop={topInset}
        pointerEvents={isHeroVisible ? 'box-none' : 'auto'}
        {...(!isHeroVisible && { backgroundColor: '$pageBackground', boxShadow: SHADOWS.tabBar })}
      >
        <XStack
          height={TITLE_BAR_HEIGHT}
          alignItems="center"
          gap={12}
          paddingHorizontal="$pageInset"
          pointerEvents="box-none"
        >
          <BackButton />
          {!isHeroVisible && (
            <ContentText
              text={title}
              variant="title"
              flex={1}
              numberOfLines={1}
              maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
            />
          )}
        </XStack>
        {!isHeroVisible && pinnedContent}
      </YStack>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      >
        <View height={HERO_HEIGHT + topInset}>
          {hero}
          <GradientScrim edge="top" height={topInset * 1.6} opacity={0.45} />
        </View>
        <YStack
          gap={12}
          marginTop={-RADII.sheet}
          paddingTop={18}
          paddingBottom={bottomInset + 12}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$pageBackground"
        >
          {children}
        </YStack>
      </ScrollView>
    </View>
  );
}
