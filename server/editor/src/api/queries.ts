import { queryOptions, useQuery } from '@tanstack/react-query';

import { isAccessDenied } from './api-error';
import type { SpotOption, User } from './api-types';
import { apiClient, getResponseData } from './client';

const SHARED_STALE_TIME_MS = 30_000;

/** Returns the signed-in staff member, or null without a valid session. */
async function fetchSessionUser(): Promise<User | null> {
  try {
    return await getResponseData(apiClient.GET('/admin/session'));
  } catch (error) {
    if (isAccessDenied(error)) return null;
    throw error;
  }
}

export const sessionQuery = queryOptions({ queryKey: ['session'], queryFn: fetchSessionUser });

export const configurationQuery = queryOptions({
  queryKey: ['configuration'],
  queryFn: () => getResponseData(apiClient.GET('/admin/configuration')),
  staleTime: 'static',
});

export const dashboardQuery = queryOptions({
  queryKey: ['dashboard'],
  queryFn: () => getResponseData(apiClient.GET('/admin/dashboard')),
});

export const spotOptionsQuery = queryOptions({
  queryKey: ['spot-options'],
  queryFn: async () => (await getResponseData(apiClient.GET('/admin/spot-options'))).items,
  staleTime: SHARED_STALE_TIME_MS,
});

const NO_SPOTS: ReadonlyMap<string, SpotOption> = new Map();

function indexSpots(spots: SpotOption[]): ReadonlyMap<string, SpotOption> {
  return new Map(spots.map((spot) => [spot.id, spot]));
}

/** Returns every spot by ID. The map is empty until the spots have loaded. */
export function useSpotsById(): ReadonlyMap<string, SpotOption> {
  return useQuery({ ...spotOptionsQuery, select: indexSpots }).data ?? NO_SPOTS;
}
