import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDevice } from '@/device/device-context';
import { useSaveGuard } from '@/hooks/use-save-guard';
import { useStores } from '@/hooks/use-stores';
import { useShowToast } from '@/hooks/use-toast';
import type { Favorite } from '@/services/api-types';
import { hasFavorite } from '@/store/user-records-store';

/** Returns the favorites, newest first. */
export function useFavorites(): Favorite[] {
  return useStore(useStores().userRecords, (state) => state.favorites);
}

export function useIsFavorite(spotId: string): boolean {
  return useStore(useStores().userRecords, (state) => hasFavorite(state, spotId));
}

/** Returns a function that adds or removes a favorite. A removal shows a toast with Undo. */
export function useToggleFavorite(): (spotId: string) => void {
  const { t } = useTranslation();
  const { userRecords } = useStores();
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const runSave = useSaveGuard();

  function restoreFavorite(spotId: string): void {
    const records = userRecords.getState();
    if (!hasFavorite(records, spotId)) runSave(() => records.toggleFavorite(spotId));
  }

  function toggleFavorite(spotId: string): void {
    userRecords.getState().toggleFavorite(spotId);
    haptics.playSelection();
    if (hasFavorite(userRecords.getState(), spotId)) return;
    showToast({
      message: t('favorite.removed'),
      action: { label: t('favorite.undo'), onPress: () => restoreFavorite(spotId) },
    });
  }

  return (spotId) => runSave(() => toggleFavorite(spotId));
}
