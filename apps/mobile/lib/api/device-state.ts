import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { subscribeToExternalChanges } from "../records/external-changes";
import type { DataLayer } from "./data-layer";

/** Forwards the device's network, foreground and storage events. Returns the unsubscribe function. */
export function subscribeToDeviceState({ client, recordStore }: DataLayer): () => void {
  const syncRecords = (): void => void recordStore.getState().syncWithStorage();
  const handleNetworkState = ({ isConnected }: NetworkState): void =>
    client.synchronizer.setDeviceOnline(isConnected !== false);
  // A failed reading is ignored: the state is only a hint, and requests are sent either way.
  const readNetworkState = (): void =>
    void getNetworkStateAsync().then(handleNetworkState, () => undefined);

  readNetworkState();
  const networkSubscription = addNetworkStateListener(handleNetworkState);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    client.synchronizer.setAppActive(appState === "active");
    // A suspended app receives no network events.
    if (appState === "active") readNetworkState();
    // Retries a failed write, also on the way to the background, where the app can be killed.
    syncRecords();
  });
  const unsubscribeFromStorage = subscribeToExternalChanges(syncRecords);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    unsubscribeFromStorage();
  };
}
