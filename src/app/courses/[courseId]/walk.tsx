import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WalkScreen } from '@/components/course/walk-screen';

export default function WalkRoute(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <WalkScreen courseId={courseId} />;
}
