import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OfflineDownloadControls } from '@/components/offline/offline-download-controls';
import { IconButton } from '@/components/ui/icon-button';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { useSpots } from '@/hooks/use-catalog';
import { useOfflineDownloadStatus } from '@/hooks/use-offline-download';
import { useStores } from '@/hooks/use-stores';

/** Home's card for the offline download. It stays until the user closes it, or until the launch after completion. */
export function OfflineDownloadOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { offlineDownload } = useStores();
  const isDismissed = useStore(offlineDownload, (state) => state.isOfferDismissed);
  const hasPhotos = useSpots().some((spot) => spot.photos.length > 0);
  const [initialStatus] = useState(useOfflineDownloadStatus());
  if (isDismissed || !hasPhotos || initialStatus === 'complete') return null;

  return (
    <YStack gap={10} padding={12} borderRadius="$card" backgroundColor="$cardBackground">
      <XStack alignItems="center" gap={10} paddingRight={28}>
        <Mascot pose="waving" size={60} />
        <YStack flex={1} gap={2}>
          <Text role="heading" variant="subtitle">
            {t('offline.title')}
          </Text>
          <Text color="$textSecondary">{t('offline.offerMessage')}</Text>
        </YStack>
      </XStack>
      <OfflineDownloadControls buttonVariant="tinted" />
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="plain"
        iconColor="textSecondary"
        position="absolute"
        top={0}
        right={0}
        onPress={offlineDownload.getState().dismissOffer}
      />
    </YStack>
  );
}
