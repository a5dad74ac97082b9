import { Theme } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { TextButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useStores } from '@/hooks/use-stores';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { SHADOWS } from '@/lib/theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

/** Displays the toast store's toast above the tab bar. */
export function ToastHost(): ReactElement | null {
  const { toast, dismissToast } = useStore(useStores().toast);
  const tabBarInset = useTabBarInset();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={{ position: 'absolute', bottom: tabBarInset + 8, alignSelf: 'center', maxWidth: '90%' }}
    >
      <Theme name="dark">
        <XStack
          role="alert"
          minHeight={48}
          alignItems="center"
          gap={12}
          paddingHorizontal={20}
          borderRadius={24}
          backgroundColor="$bannerBackground"
          boxShadow={SHADOWS.card}
        >
          <Text flexShrink={1} paddingVertical={12}>
            {toast.message}
          </Text>
          {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
        </XStack>
      </Theme>
    </Animated.View>
  );
}
