import { XStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/device/device-context';
import type { ViewRef } from '@/device/view-capture';
import { type ExportFailure, usePhotoExport } from '@/hooks/use-photo-export';
import { useUnsavedPhotoGuard } from '@/hooks/use-unsaved-photo-guard';

type PhotoActionsProps = { photoUri: string; compositeRef: ViewRef; isCompositeReady: boolean; onRetake: () => void };

/** Retake, Save and Share, under the reason for the last failure. */
export function PhotoActions({ photoUri, compositeRef, isCompositeReady, onRetake }: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const { pendingAction, failure, isSaved, savePhoto, sharePhoto } = usePhotoExport(photoUri, compositeRef);
  const isSharePrimary = isSaved || failure === 'saveDenied';
  useUnsavedPhotoGuard(!isSaved);

  return (
    <>
      {failure && <ExportFailureNotice failure={failure} />}
      <XStack alignItems="center" gap="$cardGap">
        <IconButton
          icon={RotateCcw}
          label={t('frame.photo.retake')}
          variant="control"
          width={52}
          height={52}
          disabled={pendingAction === 'save'}
          onPress={onRetake}
        />
        <Button
          flex={1}
          paddingHorizontal={8}
          variant={isSharePrimary ? 'secondary' : 'primary'}
          icon={isSaved ? Check : Download}
          label={isSaved ? t('frame.photo.saved') : t('frame.photo.save')}
          disabled={!isCompositeReady || isSaved}
          isLoading={pendingAction === 'save'}
          onPress={() => void savePhoto()}
        />
        <Button
          flex={1}
          paddingHorizontal={8}
          variant={isSharePrimary ? 'primary' : 'secondary'}
          icon={Share}
          label={t('common.share')}
          disabled={!isCompositeReady}
          isLoading={pendingAction === 'share'}
          onPress={() => void sharePhoto()}
        />
      </XStack>
    </>
  );
}

function ExportFailureNotice({ failure }: { failure: ExportFailure }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const message = t(`frame.photo.${failure}`);

  if (failure !== 'saveDenied') return <Notice icon={TriangleAlert} tone="danger" message={message} />;

  return (
    <Notice
      icon={ImageOff}
      message={message}
      action={{ label: t('frame.photo.openSettings'), onPress: () => void links.openSettings() }}
    />
  );
}
