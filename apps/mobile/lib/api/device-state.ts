import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { subscribeToExternalChanges } from "../records/external-changes";
import type { DataLayer } from "./data-layer";

/** Forwards the device's network, foreground and storage events. Returns the unsubscribe function. */
export function subscribeToDeviceState({ client, recordStore }: DataLayer): () => void {
  const syncRecords = (): void => void recordStore.getState().syncWithStorage();
  const handleNetworkState = ({ isConnected }: NetworkState): void =>
    client.synchronizer.setDeviceOnline(isConnected !== false);

  // Without a reading the device counts as online, and requests tell the truth.
  getNetworkStateAsync().then(handleNetworkState, () => undefined);
  const networkSubscription = addNetworkStateListener(handleNetworkState);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    client.synchronizer.setAppActive(appState === "active");
    syncRecords();
  });
  const unsubscribeFromStorage = subscribeToExternalChanges(syncRecords);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    unsubscribeFromStorage();
  };
}
