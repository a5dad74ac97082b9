import { queryOptions } from '@tanstack/react-query';
import { groupBy, sortBy } from 'es-toolkit';

import type { Closure, SpotClosure } from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';

/** The spots that are closed for the same reason on the same dates. */
export type ClosureGroup = { key: string; closure: Closure; items: SpotClosure[] };

/** Returns the groups, with the latest start date first. */
function groupClosures(spotClosures: SpotClosure[]): ClosureGroup[] {
  const itemsByKey = groupBy(spotClosures, ({ closure }) =>
    [closure.startDate, closure.endDate, closure.reason].join(),
  );
  const groups = Object.entries(itemsByKey).flatMap(([key, items]) =>
    items[0] ? { key, closure: items[0].closure, items } : [],
  );
  return sortBy(groups, ['key']).reverse();
}

export const closureGroupsQuery = queryOptions({
  queryKey: ['closures'],
  queryFn: async () => groupClosures((await getResponseData(apiClient.GET('/admin/closures'))).items),
});
