import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network, NetworkState } from '@/services/network';

export function createNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability, which the app does not use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const network = createStore<NetworkState>(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== network.getState().isOnline) network.setState({ isOnline });
  });
  return network;
}
