import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCourseWalk } from '@/components/course/course-navigation';
import { Button } from '@/components/ui/button';
import { WalkingIcon } from '@/components/ui/custom-icons';
import { useDevice } from '@/device/device-context';
import { useCourseWalk } from '@/hooks/use-course-walk';
import { useLanguage } from '@/hooks/use-language';
import { useStores } from '@/hooks/use-stores';
import { getLocalizedText } from '@/lib/localized-text';
import type { Course } from '@/services/api-types';

/** Starts `course`, or resumes it when it is the walk in progress. */
export function StartWalkButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs } = useDevice();
  const positionStore = useStores().position;
  const { walk, nextStop, startWalk } = useCourseWalk();
  const courseInProgress = nextStop && walk?.course;

  async function handleStart(): Promise<void> {
    if (courseInProgress) {
      const isConfirmed = await dialogs.confirmAction({
        title: t('course.replaceWalk.title'),
        message: t('course.replaceWalk.message', { title: getLocalizedText(courseInProgress.title, language) }),
        confirmLabel: t('course.start'),
        cancelLabel: t('common.cancel'),
      });
      if (!isConfirmed) return;
    }
    startWalk(course);
    openCourseWalk(course.id);
    await positionStore.getState().requestPermission();
  }

  if (courseInProgress?.id === course.id) {
    return <Button icon={Play} label={t('course.resume')} onPress={() => openCourseWalk(course.id)} />;
  }
  return <Button icon={WalkingIcon} label={t('course.start')} onPress={() => void handleStart()} />;
}
