import type { Device } from '@/device/device';
import { nativeHaptics } from '@/device/haptics';
import { nativeKeepAwake } from '@/device/keep-awake';
import { nativeLocale } from '@/device/locale';
import { nativeStorage } from '@/device/storage';

import { previewAppearance } from './stand-ins/appearance';
import { previewCamera } from './stand-ins/camera';
import { previewDeviceOrientation } from './stand-ins/device-orientation';
import { previewDialogs } from './stand-ins/dialogs';
import { previewFiles } from './stand-ins/files';
import { previewGallery } from './stand-ins/gallery';
import { previewLinks } from './stand-ins/links';
import { previewLocation } from './stand-ins/location';
import { previewMaps } from './stand-ins/maps';
import { previewMotion } from './stand-ins/motion';
import { previewNetwork } from './stand-ins/network';
import { previewRandom } from './stand-ins/random';
import { previewScreenReader } from './stand-ins/screen-reader';
import { previewSecureStorage } from './stand-ins/secure-storage';
import { previewSharing } from './stand-ins/sharing';
import { previewSocialAuth } from './stand-ins/social-auth';
import { previewViewCapture } from './stand-ins/view-capture';

/** Stand-ins for what a browser lacks, and the phone's own adapters where their library also runs in a browser. */
export const previewDevice: Device = {
  appearance: previewAppearance,
  camera: previewCamera,
  deviceOrientation: previewDeviceOrientation,
  dialogs: previewDialogs,
  files: previewFiles,
  gallery: previewGallery,
  haptics: nativeHaptics,
  keepAwake: nativeKeepAwake,
  links: previewLinks,
  locale: nativeLocale,
  location: previewLocation,
  maps: previewMaps,
  motion: previewMotion,
  network: previewNetwork,
  random: previewRandom,
  screenReader: previewScreenReader,
  secureStorage: previewSecureStorage,
  sharing: previewSharing,
  socialAuth: previewSocialAuth,
  storage: nativeStorage,
  viewCapture: previewViewCapture,
};
