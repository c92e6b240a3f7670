import {
  MAX_QUERY_LENGTH,
  searchAthletes,
  type SearchQuery,
  type SearchResult,
} from "@set-a-set/domain";
import { useEffect, useMemo, useState } from "react";
import { createListKey, type DirectoryQuery } from "../directory/directory-query";
import { searchResultSchema } from "../queries/schemas";
import { useDataClient } from "./client-context";
import { createStaticResource, isPending, type Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory-query";

const NO_SEARCH = createStaticResource<SearchResult>({
  status: "ready",
  data: { athletes: [], truncated: false },
});

function createSearchQuery(search: SearchQuery): DirectoryQuery<SearchResult> {
  const query = { ...search, q: search.q?.slice(0, MAX_QUERY_LENGTH) };
  return {
    key: createListKey("search", query),
    schema: searchResultSchema,
    read: (directory) => searchAthletes(directory, query),
    send: (api) => api.search.$get({ query: { ...query, limit: query.limit?.toString() } }),
  };
}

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
