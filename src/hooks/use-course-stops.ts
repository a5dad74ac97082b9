import { useSpotsById } from '@/hooks/use-catalog';
import { getCourseStops, type CourseStop } from '@/lib/course-stops';
import type { Course } from '@/services/api-types';

export function useCourseStops(course: Course): CourseStop[] {
  return getCourseStops(course, useSpotsById());
}
