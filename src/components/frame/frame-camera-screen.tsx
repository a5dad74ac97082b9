import { Theme } from '@tamagui/core';
import { type ReactElement, useState } from 'react';

import { CameraPermissionBoundary } from '@/components/frame/camera-permission-boundary';
import { FrameCamera } from '@/components/frame/frame-camera';
import { PhotoPreview } from '@/components/frame/photo-preview';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useCameraSettings } from '@/hooks/use-camera-settings';
import { useFrames } from '@/hooks/use-catalog';
import type { FramedPhoto } from '@/lib/framed-photo';

/** Alternates between the camera and the preview of its photo. The frame and the settings persist across a retake. */
export function FrameCameraScreen({ initialFrameId }: { initialFrameId: string }): ReactElement {
  const settings = useCameraSettings();
  const [frameId, setFrameId] = useState(initialFrameId);
  const [photo, setPhoto] = useState<FramedPhoto | null>(null);
  const frame = useFrames().find(({ id }) => id === frameId);

  if (!frame && !photo) return <NotFoundScreen />;

  return (
    <Theme name="dark">
      <LightStatusBar />
      <CameraPermissionBoundary>
        {photo && <PhotoPreview photo={photo} onRetake={() => setPhoto(null)} />}
        {!photo && frame && (
          <FrameCamera frame={frame} settings={settings} onSelectFrame={setFrameId} onCapture={setPhoto} />
        )}
      </CameraPermissionBoundary>
    </Theme>
  );
}
