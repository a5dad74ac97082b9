import type { NetworkCapability } from '@/device/network';

type FakeNetwork = NetworkCapability & { emitConnectivity: (isConnected: boolean) => void };

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();

  return {
    watchConnectivity: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitConnectivity: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
  };
}
