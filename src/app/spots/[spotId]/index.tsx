import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SpotDetailScreen } from '@/components/spot/spot-detail-screen';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useSpot } from '@/hooks/use-catalog';

export default function SpotDetailRoute(): ReactElement {
  const spot = useSpot(useLocalSearchParams<{ spotId: string }>().spotId);
  return spot ? <SpotDetailScreen spot={spot} /> : <NotFoundScreen />;
}
