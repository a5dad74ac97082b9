import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LikeAction } from '@/components/account/like-action';
import { CourseImage } from '@/components/course/course-image';
import { formatCourseLength, formatDuration, formatStopCities } from '@/components/course/course-labels';
import { CourseMap, getCourseCameraTarget } from '@/components/course/course-map';
import { RetiredStopsNotice } from '@/components/course/retired-stops-notice';
import { StartWalkButton } from '@/components/course/start-walk-button';
import { StatisticsCard } from '@/components/course/statistics-card';
import { StopRow } from '@/components/course/stop-row';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { ActionButton } from '@/components/ui/action-button';
import { CardSection } from '@/components/ui/card-section';
import { DetailLayout } from '@/components/ui/detail-layout';
import { LocalPickBadge } from '@/components/ui/local-pick-badge';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ShareAction } from '@/components/ui/share-action';
import { ContentText, Text } from '@/components/ui/text';
import { useCourseStops } from '@/hooks/use-course-stops';
import { useLanguage } from '@/hooks/use-language';
import { useOpenInMaps } from '@/hooks/use-open-url';
import { useBottomInset } from '@/hooks/use-tab-bar-inset';
import type { CourseStop } from '@/lib/course-stops';
import type { WalkStop } from '@/lib/course-walk';
import { getLocalizedText } from '@/lib/localized-text';
import { NO_INSETS } from '@/lib/map-camera';
import { SHADOWS } from '@/lib/theme';
import type { Course } from '@/services/api-types';

type SectionProps = { course: Course; stops: CourseStop[] };

function CourseOverview({ course, stops }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <YStack gap={6} paddingHorizontal={4}>
        <ContentText role="heading" text={course.title} variant="display" />
        <XStack alignItems="center" flexWrap="wrap" gap={8}>
          <Text color="$textSecondary">{formatStopCities(stops, t)}</Text>
          {course.localPick && <LocalPickBadge />}
        </XStack>
      </YStack>
      <StatisticsCard
        statistics={[
          { icon: Footprints, label: t('course.distance'), value: formatCourseLength(course) },
          { icon: Clock, label: t('course.time'), value: formatDuration(course.durationMin, t) },
          { icon: MapPin, label: t('course.stops'), value: String(stops.length) },
        ]}
      />
    </>
  );
}

function CourseActions({ course, stops }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();
  const firstSpot = stops[0]?.spot;

  return (
    <XStack>
      <LikeAction targetType="course" item={course} />
      {firstSpot && (
        <ActionButton
          icon={Navigation}
          label={t('course.startingPoint')}
          onPress={() => openInMaps(firstSpot, firstSpot.name.ja)}
        />
      )}
      <ShareAction collection="courses" id={course.id} title={course.title} />
    </XStack>
  );
}

function CourseItinerary({ course, stops }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const upcomingStops = stops.map((stop): WalkStop => ({ ...stop, status: 'upcoming' }));

  return (
    <>
      <CardSection title={t('course.route')}>
        <View aspectRatio={1} borderRadius="$card" overflow="hidden">
          <CourseMap
            polyline={course.polyline}
            stops={upcomingStops}
            cameraTarget={getCourseCameraTarget(course.polyline, upcomingStops)}
            insets={NO_INSETS}
            isInteractive={false}
          />
        </View>
      </CardSection>
      <CardSection title={t('course.stops')}>
        {upcomingStops.map((stop) => (
          <StopRow key={stop.stopIndex} stop={stop} stopCount={stops.length} onPress={openSpotDetail} />
        ))}
      </CardSection>
    </>
  );
}

export function CourseDetailScreen({ course }: { course: Course }): ReactElement {
  const stops = useCourseStops(course);
  const bottomInset = useBottomInset();
  const hasDescription = getLocalizedText(course.description, useLanguage()) !== '';
  const hasStops = stops.length > 0;

  return (
    <View flex={1}>
      <DetailLayout hero={<CourseImage course={course} size="detail" />} title={course.title}>
        <YStack gap={14} paddingHorizontal="$pageInset">
          <CourseOverview course={course} stops={stops} />
          <CourseActions course={course} stops={stops} />
          <OfflineBanner marginHorizontal={0} marginVertical={0} />
          <RetiredStopsNotice stopSpotIds={course.stopSpotIds} />
          {hasDescription && <ContentText text={course.description} variant="paragraph" paddingHorizontal={4} />}
          {hasStops && <CourseItinerary course={course} stops={stops} />}
        </YStack>
      </DetailLayout>
      {hasStops && (
        <View
          paddingHorizontal="$pageInset"
          paddingTop={10}
          paddingBottom={bottomInset}
          backgroundColor="$cardBackground"
          boxShadow={SHADOWS.tabBar}
        >
          <StartWalkButton course={course} />
        </View>
      )}
    </View>
  );
}
