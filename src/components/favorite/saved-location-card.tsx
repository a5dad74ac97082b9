import { XStack, YStack } from '@tamagui/stacks';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameLocationSheet } from '@/components/favorite/rename-location-sheet';
import { SavedLocationSummary } from '@/components/favorite/saved-location-summary';
import { ActionButton } from '@/components/ui/action-button';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { useCompassHeading } from '@/hooks/use-compass-heading';
import { useOpenInMaps } from '@/hooks/use-open-url';
import { SHADOWS } from '@/lib/theme';
import type { SavedLocation } from '@/services/api-types';

type SavedLocationCardProps = { location: SavedLocation; onDelete: () => void };

/** The card over a saved location's map. */
export function SavedLocationCard({ location, onDelete }: SavedLocationCardProps): ReactElement {
  const { t } = useTranslation();
  const headingDegrees = useCompassHeading();
  const openInMaps = useOpenInMaps();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <YStack
      padding={4}
      paddingBottom={14}
      borderRadius="$sheet"
      backgroundColor="$cardBackground"
      boxShadow={SHADOWS.card}
    >
      <FontScaleLimit>
        <SavedLocationSummary location={location} headingDegrees={headingDegrees} />
      </FontScaleLimit>
      <XStack>
        <ActionButton
          icon={Navigation}
          label={t('common.openInMaps')}
          onPress={() => openInMaps(location, location.label)}
        />
        <ActionButton icon={Pencil} label={t('favorite.location.rename')} onPress={() => setIsRenaming(true)} />
        <ActionButton icon={Trash} label={t('favorite.location.delete')} onPress={onDelete} />
      </XStack>
      <RenameLocationSheet location={location} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </YStack>
  );
}
