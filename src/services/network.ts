import type { StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  /** Whether the phone has a network connection. The server can still be out of reach. */
  isOnline: boolean;
}

export type Network = StoreApi<NetworkState>;
