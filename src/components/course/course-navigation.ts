import { router } from 'expo-router';

export function openCourseDetail(courseId: string): void {
  router.navigate({ pathname: '/courses/[courseId]', params: { courseId } });
}

export function openCourseWalk(courseId: string): void {
  router.navigate({ pathname: '/courses/[courseId]/walk', params: { courseId } });
}
