import { asc, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/client.ts';
import { spots } from '../../database/schema.ts';
import type { ContentType } from '../content/content-type.ts';
import { assertPhotosExist } from '../uploads/stored-images.ts';
import { COVER_PHOTO_URL } from './cover-photo.ts';
import { sortNews } from './news.ts';
import { spotFieldsSchema, type SpotFields } from './schemas.ts';

async function resolveSpotFields(queryable: Queryable, fields: SpotFields): Promise<SpotFields> {
  await assertPhotosExist(queryable, fields.photos);
  return { ...fields, news: sortNews(fields.news) };
}

export const spotType: ContentType<SpotFields> = {
  collection: 'spots',
  typeName: 'Spot',
  table: spots,
  likeTargetType: 'spot',
  fieldsSchema: spotFieldsSchema,
  resolveFields: resolveSpotFields,
  nameColumn: spots.name,
  searchExpressions: [sql`${spots.nameKana}`, sql`array_to_string(${spots.aliases}, ' ')`],
  textColumns: [spots.addressText, spots.sights, spots.access, spots.hoursNote, spots.feeText],
  thumbnailUrl: COVER_PHOTO_URL,
  defaultOrder: [asc(spots.city), sql`coalesce(nullif(${spots.nameKana}, ''), ${spots.name}->>'ja') collate "C"`],
  warningConditions: { missing_photo: sql`cardinality(${spots.photos}) = 0` },
  getSummaryFields: ({ name, city, genre, localPick }) => ({ name, city, genre, localPick }),
};
