import { z } from '@hono/zod-openapi';
import { desc, eq, sql } from 'drizzle-orm';
import { citySchema, contentIdSchema } from '../../common/schemas.ts';
import type { Queryable } from '../../database/client.ts';
import { events, spots } from '../../database/schema.ts';
import { createValidationError } from '../../http/api-error.ts';
import { UNPUBLISHED_SPOT_IDS } from '../content/conditions.ts';
import type { ContentType } from '../content/content-type.ts';
import {
  checkDateOrder,
  dateFieldSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
} from '../content/field-schemas.ts';
import { selectCoverPhotoUrl } from '../spots/cover-photo.ts';
import { SPOT_MESSAGES } from '../spots/messages.ts';

const eventFieldsSchema = z
  .object({
    title: nameSchema,
    startDate: dateFieldSchema,
    endDate: dateFieldSchema,
    city: citySchema,
    venueSpotId: contentIdSchema.nullable(),
    description: longTextSchema,
    sourceNote: shortTextSchema,
    published: z.boolean(),
  })
  .superRefine(checkDateOrder)
  .openapi('EventFields');

export type EventFields = z.infer<typeof eventFieldsSchema>;

async function resolveEventFields(queryable: Queryable, fields: EventFields): Promise<EventFields> {
  if (fields.venueSpotId !== null && (await queryable.$count(spots, eq(spots.id, fields.venueSpotId))) === 0) {
    throw createValidationError({ venueSpotId: SPOT_MESSAGES.unknownSpot });
  }
  return fields;
}

export const eventType: ContentType<EventFields> = {
  collection: 'events',
  typeName: 'Event',
  table: events,
  fieldsSchema: eventFieldsSchema,
  resolveFields: resolveEventFields,
  nameColumn: events.title,
  textColumns: [events.description, events.sourceNote],
  thumbnailUrl: selectCoverPhotoUrl(events.venueSpotId),
  defaultOrder: [desc(events.startDate)],
  warningConditions: { unpublished_spot: sql`${events.venueSpotId} in ${UNPUBLISHED_SPOT_IDS}` },
  getSummaryFields: ({ title, city, startDate, endDate }) => ({ name: title, city, startDate, endDate }),
};
