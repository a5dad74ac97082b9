import { Asset } from 'expo-asset';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useStore } from 'zustand';

import type { CameraCapability, CameraPreviewProps } from '@/device/camera';
import castleTall from '@assets/images/castle-tall.webp';
import sunsetTall from '@assets/images/sunset-tall.webp';

import castleWide from '../assets/castle-wide.webp';
import sunsetWide from '../assets/sunset-wide.webp';
import { previewControls } from '../preview-controls';
import { createPreviewPermission } from './permission';

const TALL_SCENES = { back: castleTall, front: sunsetTall };
const WIDE_SCENES = { back: castleWide, front: sunsetWide };

/** Like a real camera on a turned phone, it shows the scene rotated on screen and takes an upright, wide photo. */
function IllustrationPreview({ ref, facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const rotation = useStore(previewControls, (controls) => controls.deviceRotation);
  const isSideways = Math.abs(rotation) === 90;
  const { uri } = Asset.fromModule((isSideways ? WIDE_SCENES : TALL_SCENES)[facing]);
  const reportOpenResult = useEffectEvent(() => (previewControls.getState().hasCamera ? onReady?.() : onError()));

  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(uri) }));
  useEffect(() => {
    reportOpenResult();
  }, [facing]);

  return (
    <div data-testid={`camera-preview-${facing}`} style={{ position: 'absolute', inset: 0, containerType: 'size' }}>
      <img
        src={uri}
        alt=""
        draggable={false}
        style={{
          position: 'absolute',
          top: '50%',
          left: '50%',
          width: isSideways ? '100cqh' : '100cqw',
          height: isSideways ? '100cqw' : '100cqh',
          objectFit: 'cover',
          transform: `translate(-50%, -50%) rotate(${-rotation}deg)`,
        }}
      />
    </div>
  );
}

export const previewCamera: CameraCapability = {
  ...createPreviewPermission('camera'),
  CameraPreview: IllustrationPreview,
};
