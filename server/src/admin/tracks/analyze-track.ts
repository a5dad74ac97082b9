import { round, sumBy } from 'es-toolkit';
import simplify from 'simplify-js';
import {
  estimateWalkingMinutes,
  getDistanceMeters,
  getLengthKm,
  isInsideRegion,
  type Position,
} from '../../common/geo.ts';
import { createTooManySectionsError } from './errors.ts';
import { readTrack } from './read-track.ts';
import type { Track, TrackLine } from './schemas.ts';
import { suggestStops, type StopCandidate } from './suggest-stops.ts';

/** A shorter break between segments is a pause in the recording, and is joined. */
const MIN_GAP_METERS = 50;
const MAX_SECTION_COUNT = 20;
/** About 3 m, which is less than the error of a GPS receiver. */
const MIN_TOLERANCE_DEGREES = 0.00003;
/** Few enough points to adjust by hand and to sync to every device. */
const MAX_POINT_COUNT = 500;
const COORDINATE_DECIMAL_COUNT = 5;

function simplifyLine(line: Position[], toleranceDegrees = MIN_TOLERANCE_DEGREES): Position[] {
  const points = line.map(([x, y]) => ({ x, y }));
  const polyline = simplify(points, toleranceDegrees).map(({ x, y }): Position => [
    round(x, COORDINATE_DECIMAL_COUNT),
    round(y, COORDINATE_DECIMAL_COUNT),
  ]);
  return polyline.length <= MAX_POINT_COUNT ? polyline : simplifyLine(polyline, toleranceDegrees * 2);
}

function describeLine(line: Position[], spots: StopCandidate[]): TrackLine {
  const polyline = simplifyLine(line);
  const distanceKm = getLengthKm(polyline);
  return {
    polyline,
    distanceKm,
    durationMin: estimateWalkingMinutes(distanceKm),
    stopSpotIds: suggestStops(polyline, spots),
    isInsideRegion: polyline.every(isInsideRegion),
  };
}

function splitAtGaps(segments: Position[][]): { sections: Position[][]; gapDistancesMeters: number[] } {
  const segmentGroups: Position[][][] = [[]];
  const gapDistancesMeters: number[] = [];
  for (const [index, segment] of segments.entries()) {
    const [start] = segment;
    const previousEnd = segments[index - 1]?.at(-1);
    const distanceMeters = previousEnd && start ? getDistanceMeters(previousEnd, start) : 0;
    if (distanceMeters >= MIN_GAP_METERS) {
      gapDistancesMeters.push(Math.round(distanceMeters));
      segmentGroups.push([]);
    }
    segmentGroups.at(-1)?.push(segment);
  }
  return { sections: segmentGroups.map((group) => group.flat()), gapDistancesMeters };
}

/** Reads a GPX or KML file into a simplified, measured line, with those of spots that lie beside it. */
export function analyzeTrack({ bytes, spots }: { bytes: Uint8Array; spots: StopCandidate[] }): Track {
  const { sections, gapDistancesMeters } = splitAtGaps(readTrack(bytes));
  if (sections.length > MAX_SECTION_COUNT) throw createTooManySectionsError(sections.length);
  return {
    pointCount: sumBy(sections, (section) => section.length),
    line: describeLine(sections.flat(), spots),
    gapDistancesMeters,
    sections: sections.map((section) => describeLine(section, spots)),
  };
}
