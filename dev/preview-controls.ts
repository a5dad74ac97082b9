import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/device/permission';
import type { DeviceRotation } from '@/lib/device-rotation';
import type { Coordinates } from '@/lib/geo';

import { POSITION_PRESETS } from './position-presets';

export type PermissionName = 'location' | 'camera' | 'motion' | 'gallery';

/** The state of the simulated phone. The control panel and browser tests write it; the stand-ins read it. */
export type PreviewControls = {
  apiBaseUrl: string;
  /** Null while GPS has no fix. */
  position: Coordinates | null;
  accuracyMeters: number;
  /** Clockwise from true north. */
  headingDegrees: number;
  pitchDegrees: number;
  deviceRotation: DeviceRotation;
  compassAccuracy: number;
  hasCompass: boolean;
  hasCamera: boolean;
  isLocationServiceEnabled: boolean;
  isLocationApproximate: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  isAirplaneMode: boolean;
  isDiskFull: boolean;
  /** Null leaves the lucky moment to chance. */
  isLucky: boolean | null;
  isScreenReaderEnabled: boolean;
  galleryImages: string[];
  /** The links and images that the app handed to other apps, oldest first. */
  outgoingUris: string[];
};

const INITIAL_CONTROLS: PreviewControls = {
  apiBaseUrl: `http://${location.hostname}:3000`,
  position: POSITION_PRESETS['Izumoshi Station'],
  accuracyMeters: 10,
  // The spots nearest to the station lie in this direction.
  headingDegrees: 70,
  pitchDegrees: 0,
  deviceRotation: 0,
  compassAccuracy: 3,
  hasCompass: true,
  hasCamera: true,
  isLocationServiceEnabled: true,
  isLocationApproximate: false,
  permissions: { location: 'undetermined', camera: 'undetermined', motion: 'undetermined', gallery: 'undetermined' },
  isAirplaneMode: false,
  isDiskFull: false,
  isLucky: null,
  isScreenReaderEnabled: false,
  galleryImages: [],
  outgoingUris: [],
};

function createPreviewControls(): StoreApi<PreviewControls> {
  return createStore(
    persist(() => INITIAL_CONTROLS, {
      name: 'preview.controls',
      // Images are data URIs, which would exceed the localStorage quota.
      partialize: (controls) => ({ ...controls, galleryImages: [], outgoingUris: [] }),
    }),
  );
}

// On a wide window the app runs in an iframe, and shares the store of the page that holds the control panel.
window.parent.previewControls ??= createPreviewControls();

export const previewControls = window.parent.previewControls;
