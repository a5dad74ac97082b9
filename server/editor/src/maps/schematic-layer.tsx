import type { ReactNode } from 'react';
import { Pane, Polygon, Polyline } from 'react-leaflet';

import { toCoordinates, type Coordinates } from '../lib/coordinates';
import classes from './map.module.css';
import schematic from './region-schematic.json';

type LayerName = keyof typeof schematic.layers;

/** The level of Leaflet's tile pane, below routes and markers. */
const PANE_Z_INDEX = 200;

function readLayers(names: LayerName[]): { name: LayerName; shapes: Coordinates[][] }[] {
  return names.map((name) => ({ name, shapes: schematic.layers[name].map((shape) => shape.map(toCoordinates)) }));
}

const AREA_LAYERS = readLayers(['land', 'hills', 'highlands', 'parks', 'lakes', 'islets']);
const LINE_LAYERS = readLayers(['rivers', 'canals', 'streets', 'highways', 'railways']);

/** The outline of the region that the app draws without Mapbox. */
export function SchematicLayer({ lineWidth }: { lineWidth: number }): ReactNode {
  return (
    <Pane name="schematic" style={{ zIndex: PANE_Z_INDEX }}>
      {AREA_LAYERS.map(({ name, shapes }) =>
        shapes.map((shape, index) => (
          <Polygon
            key={`${name}-${index}`}
            className={classes[name]}
            positions={shape}
            stroke={false}
            fillOpacity={1}
            interactive={false}
          />
        )),
      )}
      {LINE_LAYERS.map(({ name, shapes }) => (
        <Polyline
          key={name}
          className={classes[name]}
          positions={shapes}
          pathOptions={{ weight: name === 'railways' ? lineWidth / 2 : lineWidth }}
          interactive={false}
        />
      ))}
    </Pane>
  );
}
