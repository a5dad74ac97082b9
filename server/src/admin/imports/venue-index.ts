import type { SpotOption } from '../spots/schemas.ts';
import { getComparisonKey } from '../spreadsheets/cell-text.ts';

export type VenueIndex = {
  /** Finds a spot by its ID, or by its Japanese name if no other spot has that name. */
  findSpot: (text: string) => SpotOption | undefined;
  /** Returns the text by which findSpot finds the spot: its Japanese name if that is unique, otherwise its ID. */
  getLabel: (spotId: string) => string;
};

export function createVenueIndex(spots: SpotOption[]): VenueIndex {
  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  const spotsByUniqueName = new Map<string, SpotOption | undefined>();
  for (const spot of spots.filter(({ status }) => status !== 'retired')) {
    const nameKey = getComparisonKey(spot.name.ja);
    spotsByUniqueName.set(nameKey, spotsByUniqueName.has(nameKey) ? undefined : spot);
  }

  function findSpot(text: string): SpotOption | undefined {
    return spotsById.get(text) ?? spotsByUniqueName.get(getComparisonKey(text));
  }

  function getLabel(spotId: string): string {
    const name = spotsById.get(spotId)?.name.ja ?? '';
    return findSpot(name)?.id === spotId ? name : spotId;
  }

  return { findSpot, getLabel };
}
