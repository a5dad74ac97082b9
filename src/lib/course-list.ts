import { getCourseStops, getStartDistanceMeters } from '@/lib/course-stops';
import type { Coordinates } from '@/lib/geo';
import { sortByLikeCount } from '@/lib/like-ranking';
import type { City, Course, Language, Spot } from '@/services/api-types';

export const COURSE_SORTS = ['recommended', 'nearest', 'mostLiked'] as const;

export type CourseSort = (typeof COURSE_SORTS)[number];

type CourseListOptions = {
  city: City | null;
  sort: CourseSort;
  position: Coordinates | null;
  language: Language;
  spotsById: ReadonlyMap<string, Spot>;
  getLikeCount: (course: Course) => number;
};

/** Returns the courses with a stop in `city`. Without a position, `nearest` falls back to `recommended`. */
export function getCourseList(courses: readonly Course[], options: CourseListOptions): Course[] {
  const { city, sort, position, language, spotsById, getLikeCount } = options;
  const cityCourses = courses.filter(
    (course) => city === null || getCourseStops(course, spotsById).some(({ spot }) => spot.city === city),
  );
  const rankedCourses = sortByLikeCount(cityCourses, { language, getLikeCount, getName: ({ title }) => title });

  if (sort === 'mostLiked') return rankedCourses;
  if (sort === 'nearest' && position) {
    const getSortKey = (course: Course): number =>
      getStartDistanceMeters(getCourseStops(course, spotsById), position) ?? Number.MAX_VALUE;
    return rankedCourses.sort((first, second) => getSortKey(first) - getSortKey(second));
  }
  return rankedCourses.sort((first, second) => Number(second.localPick) - Number(first.localPick));
}
