import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseImage } from '@/components/course/course-image';
import { formatCourseLength, formatDuration, formatStopCities } from '@/components/course/course-labels';
import { openCourseDetail } from '@/components/course/course-navigation';
import { Badge } from '@/components/ui/badge';
import { CoverCard } from '@/components/ui/cover-card';
import { WalkingIcon } from '@/components/ui/custom-icons';
import type { FocusProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useCourseStops } from '@/hooks/use-course-stops';
import type { Course } from '@/services/api-types';

export function CourseCarouselCard({ course, tabIndex }: FocusProps & { course: Course }): ReactElement {
  const { t } = useTranslation();
  const stops = useCourseStops(course);
  const metadata = [formatCourseLength(course), formatDuration(course.durationMin, t), formatStopCities(stops, t)];

  return (
    <CoverCard
      image={<CourseImage course={course} size="detail" />}
      title={course.title}
      accessory={<Badge icon={WalkingIcon} label={t('course.stopCount', { count: stops.length })} />}
      tabIndex={tabIndex}
      onPress={() => openCourseDetail(course.id)}
    >
      <Text color="$white" numberOfLines={1} flex={1}>
        {metadata.filter(Boolean).join(' · ')}
      </Text>
    </CoverCard>
  );
}
