import { Camera, CameraView } from 'expo-camera';
import { type ComponentType, type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { PermissionCapability } from '@/device/permission';

export type CameraFacing = 'back' | 'front';

export type CameraHandle = {
  /** Resolves to the URI of a temporary, upright JPEG. On Android it never settles if called before `onReady`. */
  takePhoto: () => Promise<string>;
};

export type CameraPreviewProps = {
  ref?: Ref<CameraHandle>;
  facing: CameraFacing;
  isFlashOn?: boolean;
  /** Called when the camera has opened, and again after `facing` changes. */
  onReady?: () => void;
  onError: () => void;
};

export type CameraCapability = PermissionCapability & {
  /** Fills its parent, center-cropped. At most one may be mounted: on Android each mount unbinds every camera. */
  CameraPreview: ComponentType<CameraPreviewProps>;
};

/** Android defaults to the sensor's largest size, but cannot draw a bitmap over 100 MB. A smaller sensor is unaffected. */
const MAX_PICTURE_SIZE = Platform.OS === 'android' ? '4096x3072' : undefined;
/** A front camera has no flash unit, and Android lights the screen instead only in the `screen` mode. */
const FLASH_MODES = { back: 'on', front: 'screen' } as const;

function NativeCameraPreview({ ref, facing, isFlashOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      // iOS reports readiness once per mount, so a change of camera remounts the view.
      key={facing}
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mirror={facing === 'front'}
      flash={isFlashOn ? FLASH_MODES[facing] : 'off'}
      pictureSize={MAX_PICTURE_SIZE}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: CameraCapability = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  CameraPreview: NativeCameraPreview,
};
