import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useMapColors } from '@/components/map/map-colors';
import type { MapRoute } from '@/device/maps';
import { getScaleBar, OVERSCAN, SCHEMATIC_BOUNDS, type MapCamera } from '@/lib/map-camera';
import { getBoundsAround, getZoom, hasOverlap, type Size } from '@/lib/map-projection';
import { getGridPathData, getLayerPathData, getPolylinePathData } from '@/lib/region-schematic';

const MIN_STREET_ZOOM = 11.5;

type SchematicCanvasProps = { camera: MapCamera; viewport: Size; route: MapRoute | undefined };

/** Draws the schematic and the route. A native SVG view is a bitmap, so it covers only the viewport and the overscan. */
export function SchematicCanvas({ camera, viewport, route }: SchematicCanvasProps): ReactElement {
  const colors = useMapColors();
  const { metersPerPoint } = camera;
  const size = { width: viewport.width + 2 * OVERSCAN, height: viewport.height + 2 * OVERSCAN };
  const planeSize = { width: size.width * metersPerPoint, height: size.height * metersPerPoint };
  const bounds = getBoundsAround(camera, planeSize);
  const isOnSchematic = hasOverlap(bounds, SCHEMATIC_BOUNDS);
  const hasStreets = getZoom(metersPerPoint) >= MIN_STREET_ZOOM;
  const hasGrid = hasStreets || !isOnSchematic;

  const land = getLayerPathData('land', bounds);
  const streets = hasStreets ? getLayerPathData('streets', bounds) : '';
  const highways = getLayerPathData('highways', bounds);
  const railways = getLayerPathData('railways', bounds);
  const passedRoute = getPolylinePathData(route?.passed ?? []);
  const remainingRoute = getPolylinePathData(route?.remaining ?? []);

  const renderArea = (pathData: string, color: string): ReactElement | null =>
    pathData ? <Path d={pathData} fill={color} /> : null;

  /** The width is `points` on the screen plus `meters` on the ground. */
  const renderLine = (pathData: string, color: string, points: number, meters = 0): ReactElement | null =>
    pathData ? <Path d={pathData} fill="none" stroke={color} strokeWidth={points * metersPerPoint + meters} /> : null;

  return (
    <Svg
      {...size}
      viewBox={`${bounds.left} ${bounds.top} ${planeSize.width} ${planeSize.height}`}
      style={{ position: 'absolute', left: -OVERSCAN, top: -OVERSCAN }}
    >
      <G strokeLinecap="round" strokeLinejoin="round">
        {isOnSchematic && <Rect x={bounds.left} y={bounds.top} {...planeSize} fill={colors.water} />}
        <G strokeOpacity={0.35}>
          {renderLine(land, colors.shallowWater, 30)}
          {renderLine(land, colors.shallowWater, 13)}
        </G>
        {renderArea(land, colors.land)}
        {renderArea(getLayerPathData('hills', bounds), colors.hills)}
        {renderArea(getLayerPathData('highlands', bounds), colors.highlands)}
        {renderArea(getLayerPathData('ridges', bounds), colors.ridges)}
        {renderArea(getLayerPathData('parks', bounds), colors.park)}
        {hasGrid && renderLine(getGridPathData(bounds, getScaleBar(metersPerPoint).distanceMeters), colors.grid, 1)}
        {renderArea(getLayerPathData('lakes', bounds), colors.water)}
        {renderArea(getLayerPathData('islets', bounds), colors.park)}
        {renderLine(getLayerPathData('rivers', bounds), colors.water, 1.2, 80)}
        {hasStreets && renderLine(getLayerPathData('canals', bounds), colors.water, 0.5, 15)}
        {renderLine(streets, colors.streetOutline, 2.4, 6)}
        {renderLine(highways, colors.highwayOutline, 2.4, 11)}
        {renderLine(streets, colors.street, 1.2, 6)}
        {renderLine(highways, colors.highway, 1, 11)}
        {renderLine(railways, colors.railway, hasStreets ? 4 : 2.2)}
        <G strokeLinecap="butt" strokeDasharray={[7 * metersPerPoint, 7 * metersPerPoint]}>
          {renderLine(railways, colors.land, hasStreets ? 2.2 : 0.9)}
        </G>
        {renderLine(passedRoute + remainingRoute, colors.outline, 8)}
        {renderLine(passedRoute, colors.passedRoute, 4.5)}
        {renderLine(remainingRoute, colors.accent, 4.5)}
      </G>
    </Svg>
  );
}
