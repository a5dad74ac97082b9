import type { Position } from '../../server/src/common/geo';

export function createCsvFile(...lines: string[]) {
  return { name: '観光施設一覧.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Each of `lines` becomes one placemark. */
export function createKmlFile(...lines: Position[][]) {
  const placemarks = lines.map(
    (line) => `<Placemark><LineString><coordinates>${line.join(' ')}</coordinates></LineString></Placemark>`,
  );
  return { name: 'walk.kml', mimeType: 'text/xml', buffer: Buffer.from(`<kml>${placemarks.join('')}</kml>`) };
}
