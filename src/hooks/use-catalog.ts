import { useStore } from 'zustand';

import { useIsOffline } from '@/hooks/use-connection';
import { useStores } from '@/hooks/use-stores';
import { ConnectionError } from '@/services/api-errors';
import type { Course, Frame, GuideEvent, Spot } from '@/services/api-types';

/** Every status except `ready` means that the device has no cached catalog yet. */
type CatalogStatus = 'loading' | 'ready' | 'offline' | 'error';

export function useSpots(): Spot[] {
  return useStore(useStores().catalog, (state) => state.spots);
}

export function useSpotsById(): Map<string, Spot> {
  return useStore(useStores().catalog, (state) => state.spotsById);
}

export function useSpot(id: string | null | undefined): Spot | undefined {
  return useStore(useStores().catalog, (state) => (id ? state.spotsById.get(id) : undefined));
}

export function useCourses(): Course[] {
  return useStore(useStores().catalog, (state) => state.courses);
}

export function useCourse(id: string | undefined): Course | undefined {
  return useStore(useStores().catalog, (state) => state.courses.find((course) => course.id === id));
}

export function useEvents(): GuideEvent[] {
  return useStore(useStores().catalog, (state) => state.events);
}

export function useFrames(): Frame[] {
  return useStore(useStores().catalog, (state) => state.frames);
}

export function useCatalogStatus(): CatalogStatus {
  const { catalog, sync } = useStores();
  const hasCache = useStore(catalog, (state) => state.hasCache);
  const isOffline = useIsOffline();

  return useStore(sync, ({ isSyncing, syncError }) => {
    if (hasCache) return 'ready';
    if (syncError === null) return 'loading';
    if (!(syncError instanceof ConnectionError)) return 'error';
    return isSyncing && !isOffline ? 'loading' : 'offline';
  });
}
