import { isNull, sql, type SQL } from 'drizzle-orm';
import { getJapanDate } from '../../common/japan-date.ts';
import { getFirstRow } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hasStatus, hasWarning } from '../content/conditions.ts';
import type { ContentType } from '../content/content-type.ts';
import { courseType } from '../courses/course-type.ts';
import { eventType } from '../events/event-type.ts';
import { frameType } from '../frames/frame-type.ts';
import { spotType } from '../spots/spot-type.ts';
import type { CollectionCounts, Dashboard } from './schemas.ts';

function countRows(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

function getCollectionCounts({ database, clock }: Dependencies, contentType: ContentType): Promise<CollectionCounts> {
  const { table } = contentType;
  const today = getJapanDate(clock.now());
  return database
    .select({
      totalCount: countRows(isNull(table.retiredAt)),
      publishedCount: countRows(hasStatus(table, 'published')),
      draftCount: countRows(hasStatus(table, 'draft')),
      retiredCount: countRows(hasStatus(table, 'retired')),
      warningCounts: {
        missing_translation: countRows(hasWarning(contentType, 'missing_translation', today)),
        missing_photo: countRows(hasWarning(contentType, 'missing_photo', today)),
        unpublished_spot: countRows(hasWarning(contentType, 'unpublished_spot', today)),
      },
    })
    .from(table)
    .then(getFirstRow);
}

export async function getDashboard(dependencies: Dependencies): Promise<Dashboard> {
  return {
    spots: await getCollectionCounts(dependencies, spotType),
    courses: await getCollectionCounts(dependencies, courseType),
    events: await getCollectionCounts(dependencies, eventType),
    frames: await getCollectionCounts(dependencies, frameType),
  };
}
