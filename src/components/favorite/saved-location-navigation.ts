import { router } from 'expo-router';

export function openSavedLocation(savedLocationId: string): void {
  router.navigate({ pathname: '/saved-locations/[savedLocationId]', params: { savedLocationId } });
}
