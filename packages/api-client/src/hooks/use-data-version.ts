import { useQuery } from "@tanstack/react-query";
import { latestSyncQuery } from "../queries/definitions";
import { useDataClient } from "./client-context";

/** The newest data version that the server has announced. It sends no request. */
export function useDataVersion(): string | null {
  const { queries } = useDataClient();
  const { data: dataVersion } = useQuery({
    ...queries.getQueryOptions(latestSyncQuery),
    enabled: false,
    select: (entry) => (entry.kind === "found" ? entry.data?.dataVersion : undefined),
  });
  return dataVersion ?? null;
}
