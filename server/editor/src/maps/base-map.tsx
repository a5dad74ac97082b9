import { useComputedColorScheme } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { latLngBounds, type FitBoundsOptions } from 'leaflet';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttributionControl, MapContainer, ScaleControl, TileLayer, useMapEvent, ZoomControl } from 'react-leaflet';

import type { Language } from '../api/api-types';
import { configurationQuery } from '../api/queries';
import { useEditorLanguage } from '../i18n/use-editor-language';
import { roundCoordinates, type Coordinates } from '../lib/coordinates';
import classes from './map.module.css';
import { MIN_STREET_ZOOM, SchematicMap } from './schematic-map';

const REGION_BOUNDS = latLngBounds([35.32, 132.68], [35.6, 133.38]);
const FIT_OPTIONS = { maxZoom: 15.5, padding: [32, 32], animate: false } satisfies FitBoundsOptions;
const MAPBOX_ATTRIBUTION =
  '© <a href="https://www.mapbox.com/about/maps/">Mapbox</a> © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> <a href="https://www.mapbox.com/map-feedback/">Improve this map</a>';

type BaseMapProps = {
  height: number;
  /** The map moves to show these points whenever a change puts one out of view. */
  points: Coordinates[];
  /** The language of the labels; by default, the editor's. */
  language?: Language;
  /** Without it, the map is a static picture. */
  onClick?: (coordinates: Coordinates) => void;
  children: ReactNode;
};

/** A Leaflet map: Mapbox tiles when the server has a token, otherwise the outline of the region. */
export function BaseMap({ height, points, language, onClick, children }: BaseMapProps): ReactNode {
  const { t } = useTranslation();
  const editorLanguage = useEditorLanguage();
  const accessToken = useQuery(configurationQuery).data?.mapboxAccessToken;

  return (
    <div inert={!onClick}>
      <MapContainer
        className={classes.map}
        style={{ height }}
        bounds={points.length > 0 ? latLngBounds(points) : REGION_BOUNDS}
        boundsOptions={FIT_OPTIONS}
        minZoom={8}
        maxZoom={19}
        zoomSnap={0.25}
        scrollWheelZoom={false}
        doubleClickZoom={false}
        zoomControl={false}
        attributionControl={false}
      >
        {accessToken ? (
          <MapboxTiles accessToken={accessToken} />
        ) : (
          <SchematicMap language={language ?? editorLanguage} />
        )}
        <Viewport points={points} onClick={onClick} />
        {onClick && (
          <ZoomControl
            key={editorLanguage}
            position="topright"
            zoomInTitle={t('map.zoomIn')}
            zoomOutTitle={t('map.zoomOut')}
          />
        )}
        {onClick && <ScaleControl imperial={false} />}
        {children}
      </MapContainer>
    </div>
  );
}

function MapboxTiles({ accessToken }: { accessToken: string }): ReactNode {
  const style = useComputedColorScheme() === 'dark' ? 'dark-v11' : 'streets-v12';

  return (
    <>
      <AttributionControl prefix={false} />
      <TileLayer
        url={`https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/512/{z}/{x}/{y}{r}?access_token=${accessToken}`}
        tileSize={512}
        zoomOffset={-1}
        maxZoom={19}
        attribution={MAPBOX_ATTRIBUTION}
      />
    </>
  );
}

/** Reports clicks, and keeps `points` in view. */
function Viewport({ points, onClick }: Pick<BaseMapProps, 'points' | 'onClick'>): null {
  const map = useMapEvent('click', (event) => onClick?.(roundCoordinates(event.latlng)));
  const pointsKey = points.map(({ lat, lng }) => `${lat},${lng}`).join(' ');

  const fitPoints = useEffectEvent(() => {
    if (points.length === 0) return;
    const bounds = latLngBounds(points);
    // A view that staff have zoomed into does not move while they adjust what it shows.
    const isBeingAdjusted = onClick && map.getZoom() >= MIN_STREET_ZOOM && map.getBounds().contains(bounds);
    if (!isBeingAdjusted) map.fitBounds(bounds, FIT_OPTIONS);
  });
  useEffect(() => fitPoints(), [pointsKey]);

  return null;
}
