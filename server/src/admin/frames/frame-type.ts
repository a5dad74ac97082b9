import { z } from '@hono/zod-openapi';
import { asc, sql } from 'drizzle-orm';
import { ORIENTATIONS } from '../../common/taxonomy.ts';
import type { Queryable } from '../../database/client.ts';
import { frames } from '../../database/schema.ts';
import { createValidationError } from '../../http/api-error.ts';
import { mediaUrlSchema } from '../../media/schemas.ts';
import type { ContentType } from '../content/content-type.ts';
import { nameSchema } from '../content/field-schemas.ts';
import { getOverlayOrientation } from '../uploads/stored-images.ts';

const MISSING_OVERLAY_MESSAGE = {
  ja: 'フレームの画像をアップロードしてください。',
  en: 'Upload the image of the frame.',
};

const WRONG_ORIENTATION_MESSAGE = {
  ja: 'フレームの向きが画像の縦横と合っていません。',
  en: 'The orientation does not match the shape of the image.',
};

const frameFieldsSchema = z
  .object({
    name: nameSchema,
    overlayUrl: z
      .string()
      .refine((url) => mediaUrlSchema.safeParse(url).success, { params: { message: MISSING_OVERLAY_MESSAGE } }),
    orientation: z.enum(ORIENTATIONS),
    mascot: z.boolean(),
    published: z.boolean(),
  })
  .openapi('FrameFields');

type FrameFields = z.infer<typeof frameFieldsSchema>;

async function resolveFrameFields(queryable: Queryable, fields: FrameFields): Promise<FrameFields> {
  const orientation = await getOverlayOrientation(queryable, fields.overlayUrl);
  if (orientation !== fields.orientation) throw createValidationError({ orientation: WRONG_ORIENTATION_MESSAGE });
  return fields;
}

export const frameType: ContentType<FrameFields> = {
  collection: 'frames',
  typeName: 'Frame',
  table: frames,
  fieldsSchema: frameFieldsSchema,
  resolveFields: resolveFrameFields,
  nameColumn: frames.name,
  textColumns: [],
  thumbnailUrl: sql`${frames.overlayUrl}`,
  defaultOrder: [asc(frames.orientation), sql`${frames.name}->>'ja' collate "C"`],
  getSummaryFields: ({ name, orientation, mascot }) => ({ name, orientation, mascot }),
};
