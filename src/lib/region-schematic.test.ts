import { getBoundsAround, projectCoordinates, toCoordinates } from '@/lib/map-projection';
import { getGridPathData, getLayerPathData, SCHEMATIC_LABELS } from '@/lib/region-schematic';
import schematic from '@assets/map/region-schematic.json';

const STREET_AREA_METERS = { width: 200, height: 200 };

describe('region-schematic.json', () => {
  it('has only [longitude, latitude] vertices in western Japan', () => {
    const vertices = Object.values(schematic.layers).flat(2).map(toCoordinates);

    const outliers = vertices.filter(({ lat, lng }) => !(lat > 32 && lat < 37 && lng > 130 && lng < 136));

    expect(outliers).toEqual([]);
  });

  it('has a railway at every station', () => {
    const isolatedStations = SCHEMATIC_LABELS.stations.filter(
      (station) =>
        getLayerPathData('railways', getBoundsAround(projectCoordinates(station), STREET_AREA_METERS)) === '',
    );

    expect(isolatedStations).toEqual([]);
  });
});

describe('getLayerPathData', () => {
  it('returns no railway segment for bounds in the sea', () => {
    const bounds = getBoundsAround(projectCoordinates({ lat: 35.65, lng: 132.7 }), STREET_AREA_METERS);

    expect(getLayerPathData('railways', bounds)).toBe('');
  });
});

describe('getGridPathData', () => {
  it('draws a line at each multiple of spacingMeters within the bounds', () => {
    const pathData = getGridPathData({ left: -50, top: 10, right: 150, bottom: 110 }, 100);

    expect(pathData).toBe('M0 10V110M100 10V110M-50 100H150');
  });
});
