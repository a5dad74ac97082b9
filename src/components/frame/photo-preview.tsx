import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewInstance } from 'react-native';

import { CameraLayout } from '@/components/frame/camera-layout';
import { CompositeView } from '@/components/frame/composite-view';
import { FrameImage } from '@/components/frame/frame-image';
import { FortuneCard, LuckyAnimation } from '@/components/frame/lucky-moment';
import { MeasuredArea } from '@/components/frame/measured-area';
import { PhotoActions } from '@/components/frame/photo-actions';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { Notice } from '@/components/ui/notice';
import { useCompositeLayers } from '@/hooks/use-composite-layers';
import { fitFrame } from '@/lib/frame-geometry';
import type { FramedPhoto } from '@/lib/framed-photo';

export function PhotoPreview({ photo, onRetake }: { photo: FramedPhoto; onRetake: () => void }): ReactElement {
  const { t } = useTranslation();
  const compositeRef = useRef<ViewInstance>(null);
  const layers = useCompositeLayers(photo);
  const photoSource = { uri: photo.photoUri };

  return (
    <View flex={1}>
      <CompositeView ref={compositeRef} orientation={photo.orientation} layers={layers} />
      <CameraLayout title={t('frame.photo.title')}>
        <MeasuredArea>
          {(availableSize) => (
            <>
              <FrameImage
                accessible
                role="img"
                aria-label={t('frame.photo.imageLabel')}
                photoSource={photoSource}
                overlayUri={photo.overlayUri}
                {...fitFrame(photo.orientation, availableSize)}
              />
              {/* The photo without its overlay is the backdrop, so that only one Mokumo is visible at a time. */}
              {photo.fortune && (
                <LuckyAnimation>
                  <FrameImage
                    photoSource={photoSource}
                    overlayUri={null}
                    {...fitFrame(photo.orientation, availableSize)}
                  />
                </LuckyAnimation>
              )}
            </>
          )}
        </MeasuredArea>
        <FontScaleLimit>
          <YStack gap={12} paddingHorizontal="$pageInset" paddingTop={12} paddingBottom={8}>
            {photo.fortune && <FortuneCard fortune={photo.fortune} />}
            {layers.status === 'failed' && (
              <Notice
                icon={TriangleAlert}
                tone="danger"
                message={t('frame.photo.loadFailed')}
                action={{ label: t('common.retry'), onPress: layers.reloadLayers }}
              />
            )}
            <PhotoActions
              photoUri={photo.photoUri}
              compositeRef={compositeRef}
              isCompositeReady={layers.status === 'loaded'}
              onRetake={onRetake}
            />
          </YStack>
        </FontScaleLimit>
      </CameraLayout>
    </View>
  );
}
