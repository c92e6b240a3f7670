import type { SearchQuery, SearchResult } from "@set-a-set/domain";
import { useEffect, useMemo, useState } from "react";
import { createSearchQuery } from "../directory/directory-queries";
import { useDataClient } from "./client-context";
import { createStaticResource, isPending, type Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory";

const NO_SEARCH = createStaticResource<SearchResult>({
  status: "ready",
  data: { athletes: [], truncated: false },
});

/** Keeps the previous result while the next one loads. A null `query` has an empty result. */
export function useSearch(query: SearchQuery | null): Resource<SearchResult> {
  const { synchronizer } = useDataClient();
  const resource = useDirectoryQuery(query && createSearchQuery(query), { isTransient: true });
  const [previousResult, setPreviousResult] = useState(resource.data);
  if (!isPending(resource) && resource.data !== previousResult) setPreviousResult(resource.data);

  // An empty search box is a shown screen, although it has requested nothing.
  useEffect(() => synchronizer.enableDownloads(), [synchronizer]);

  const hasQuery = query !== null;
  return useMemo(() => {
    if (!hasQuery) return NO_SEARCH;
    if (!isPending(resource) || !previousResult) return resource;
    return { status: "ready", data: previousResult, refresh: resource.refresh };
  }, [hasQuery, resource, previousResult]);
}
