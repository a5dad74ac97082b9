import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineDownloadControls } from '@/components/offline/offline-download-controls';
import { SettingsLayout } from '@/components/settings/settings-layout';
import { Cell, CellGroup } from '@/components/ui/cell';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useOfflineDownloadStatus } from '@/hooks/use-offline-download';
import { useStores } from '@/hooks/use-stores';

export function OfflineDownloadScreen(): ReactElement {
  const { t } = useTranslation();
  const { removeDownload } = useStores().offlineDownload.getState();
  const isComplete = useOfflineDownloadStatus() === 'complete';
  const removal = useConfirmedAction('offline.remove', removeDownload);

  return (
    <SettingsLayout title={t('offline.title')}>
      <YStack alignItems="center" gap={6} paddingHorizontal={16} paddingBottom={6}>
        <Mascot pose={isComplete ? 'celebrating' : 'waving'} size={132} />
        <Text role="heading" variant="heading" textAlign="center">
          {t('offline.heading')}
        </Text>
        <Text color="$textSecondary" textAlign="center">
          {t(isComplete ? 'offline.completeMessage' : 'offline.message')}
        </Text>
      </YStack>
      <View padding={16} borderRadius="$card" backgroundColor="$cardBackground">
        <OfflineDownloadControls buttonVariant="primary" />
      </View>
      {isComplete && (
        <CellGroup>
          <Cell
            icon={Trash}
            title={t('offline.remove.title')}
            trailingIcon={null}
            isDestructive
            onPress={removal.startAction}
          />
        </CellGroup>
      )}
    </SettingsLayout>
  );
}
