import { createStore, type StoreApi } from "zustand/vanilla";

export interface Connectivity {
  /** What the operating system reports. Only a hint: a captive portal counts as a network. */
  isDeviceOnline: boolean;
  /** Set by a failed request or a lost network; cleared only by a valid response from the API. */
  isOffline: boolean;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<Connectivity>(() => ({ isDeviceOnline: true, isOffline: false }));
}
