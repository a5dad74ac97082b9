import { Camera, CameraView } from 'expo-camera';
import { type ComponentType, type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { PermissionCapability } from '@/device/permission';

export type CameraFacing = 'back' | 'front';

export type Photo = { uri: string; width: number; height: number };

export type CameraHandle = {
  /** Writes an upright JPEG to a temporary file. On Android it never settles if called before `onReady`. */
  takePhoto: () => Promise<Photo>;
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

function NativeCameraPreview({ ref, facing, isFlashOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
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
      flash={isFlashOn ? 'on' : 'off'}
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
