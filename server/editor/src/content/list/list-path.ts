import type { Collection } from '../../api/api-types';

function getStorageKey(collection: Collection): string {
  return `kumoji-editor-list-${collection}`;
}

export function storeListParams(collection: Collection, params: URLSearchParams): void {
  sessionStorage.setItem(getStorageKey(collection), params.toString());
}

/** Returns the list's path with the filters and page that it last had in this tab. */
export function getListPath(collection: Collection): string {
  return `/${collection}?${sessionStorage.getItem(getStorageKey(collection)) ?? ''}`;
}
