import AsyncStorage from "@react-native-async-storage/async-storage";
import { DataClientProvider } from "@set-a-set/api-client";
import { useEffect, useState, type ReactNode } from "react";
import { getApiUrl } from "./api/api-url";
import { createDataLayer } from "./api/data-layer";
import { subscribeToDeviceState } from "./api/device-state";
import { RecordStoreContext } from "./records";

interface DataProviderProps {
  fetch?: typeof globalThis.fetch;
  children: ReactNode;
}

/** Renders `children` once the user's records are read, so that the first frame has their theme. */
export function DataProvider({ fetch = globalThis.fetch, children }: DataProviderProps): ReactNode {
  const [dataLayer] = useState(() =>
    createDataLayer({ baseUrl: getApiUrl(), fetch, storage: AsyncStorage, now: Date.now }),
  );
  const [areRecordsRead, setAreRecordsRead] = useState(false);
  const { client, recordStore } = dataLayer;

  useEffect(() => {
    const { syncWithStorage } = recordStore.getState();
    void syncWithStorage().then(() => setAreRecordsRead(true));
  }, [recordStore]);
  useEffect(() => subscribeToDeviceState(dataLayer), [dataLayer]);
  // Polling writes to the cache, and eviction must know the followed athletes by then.
  useEffect(
    () => (areRecordsRead ? client.synchronizer.startPolling() : undefined),
    [client, areRecordsRead],
  );

  if (!areRecordsRead) return null;
  return (
    <DataClientProvider client={client}>
      <RecordStoreContext value={recordStore}>{children}</RecordStoreContext>
    </DataClientProvider>
  );
}
