import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedLocationScreen } from '@/components/favorite/saved-location-screen';

export default function SavedLocationRoute(): ReactElement {
  const { savedLocationId } = useLocalSearchParams<{ savedLocationId: string }>();
  return <SavedLocationScreen savedLocationId={savedLocationId} />;
}
