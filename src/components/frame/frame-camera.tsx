import { XStack } from '@tamagui/stacks';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FacingButton, FlashButton, TimerButton } from '@/components/frame/camera-buttons';
import { CameraLayout } from '@/components/frame/camera-layout';
import { FrameStrip } from '@/components/frame/frame-strip';
import { ShutterButton } from '@/components/frame/shutter-button';
import { Viewfinder } from '@/components/frame/viewfinder';
import { EmptyState } from '@/components/ui/empty-state';
import type { CameraHandle } from '@/device/camera';
import { useDevice } from '@/device/device-context';
import type { CameraSettings } from '@/hooks/use-camera-settings';
import { useCameraStatus } from '@/hooks/use-camera-status';
import { useDeviceRotation } from '@/hooks/use-device-rotation';
import { useLanguage } from '@/hooks/use-language';
import { useOverlayFile } from '@/hooks/use-overlay-file';
import { useShutter } from '@/hooks/use-shutter';
import { selectFortune } from '@/lib/fortune';
import type { FramedPhoto } from '@/lib/framed-photo';
import { getLocalizedText } from '@/lib/localized-text';
import type { Frame } from '@/services/api-types';

type FrameCameraProps = {
  frame: Frame;
  settings: CameraSettings;
  onSelectFrame: (frameId: string) => void;
  onCapture: (photo: FramedPhoto) => void;
};

export function FrameCamera({ frame, settings, onSelectFrame, onCapture }: FrameCameraProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { camera, files, random } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const cameraStatus = useCameraStatus(settings.facing);
  const overlay = useOverlayFile(frame);
  const rotation = useDeviceRotation();

  function submitPhoto(photoUri: string): void {
    // A sync can replace the overlay while the photo is being taken.
    if (overlay.status !== 'ready') return files.deleteFile(photoUri);

    const fortune = selectFortune(frame, random.getNumber());
    onCapture({ photoUri, overlayUri: overlay.uri, orientation: frame.orientation, fortune });
  }

  const shutter = useShutter({
    cameraRef,
    isEnabled: cameraStatus.isReady && overlay.status === 'ready',
    timerSeconds: settings.timerSeconds,
    onCapture: submitPhoto,
  });
  const isShutterBusy = shutter.status === 'counting' || shutter.status === 'capturing';
  const buttonProps = { settings, rotation, disabled: isShutterBusy };

  return (
    <CameraLayout title={getLocalizedText(frame.name, language)} trailing={<FlashButton {...buttonProps} />}>
      {cameraStatus.hasFailed ? (
        <EmptyState
          pose="error"
          title={t('frame.camera.unavailableTitle')}
          message={t('frame.camera.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: cameraStatus.clearError }}
        />
      ) : (
        <Viewfinder
          orientation={frame.orientation}
          rotation={rotation}
          overlay={overlay}
          remainingSeconds={shutter.remainingSeconds}
        >
          {cameraStatus.isMounted && (
            <camera.CameraPreview
              ref={cameraRef}
              facing={settings.facing}
              isFlashOn={settings.isFlashOn}
              onReady={cameraStatus.reportReady}
              onError={cameraStatus.reportError}
            />
          )}
        </Viewfinder>
      )}
      <FrameStrip selectedFrame={frame} disabled={isShutterBusy} onSelect={onSelectFrame} />
      <XStack alignItems="center" justifyContent="space-around" paddingHorizontal="$pageInset" paddingBottom={4}>
        <TimerButton {...buttonProps} />
        <ShutterButton status={shutter.status} onPress={shutter.pressShutter} />
        <FacingButton {...buttonProps} />
      </XStack>
    </CameraLayout>
  );
}
