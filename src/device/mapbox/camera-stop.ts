import type { CameraStop } from '@rnmapbox/maps';

import type { CameraTarget, MapInsets } from '@/device/maps';
import { fitCamera } from '@/lib/map-camera';
import { getZoom, toLngLat, unprojectPoint, type Size } from '@/lib/map-projection';

/** Mapbox's own bounds fitting takes no zoom limit, so the center and zoom level are computed here. */
export function getCameraStop(target: CameraTarget, viewport: Size, insets: MapInsets): CameraStop {
  const camera = fitCamera(target, viewport, insets);
  return { centerCoordinate: toLngLat(unprojectPoint(camera)), zoomLevel: getZoom(camera.metersPerPoint) };
}
