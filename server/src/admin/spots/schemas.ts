import { z } from '@hono/zod-openapi';
import { openingRuleSchema, type OpeningRule } from '../../catalog/schemas.ts';
import { isInsideRegion } from '../../common/geo.ts';
import { citySchema, contentIdSchema, genreSchema, localizedTextSchema, textSchema } from '../../common/schemas.ts';
import { CLOSURE_REASONS } from '../../common/taxonomy.ts';
import { mediaUrlSchema } from '../../media/schemas.ts';
import {
  acceptDecimalText,
  checkDateOrder,
  dateFieldSchema,
  longTextSchema,
  nameSchema,
  plainNameSchema,
  shortTextSchema,
} from '../content/field-schemas.ts';
import { contentStatusSchema } from '../content/schemas.ts';
import { SPOT_MESSAGES } from './messages.ts';

const MAX_ALIAS_COUNT = 20;
const MAX_PHOTO_COUNT = 20;
const MAX_OPENING_RULE_COUNT = 30;
const MAX_TIME_RANGE_COUNT = 6;
const MAX_CREDIT_LENGTH = 500;
const MAX_PHONE_LENGTH = 30;
const MAX_URL_LENGTH = 2_000;

export const phoneSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((phone) => phone.replace(/[\p{Dash}ー]/gu, '-'))
  .trim()
  .max(MAX_PHONE_LENGTH)
  .refine((phone) => phone === '' || /^(\+|\(?0)[\d()\- ]{4,}\d$/.test(phone), {
    params: { message: SPOT_MESSAGES.invalidPhone },
  });

function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/.test(text) && URL.canParse(text);
}

export const websiteSchema = textSchema
  .normalize('NFKC')
  .max(MAX_URL_LENGTH)
  .refine((website) => website === '' || isWebUrl(website), { params: { message: SPOT_MESSAGES.invalidWebsite } });

export const closureFieldsSchema = z
  .object({ reason: z.enum(CLOSURE_REASONS), startDate: dateFieldSchema, endDate: dateFieldSchema.nullable() })
  .superRefine(checkDateOrder);

const newsFieldsSchema = z
  .object({
    id: contentIdSchema,
    body: longTextSchema,
    postedAt: dateFieldSchema,
    closure: closureFieldsSchema.nullable(),
  })
  .refine((news) => news.body.ja !== '' || news.closure !== null, {
    path: ['body', 'ja'],
    params: { message: SPOT_MESSAGES.emptyNews },
  })
  .openapi('NewsFields');

function checkOpeningHours(rules: OpeningRule[], context: z.RefinementCtx): void {
  for (const [index, { weekdays, timeRanges }] of rules.entries()) {
    if (weekdays.length === 0 || new Set(weekdays).size < weekdays.length) {
      context.addIssue({ code: 'custom', path: [index, 'weekdays'], params: { message: SPOT_MESSAGES.noWeekdays } });
    }
    if (timeRanges.length === 0 || timeRanges.length > MAX_TIME_RANGE_COUNT) {
      const message = SPOT_MESSAGES.timeRangeCount(MAX_TIME_RANGE_COUNT);
      context.addIssue({ code: 'custom', path: [index, 'timeRanges'], params: { message } });
    }
  }
}

export const openingHoursSchema = z.array(openingRuleSchema).max(MAX_OPENING_RULE_COUNT).superRefine(checkOpeningHours);

function checkCoordinates({ lat, lng }: { lat: number; lng: number }, context: z.RefinementCtx): void {
  if (isInsideRegion([lng, lat])) return;
  const isSwapped = isInsideRegion([lat, lng]);
  const message = isSwapped ? SPOT_MESSAGES.swappedCoordinates(lat, lng) : SPOT_MESSAGES.outsideRegion(lat, lng);
  context.addIssue({ code: 'custom', path: ['lat'], params: { message } });
}

export const spotFieldsSchema = z
  .object({
    name: nameSchema,
    nameKana: plainNameSchema,
    aliases: z.array(plainNameSchema.min(1)).max(MAX_ALIAS_COUNT),
    genre: genreSchema,
    city: citySchema,
    lat: acceptDecimalText(z.number()),
    lng: acceptDecimalText(z.number()),
    addressText: shortTextSchema,
    sights: longTextSchema,
    access: longTextSchema,
    photos: z.array(mediaUrlSchema).max(MAX_PHOTO_COUNT),
    photoCredits: z.array(textSchema.max(MAX_CREDIT_LENGTH)).max(MAX_PHOTO_COUNT),
    openingHours: openingHoursSchema,
    hoursNote: shortTextSchema,
    feeText: shortTextSchema,
    phone: phoneSchema,
    website: websiteSchema,
    news: z.array(newsFieldsSchema).refine((news) => new Set(news.map((item) => item.id)).size === news.length),
    localPick: z.boolean(),
    published: z.boolean(),
  })
  .superRefine(checkCoordinates)
  .refine((spot) => spot.photoCredits.length === spot.photos.length, { path: ['photoCredits'] })
  .openapi('SpotFields');

export const spotOptionSchema = z
  .object({
    id: contentIdSchema,
    name: localizedTextSchema,
    nameKana: z.string(),
    genre: genreSchema,
    city: citySchema,
    lat: z.number(),
    lng: z.number(),
    coverPhotoUrl: mediaUrlSchema.nullable(),
    status: contentStatusSchema,
  })
  .openapi('SpotOption');

const usageSchema = z.object({ id: contentIdSchema, name: localizedTextSchema, status: contentStatusSchema });

export const spotUsagesSchema = z
  .object({ courses: z.array(usageSchema), events: z.array(usageSchema) })
  .openapi('SpotUsages');

export type SpotFields = z.infer<typeof spotFieldsSchema>;
export type NewsFields = z.infer<typeof newsFieldsSchema>;
export type SpotOption = z.infer<typeof spotOptionSchema>;
export type SpotUsages = z.infer<typeof spotUsagesSchema>;
