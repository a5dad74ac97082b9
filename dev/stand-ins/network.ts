import { nativeNetwork, type NetworkCapability } from '@/device/network';

import { previewControls } from '../preview-controls';

/** Reports both the browser's connectivity and the control panel's airplane mode. */
export const previewNetwork: NetworkCapability = {
  watchConnectivity: (listener) => {
    const unsubscribeFromBrowser = nativeNetwork.watchConnectivity(listener);
    const unsubscribeFromControls = previewControls.subscribe((controls, previousControls) => {
      if (controls.isAirplaneMode !== previousControls.isAirplaneMode) listener(!controls.isAirplaneMode);
    });
    return () => {
      unsubscribeFromBrowser();
      unsubscribeFromControls();
    };
  },
};
