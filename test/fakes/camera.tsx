import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraFacing, CameraPreviewProps } from '@/device/camera';

import { createFakePermission } from './permission';

export function createFakeCamera() {
  const state = { isAvailable: true, mountedCount: 0, maxMountedCount: 0 };
  const takePhoto = jest.fn(({ facing }: { facing: CameraFacing; isFlashOn: boolean }) =>
    Promise.resolve(`file:///cache/${facing}-photo.jpg`),
  );

  function recordMount() {
    state.mountedCount += 1;
    state.maxMountedCount = Math.max(state.maxMountedCount, state.mountedCount);
    return () => {
      state.mountedCount -= 1;
    };
  }

  function CameraPreview({ ref, facing, isFlashOn = false, onReady, onError }: CameraPreviewProps) {
    const reportOpenResult = useEffectEvent(() => (state.isAvailable ? onReady?.() : onError()));
    useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto({ facing, isFlashOn }) }));
    useEffect(() => recordMount(), []);
    useEffect(() => {
      reportOpenResult();
    }, [facing]);
    return <View testID={`camera-preview-${facing}`} />;
  }

  return { ...createFakePermission(), CameraPreview, takePhoto, state };
}
