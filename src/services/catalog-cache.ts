import type { StorageCapability } from '@/device/storage';
import { isRecord } from '@/lib/json';
import type { CatalogItem, CollectionName } from '@/services/api-types';
import { createPersistedValue, type PersistedValue } from '@/services/persisted-value';

/**
 * A user who updates the app while offline must keep the guide. When an item gains a field, the migration to the next
 * version gives cached items a default for it and invalidates the cursor, so that the next sync downloads its values.
 */
const CATALOG_CACHE_VERSION = 1;

/** The items and their cursor are written as one value, so they cannot disagree. */
export type CollectionSnapshot<Name extends CollectionName> = { cursor: string; items: CatalogItem<Name>[] };

// Checks only the structure: a per-field check would cost more than parsing the JSON.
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
