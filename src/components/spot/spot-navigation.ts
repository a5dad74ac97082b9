import { router } from 'expo-router';

export function openSpotDetail(spotId: string): void {
  router.push({ pathname: '/spots/[spotId]', params: { spotId } });
}
