import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { noop } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';
import type { Position } from '../../common/geo.ts';
import { decodeText } from '../files/decode-text.ts';
import { createEmptyTrackError, createUnreadableTrackError } from './errors.ts';

function readFeatures(bytes: Uint8Array): Feature<Geometry | null>[] {
  const text = decodeText(bytes).trim();
  try {
    // Without onError, xmldom logs recoverable errors, such as a bare ampersand in a name. It throws on fatal ones.
    const document = new DOMParser({ onError: noop }).parseFromString(text, 'text/xml');
    if (document.documentElement?.localName !== 'gpx') return kml(document).features;
    // A GPX file may hold one course twice: as the planned route and as the recorded track.
    const { features } = gpx(document);
    const tracks = features.filter((feature) => feature.properties?._gpxType === 'trk');
    return tracks.length > 0 ? tracks : features;
  } catch {
    throw createUnreadableTrackError();
  }
}

function getLines(geometry: Geometry | null): number[][][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getLines);
    default:
      return [];
  }
}

/** Receivers record 0, 0 while they have no fix. */
function isRecordedPosition([lng, lat]: Position): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90 && (lng !== 0 || lat !== 0);
}

/** Returns the line segments of a GPX or KML file in file order, each with at least 2 positions. */
export function readTrack(bytes: Uint8Array): Position[][] {
  const segments = readFeatures(bytes)
    .flatMap((feature) => getLines(feature.geometry))
    .map((line) => line.map(([lng = 0, lat = 0]): Position => [lng, lat]).filter(isRecordedPosition))
    .filter((segment) => segment.length >= 2);
  if (segments.length === 0) throw createEmptyTrackError();
  return segments;
}
