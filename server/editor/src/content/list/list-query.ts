import type { Collection, ContentListQuery, ContentStatus, ContentWarning } from '../../api/api-types';
import { CITIES, GENRES, LANGUAGES } from '../../lib/taxonomy';

export const PAGE_SIZE = 25;
export const STATUSES: ContentStatus[] = ['published', 'draft', 'retired'];

/** The warnings that the server can report for each collection. */
export const WARNINGS_BY_COLLECTION: Record<Collection, ContentWarning[]> = {
  spots: ['missing_translation', 'missing_photo'],
  courses: ['unpublished_spot', 'missing_translation'],
  events: ['unpublished_spot', 'missing_translation'],
  frames: ['missing_translation'],
};

/** Reads a list's filters from its URL. An unknown value counts as absent. */
export function parseListQuery(collection: Collection, params: URLSearchParams): ContentListQuery & { page: number } {
  function findOption<Option extends string>(
    name: keyof ContentListQuery,
    options: readonly Option[],
  ): Option | undefined {
    return options.find((option) => option === params.get(name));
  }
  const page = Number(params.get('page'));

  return {
    search: params.get('search') ?? undefined,
    status: findOption('status', STATUSES),
    city: findOption('city', CITIES),
    genre: findOption('genre', GENRES),
    missingLanguage: findOption('missingLanguage', LANGUAGES),
    warning: findOption('warning', WARNINGS_BY_COLLECTION[collection]),
    sort: findOption('sort', ['updated'] as const),
    page: Number.isInteger(page) && page > 0 ? page : 1,
    pageSize: PAGE_SIZE,
  };
}

/** Returns `params` with `changes` applied. A change of filter returns to the first page. */
export function updateListParams(params: URLSearchParams, changes: ContentListQuery): URLSearchParams {
  const entries = Object.entries({ ...Object.fromEntries(params), page: undefined, ...changes });
  return new URLSearchParams(entries.flatMap(([name, value]) => (value ? [[name, String(value)]] : [])));
}
