import { z } from '@hono/zod-openapi';
import { isInsideRegion } from '../../common/geo.ts';
import { contentIdSchema } from '../../common/schemas.ts';
import { acceptDecimalText, longTextSchema, nameSchema } from '../content/field-schemas.ts';
import { MAX_DURATION_MIN, MAX_POLYLINE_LENGTH, MAX_STOP_COUNT, MIN_STOP_COUNT } from './limits.ts';

const OUTSIDE_REGION_MESSAGE = {
  ja: 'ルートに対象地域の範囲外の地点が含まれています。',
  en: 'The line passes outside the region that the guide covers.',
};

export const polylineSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .max(MAX_POLYLINE_LENGTH)
  .openapi({ description: '[longitude, latitude] pairs.' });

export const courseFieldsSchema = z
  .object({
    title: nameSchema,
    description: longTextSchema,
    stopSpotIds: z.array(contentIdSchema).min(MIN_STOP_COUNT).max(MAX_STOP_COUNT),
    durationMin: acceptDecimalText(z.int().min(1).max(MAX_DURATION_MIN)),
    polyline: polylineSchema.refine((polyline) => polyline.every(isInsideRegion), {
      params: { message: OUTSIDE_REGION_MESSAGE },
    }),
    localPick: z.boolean(),
    published: z.boolean(),
  })
  .openapi('CourseFields', {
    description: 'The server measures distanceKm. A polyline of fewer than 2 points becomes a line through the stops.',
  });

export type CourseFields = z.infer<typeof courseFieldsSchema>;
