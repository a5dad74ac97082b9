import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { toMerged } from 'es-toolkit';
import { pick } from 'es-toolkit/compat';
import { useId } from 'react';

import type {
  Collection,
  ContentListQuery,
  ContentMetadata,
  ContentSummary,
  CourseFields,
  EventFields,
  FrameFields,
  SpotFields,
  VersionMetadata,
} from '../api/api-types';
import { apiClient, getResponseData } from '../api/client';
import type { ContentDefinition, ContentItem } from './content-definition';
import type { ContentValues } from './content-values';

type ContentFields = SpotFields | CourseFields | EventFields | FrameFields;

export type ContentList = { items: ContentSummary[]; totalCount: number };
export type ContentVersion<Values> = VersionMetadata & { values: Values };

function toValues<Values extends ContentValues>({ emptyValues }: ContentDefinition<Values>, fields: object): Values {
  return toMerged(emptyValues, pick(fields, Object.keys(emptyValues)));
}

/** Incomplete values are sent as they are: the server owns the rules and reports each violation at its field. */
function toRequestFields(values: ContentValues): ContentFields {
  return values as ContentFields;
}

function toItem<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  detail: ContentMetadata,
): ContentItem<Values> {
  return { metadata: detail, values: toValues(definition, detail) };
}

export function fetchList(collection: Collection, query: ContentListQuery): Promise<ContentList> {
  return getResponseData(apiClient.GET(`/admin/${collection}`, { params: { query } }));
}

export function createListQuery(collection: Collection, query: ContentListQuery): UseQueryOptions<ContentList> {
  return { queryKey: [collection, 'list', query], queryFn: () => fetchList(collection, query) };
}

export async function fetchItem<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  id: string,
): Promise<ContentItem<Values>> {
  const request = apiClient.GET(`/admin/${definition.collection}/{id}`, { params: { path: { id } } });
  return toItem(definition, await getResponseData(request));
}

/** Loads an item once for each mount. An open form changes its values only by its own saves. */
export function useItemQuery<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  id: string,
): UseQueryResult<ContentItem<Values>> {
  // With a shared key, a page opened from the form would get the item as it was before the form's saves.
  const mountId = useId();
  return useQuery({
    queryKey: [definition.collection, 'item', id, mountId],
    queryFn: () => fetchItem(definition, id),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Creates an item, or updates the revision that `metadata` names. */
export async function saveItem<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  values: Values,
  metadata: ContentMetadata | undefined,
): Promise<ContentItem<Values>> {
  const fields = toRequestFields(values);
  const request = metadata
    ? apiClient.PUT(`/admin/${definition.collection}/{id}`, {
        params: { path: { id: metadata.id } },
        body: { ...fields, revision: metadata.revision },
      })
    : apiClient.POST(`/admin/${definition.collection}`, { body: fields });
  return toItem(definition, await getResponseData(request));
}

export async function setItemRetired<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  id: string,
  isRetired: boolean,
): Promise<ContentItem<Values>> {
  const action = isRetired ? 'retire' : 'restore';
  const request = apiClient.POST(`/admin/${definition.collection}/{id}/${action}`, { params: { path: { id } } });
  return toItem(definition, await getResponseData(request));
}

export async function setItemsPublished(collection: Collection, ids: string[], published: boolean): Promise<void> {
  await getResponseData(apiClient.POST(`/admin/${collection}/publication`, { body: { ids, published } }));
}

/** Returns the item's versions, newest first. */
export async function fetchVersions<Values extends ContentValues>(
  definition: ContentDefinition<Values>,
  id: string,
): Promise<ContentVersion<Values>[]> {
  const request = apiClient.GET(`/admin/${definition.collection}/{id}/versions`, { params: { path: { id } } });
  const { items } = await getResponseData(request);
  return items.map(({ fields, ...version }) => ({ ...version, values: toValues(definition, fields) }));
}
