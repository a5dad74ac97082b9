import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { formatCourseLength, formatDuration } from '@/components/course/course-labels';
import { StatisticsCard } from '@/components/course/statistics-card';
import { Button, TextButton } from '@/components/ui/button';
import { Mascot } from '@/components/ui/mascot';
import { Screen } from '@/components/ui/screen';
import { ContentText, Text } from '@/components/ui/text';
import { useCourseWalk } from '@/hooks/use-course-walk';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import { getWalkMinutes, type CourseWalk } from '@/lib/course-walk';
import { CARD_GAP, PAGE_INSET } from '@/lib/theme';

type WalkSummaryProps = { walk: CourseWalk; onOpenFrames: () => void; onDone: () => void };

export function WalkSummary({ walk, onOpenFrames, onDone }: WalkSummaryProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const mascotSize = useWindowDimensions().height / 4;
  const { stops, previousStop, returnToStop } = useCourseWalk();
  const reachedCount = stops.filter(({ status }) => status === 'reached').length;

  return (
    <Screen>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          gap: CARD_GAP,
          paddingHorizontal: PAGE_INSET,
          paddingBottom: bottomInset,
        }}
      >
        <YStack flexGrow={1} justifyContent="center" gap={4} paddingTop={12}>
          <View alignSelf="center" marginBottom={10} borderRadius="$pill" backgroundColor="$accentBackground">
            <Mascot pose="celebrating" size={mascotSize} />
          </View>
          <Text role="heading" variant="display" textAlign="center">
            {t('course.summary.title')}
          </Text>
          <ContentText
            text={walk.course.title}
            variant="paragraph"
            color="$textSecondary"
            textAlign="center"
            marginBottom={14}
          />
          <StatisticsCard
            statistics={[
              {
                icon: MapPinCheck,
                label: t('course.summary.reachedStops'),
                value: `${reachedCount} / ${stops.length}`,
              },
              { icon: Footprints, label: t('course.summary.courseLength'), value: formatCourseLength(walk.course) },
              { icon: Clock, label: t('course.time'), value: formatDuration(getWalkMinutes(walk), t) },
            ]}
          />
          {previousStop && (
            <TextButton label={t('course.summary.undo')} onPress={() => returnToStop(previousStop.stopIndex)} />
          )}
        </YStack>
        <Button icon={Camera} label={t('course.summary.takePhoto')} onPress={onOpenFrames} />
        <Button variant="secondary" label={t('course.summary.done')} onPress={onDone} />
      </ScrollView>
    </Screen>
  );
}
