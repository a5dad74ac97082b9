import { openSavedLocation } from '@/components/favorite/saved-location-navigation';
import { openSpotDetail } from '@/components/spot/spot-navigation';
import { type ArTarget, isSpot } from '@/lib/ar-layout';

export function openTargetDetail({ item }: ArTarget): void {
  if (isSpot(item)) openSpotDetail(item.id);
  else openSavedLocation(item.id);
}
