import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Language, NewsFields } from '../../api/api-types';
import { formatClosure } from '../../lib/closures';
import { formatDistance, getLengthKm } from '../../lib/course-line';
import { formatDate } from '../../lib/dates';
import { formatOpeningRule } from '../../lib/opening-hours';
import { LANGUAGES } from '../../lib/taxonomy';
import type { ContentValues } from '../content-values';
import { parseFieldPath } from './field-path';

type FormatContext = { t: TFunction; language: Language; getSpotName: (spotId: string) => string };
type Formatter = (values: ContentValues, context: FormatContext) => string | null | undefined;

function formatNews({ postedAt, closure, body }: NewsFields, t: TFunction): string {
  const heading = closure ? `${formatDate(postedAt)} ${formatClosure(closure, t)}` : formatDate(postedAt);
  return [heading, ...LANGUAGES.map((language) => body[language])].filter(Boolean).join('\n');
}

/** The fields whose stored value means nothing to staff. */
const FORMATTERS: Partial<Record<keyof ContentValues, Formatter>> = {
  genre: ({ genre }, { t }) => genre && t(`genres.${genre}`),
  city: ({ city }, { t }) => city && t(`cities.${city}`),
  orientation: ({ orientation }, { t }) => orientation && t(`orientations.${orientation}`),
  published: ({ published }, { t }) => t(published ? 'statuses.published' : 'statuses.draft'),
  startDate: ({ startDate }) => startDate && formatDate(startDate),
  endDate: ({ endDate }) => endDate && formatDate(endDate),
  venueSpotId: ({ venueSpotId }, { getSpotName }) => venueSpotId && getSpotName(venueSpotId),
  stopSpotIds: ({ stopSpotIds }, { getSpotName }) => stopSpotIds?.map(getSpotName).join(' → '),
  polyline: ({ polyline }, { t }) =>
    polyline &&
    t('course.lineSummary', { distance: formatDistance(getLengthKm(polyline)), pointCount: polyline.length }),
  openingHours: ({ openingHours }, { language }) =>
    openingHours?.map((rule) => formatOpeningRule(rule, language)).join('\n'),
  news: ({ news }, { t }) => news?.map((item) => formatNews(item, t)).join('\n\n'),
};

/** Returns the value at a dotted `path` as text that staff can read; '' when it is empty. */
export function formatFieldValue(values: ContentValues, path: string, context: FormatContext): string {
  const { field, language } = parseFieldPath(path);
  if (!field) return '';

  const formatter = FORMATTERS[field];
  if (formatter) return formatter(values, context) ?? '';

  const value = values[field] ?? '';
  if (typeof value === 'boolean') return context.t(value ? 'common.on' : 'common.off');
  if (Array.isArray(value)) return compact(value.filter((item) => typeof item === 'string')).join(', ');
  return typeof value === 'object' ? value[language ?? 'ja'] : String(value);
}
