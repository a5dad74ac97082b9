import type { ReactNode } from 'react';
import { Marker, Polyline } from 'react-leaflet';

import { toCoordinates } from '../lib/coordinates';
import { getStopIcon } from '../maps/markers';
import { getColor } from '../theme';
import type { CourseGeometry } from './use-course-geometry';

/** A course's line and numbered stops, inside a `BaseMap`. */
export function CourseOverlay({ geometry: { line, stops } }: { geometry: CourseGeometry }): ReactNode {
  return (
    <>
      <Polyline positions={line.map(toCoordinates)} color={getColor('accent')} weight={4} interactive={false} />
      {stops.map((stop, index) => (
        <Marker
          key={index}
          position={stop}
          icon={getStopIcon(index)}
          zIndexOffset={1000}
          interactive={false}
          keyboard={false}
        />
      ))}
    </>
  );
}
