import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { NextStopCard } from '@/components/course/next-stop-card';
import { WalkProgressBar } from '@/components/course/walk-progress-bar';
import { OpenInMapsButton } from '@/components/spot/open-in-maps-button';
import { Button, TextButton } from '@/components/ui/button';
import { useCourseWalk, useMarkStopReached } from '@/hooks/use-course-walk';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import type { WalkStop } from '@/lib/course-walk';
import { RADII, SHADOWS } from '@/lib/theme';

/** The next stop and the walk's controls. It overlaps the view above it by its corner radius. */
export function WalkPanel({ nextStop }: { nextStop: WalkStop }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { stops, previousStop, recordStopResult, returnToStop } = useCourseWalk();
  const markStopReached = useMarkStopReached();

  return (
    <YStack
      maxHeight="60%"
      marginTop={-RADII.sheet}
      padding="$pageInset"
      paddingBottom={bottomInset}
      borderTopLeftRadius="$sheet"
      borderTopRightRadius="$sheet"
      backgroundColor="$cardBackground"
      boxShadow={SHADOWS.tabBar}
    >
      <ScrollView alwaysBounceVertical={false}>
        <NextStopCard stop={nextStop} stopCount={stops.length} />
      </ScrollView>
      <XStack alignItems="center" gap={8}>
        <TextButton
          label={t('course.walk.previous')}
          disabled={!previousStop}
          onPress={previousStop && (() => returnToStop(previousStop.stopIndex))}
        />
        <View flex={1}>
          <WalkProgressBar stops={stops} />
        </View>
        <TextButton label={t('course.walk.skip')} onPress={() => recordStopResult(nextStop.stopIndex, 'skipped')} />
      </XStack>
      <XStack gap="$cardGap">
        <OpenInMapsButton spot={nextStop.spot} />
        <Button flex={1} icon={Check} label={t('course.walk.markReached')} onPress={() => markStopReached(nextStop)} />
      </XStack>
    </YStack>
  );
}
