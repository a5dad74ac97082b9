import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import LottieView from 'lottie-react-native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeOut, useReducedMotion } from 'react-native-reanimated';

import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/device/device-context';
import type { Fortune } from '@/lib/fortune';
import luckyMokumo from '@assets/animations/lucky-mokumo.json';

/** Plays once over `children`, then fades out with them. With reduced motion, it renders nothing. */
export function LuckyAnimation({ children }: PropsWithChildren): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);

  if (isMotionReduced || isFinished) return null;

  return (
    <Animated.View
      testID="lucky-animation"
      aria-hidden
      exiting={FadeOut}
      style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center' }]}
    >
      {children}
      <View position="absolute" inset={0}>
        <LottieView
          testID="lucky-animation-player"
          source={luckyMokumo}
          autoPlay
          loop={false}
          style={{ flex: 1 }}
          // With `autoPlay`, the library starts playback twice, and iOS reports the first run as cancelled.
          onAnimationFinish={(isCancelled) => {
            if (!isCancelled) setIsFinished(true);
          }}
          onAnimationFailure={() => setIsFinished(true)}
        />
      </View>
    </Animated.View>
  );
}

/** Shows the fortune, and announces it with a haptic and to screen readers. */
export function FortuneCard({ fortune }: { fortune: Fortune }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const title = t('frame.luckyTitle');
  const message = t(`frame.fortune.${fortune}`);

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
  }, [haptics, title, message]);

  return (
    <XStack
      alignItems="center"
      gap={12}
      paddingHorizontal={12}
      paddingVertical={10}
      borderRadius="$card"
      backgroundColor="$cardBackground"
    >
      <View borderRadius="$pill" backgroundColor="$accentBackground">
        <Mascot pose="celebrating" size={52} />
      </View>
      <YStack flex={1}>
        <Text variant="title" color="$accent">
          {title}
        </Text>
        <Text color="$textSecondary">{message}</Text>
      </YStack>
    </XStack>
  );
}
