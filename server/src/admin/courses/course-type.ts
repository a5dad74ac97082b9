import { inArray, sql } from 'drizzle-orm';
import { getLengthKm, type Position } from '../../common/geo.ts';
import type { Queryable } from '../../database/client.ts';
import { courses, spots } from '../../database/schema.ts';
import { createValidationError } from '../../http/api-error.ts';
import { UNPUBLISHED_SPOT_IDS } from '../content/conditions.ts';
import type { ContentType } from '../content/content-type.ts';
import { selectCoverPhotoUrl } from '../spots/cover-photo.ts';
import { SPOT_MESSAGES } from '../spots/messages.ts';
import { courseFieldsSchema, type CourseFields } from './schemas.ts';

async function getStopPositions(queryable: Queryable, stopSpotIds: string[]): Promise<Position[]> {
  const rows = await queryable
    .select({ id: spots.id, lat: spots.lat, lng: spots.lng })
    .from(spots)
    .where(inArray(spots.id, stopSpotIds));
  return stopSpotIds.map((spotId) => {
    const spot = rows.find((row) => row.id === spotId);
    if (!spot) throw createValidationError({ stopSpotIds: SPOT_MESSAGES.unknownSpot });
    return [spot.lng, spot.lat];
  });
}

async function resolveCourseFields(
  queryable: Queryable,
  fields: CourseFields,
): Promise<CourseFields & { distanceKm: number }> {
  const stopPositions = await getStopPositions(queryable, fields.stopSpotIds);
  const polyline = fields.polyline.length < 2 ? stopPositions : fields.polyline;
  return { ...fields, polyline, distanceKm: getLengthKm(polyline) };
}

export const courseType: ContentType<CourseFields> = {
  collection: 'courses',
  typeName: 'Course',
  table: courses,
  likeTargetType: 'course',
  fieldsSchema: courseFieldsSchema,
  resolveFields: resolveCourseFields,
  nameColumn: courses.title,
  textColumns: [courses.description],
  thumbnailUrl: selectCoverPhotoUrl(sql`${courses.stopSpotIds}[1]`),
  defaultOrder: [sql`${courses.title}->>'ja' collate "C"`],
  warningConditions: { unpublished_spot: sql`${courses.stopSpotIds} && array${UNPUBLISHED_SPOT_IDS}` },
  getSummaryFields: ({ title, localPick, stopSpotIds, polyline, durationMin }) => ({
    name: title,
    localPick,
    stopCount: stopSpotIds.length,
    distanceKm: getLengthKm(polyline),
    durationMin,
  }),
};
