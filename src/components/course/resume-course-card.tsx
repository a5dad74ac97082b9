import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCourseWalk } from '@/components/course/course-navigation';
import { WalkProgressBar } from '@/components/course/walk-progress-bar';
import { SpotImage } from '@/components/spot/spot-image';
import { Icon } from '@/components/ui/icon';
import { ImageRow } from '@/components/ui/image-row';
import { ContentText, Text } from '@/components/ui/text';
import { useCourseWalk } from '@/hooks/use-course-walk';
import { useLanguage } from '@/hooks/use-language';
import { getLocalizedText } from '@/lib/localized-text';

/** Leads back to the walk in progress, if there is one. */
export function ResumeCourseCard(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { walk, stops, nextStop } = useCourseWalk();
  if (!walk || !nextStop) return null;

  return (
    <View marginTop={4} marginBottom="$cardGap">
      <ImageRow
        isCompact
        image={<SpotImage spot={nextStop.spot} size="list" />}
        onPress={() => openCourseWalk(walk.course.id)}
      >
        <XStack alignItems="center" gap={8} paddingBottom={2}>
          <YStack flex={1}>
            <Text variant="footnote" weight="semibold" color="$accent">
              {t('course.resume')}
            </Text>
            <ContentText text={walk.course.title} variant="subtitle" numberOfLines={1} />
            <Text variant="footnote" color="$textSecondary" numberOfLines={1}>
              {t('course.nextStopName', { name: getLocalizedText(nextStop.spot.name, language) })}
            </Text>
          </YStack>
          <View padding={10} borderRadius="$pill" backgroundColor="$accent">
            <Icon icon={Play} size={16} color="onAccent" isFilled />
          </View>
        </XStack>
        <WalkProgressBar stops={stops} />
      </ImageRow>
    </View>
  );
}
