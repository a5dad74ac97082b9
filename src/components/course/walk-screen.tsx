import { Redirect, router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import { WalkGuidance } from '@/components/course/walk-guidance';
import { WalkSummary } from '@/components/course/walk-summary';
import { navigateBack } from '@/components/ui/back-button';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useCourseWalk } from '@/hooks/use-course-walk';

export function WalkScreen({ courseId }: { courseId: string }): ReactElement {
  const { walk, nextStop, endWalk } = useCourseWalk();
  const hasCatalog = useCatalogStatus() === 'ready';
  const isEndingRef = useRef(false);

  // The walk is deleted once the screen has closed. Deleting it earlier would trigger the redirect below.
  useEffect(() => {
    return () => {
      if (isEndingRef.current) endWalk();
    };
  }, [endWalk]);

  function closeWalk(): void {
    isEndingRef.current = true;
    navigateBack();
  }

  function openFrames(): void {
    isEndingRef.current = true;
    router.dismissTo('/frames');
  }

  if (!hasCatalog || walk?.course.id !== courseId) {
    return <Redirect href={{ pathname: '/courses/[courseId]', params: { courseId } }} />;
  }
  if (!nextStop) return <WalkSummary walk={walk} onOpenFrames={openFrames} onDone={closeWalk} />;
  return <WalkGuidance course={walk.course} nextStop={nextStop} onEnd={closeWalk} />;
}
