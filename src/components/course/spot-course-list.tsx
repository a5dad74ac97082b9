import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseRow } from '@/components/course/course-row';
import { CardSection } from '@/components/ui/card-section';
import { useCourses } from '@/hooks/use-catalog';

export function SpotCourseList({ spotId }: { spotId: string }): ReactElement | null {
  const { t } = useTranslation();
  const courses = useCourses().filter(({ stopSpotIds }) => stopSpotIds.includes(spotId));
  if (courses.length === 0) return null;

  return (
    <CardSection title={t('course.withSpot')}>
      {courses.map((course) => (
        <CourseRow key={course.id} course={course} />
      ))}
    </CardSection>
  );
}
