import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { OVERLAY_BACKGROUND } from '@/components/ar/overlay-style';
import { useDescribeTarget } from '@/components/ar/use-describe-target';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ArTarget } from '@/lib/ar-layout';
import { type ArView, findNextTargets, type Side } from '@/lib/ar-view';
import { getSignedAngleDegrees } from '@/lib/geo';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme';

const HINT_HEIGHT = 28;

type EdgeHintProps = { side: Side; target: ArTarget; headingDegrees: SharedValue<number> };

function EdgeHint({ side, target, headingDegrees }: EdgeHintProps): ReactElement {
  const { name, nameLanguage } = useDescribeTarget()(target);
  const { bearingDegrees } = target;
  const isLeft = side === 'left';
  // The hint is hidden while turning the other way is shorter.
  const visibilityStyle = useAnimatedStyle(() => {
    const isTargetOnLeft = getSignedAngleDegrees(headingDegrees.get(), bearingDegrees) < 0;
    return { display: isTargetOnLeft === isLeft ? 'flex' : 'none' };
  });

  return (
    <Animated.View
      testID={`ar-hint-${side}`}
      style={[{ flexShrink: 1, marginLeft: isLeft ? 0 : 'auto' }, visibilityStyle]}
    >
      <XStack
        flexDirection={isLeft ? 'row' : 'row-reverse'}
        height={HINT_HEIGHT}
        alignItems="center"
        gap={2}
        paddingLeft={isLeft ? 5 : 11}
        paddingRight={isLeft ? 11 : 5}
        borderRadius="$pill"
        backgroundColor={OVERLAY_BACKGROUND}
      >
        <Icon icon={isLeft ? ChevronLeft : ChevronRight} size={16} strokeWidth={3} color="accent" />
        <Text
          variant="footnote"
          language={nameLanguage}
          flexShrink={1}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {name}
        </Text>
      </XStack>
    </Animated.View>
  );
}

type EdgeHintsProps = { view: ArView | null; headingDegrees: SharedValue<number> };

/** Names the next target beyond each edge of the view. */
export function EdgeHints({ view, headingDegrees }: EdgeHintsProps): ReactElement {
  const { left, right } = view ? findNextTargets(view) : {};

  return (
    <XStack aria-hidden height={HINT_HEIGHT} gap="$cardGap">
      {left && <EdgeHint side="left" target={left} headingDegrees={headingDegrees} />}
      {right && <EdgeHint side="right" target={right} headingDegrees={headingDegrees} />}
    </XStack>
  );
}
