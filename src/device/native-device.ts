import type { Device } from '@/device/device';
import { nativeAppearance } from '@/device/appearance';
import { nativeCamera } from '@/device/camera';
import { nativeDeviceOrientation } from '@/device/device-orientation';
import { nativeDialogs } from '@/device/dialogs';
import { nativeFiles } from '@/device/files';
import { nativeGallery } from '@/device/gallery';
import { nativeHaptics } from '@/device/haptics';
import { nativeKeepAwake } from '@/device/keep-awake';
import { nativeLinks } from '@/device/links';
import { nativeLocale } from '@/device/locale';
import { nativeLocation } from '@/device/location';
import { nativeMaps } from '@/device/maps';
import { nativeMotion } from '@/device/motion';
import { nativeNetwork } from '@/device/network';
import { nativeRandom } from '@/device/random';
import { nativeScreenReader } from '@/device/screen-reader';
import { nativeSecureStorage } from '@/device/secure-storage';
import { nativeSharing } from '@/device/sharing';
import { nativeSocialAuth } from '@/device/social-auth';
import { nativeStorage } from '@/device/storage';
import { nativeViewCapture } from '@/device/view-capture';

export const nativeDevice: Device = {
  appearance: nativeAppearance,
  camera: nativeCamera,
  deviceOrientation: nativeDeviceOrientation,
  dialogs: nativeDialogs,
  files: nativeFiles,
  gallery: nativeGallery,
  haptics: nativeHaptics,
  keepAwake: nativeKeepAwake,
  links: nativeLinks,
  locale: nativeLocale,
  location: nativeLocation,
  maps: nativeMaps,
  motion: nativeMotion,
  network: nativeNetwork,
  random: nativeRandom,
  screenReader: nativeScreenReader,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
  socialAuth: nativeSocialAuth,
  storage: nativeStorage,
  viewCapture: nativeViewCapture,
};
