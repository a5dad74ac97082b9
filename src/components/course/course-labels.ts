import type { TFunction } from 'i18next';

import type { CourseStop } from '@/lib/course-stops';
import { formatDistance } from '@/lib/format';
import type { Course } from '@/services/api-types';

export function formatDuration(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('course.duration.minutes', { minutes });
  return minutes === 0
    ? t('course.duration.hours', { hours })
    : t('course.duration.hoursAndMinutes', { hours, minutes });
}

export function formatCourseLength({ distanceKm }: Pick<Course, 'distanceKm'>): string {
  return formatDistance(distanceKm * 1000);
}

export function formatStopCities(stops: readonly CourseStop[], t: TFunction): string {
  const cities = new Set(stops.map(({ spot }) => spot.city));
  return [...cities].map((city) => t(`common.city.${city}`)).join(' · ');
}
