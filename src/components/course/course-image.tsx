import type { ReactElement } from 'react';

import { SpotImage } from '@/components/spot/spot-image';
import { useSpots } from '@/hooks/use-catalog';
import { useCourseStops } from '@/hooks/use-course-stops';
import { getCoverSpot } from '@/lib/course-stops';
import type { Course } from '@/services/api-types';

/** Fills its parent with the image of the course's cover spot. */
export function CourseImage({ course, size }: { course: Course; size: 'list' | 'detail' }): ReactElement {
  const coverSpot = getCoverSpot(course.title, useCourseStops(course), useSpots());
  return <SpotImage spot={coverSpot ?? { photos: [], genre: 'sight' }} size={size} />;
}
