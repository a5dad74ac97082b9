import { z } from '@hono/zod-openapi';
import {
  citySchema,
  contentIdSchema,
  dateSchema,
  genreSchema,
  latitudeSchema,
  localizedTextSchema,
  longitudeSchema,
  timestampSchema,
} from '../common/schemas.ts';
import { CLOSURE_REASONS, ORIENTATIONS } from '../common/taxonomy.ts';
import { mediaUrlSchema } from '../media/schemas.ts';

const monthDaySchema = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const openingRuleSchema = z
  .object({
    weekdays: z.array(z.int().min(0).max(6)).openapi({ description: '0 is Sunday.' }),
    season: z.object({ start: monthDaySchema, end: monthDaySchema }).nullable().openapi({
      description: 'Inclusive MM-DD range that may wrap the year. In season, such rules replace the year-round rules.',
    }),
    timeRanges: z
      .array(z.object({ opensAt: timeSchema, closesAt: timeSchema }))
      .openapi({ description: 'Japan time. A range with closesAt <= opensAt ends on the next day.' }),
  })
  .openapi('OpeningRule');

export const closureSchema = z
  .object({ reason: z.enum(CLOSURE_REASONS), startDate: dateSchema, endDate: dateSchema.nullable() })
  .openapi('Closure');

const spotNewsSchema = z
  .object({
    id: contentIdSchema,
    spotId: contentIdSchema,
    body: localizedTextSchema,
    postedAt: dateSchema,
    // closureSchema.nullable() would make the Closure component itself nullable.
    closure: z.union([closureSchema, z.null()]),
  })
  .openapi('SpotNews');

const contentFields = { id: contentIdSchema, published: z.boolean(), updatedAt: timestampSchema };

export const spotSchema = z
  .object({
    ...contentFields,
    name: localizedTextSchema,
    nameKana: z.string(),
    aliases: z.array(z.string()),
    genre: genreSchema,
    city: citySchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    addressText: localizedTextSchema,
    sights: localizedTextSchema,
    access: localizedTextSchema,
    photos: z.array(mediaUrlSchema),
    photoCredits: z.array(z.string()).openapi({ description: 'Parallel to photos; an empty string is no credit.' }),
    openingHours: z.array(openingRuleSchema).openapi({ description: 'Empty when the hours are unknown.' }),
    hoursNote: localizedTextSchema,
    feeText: localizedTextSchema,
    phone: z.string(),
    website: z.string().openapi({ description: 'An http(s) URL or an empty string.' }),
    news: z.array(spotNewsSchema).openapi({ description: 'Newest first.' }),
    localPick: z.boolean(),
    likeCount: z.int().min(0),
  })
  .openapi('Spot');

export const courseSchema = z
  .object({
    ...contentFields,
    title: localizedTextSchema,
    description: localizedTextSchema,
    stopSpotIds: z.array(contentIdSchema).min(2).max(15),
    distanceKm: z.number().min(0),
    durationMin: z.int().min(0),
    polyline: z
      .array(z.tuple([longitudeSchema, latitudeSchema]))
      .openapi({ description: '[longitude, latitude] pairs, as in GeoJSON.' }),
    localPick: z.boolean(),
    likeCount: z.int().min(0),
  })
  .openapi('Course');

export const eventSchema = z
  .object({
    ...contentFields,
    title: localizedTextSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    city: citySchema,
    venueSpotId: contentIdSchema.nullable(),
    description: localizedTextSchema,
    sourceNote: localizedTextSchema,
  })
  .openapi('Event');

export const frameSchema = z
  .object({
    ...contentFields,
    name: localizedTextSchema,
    overlayUrl: mediaUrlSchema,
    orientation: z.enum(ORIENTATIONS),
    mascot: z.boolean(),
  })
  .openapi('Frame');

export const catalogQuerySchema = z.object({
  since: z
    .string()
    .optional()
    .openapi({ description: 'The cursor of the last page received; omit for a full download.' }),
});

export function createPageSchema(itemSchema: z.ZodType): z.ZodType {
  return z.object({
    items: z.array(itemSchema),
    removedIds: z.array(contentIdSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
  });
}

export type OpeningRule = z.infer<typeof openingRuleSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type SpotNews = z.infer<typeof spotNewsSchema>;
export type Spot = z.infer<typeof spotSchema>;
export type Course = z.infer<typeof courseSchema>;
export type GuideEvent = z.infer<typeof eventSchema>;
export type Frame = z.infer<typeof frameSchema>;
