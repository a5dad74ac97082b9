import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavePositionSheet } from '@/components/favorite/save-position-sheet';
import { IconButton } from '@/components/ui/icon-button';

/** A round map button that saves the user's current position. */
export function SavePositionButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={MapPinPlus}
        label={t('favorite.location.savePosition')}
        variant="floating"
        onPress={() => setIsSheetOpen(true)}
      />
      <SavePositionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
