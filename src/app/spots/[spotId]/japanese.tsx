import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JapaneseCardScreen } from '@/components/spot/japanese-card-screen';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useSpot } from '@/hooks/use-catalog';

export default function JapaneseCardRoute(): ReactElement {
  const spot = useSpot(useLocalSearchParams<{ spotId: string }>().spotId);
  return spot ? <JapaneseCardScreen spot={spot} /> : <NotFoundScreen />;
}
