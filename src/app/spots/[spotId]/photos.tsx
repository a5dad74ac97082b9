import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '@/components/spot/photo-viewer-screen';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useSpot } from '@/hooks/use-catalog';

export default function PhotoViewerRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ spotId: string; photoIndex?: string }>();
  const spot = useSpot(parameters.spotId);
  const photoIndex = Number(parameters.photoIndex ?? 0);
  return spot?.photos[photoIndex] ? <PhotoViewerScreen spot={spot} initialIndex={photoIndex} /> : <NotFoundScreen />;
}
