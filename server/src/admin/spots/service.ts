import { and, arrayContains, eq, isNull } from 'drizzle-orm';
import type { LocalizedText } from '../../common/localized-text.ts';
import type { Queryable } from '../../database/client.ts';
import { courses, events, spots } from '../../database/schema.ts';
import { getStatus, type ContentFields, type ContentItem } from '../content/content-type.ts';
import { findItems, getItem } from '../content/repository.ts';
import { courseType } from '../courses/course-type.ts';
import { eventType } from '../events/event-type.ts';
import { COVER_PHOTO_URL } from './cover-photo.ts';
import type { SpotOption, SpotUsages } from './schemas.ts';
import { spotType } from './spot-type.ts';

/** Includes retired spots, since a course or an event may still refer to one. */
export async function listSpotOptions(queryable: Queryable): Promise<SpotOption[]> {
  const { id, name, nameKana, genre, city, lat, lng, published, retiredAt } = spots;
  const rows = await queryable
    .select({
      option: { id, name, nameKana, genre, city, lat, lng, coverPhotoUrl: COVER_PHOTO_URL },
      retiredAt,
      fields: { published },
    })
    .from(spots)
    .orderBy(...spotType.defaultOrder, id);
  return rows.map((row) => ({ ...row.option, status: getStatus(row) }));
}

function toUsage(item: ContentItem<ContentFields & { title: LocalizedText }>): SpotUsages['courses'][number] {
  return { id: item.id, name: item.fields.title, status: getStatus(item) };
}

/** Returns the courses and events, other than retired ones, that refer to the spot. */
export async function getSpotUsages(queryable: Queryable, spotId: string): Promise<SpotUsages> {
  const { id } = await getItem(queryable, spotType, spotId);
  const [courseItems, eventItems] = await Promise.all([
    findItems(queryable, courseType, and(isNull(courses.retiredAt), arrayContains(courses.stopSpotIds, [id]))),
    findItems(queryable, eventType, and(isNull(events.retiredAt), eq(events.venueSpotId, id))),
  ]);
  return { courses: courseItems.map(toUsage), events: eventItems.map(toUsage) };
}
