import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import Encoding from 'encoding-japanese';
import sharp from 'sharp';
import type { Position } from '../../src/common/geo.ts';

type CsvRecord = Record<string, string | number>;

export function createFileForm(content: string | Uint8Array): FormData {
  const form = new FormData();
  form.set('file', new File([Buffer.from(content)], 'upload'));
  return form;
}

/** The keys of the first record are the header. */
export function createCsv(records: CsvRecord[]): string {
  return stringify(records, { header: true });
}

export function parseCsv(csv: string) {
  return parse<Record<string, string>>(csv, { bom: true, columns: true });
}

/** Returns csv with changes applied to each of its rows. */
export function editCsv(csv: string, changes: CsvRecord): string {
  return createCsv(parseCsv(csv).map((record) => ({ ...record, ...changes })));
}

/** Like Excel, writes `?` for each character that Shift_JIS lacks. */
export function encodeShiftJis(text: string): Buffer {
  return Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
}

export function createGpx(...segments: Position[][]): string {
  const formatPoint = ([lng, lat]: Position) => `<trkpt lat="${lat}" lon="${lng}"/>`;
  const elements = segments.map((segment) => `<trkseg>${segment.map(formatPoint).join('')}</trkseg>`);
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk>${elements.join('')}</trk></gpx>`;
}

export function createPortraitOverlay(): Promise<Buffer> {
  return sharp({ create: { width: 1536, height: 2048, channels: 4, background: 'transparent' } })
    .png()
    .toBuffer();
}
