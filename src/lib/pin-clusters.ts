import Supercluster from 'supercluster';

import type { CameraTarget, MapPin } from '@/device/maps';
import type { Coordinates } from '@/lib/geo';
import { getLocalizedText } from '@/lib/localized-text';
import { createPointFeature, toCoordinates } from '@/lib/map-projection';
import type { Language, Spot } from '@/services/api-types';

export type PinIndex = Supercluster<MapPin, Record<never, never>>;

export type PinCluster = Coordinates & { clusterId: number; pinCount: number; expansionTarget: CameraTarget };

/** In points. */
export const CLUSTER_RADIUS = 44;
export const MAX_CLUSTER_ZOOM = 17;
export const MIN_PIN_TITLE_ZOOM = 11;

/** A whole zoom level that is derived from a scale can be a rounding error below that level. */
const ZOOM_TOLERANCE = 0.01;

export function createMapPin({ id, name, genre, lat, lng }: Spot, language: Language): MapPin {
  return { spotId: id, title: getLocalizedText(name, language), genre, lat, lng };
}

/** At `expansionZoom` a cluster often releases only one pin, so a press zooms one level further. */
export function getExpansionTarget(center: Coordinates, expansionZoom: number): CameraTarget {
  return { coordinates: [center], maxZoom: expansionZoom + 1 };
}

export function createPinIndex(pins: readonly MapPin[]): PinIndex {
  const index: PinIndex = new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM });
  return index.load(pins.map((pin) => createPointFeature(pin, pin)));
}

/** Returns the clusters at `zoom`, and the pins that belong to none of them. */
export function getPinsAndClusters(index: PinIndex, zoom: number): (MapPin | PinCluster)[] {
  return index.getClusters([-180, -90, 180, 90], Math.floor(zoom + ZOOM_TOLERANCE)).map(({ geometry, properties }) => {
    if (!('cluster' in properties)) return properties;
    const center = toCoordinates(geometry.coordinates);
    return {
      ...center,
      clusterId: properties.cluster_id,
      pinCount: properties.point_count,
      expansionTarget: getExpansionTarget(center, index.getClusterExpansionZoom(properties.cluster_id)),
    };
  });
}
