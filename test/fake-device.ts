import type { Device } from '@/device/device';

import { createFakeAppearance } from './fakes/appearance';
import { createFakeCamera } from './fakes/camera';
import { createFakeDeviceOrientation } from './fakes/device-orientation';
import { createFakeDialogs } from './fakes/dialogs';
import { createFakeFiles } from './fakes/files';
import { createFakeGallery } from './fakes/gallery';
import { createFakeHaptics } from './fakes/haptics';
import { createFakeKeepAwake } from './fakes/keep-awake';
import { createFakeLinks } from './fakes/links';
import { createFakeLocale } from './fakes/locale';
import { createFakeLocation } from './fakes/location';
import { createFakeMaps } from './fakes/maps';
import { createFakeMotion } from './fakes/motion';
import { createFakeNetwork } from './fakes/network';
import { createFakeRandom } from './fakes/random';
import { createFakeScreenReader } from './fakes/screen-reader';
import { createFakeSecureStorage } from './fakes/secure-storage';
import { createFakeSharing } from './fakes/sharing';
import { createFakeSocialAuth } from './fakes/social-auth';
import { createFakeStorage } from './fakes/storage';
import { createFakeViewCapture } from './fakes/view-capture';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Returns a freshly installed phone. Pass the same one to `renderApp` twice to simulate a restart. */
export function createFakeDevice() {
  return {
    appearance: createFakeAppearance(),
    camera: createFakeCamera(),
    deviceOrientation: createFakeDeviceOrientation(),
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    gallery: createFakeGallery(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    maps: createFakeMaps(),
    motion: createFakeMotion(),
    network: createFakeNetwork(),
    random: createFakeRandom(),
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    socialAuth: createFakeSocialAuth(),
    storage: createFakeStorage(),
    viewCapture: createFakeViewCapture(),
  } satisfies Device;
}
