import { z } from '@hono/zod-openapi';
import { contentIdSchema } from '../../common/schemas.ts';
import { polylineSchema } from '../courses/schemas.ts';

const trackLineSchema = z
  .object({
    polyline: polylineSchema,
    distanceKm: z.number(),
    durationMin: z.int().openapi({ description: 'The walking time, without stops.' }),
    stopSpotIds: z.array(contentIdSchema).openapi({ description: 'The spots beside the line, in walking order.' }),
    isInsideRegion: z.boolean(),
  })
  .openapi('TrackLine');

export const trackSchema = z
  .object({
    pointCount: z.int().openapi({ description: 'The number of points in the file, before simplification.' }),
    line: trackLineSchema,
    gapDistancesMeters: z.array(z.int()).openapi({ description: 'The gaps that `line` crosses in a straight line.' }),
    sections: z.array(trackLineSchema).openapi({ description: 'The continuous parts between the gaps.' }),
  })
  .openapi('Track');

export type TrackLine = z.infer<typeof trackLineSchema>;
export type Track = z.infer<typeof trackSchema>;
