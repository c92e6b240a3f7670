import { PAGE_SIZE, type AthletePage, type Directory, type StandingRow } from "@set-a-set/domain";
import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";
import { createStandingsQuery, type StandingsFilter } from "../directory/directory-queries";
import { useDataClient } from "./client-context";
import { isPending, type Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory";
import { useKeyedValue } from "./use-keyed-value";
import { useSavedQueries } from "./use-saved-query";

export type StandingsResource = Resource<AthletePage> & { loadMore: () => void };

/** Returns a function that computes each page once, so that loaded rows keep their identity. */
function createPageReader(
  directory: Directory,
  filter: StandingsFilter,
): (pageIndex: number) => StandingRow[] {
  const pages: StandingRow[][] = [];
  return (pageIndex) =>
    (pages[pageIndex] ??= createStandingsQuery(filter, pageIndex).read(directory)?.athletes ?? []);
}

/** Joins `pages` up to the first missing one. Pages saved in different weeks can repeat a row. */
function joinRemotePages(pages: readonly Resource<AthletePage>[]): StandingRow[] {
  const rowsById = new Map<string, StandingRow>();
  for (const page of pages) {
    if (page.status !== "ready") break;
    for (const row of page.data.athletes) if (!rowsById.has(row.id)) rowsById.set(row.id, row);
  }
  return [...rowsById.values()];
}

/** A division or the national ranking. `loadMore` appends the next 50 rows. */
export function useStandings(query: StandingsFilter): StandingsResource {
  const directory = useStore(useDataClient().directory.store, (state) => state.directory);
  const firstPageQuery = createStandingsQuery(query, 0);
  const filter = useKeyedValue(query, firstPageQuery.key);
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const pageCount = paging.filter === filter ? paging.pageCount : 1;
  const laterIndexes = useMemo(
    () => Array.from({ length: pageCount - 1 }, (_, index) => index + 1),
    [pageCount],
  );

  const firstPage = useDirectoryQuery(firstPageQuery);
  const remotePages = useSavedQueries(
    directory ? [] : laterIndexes.map((pageIndex) => createStandingsQuery(filter, pageIndex)),
  );
  const readPage = useMemo(
    () => directory && createPageReader(directory, filter),
    [directory, filter],
  );

  const loadMore = useCallback(() => {
    const missingPage = remotePages.find((page) => page.status !== "ready");
    if (missingPage) {
      if (!isPending(missingPage)) void missingPage.refresh();
    } else if ((filter.offset ?? 0) + pageCount * PAGE_SIZE < (firstPage.data?.total ?? 0)) {
      setPaging({ filter, pageCount: pageCount + 1 });
    }
  }, [filter, pageCount, firstPage, remotePages]);

  return useMemo(() => {
    if (firstPage.status !== "ready") return { ...firstPage, loadMore };
    const athletes = readPage
      ? firstPage.data.athletes.concat(...laterIndexes.map(readPage))
      : joinRemotePages([firstPage, ...remotePages]);
    return { ...firstPage, data: { total: firstPage.data.total, athletes }, loadMore };
  }, [firstPage, remotePages, readPage, laterIndexes, loadMore]);
}
