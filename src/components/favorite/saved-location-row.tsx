import { XStack } from '@tamagui/stacks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinTile } from '@/components/favorite/pin-tile';
import { RenameLocationSheet } from '@/components/favorite/rename-location-sheet';
import { openSavedLocation } from '@/components/favorite/saved-location-navigation';
import { SavedLocationSummary, type SavedLocationSummaryProps } from '@/components/favorite/saved-location-summary';
import { SwipeableRow, type RowAction } from '@/components/ui/swipeable-row';
import { useSavedLocationActions } from '@/hooks/use-saved-locations';

export function SavedLocationRow({ location, headingDegrees }: SavedLocationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { deleteLocation } = useSavedLocationActions();
  const [isRenaming, setIsRenaming] = useState(false);

  const actions: RowAction[] = [
    { name: 'rename', label: t('favorite.location.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
    {
      name: 'delete',
      label: t('favorite.location.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteLocation(location),
    },
  ];

  return (
    <>
      <SwipeableRow actions={actions} onPress={() => openSavedLocation(location.id)}>
        <XStack>
          <PinTile />
          <SavedLocationSummary location={location} headingDegrees={headingDegrees} />
        </XStack>
      </SwipeableRow>
      <RenameLocationSheet location={location} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
