import {
  fitCamera,
  getLocationZoom,
  getScaleBar,
  isRedrawDue,
  NO_INSETS,
  panCamera,
  SCHEMATIC_BOUNDS,
  toScreenPoint,
  zoomCamera,
} from '@/lib/map-camera';
import { getZoom, projectCoordinates } from '@/lib/map-projection';

const viewport = { width: 400, height: 800 };
const camera = { x: 0, y: 0, metersPerPoint: 10 };
const IZUMO = { lat: 35.36, lng: 132.75 };
const YONAGO = { lat: 35.42, lng: 133.33 };

describe('panCamera', () => {
  it('moves the map with the drag', () => {
    const result = panCamera(camera, { x: 30, y: -50 });

    expect(toScreenPoint(camera, result, viewport)).toEqual({ x: 230, y: 350 });
  });

  it('stops at the edge of the schematic', () => {
    expect(panCamera(camera, { x: 1e6, y: 0 }).x).toBe(SCHEMATIC_BOUNDS.left);
  });
});

describe('zoomCamera', () => {
  it('keeps the point under the focus in position', () => {
    const result = zoomCamera(camera, 2, { x: 300, y: 200 }, viewport);

    expect(toScreenPoint({ x: 1000, y: -2000 }, result, viewport)).toEqual({ x: 300, y: 200 });
  });

  it('stops at zoom level 18', () => {
    const result = zoomCamera(camera, 1e6, { x: 200, y: 400 }, viewport);

    expect(getZoom(result.metersPerPoint)).toBeCloseTo(18);
  });
});

describe('fitCamera', () => {
  it('fits distant coordinates with 36 points of padding', () => {
    const result = fitCamera({ coordinates: [IZUMO, YONAGO], maxZoom: 16 }, viewport, NO_INSETS);

    expect(toScreenPoint(projectCoordinates(IZUMO), result, viewport).x).toBeCloseTo(36);
    expect(toScreenPoint(projectCoordinates(YONAGO), result, viewport).x).toBeCloseTo(364);
  });

  it('uses maxZoom for a single coordinate', () => {
    const result = fitCamera({ coordinates: [IZUMO], maxZoom: 15 }, viewport, NO_INSETS);

    expect(getZoom(result.metersPerPoint)).toBeCloseTo(15);
  });

  it('centers the target between the insets', () => {
    const result = fitCamera({ coordinates: [IZUMO], maxZoom: 15 }, viewport, { top: 100, bottom: 300 });

    expect(toScreenPoint(projectCoordinates(IZUMO), result, viewport).y).toBeCloseTo(300);
  });
});

describe('isRedrawDue', () => {
  it.each([
    ['a drag of 20 points', { x: 200 }, false],
    ['a drag of 60 points', { x: 600 }, true],
    ['zooming out by 20%', { metersPerPoint: 12 }, true],
    ['zooming in by one level', { metersPerPoint: 5 }, true],
  ])('after %s (%j) returns %s', (_, change, expected) => {
    expect(isRedrawDue({ ...camera, ...change }, camera)).toBe(expected);
  });
});

describe('getLocationZoom', () => {
  it('returns street zoom when the landmarks are within 100 m', () => {
    expect(getLocationZoom(IZUMO, [{ ...IZUMO, lat: IZUMO.lat + 0.0009 }])).toBe(14);
  });

  it('returns zoom level 9 when the only landmark is 50 km away', () => {
    expect(getLocationZoom(IZUMO, [YONAGO])).toBe(9);
  });
});

describe('getScaleBar', () => {
  it.each([
    [1, { distanceMeters: 50, width: 50 }],
    [4, { distanceMeters: 200, width: 50 }],
    [200, { distanceMeters: 10_000, width: 50 }],
  ])('at %d meters per point returns %j', (metersPerPoint, expected) => {
    expect(getScaleBar(metersPerPoint)).toEqual(expected);
  });
});
