import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, type ReactNode } from "react";
import type { DataClient } from "../data-client";

const DataClientContext = createContext<DataClient | null>(null);

interface DataClientProviderProps {
  client: DataClient;
  children: ReactNode;
}

export function DataClientProvider({ client, children }: DataClientProviderProps): ReactNode {
  return (
    <DataClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </DataClientContext>
  );
}

export function useDataClient(): DataClient {
  const client = use(DataClientContext);
  if (!client) throw new Error("useDataClient requires a DataClientProvider ancestor");
  return client;
}
