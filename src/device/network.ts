import { addNetworkStateListener } from 'expo-network';

export type NetworkCapability = {
  /**
   * Reports the link state, which can repeat and does not prove that the server is reachable.
   * Returns the function that unsubscribes.
   */
  watchConnectivity: (listener: (isConnected: boolean) => void) => () => void;
};

export const nativeNetwork: NetworkCapability = {
  watchConnectivity: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
