import { XStack } from '@tamagui/stacks';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseImage } from '@/components/course/course-image';
import { formatCourseLength, formatDuration, formatStopCities } from '@/components/course/course-labels';
import { openCourseDetail } from '@/components/course/course-navigation';
import { FeatureCard } from '@/components/ui/feature-card';
import { IconLabel } from '@/components/ui/icon-label';
import { ImageRow } from '@/components/ui/image-row';
import { LikeCount } from '@/components/ui/like-count';
import { LocalPickBadge } from '@/components/ui/local-pick-badge';
import { ContentText, Text } from '@/components/ui/text';
import { useCourseStops } from '@/hooks/use-course-stops';
import { getStartDistanceMeters } from '@/lib/course-stops';
import { formatDistance } from '@/lib/format';
import type { Coordinates } from '@/lib/geo';
import type { Course } from '@/services/api-types';

type CourseRowProps = {
  course: Course;
  isFeatured?: boolean;
  /** When given, the row shows the distance from here to the first stop instead of the cities. */
  origin?: Coordinates | null;
};

export function CourseRow({ course, isFeatured, origin }: CourseRowProps): ReactElement {
  const { t } = useTranslation();
  const stops = useCourseStops(course);
  const startDistanceMeters = origin ? getStartDistanceMeters(stops, origin) : null;
  const Card = isFeatured ? FeatureCard : ImageRow;

  return (
    <Card
      testID={`course-row-${course.id}`}
      image={<CourseImage course={course} size={isFeatured ? 'detail' : 'list'} />}
      onPress={() => openCourseDetail(course.id)}
    >
      <ContentText text={course.title} variant={isFeatured ? 'title' : 'subtitle'} />
      <XStack alignItems="center" flexWrap="wrap" columnGap={8} rowGap={2}>
        <Text variant="footnote" color="$textSecondary">
          {startDistanceMeters === null
            ? formatStopCities(stops, t)
            : t('course.startDistance', { distance: formatDistance(startDistanceMeters) })}
        </Text>
        {course.localPick && <LocalPickBadge />}
      </XStack>
      <XStack alignItems="center" flexWrap="wrap" columnGap={8} rowGap={2}>
        <IconLabel icon={Footprints} label={formatCourseLength(course)} />
        <IconLabel icon={Clock} label={formatDuration(course.durationMin, t)} />
        {isFeatured && <IconLabel icon={MapPin} label={t('course.stopCount', { count: stops.length })} />}
        <LikeCount targetType="course" item={course} />
      </XStack>
    </Card>
  );
}
