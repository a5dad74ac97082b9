import { addNetworkStateListener } from 'expo-network';

import { nativeNetwork } from '@/device/network';

const mockRemoveSubscription = jest.fn();
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: mockRemoveSubscription })) }));

describe('nativeNetwork', () => {
  it.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false }, false],
    [{}, false],
  ])('reports the state %j as isConnected %s', (state, expected) => {
    const listener = jest.fn();
    nativeNetwork.watchConnectivity(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('removes the subscription on unsubscribe', () => {
    const unsubscribe = nativeNetwork.watchConnectivity(jest.fn());

    unsubscribe();

    expect(mockRemoveSubscription).toHaveBeenCalled();
  });
});
