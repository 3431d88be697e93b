import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectivityState {
  /** As the operating system reports it. */
  isNetworkConnected: boolean;
  /** Whether the most recent request reached a working server. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.isNetworkConnected || !state.isServerReachable;
}

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({
    isNetworkConnected: true,
    isServerReachable: true,
  }));
}
