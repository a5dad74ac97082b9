import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { SavedLocation } from '@/services/api-types';

/** Returns the saved locations, newest first. */
export function useSavedLocations(): SavedLocation[] {
  return useStore(useStores().userRecords, (state) => state.savedLocations);
}
