import { XStack, YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import {
  useOfflineDownloadBytes,
  useOfflineDownloadPercent,
  useOfflineDownloadStatus,
} from '@/hooks/use-offline-download';
import { useStores } from '@/hooks/use-stores';
import { formatMegabytes } from '@/lib/media-files';

const HALF_WIDTH_BUTTON_PROPS = { flexGrow: 1, minWidth: '48%', minHeight: 48 } as const;

/** The download's size, progress and failure, with the buttons that start, pause, resume and cancel it. */
export function OfflineDownloadControls({ buttonVariant }: { buttonVariant: 'primary' | 'tinted' }): ReactElement {
  const { t } = useTranslation();
  const { startDownload, pauseDownload, removeDownload } = useStores().offlineDownload.getState();
  const status = useOfflineDownloadStatus();
  const percent = useOfflineDownloadPercent();
  const totalBytes = useOfflineDownloadBytes();
  const removal = useConfirmedAction('offline.remove', removeDownload);
  const size = totalBytes === null ? null : formatMegabytes(totalBytes);

  if (status === 'off') {
    const label = size === null ? t('offline.download') : t('offline.downloadWithSize', { size });
    return (
      <Button
        icon={Download}
        label={label}
        variant={buttonVariant}
        minHeight={48}
        onPress={() => void startDownload()}
      />
    );
  }

  const nextAction =
    status === 'downloading'
      ? { label: t('offline.pause'), onPress: pauseDownload }
      : { label: t('offline.resume'), onPress: () => void startDownload() };

  return (
    <YStack gap={10}>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$cardGap">
        <Text aria-live="polite" weight="semibold" color={status === 'complete' ? '$success' : '$text'}>
          {t(`offline.status.${status}`)}
        </Text>
        <Text color="$textSecondary">{size === null ? `${percent}%` : t('offline.progress', { percent, size })}</Text>
      </XStack>
      <ProgressBar label={t('offline.title')} percent={percent} />
      {(status === 'interrupted' || status === 'diskFull') && (
        <Notice icon={CircleAlert} message={t(`offline.failure.${status}`)} />
      )}
      {status !== 'complete' && (
        <XStack flexWrap="wrap" gap="$cardGap" marginTop={2}>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            {...HALF_WIDTH_BUTTON_PROPS}
            onPress={percent > 0 ? removal.startAction : () => void removeDownload()}
          />
          <Button {...nextAction} variant={buttonVariant} {...HALF_WIDTH_BUTTON_PROPS} />
        </XStack>
      )}
    </YStack>
  );
}
