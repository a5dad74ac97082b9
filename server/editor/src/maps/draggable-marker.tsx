import type { DivIcon, Icon, Marker as LeafletMarker } from 'leaflet';
import { useMemo, useRef, type ReactNode } from 'react';
import { Marker } from 'react-leaflet';

import { roundCoordinates, type Coordinates } from '../lib/coordinates';

type DraggableMarkerProps = {
  icon: Icon | DivIcon;
  coordinates: Coordinates;
  onMove: (coordinates: Coordinates) => void;
  onClick?: () => void;
};

export function DraggableMarker({ icon, coordinates: { lat, lng }, onMove, onClick }: DraggableMarkerProps): ReactNode {
  const markerRef = useRef<LeafletMarker>(null);
  // react-leaflet moves the marker whenever this object changes, which would interrupt a drag.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);

  function handleDragEnd(): void {
    if (markerRef.current) onMove(roundCoordinates(markerRef.current.getLatLng()));
  }

  return (
    <Marker
      ref={markerRef}
      draggable
      keyboard={false}
      alt=""
      icon={icon}
      position={position}
      eventHandlers={{ dragend: handleDragEnd, click: () => onClick?.() }}
    />
  );
}
