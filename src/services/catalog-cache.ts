import type { StorageCapability } from '@/device/storage';
import { isRecord } from '@/lib/json';
import type { CatalogItem, CollectionName } from '@/services/api-types';
import { createPersistedValue, type PersistedValue } from '@/services/persisted-value';

/** Increment when a catalog item gains a field: devices then discard their cache and download it again. */
const CATALOG_CACHE_VERSION = 1;

/** The items and their cursor are written as one value, so they cannot disagree. */
export type CollectionSnapshot<Name extends CollectionName> = { cursor: string; items: CatalogItem<Name>[] };

// Checks only the outline: a per-field check would cost more than parsing the JSON.
function isCollectionSnapshot<Name extends CollectionName>(value: unknown): value is CollectionSnapshot<Name> {
  return (
    isRecord(value) &&
    typeof value.cursor === 'string' &&
    Array.isArray(value.items) &&
    value.items.every((item) => isRecord(item) && typeof item.id === 'string' && isRecord(item.name ?? item.title))
  );
}

export function createCollectionCache<Name extends CollectionName>(
  storage: StorageCapability,
  name: Name,
): PersistedValue<CollectionSnapshot<Name>> {
  return createPersistedValue({
    storage,
    key: `catalog-${name}`,
    version: CATALOG_CACHE_VERSION,
    isValid: isCollectionSnapshot<Name>,
  });
}
