import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import type { IconComponent } from '@/components/ui/icon';
import { useStores } from '@/hooks/use-stores';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { SHADOWS } from '@/lib/theme';

/** The bottom padding that keeps a list's end clear of the button. */
export const FLOATING_BUTTON_INSET = 68;
/** Clears a toast of two lines at the largest font scale. */
const TOAST_OFFSET = 88;

type FloatingButtonProps = { icon: IconComponent; label: string; onPress: () => void };

/** A tab's main action, above the tab bar. It moves up while a toast occupies its position. */
export function FloatingButton(buttonProps: FloatingButtonProps): ReactElement {
  const tabBarInset = useTabBarInset();
  const hasToast = useStore(useStores().toast, (state) => state.toast !== null);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(hasToast ? -TOAST_OFFSET : 0) }],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', bottom: tabBarInset + 4, alignSelf: 'center' }, offsetStyle]}>
      <FontScaleLimit>
        <Button {...buttonProps} paddingHorizontal={26} boxShadow={SHADOWS.button} />
      </FontScaleLimit>
    </Animated.View>
  );
}
