import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isStopPassed, type WalkStop } from '@/lib/course-walk';

const SEGMENT_COLORS = {
  reached: '$accent',
  skipped: '$textSecondary',
  next: '$divider',
  upcoming: '$divider',
} as const;

/** One segment per stop. */
export function WalkProgressBar({ stops }: { stops: WalkStop[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack
      accessible
      role="progressbar"
      aria-label={t('course.walk.progress')}
      aria-valuemin={0}
      aria-valuemax={stops.length}
      aria-valuenow={stops.filter(isStopPassed).length}
      gap={3}
    >
      {stops.map(({ stopIndex, status }) => (
        <View key={stopIndex} flex={1} height={4} borderRadius="$pill" backgroundColor={SEGMENT_COLORS[status]} />
      ))}
    </XStack>
  );
}
