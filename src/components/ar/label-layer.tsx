import { Theme, View } from '@tamagui/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { getMaxLabelWidth } from '@/components/ar/label-metrics';
import { LabelPill } from '@/components/ar/label-pill';
import { useDescribeTarget } from '@/components/ar/use-describe-target';
import type { AnimatedCameraPose } from '@/hooks/use-camera-pose';
import { getLabelLeft, getRowTop, getStackTop, type LabelArea, type LabelStack } from '@/lib/ar-label-geometry';
import type { ArTarget } from '@/lib/ar-layout';
import { type ArViewport, getHorizonY, getScreenX } from '@/lib/ar-projection';
import { type ArLabel, type ArView, selectLabels } from '@/lib/ar-view';
import { SHADOWS } from '@/lib/theme';

const DOT_SIZE = 12;
const FADE_IN = FadeIn.duration(160);

type AnchoredProps = { label: ArLabel; stack: LabelStack; viewport: ArViewport; headingDegrees: SharedValue<number> };

/** A line from behind a label down to a dot at the target's exact bearing. */
function LeaderLine({ label, stack, viewport, headingDegrees }: AnchoredProps): ReactElement {
  const { item, bearingDegrees, rowIndex } = label.target;
  const { color } = useDescribeTarget()(label.target);
  const top = getRowTop(rowIndex, stack) + stack.labelHeight / 2;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getScreenX(bearingDegrees, headingDegrees.get(), viewport) }],
  }));

  return (
    <Animated.View
      testID={`ar-anchor-${item.id}`}
      entering={FADE_IN}
      style={[styles.leaderLine, { top }, positionStyle]}
    >
      <View flex={1} width={1.5} backgroundColor="$white" boxShadow={SHADOWS.button} />
      <View
        width={DOT_SIZE}
        height={DOT_SIZE}
        borderRadius="$pill"
        borderWidth={2}
        borderColor="$white"
        backgroundColor={`$${color}`}
        boxShadow={SHADOWS.button}
      />
    </Animated.View>
  );
}

/**
 * Moves a label on the UI thread. Pressable tests a touch against `measure()`, which reads the shadow tree.
 * Reanimated commits transforms to that tree only while its `*_SYNCHRONOUSLY_UPDATE_UI_PROPS` flags are off.
 */
function LabelPositioner({
  label,
  stack,
  viewport,
  headingDegrees,
  children,
}: PropsWithChildren<AnchoredProps>): ReactElement {
  const { item, bearingDegrees, rowIndex } = label.target;
  const measuredWidth = useSharedValue(label.width);
  const positionStyle = useAnimatedStyle(() => {
    const anchorX = getScreenX(bearingDegrees, headingDegrees.get(), viewport);
    return { transform: [{ translateX: getLabelLeft({ anchorX, width: measuredWidth.get() }, viewport.width) }] };
  });

  return (
    <Animated.View
      testID={`ar-label-${item.id}`}
      entering={FADE_IN}
      style={[
        styles.label,
        { top: getRowTop(rowIndex, stack), height: stack.labelHeight, maxWidth: label.width },
        positionStyle,
      ]}
      onLayout={(event) => measuredWidth.set(event.nativeEvent.layout.width)}
    >
      {children}
    </Animated.View>
  );
}

type LabelLayerProps = {
  view: ArView;
  pose: AnimatedCameraPose;
  stack: LabelStack;
  area: LabelArea;
  onOpenGroup: (targets: ArTarget[]) => void;
};

export function LabelLayer({ view, pose, stack, area, onOpenGroup }: LabelLayerProps): ReactElement {
  const { viewport } = view;
  const { headingDegrees, pitchDegrees } = pose;
  const { fontScale } = useWindowDimensions();
  const describeTarget = useDescribeTarget();
  const horizonStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getStackTop(getHorizonY(pitchDegrees.get(), viewport), stack, area) }],
  }));

  const labels = selectLabels(view, (target) => getMaxLabelWidth(describeTarget(target), fontScale));
  const anchorProps = { stack, viewport, headingDegrees };

  return (
    <Animated.View testID="ar-stack" style={[styles.stack, { height: stack.height }, horizonStyle]}>
      <Theme name="light">
        {labels.map((label) => (
          <LeaderLine key={label.target.item.id} label={label} {...anchorProps} />
        ))}
        {labels.map((label) => (
          <LabelPositioner key={label.target.item.id} label={label} {...anchorProps}>
            <LabelPill
              target={label.target}
              groupedCount={label.groupedTargets.length}
              onOpenGroup={() => onOpenGroup(label.groupedTargets)}
            />
          </LabelPositioner>
        ))}
      </Theme>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: 0, left: 0, right: 0 },
  label: { position: 'absolute', left: 0 },
  leaderLine: { position: 'absolute', left: -DOT_SIZE / 2, bottom: 0, width: DOT_SIZE, alignItems: 'center' },
});
