import type { ComponentType, ReactElement } from 'react';

import { MapboxMap } from '@/device/mapbox/mapbox-map';
import type { Coordinates } from '@/lib/geo';
import type { Size } from '@/lib/map-projection';
import type { Course, Genre, Language } from '@/services/api-types';

/** A spot drawn as a genre pin. Pins that are close together form a cluster. */
export type MapPin = Coordinates & { spotId: string; title: string; genre: Genre };

/** A numbered course stop. Stops never form clusters. */
export type MapStop = Coordinates & {
  spotId: string;
  title: string;
  number: number;
  status: 'passed' | 'next' | 'upcoming';
};

export type MapRoute = { passed: Course['polyline']; remaining: Course['polyline'] };

/** The camera fits all `coordinates` (at least one), zooming in no further than `maxZoom` (a Mapbox zoom level). */
export type CameraTarget = {
  coordinates: Coordinates[];
  maxZoom: number;
  /** Replaces the default space, in points, at the left and right. */
  sidePadding?: number;
};

/** Heights, in points, that other views cover at the top and bottom of the map. */
export type MapInsets = { top: number; bottom: number };

/** What a map shows, whichever library draws it. */
export type MapContent = {
  /** The camera moves whenever this is a new object, so keep it in state. */
  cameraTarget: CameraTarget;
  insets: MapInsets;
  isInteractive: boolean;
  pins?: MapPin[];
  stops?: MapStop[];
  route?: MapRoute;
  /** One view, drawn above the pins, whose bottom center points at `coordinates`. */
  marker?: { coordinates: Coordinates; size: Size; element: ReactElement };
  userPosition?: Coordinates | null;
  onSpotPress?: (spotId: string) => void;
  onBackgroundPress?: () => void;
};

export type MapLayerColors = {
  accent: string;
  onAccent: string;
  outline: string;
  label: string;
  passedRoute: string;
  userPosition: string;
  genres: Record<Genre, string>;
  stops: Record<MapStop['status'], { fillColor: string; borderColor: string; numberColor: string }>;
};

export type MapViewProps = MapContent & {
  viewport: Size;
  colorScheme: 'light' | 'dark';
  colors: MapLayerColors;
  language: Language;
  isOffline: boolean;
  renderGenreIcon: (genre: Genre) => ReactElement;
  /** Rendered instead of the map when there is no access token or the style cannot load. */
  fallback: ReactElement;
};

export type MapsCapability = { MapView: ComponentType<MapViewProps> };

export const nativeMaps: MapsCapability = { MapView: MapboxMap };
