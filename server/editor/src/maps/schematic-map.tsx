import { useForceUpdate } from '@mantine/hooks';
import { memo, type ReactNode } from 'react';
import { CircleMarker, Tooltip, useMapEvent } from 'react-leaflet';

import type { Language, LocalizedText } from '../api/api-types';
import { useSpotsById } from '../api/queries';
import type { Coordinates } from '../lib/coordinates';
import { removeOverlappingLabels } from '../lib/label-layout';
import { getLocalizedText } from '../lib/localized-text';
import { getColor } from '../theme';
import classes from './map.module.css';
import schematic from './region-schematic.json';
import { SchematicLayer } from './schematic-layer';

export const MIN_STREET_ZOOM = 13;
const LINE_WIDTHS_PX = { region: 2, street: 6 };

type Landmark = Coordinates & { name: LocalizedText; color?: string };

/** The map without Mapbox. It names cities when zoomed out, and stations and published spots when zoomed in. */
export const SchematicMap = memo(function SchematicMap({ language }: { language: Language }): ReactNode {
  const map = useMapEvent('moveend', useForceUpdate());
  const spots = [...useSpotsById().values()].filter((spot) => spot.status === 'published');
  const isStreetZoom = map.getZoom() >= MIN_STREET_ZOOM;
  const { cities, waters, stations } = schematic.labels;

  const landmarks: Landmark[] = isStreetZoom
    ? [
        ...stations.map((station) => ({ ...station, color: getColor('neutral') })),
        ...spots.map((spot) => ({ ...spot, color: getColor(spot.genre) })),
      ]
    : [...cities, ...waters];
  const labels = removeOverlappingLabels(
    landmarks
      .filter((landmark) => map.getBounds().contains(landmark))
      .map((landmark) => {
        const { x, y } = map.latLngToContainerPoint(landmark);
        return { ...landmark, x, y, text: getLocalizedText(landmark.name, language) };
      }),
  );

  return (
    <>
      <SchematicLayer lineWidth={LINE_WIDTHS_PX[isStreetZoom ? 'street' : 'region']} />
      {labels.map(({ lat, lng, text, color }) => (
        <CircleMarker
          key={`${lat},${lng},${text}`}
          center={{ lat, lng }}
          radius={4}
          stroke={false}
          fillColor={color}
          fillOpacity={color ? 1 : 0}
          interactive={false}
        >
          <Tooltip
            permanent
            direction={color ? 'bottom' : 'center'}
            opacity={1}
            pane="shadowPane"
            className={classes.label}
          >
            {text}
          </Tooltip>
        </CircleMarker>
      ))}
    </>
  );
});
