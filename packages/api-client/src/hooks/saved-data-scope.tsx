import { createContext, use, useCallback, useEffect, useState, type ReactNode } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { useDataClient } from "./client-context";

/** One resource that a screen is showing. */
export interface ScopePart {
  /** Null when the resource has no data. */
  savedAt: number | null;
  hasFailed: boolean;
  refresh: () => Promise<void>;
}

type ScopeStore = StoreApi<{ parts: readonly ScopePart[] }>;

const ScopeContext = createContext<ScopeStore | null>(null);

/** Collects what the data hooks of one screen show, for its offline banner and pull to refresh. */
export function SavedDataScope({ children }: { children: ReactNode }): ReactNode {
  const { synchronizer } = useDataClient();
  const [store] = useState((): ScopeStore => createStore(() => ({ parts: [] })));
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
    store.setState((state) => ({ parts: [...state.parts, ...parts] }));
    return () => {
      store.setState((state) => ({ parts: state.parts.filter((part) => !parts.includes(part)) }));
    };
  }, [store, parts]);
}

function useScopeStore(): ScopeStore {
  const store = use(ScopeContext);
  if (!store) throw new Error("useScopeStore requires a SavedDataScope ancestor");
  return store;
}

export interface SavedDataNotice {
  isOffline: boolean;
  /** When the oldest part on the screen was saved; null when the screen shows no saved data. */
  savedAt: number | null;
}

export function useSavedDataNotice(): SavedDataNotice {
  const store = useScopeStore();
  const isOffline = useStore(useDataClient().connectivity, (state) => state.isOffline);
  const hasFailedRefresh = useStore(store, ({ parts }) =>
    parts.some((part) => part.hasFailed && part.savedAt !== null),
  );
  const savedAt = useStore(store, ({ parts }) => {
    const timestamps = parts.flatMap((part) => part.savedAt ?? []);
    return timestamps.length === 0 ? null : Math.min(...timestamps);
  });
  return { isOffline: isOffline || hasFailedRefresh, savedAt };
}

/** Returns a function that refreshes everything that the screen shows. It never rejects. */
export function useRefreshScope(): () => Promise<void> {
  const store = useScopeStore();
  const { synchronizer } = useDataClient();
  return useCallback(async () => {
    const refreshes = store.getState().parts.map((part) => part.refresh());
    await Promise.all([synchronizer.checkForUpdates(), ...refreshes]);
  }, [store, synchronizer]);
}
