import sharp from 'sharp';
import { COLLECTIONS } from '../../src/common/taxonomy.ts';
import type { Database } from '../../src/database/client.ts';
import { storeImage } from '../../src/media/service.ts';
import { insertCourse, insertEvent, insertFrame, insertSpots, insertUser } from '../support/fixtures.ts';
import type { FieldValues } from './valid-request.ts';

/** One item of each kind has this ID, so it is valid in every path. */
const ID = '11111111-1111-4111-8111-111111111111';
const SPOT_IDS = [ID, 'second-spot'];
const REVISION = 1;

const OVERLAY_PNG = await sharp({ create: { width: 1536, height: 2048, channels: 4, background: 'transparent' } })
  .png()
  .toBuffer();
const TRACK_GPX =
  '<gpx><trk><trkseg><trkpt lat="35.47" lon="133.05"/><trkpt lat="35.48" lon="133.05"/></trkseg></trk></gpx>';

const FILES_BY_PATH: Record<string, string | Uint8Array<ArrayBuffer>> = {
  '/admin/photos': new Uint8Array(OVERLAY_PNG),
  '/admin/frame-overlays': new Uint8Array(OVERLAY_PNG),
  '/admin/imports/{collection}': '名称,住所,緯度,経度\n明々庵,松江市,35.478,133.052\n',
  '/admin/tracks': TRACK_GPX,
};

/** Inserts the records to which a valid request for operationPath refers, and returns that request's field values. */
export async function insertReferencedRecords(database: Database, operationPath: string): Promise<FieldValues> {
  const overlay = operationPath.startsWith('/admin/frames') && (await storeImage(database, OVERLAY_PNG, 'frame'));
  await insertSpots(
    database,
    SPOT_IDS.map((id) => ({ id, revision: REVISION })),
  );
  await insertCourse(database, { id: ID, revision: REVISION, stopSpotIds: SPOT_IDS });
  await insertEvent(database, { id: ID, revision: REVISION, venueSpotId: ID });
  await insertFrame(database, { id: ID, revision: REVISION });
  await insertUser(database, { id: ID, role: 'admin' });

  return {
    id: ID,
    ids: [ID],
    spotId: ID,
    spotIds: SPOT_IDS,
    stopSpotIds: SPOT_IDS,
    venueSpotId: ID,
    revision: REVISION,
    lat: 35.47,
    lng: 133.05,
    polyline: [
      [133.05, 35.47],
      [133.05, 35.48],
    ],
    start: '04-01',
    end: '09-30',
    opensAt: '09:00',
    closesAt: '17:00',
    phone: '0852-00-0000',
    website: 'https://example.test',
    photos: [],
    photoCredits: [],
    overlayUrl: overlay && overlay.url,
    file: new Blob([FILES_BY_PATH[operationPath] ?? '']),
  };
}

/** Lets an update be sent again without failing as stale. */
export async function resetRevisions(database: Database): Promise<void> {
  const statements = COLLECTIONS.map(
    (table) => `update ${table} set revision = ${REVISION} where revision <> ${REVISION};`,
  );
  await database.$client.query(statements.join(''));
}
