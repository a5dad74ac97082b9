import { orderBy } from 'es-toolkit';

import type { NewsFields } from '../../api/api-types';
import type { ContentValues } from '../content-values';

function keepCurrentClosures(versionNews: NewsFields[], currentNews: NewsFields[]): NewsFields[] {
  const closureIds = new Set([...versionNews, ...currentNews].filter((item) => item.closure).map((item) => item.id));
  const currentItems = currentNews.filter((item) => closureIds.has(item.id));
  const versionItems = versionNews.filter((item) => !closureIds.has(item.id));
  return orderBy([...currentItems, ...versionItems], ['postedAt'], ['desc']);
}

/** Returns `version` with `published` and the closures of `current`, so that undoing a typo never reopens a spot. */
export function getRestoredValues<Values extends ContentValues>(version: Values, current: Values): Values {
  const values = { ...version, published: current.published };
  return version.news && current.news ? { ...values, news: keepCurrentClosures(version.news, current.news) } : values;
}
