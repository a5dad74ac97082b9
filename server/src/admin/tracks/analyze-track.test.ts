import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createGpx } from '../../../test/support/admin-files.ts';
import type { Position } from '../../common/geo.ts';
import { analyzeTrack } from './analyze-track.ts';
import type { StopCandidate } from './suggest-stops.ts';

const LONGITUDE = 133.05;

function createMeridianLine(...latitudes: number[]): Position[] {
  return latitudes.map((lat) => [LONGITUDE, lat]);
}

function analyzeText(text: string, spots: StopCandidate[] = []) {
  return analyzeTrack({ bytes: Buffer.from(text), spots });
}

describe('formats', () => {
  const ROUTE =
    '<rte><name>Castle & moat</name><rtept lat="35.47" lon="133.05"/><rtept lat="35.48" lon="133.05"/></rte>';
  const LINE_STRING = '<LineString><coordinates>133.05,35.47,0\n133.05,35.48,0</coordinates></LineString>';

  it.each([
    ['a GPX track with a BOM', `\uFEFF${createGpx(createMeridianLine(35.47, 35.48))}`],
    ['a GPX track with a point at 0, 0', createGpx([[0, 0], ...createMeridianLine(35.47, 35.48)])],
    ['a GPX route with a bare ampersand', `<gpx>${ROUTE}</gpx>`],
    [
      'a GPX file with both a route and a track',
      createGpx(createMeridianLine(35.47, 35.48)).replace('<trk>', `${ROUTE}<trk>`),
    ],
    ['a KML line in a folder', `<kml><Folder><Placemark>${LINE_STRING}</Placemark></Folder></kml>`],
  ])('reads the line of %s', (_description, text) => {
    expect(analyzeText(text).line.polyline).toEqual(createMeridianLine(35.47, 35.48));
  });

  it('throws for a file with only waypoints', () => {
    expect(() => analyzeText('<gpx><wpt lat="35.47" lon="133.05"/></gpx>')).toThrow('has no line');
  });

  it('throws for a truncated file', () => {
    const gpx = createGpx(createMeridianLine(35.47, 35.48, 35.49));

    expect(() => analyzeText(gpx.slice(0, gpx.lastIndexOf('<trkpt')))).toThrow('cannot be read');
  });
});

describe('the line', () => {
  it('simplifies 101 points on a straight 1.11 km to its ends', () => {
    const gpx = createGpx(createMeridianLine(...range(101).map((index) => 35.47 + index / 10_000)));

    expect(analyzeText(gpx)).toMatchObject({
      pointCount: 101,
      line: { polyline: createMeridianLine(35.47, 35.48), distanceKm: 1.11, durationMin: 20 },
    });
  });

  it('simplifies a winding line of 5,000 points to at most 500', () => {
    const line = range(5_000).map((index): Position => [
      LONGITUDE + Math.sin(index / 10) / 1_000,
      35.4 + index / 50_000,
    ]);

    expect(analyzeText(createGpx(line)).line.polyline.length).toBeLessThanOrEqual(500);
  });

  it('is marked as outside the region at latitude 34', () => {
    expect(analyzeText(createGpx(createMeridianLine(34, 34.01))).line.isInsideRegion).toBe(false);
  });
});

describe('segments', () => {
  it('reports the gap and both sections for segments 1 km apart', () => {
    const track = analyzeText(createGpx(createMeridianLine(35.46, 35.47), createMeridianLine(35.479, 35.499)));

    expect(track).toMatchObject({ gapDistancesMeters: [1001], sections: [{ distanceKm: 1.11 }, { distanceKm: 2.22 }] });
  });

  it('reports no gap for segments 11 m apart', () => {
    const track = analyzeText(createGpx(createMeridianLine(35.46, 35.47), createMeridianLine(35.4701, 35.48)));

    expect(track.gapDistancesMeters).toEqual([]);
  });
});

describe('suggested stops', () => {
  it('are the spots within 100 m, in walking order', () => {
    const spots = [
      { id: 'second', lat: 35.472, lng: LONGITUDE },
      { id: 'distant', lat: 35.475, lng: LONGITUDE + 0.002 },
      { id: 'first', lat: 35.478, lng: LONGITUDE + 0.001 },
    ];

    expect(analyzeText(createGpx(createMeridianLine(35.48, 35.47)), spots).line.stopSpotIds).toEqual([
      'first',
      'second',
    ]);
  });

  it('start with the spot at which a round trip ends', () => {
    const spots = [
      { id: 'summit', lat: 35.48, lng: LONGITUDE },
      { id: 'station', lat: 35.47, lng: LONGITUDE + 0.0005 },
    ];
    const gpx = createGpx([...createMeridianLine(35.47, 35.48), [LONGITUDE + 0.0005, 35.47]]);

    expect(analyzeText(gpx, spots).line.stopSpotIds).toEqual(['station', 'summit']);
  });

  it('are limited to 15 of 20 nearby spots', () => {
    const spots = range(20).map((index) => ({ id: `spot-${index}`, lat: 35.47 + index / 2_000, lng: LONGITUDE }));

    expect(analyzeText(createGpx(createMeridianLine(35.47, 35.48)), spots).line.stopSpotIds).toHaveLength(15);
  });
});
