import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageCapability } from '@/device/storage';
import { isRecord } from '@/lib/json';
import type { ApiClient } from '@/services/api-client';
import type { CatalogItem, CollectionName, Course, Frame, GuideEvent, LocalizedText, Spot } from '@/services/api-types';
import { createCollectionCache, type CollectionSnapshot } from '@/services/catalog-cache';
import { downloadCollection } from '@/services/catalog-sync';
import { createPersistedValue } from '@/services/persisted-value';

type SpotNames = Record<string, LocalizedText>;

type CatalogState = {
  hasCache: boolean;
  spots: Spot[];
  spotsById: Map<string, Spot>;
  courses: Course[];
  events: GuideEvent[];
  frames: Frame[];
  /** Names of the spots that left the catalog, by ID. They label unavailable favorites. */
  removedSpotNames: SpotNames;
  /** Applies all four collections together, or none. `isFullReload` ignores the cursors. */
  syncCatalog: (options: { isFullReload: boolean }) => Promise<void>;
};

export type CatalogStore = StoreApi<CatalogState>;

type CachedCollection<Name extends CollectionName> = {
  cachedItems: CatalogItem<Name>[] | undefined;
  downloadSnapshot: (api: ApiClient, isFullReload: boolean) => Promise<CollectionSnapshot<Name>>;
  saveSnapshot: (snapshot: CollectionSnapshot<Name>) => CatalogItem<Name>[];
};

function loadCollection<Name extends CollectionName>(storage: StorageCapability, name: Name): CachedCollection<Name> {
  const cache = createCollectionCache(storage, name);
  let currentSnapshot = cache.read();

  return {
    cachedItems: currentSnapshot?.items,
    downloadSnapshot: (api, isFullReload) => downloadCollection(api, name, isFullReload ? null : currentSnapshot),
    saveSnapshot: (snapshot) => {
      if (snapshot !== currentSnapshot) cache.write(snapshot);
      currentSnapshot = snapshot;
      return snapshot.items;
    },
  };
}

function indexSpots(spots: Spot[]): Map<string, Spot> {
  return new Map(spots.map((spot) => [spot.id, spot]));
}

type CatalogStoreDependencies = { storage: StorageCapability; getApi: () => ApiClient };

export function createCatalogStore({ storage, getApi }: CatalogStoreDependencies): CatalogStore {
  const spots = loadCollection(storage, 'spots');
  const courses = loadCollection(storage, 'courses');
  const events = loadCollection(storage, 'events');
  const frames = loadCollection(storage, 'frames');
  const persistedNames = createPersistedValue({
    storage,
    key: 'removed-spot-names',
    version: 1,
    isValid: (value): value is SpotNames => isRecord(value) && Object.values(value).every(isRecord),
  });

  return createStore<CatalogState>((set, get) => {
    function replaceSpots(nextSpots: Spot[]): Partial<CatalogState> {
      if (nextSpots === get().spots) return {};

      const spotsById = indexSpots(nextSpots);
      const removedSpotNames = { ...get().removedSpotNames };
      for (const { id, name } of get().spots) {
        if (!spotsById.has(id)) removedSpotNames[id] = name;
      }
      persistedNames.write(removedSpotNames);
      return { spots: nextSpots, spotsById, removedSpotNames };
    }

    return {
      hasCache: spots.cachedItems !== undefined,
      spots: spots.cachedItems ?? [],
      spotsById: indexSpots(spots.cachedItems ?? []),
      courses: courses.cachedItems ?? [],
      events: events.cachedItems ?? [],
      frames: frames.cachedItems ?? [],
      removedSpotNames: persistedNames.read() ?? {},

      syncCatalog: async ({ isFullReload }) => {
        const api = getApi();
        const [spotSnapshot, courseSnapshot, eventSnapshot, frameSnapshot] = await Promise.all([
          spots.downloadSnapshot(api, isFullReload),
          courses.downloadSnapshot(api, isFullReload),
          events.downloadSnapshot(api, isFullReload),
          frames.downloadSnapshot(api, isFullReload),
        ]);

        set({
          hasCache: true,
          ...replaceSpots(spots.saveSnapshot(spotSnapshot)),
          courses: courses.saveSnapshot(courseSnapshot),
          events: events.saveSnapshot(eventSnapshot),
          frames: frames.saveSnapshot(frameSnapshot),
        });
      },
    };
  });
}
