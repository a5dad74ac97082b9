import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { Favorite } from '@/services/api-types';
import { hasFavorite } from '@/store/user-records-store';

/** Returns the favorites, newest first. */
export function useFavorites(): Favorite[] {
  return useStore(useStores().userRecords, (state) => state.favorites);
}

export function useIsFavorite(spotId: string): boolean {
  return useStore(useStores().userRecords, (state) => hasFavorite(state, spotId));
}

export function useToggleFavorite(): (spotId: string) => void {
  return useStore(useStores().userRecords, (state) => state.toggleFavorite);
}
