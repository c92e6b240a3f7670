import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";
import type { ApiRequester } from "../http/api-requester";
import type { CopyPersister } from "./copy-persister";
import { latestSyncQuery } from "./definitions";
import {
  getQueryKey,
  SAVED_QUERIES_KEY,
  type QueryEntry,
  type SavedCopy,
  type SavedQuery,
} from "./saved-query";

const DEFAULT_MAX_AGE_MS = 6 * 60 * 60 * 1000;

export interface SavedQueriesOptions {
  queryClient: QueryClient;
  requester: ApiRequester;
  persister: CopyPersister;
  now: () => number;
  onNotFound: (query: Pick<SavedQuery<unknown>, "key" | "athleteId">) => void;
}

/** The path of every read: the saved copy first, then the API when the copy is missing or stale. */
export class SavedQueries {
  constructor(private readonly options: SavedQueriesOptions) {}

  getQueryOptions<Data>(query: SavedQuery<Data>): UseQueryOptions<QueryEntry<Data>> {
    return {
      queryKey: getQueryKey(query.key),
      queryFn: () => this.loadEntry(query),
      staleTime: ({ state }) => (this.isStale(state.data, query.maxAgeMs) ? 0 : Infinity),
    };
  }

  /** Returns the copy of `query` that is in memory. */
  getCopy<Data>(query: SavedQuery<Data>): SavedCopy<Data> | undefined {
    const entry = this.getEntry(query);
    return entry?.kind === "found" ? entry : undefined;
  }

  /** Returns the newest data version that the server has announced. */
  getDataVersion(): string | null {
    return this.getCopy(latestSyncQuery)?.data?.dataVersion ?? null;
  }

  /** True when the last request of an open screen's query failed. */
  hasFailedQuery(): boolean {
    return this.options.queryClient
      .getQueryCache()
      .findAll({ queryKey: SAVED_QUERIES_KEY, type: "active" })
      .some(({ state }) => state.status === "error");
  }

  /** Refetches the queries of open screens that are stale or whose last request failed. */
  refetchStaleQueries(): Promise<void> {
    const { queryClient } = this.options;
    return queryClient.refetchQueries(
      {
        queryKey: SAVED_QUERIES_KEY,
        type: "active",
        predicate: ({ queryKey, state }) =>
          queryKey[1] !== latestSyncQuery.key &&
          (state.status === "error" || this.isStale(queryClient.getQueryData(queryKey))),
      },
      { cancelRefetch: false },
    );
  }

  /** Requests `query` from the API without saving the response. */
  async requestEntry<Data>(query: SavedQuery<Data>): Promise<QueryEntry<Data>> {
    const dataVersion = this.getDataVersion();
    const result = await this.options.requester.sendRequest(query);
    if (result.kind === "not-found") this.options.onNotFound(query);
    return { ...result, dataVersion, savedAt: this.options.now() };
  }

  private getEntry<Data>(query: SavedQuery<Data>): QueryEntry<Data> | undefined {
    return this.options.queryClient.getQueryData(getQueryKey(query.key));
  }

  /** Observers see a restored copy at once, while the request for a newer one is in flight. */
  private async loadEntry<Data>(query: SavedQuery<Data>): Promise<QueryEntry<Data>> {
    const { queryClient, persister } = this.options;
    if (!this.getEntry(query)) {
      await persister.restoreCopy(query);
      const restored = this.getEntry(query);
      if (!restored) queryClient.setQueryData(getQueryKey(query.key), { kind: "unsaved" });
      else if (!this.isStale(restored, query.maxAgeMs)) return restored;
    }
    const entry = await this.requestEntry(query);
    if (entry.kind === "found") void persister.saveCopy(query, entry);
    return entry;
  }

  private isStale(entry: QueryEntry<unknown> | undefined, maxAgeMs = DEFAULT_MAX_AGE_MS): boolean {
    if (!entry || entry.kind === "unsaved") return true;
    const dataVersion = this.getDataVersion();
    if (dataVersion !== null && entry.dataVersion !== dataVersion) return true;
    // A negative age means that the device's clock was set back.
    const ageMs = this.options.now() - entry.savedAt;
    return ageMs < 0 || ageMs >= maxAgeMs;
  }
}
