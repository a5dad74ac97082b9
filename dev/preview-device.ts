import type { Device } from '@/device/device';
import { nativeHaptics } from '@/device/haptics';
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
import { previewNetwork } from './stand-ins/network';
import { previewRandom } from './stand-ins/random';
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
  links: previewLinks,
  locale: nativeLocale,
  location: previewLocation,
  maps: previewMaps,
  network: previewNetwork,
  random: previewRandom,
  secureStorage: previewSecureStorage,
  sharing: previewSharing,
  socialAuth: previewSocialAuth,
  storage: nativeStorage,
  viewCapture: previewViewCapture,
};
