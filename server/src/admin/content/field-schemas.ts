import { z } from '@hono/zod-openapi';
import type { LocalizedText } from '../../common/localized-text.ts';
import { dateSchema, textSchema } from '../../common/schemas.ts';

const MAX_NAME_LENGTH = 200;
const MAX_SHORT_TEXT_LENGTH = 1_000;
const MAX_LONG_TEXT_LENGTH = 5_000;

function createLocalizedTextSchema(maxLength: number, minJapaneseLength = 0): z.ZodType<LocalizedText> {
  const translationSchema = textSchema.max(maxLength);
  return z.object({
    ja: translationSchema.min(minJapaneseLength),
    en: translationSchema,
    zh: translationSchema,
    ko: translationSchema,
  });
}

export const plainNameSchema = textSchema.max(MAX_NAME_LENGTH);
/** Only Japanese is required. */
export const nameSchema = createLocalizedTextSchema(MAX_NAME_LENGTH, 1);
export const shortTextSchema = createLocalizedTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = createLocalizedTextSchema(MAX_LONG_TEXT_LENGTH);

function normalizeWidth(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFKC').trim() : value;
}

// Number('') is 0, so z.coerce would place a spot with empty coordinates at 0, 0.
function convertDecimalText(value: unknown, context: z.RefinementCtx): unknown {
  const text = normalizeWidth(value);
  if (typeof text !== 'string') return value;
  if (/^[+-]?\d+(\.\d+)?$/.test(text)) return Number(text);
  const message = { ja: '数字で入力してください。', en: 'Enter a number.' };
  context.addIssue({ code: 'custom', params: { message } });
  return z.NEVER;
}

/** Lets schema also accept its number as text, in full-width or half-width digits. */
export function acceptDecimalText(schema: z.ZodType<number>): z.ZodType<number> {
  return z.preprocess(convertDecimalText, schema);
}

/** A YYYY-MM-DD date in full-width or half-width digits. */
export const dateFieldSchema = z.preprocess(normalizeWidth, dateSchema);

export function checkDateOrder(
  { startDate, endDate }: { startDate: string; endDate: string | null },
  context: z.RefinementCtx,
): void {
  if (endDate === null || endDate >= startDate) return;
  const message = { ja: '終了日は開始日以降にしてください。', en: 'The end date cannot be before the start date.' };
  context.addIssue({ code: 'custom', path: ['endDate'], params: { message } });
}
