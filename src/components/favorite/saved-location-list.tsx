import { YStack } from '@tamagui/stacks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavePositionSheet } from '@/components/favorite/save-position-sheet';
import { SavedLocationRow } from '@/components/favorite/saved-location-row';
import { LocationNotice } from '@/components/spot/location-notice';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_INSET, FloatingButton } from '@/components/ui/floating-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCompassHeading } from '@/hooks/use-compass-heading';
import { usePositionTracking } from '@/hooks/use-position';
import { useRejectedLocationIds, useSavedLocations } from '@/hooks/use-saved-locations';
import { MAX_SAVED_LOCATION_COUNT } from '@/lib/user-records';

function ListNotices(): ReactElement {
  const { t } = useTranslation();
  const { status } = usePositionTracking();
  const hasRejectedLocations = useRejectedLocationIds().length > 0;
  const isPositionBlocked = status === 'undetermined' || status === 'denied' || status === 'servicesOff';

  return (
    <YStack gap="$cardGap" paddingBottom={isPositionBlocked || hasRejectedLocations ? '$cardGap' : 0}>
      {isPositionBlocked && <LocationNotice fallbackMessage="" />}
      {hasRejectedLocations && (
        <Notice
          icon={CloudOff}
          message={t('favorite.location.notSyncedNotice', { maxCount: MAX_SAVED_LOCATION_COUNT })}
        />
      )}
    </YStack>
  );
}

export function SavedLocationList(): ReactElement {
  const { t } = useTranslation();
  const locations = useSavedLocations();
  const headingDegrees = useCompassHeading();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveAction = { label: t('favorite.location.savePosition'), onPress: () => setIsSheetOpen(true) };

  return (
    <YStack flex={1}>
      {locations.length === 0 ? (
        <EmptyState
          pose="searching"
          title={t('favorite.location.emptyTitle')}
          message={t('favorite.location.emptyMessage')}
          action={saveAction}
        />
      ) : (
        <>
          <CardList
            data={locations}
            keyExtractor={({ id }) => id}
            // The key stops a recycled row from inheriting another row's swipe position or rename draft.
            renderItem={({ item }) => (
              <SavedLocationRow key={item.id} location={item} headingDegrees={headingDegrees} />
            )}
            ListHeaderComponent={ListNotices}
            ListFooterComponent={
              <Text
                variant="footnote"
                color="$textSecondary"
                textAlign="center"
                paddingTop={14}
                paddingBottom={FLOATING_BUTTON_INSET}
              >
                {t('favorite.location.usage', { savedCount: locations.length, maxCount: MAX_SAVED_LOCATION_COUNT })}
              </Text>
            }
          />
          <FloatingButton {...saveAction} icon={MapPinPlus} />
        </>
      )}
      <SavePositionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </YStack>
  );
}
