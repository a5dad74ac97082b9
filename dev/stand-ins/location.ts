import type { LocationCapability } from '@/device/location';
import { DECLINATION_DEGREES, normalizeDegrees } from '@/lib/geo';

import { type PreviewControls, previewControls } from '../preview-controls';
import { createPreviewPermission } from './permission';

function watchControls(listener: (controls: PreviewControls) => void): Promise<() => void> {
  listener(previewControls.getState());
  return Promise.resolve(previewControls.subscribe(listener));
}

export const previewLocation: LocationCapability = {
  ...createPreviewPermission('location'),
  hasServicesEnabled: () => Promise.resolve(previewControls.getState().isLocationServiceEnabled),
  isApproximate: () => Promise.resolve(previewControls.getState().isLocationApproximate),

  watchPosition: (listener) =>
    watchControls(({ position, accuracyMeters }) => {
      if (position) listener({ lat: position.lat, lng: position.lng, accuracyMeters });
    }),

  watchCompass: (listener) =>
    watchControls(({ hasCompass, headingDegrees, compassAccuracy }) => {
      const magneticHeadingDegrees = normalizeDegrees(headingDegrees - DECLINATION_DEGREES);
      if (hasCompass) listener({ magneticHeadingDegrees, accuracy: compassAccuracy });
    }),
};
