import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddLocationSheet } from '@/components/favorite/add-location-sheet';
import { openSavedLocation } from '@/components/favorite/saved-location-navigation';
import { ActionButton } from '@/components/ui/action-button';
import { useLanguage } from '@/hooks/use-language';
import { useSavedLocations } from '@/hooks/use-saved-locations';
import { getLocalizedText } from '@/lib/localized-text';
import { hasSameCoordinates } from '@/lib/user-records';
import type { Spot } from '@/services/api-types';

/** Save location, for spot detail's action row. Once the spot's coordinates are saved, it opens that saved location. */
export function SaveLocationAction({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const savedLocation = useSavedLocations().find((location) => hasSameCoordinates(location, spot));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {savedLocation ? (
        <ActionButton
          icon={Bookmark}
          label={t('favorite.location.savedState')}
          isActive
          onPress={() => openSavedLocation(savedLocation.id)}
        />
      ) : (
        <ActionButton icon={MapPinPlus} label={t('favorite.location.saveSpot')} onPress={() => setIsSheetOpen(true)} />
      )}
      <AddLocationSheet
        isOpen={isSheetOpen}
        title={t('favorite.location.saveSpot')}
        coordinates={spot}
        initialLabel={getLocalizedText(spot.name, language)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
