import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { spots } from '../../database/schema.ts';

export const COVER_PHOTO_URL = sql<string | null>`${spots.photos}[1]`;

/** Returns a subquery for the first photo of the spot with spotId. */
export function selectCoverPhotoUrl(spotId: SQLWrapper): SQL<string | null> {
  return sql`(select ${COVER_PHOTO_URL} from ${spots} where ${spots.id} = ${spotId})`;
}
