import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { createStore, type StoreApi } from "zustand";
import type { DataClient } from "../data-client";
import { useDataClient } from "./client-context";

export interface QueryPart {
  /** Null when the resource has no data. */
  savedAt: number | null;
  hasFailed: boolean;
  refresh: () => Promise<void>;
}

/** Something that a screen is showing. */
type ScopePart = QueryPart | "directory";
/** Has one registration for each mounted data hook. */
type ScopeStore = StoreApi<{ registrations: { parts: readonly ScopePart[] }[] }>;

const ScopeContext = createContext<ScopeStore | null>(null);

/** Collects what the data hooks of one screen show, for its offline banner and pull to refresh. */
export function SavedDataScope({ children }: { children: ReactNode }): ReactNode {
  const { synchronizer } = useDataClient();
  const [store] = useState((): ScopeStore => createStore(() => ({ registrations: [] })));
  useEffect(() => {
    void synchronizer.checkForUpdates();
  }, [synchronizer]);
  return <ScopeContext value={store}>{children}</ScopeContext>;
}

/** Adds `parts`, which the caller memoizes, to the enclosing scope if there is one. */
export function useScopeParts(parts: readonly ScopePart[]): void {
  const store = use(ScopeContext);
  useEffect(() => {
    if (!store || parts.length === 0) return undefined;
    const registration = { parts };
    store.setState(({ registrations }) => ({ registrations: [...registrations, registration] }));
    return () => {
      store.setState(({ registrations }) => ({
        registrations: registrations.filter((other) => other !== registration),
      }));
    };
  }, [store, parts]);
}

function listParts(scope: ScopeStore): ScopePart[] {
  return scope.getState().registrations.flatMap(({ parts }) => parts);
}

function useScopeStore(): ScopeStore {
  const store = use(ScopeContext);
  if (!store) throw new Error("useScopeStore requires a SavedDataScope ancestor");
  return store;
}

export interface SavedDataNotice {
  isOffline: boolean;
  /** When the oldest part on the screen was saved. Null when online, or with no saved part. */
  savedAt: number | null;
}

function getNotice(client: DataClient, scope: ScopeStore): SavedDataNotice {
  const savedParts = listParts(scope)
    .map((part) => (part === "directory" ? client.directory.store.getState() : part))
    .filter((part) => part.savedAt !== null);
  const isOffline =
    client.connectivity.getState().isOffline || savedParts.some((part) => part.hasFailed);
  if (!isOffline || savedParts.length === 0) return { isOffline, savedAt: null };
  return { isOffline, savedAt: Math.min(...savedParts.flatMap((part) => part.savedAt ?? [])) };
}

export function useSavedDataNotice(): SavedDataNotice {
  const scope = useScopeStore();
  const client = useDataClient();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = [scope, client.connectivity, client.directory.store];
      const subscriptions = stores.map((store) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [scope, client],
  );
  return {
    isOffline: useSyncExternalStore(subscribe, () => getNotice(client, scope).isOffline),
    savedAt: useSyncExternalStore(subscribe, () => getNotice(client, scope).savedAt),
  };
}

/** Returns a function that refreshes everything that the screen shows. It never rejects. */
export function useRefreshScope(): () => Promise<void> {
  const scope = useScopeStore();
  const { synchronizer } = useDataClient();
  return useCallback(async () => {
    // `checkForUpdates` starts the directory's download, which can outlast the request timeout.
    const refreshes = listParts(scope)
      .filter((part) => part !== "directory")
      .map((part) => part.refresh());
    await Promise.all([synchronizer.checkForUpdates(), ...refreshes]);
  }, [scope, synchronizer]);
}
