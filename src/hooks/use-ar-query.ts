import { useState } from 'react';

import { useArSettings } from '@/hooks/use-ar-settings';
import { useSpots } from '@/hooks/use-catalog';
import { usePosition } from '@/hooks/use-position';
import { useSavedLocations } from '@/hooks/use-saved-locations';
import type { ArQuery } from '@/lib/ar-layout';
import { type Coordinates, getDistanceMeters } from '@/lib/geo';

const ORIGIN_STEP_METERS = 5;

/** Follows the position in steps, so that GPS noise doesn't move the labels of a user who stands still. */
function useArOrigin(): Coordinates | null {
  const position = usePosition();
  const [origin, setOrigin] = useState(position);
  const hasMoved = origin && position ? getDistanceMeters(origin, position) >= ORIGIN_STEP_METERS : origin !== position;
  if (hasMoved) setOrigin(position);
  return origin;
}

/** Returns what the viewer looks for, or null without a position. The genre filter doesn't hide saved locations. */
export function useArQuery(): ArQuery | null {
  const { genre, rangeKm } = useArSettings();
  const spots = useSpots();
  const savedLocations = useSavedLocations();
  const origin = useArOrigin();
  const items = [...spots.filter((spot) => genre === null || spot.genre === genre), ...savedLocations];

  return origin && { items, origin, rangeKm };
}
