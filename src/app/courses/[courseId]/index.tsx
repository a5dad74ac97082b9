import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CourseDetailScreen } from '@/components/course/course-detail-screen';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useCourse } from '@/hooks/use-catalog';

export default function CourseDetailRoute(): ReactElement {
  const course = useCourse(useLocalSearchParams<{ courseId: string }>().courseId);
  return course ? <CourseDetailScreen course={course} /> : <NotFoundScreen />;
}
