import { QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import type { DataClient } from "../data-client";
import type { DirectoryState } from "../directory/local-directory";

type RenderedDirectory = Pick<DirectoryState, "directory" | "isRestored" | "isOutdated">;

const DirectoryContext = createContext<RenderedDirectory>({
  directory: null,
  isRestored: false,
  isOutdated: false,
});
const DataClientContext = createContext<DataClient | null>(null);

interface DataClientProviderProps {
  client: DataClient;
  children: ReactNode;
}

/** A new directory renders every open list again, so it arrives in a transition that input can interrupt. */
function useDirectoryTransition({ directory: { store } }: DataClient): RenderedDirectory {
  const [{ directory, isRestored, isOutdated }, setState] = useState(store.getState);
  useEffect(() => store.subscribe((state) => startTransition(() => setState(state))), [store]);
  return useMemo(
    () => ({ directory, isRestored, isOutdated }),
    [directory, isRestored, isOutdated],
  );
}

export function DataClientProvider({ client, children }: DataClientProviderProps): ReactNode {
  const renderedDirectory = useDirectoryTransition(client);
  return (
    <DataClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>
        <DirectoryContext value={renderedDirectory}>{children}</DirectoryContext>
      </QueryClientProvider>
    </DataClientContext>
  );
}

export function useRenderedDirectory(): RenderedDirectory {
  return use(DirectoryContext);
}

export function useDataClient(): DataClient {
  const client = use(DataClientContext);
  if (!client) throw new Error("useDataClient requires a DataClientProvider ancestor");
  return client;
}
