import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDevice } from '@/device/device-context';
import { useSaveGuard } from '@/hooks/use-save-guard';
import { useStores } from '@/hooks/use-stores';
import { useShowToast } from '@/hooks/use-toast';
import type { Coordinates } from '@/lib/geo';
import { MAX_SAVED_LOCATION_COUNT } from '@/lib/user-records';
import type { SavedLocation } from '@/services/api-types';

/** Returns the saved locations, newest first. */
export function useSavedLocations(): SavedLocation[] {
  return useStore(useStores().userRecords, (state) => state.savedLocations);
}

export function useIsAtSavedLocationLimit(): boolean {
  return useStore(useStores().userRecords, (state) => state.savedLocations.length >= MAX_SAVED_LOCATION_COUNT);
}

/** Returns the IDs of the saved locations that the server refused, which exist only on this device. */
export function useRejectedLocationIds(): string[] {
  return useStore(useStores().userRecords, (state) => state.rejectedLocationIds);
}

type SavedLocationActions = {
  addLocation: (label: string, coordinates: Coordinates) => void;
  renameLocation: (location: SavedLocation, label: string) => void;
  /** Shows a toast with Undo. */
  deleteLocation: (location: SavedLocation) => void;
};

export function useSavedLocationActions(): SavedLocationActions {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { putSavedLocation, deleteSavedLocation } = useStores().userRecords.getState();
  const showToast = useShowToast();
  const runSave = useSaveGuard();

  function deleteLocation(location: SavedLocation): void {
    deleteSavedLocation(location.id);
    showToast({
      message: t('favorite.location.deleted', { label: location.label }),
      action: { label: t('favorite.undo'), onPress: () => runSave(() => putSavedLocation(location)) },
    });
  }

  return {
    addLocation: (label, { lat, lng }) => {
      putSavedLocation({ id: randomUUID(), label, lat, lng, createdAt: new Date().toISOString() });
      haptics.playSuccess();
      showToast({ message: t('favorite.location.saved') });
    },
    renameLocation: (location, label) => putSavedLocation({ ...location, label }),
    deleteLocation: (location) => runSave(() => deleteLocation(location)),
  };
}
