import {
  PAGE_SIZE,
  type AthletePage,
  type AthleteRow,
  type Directory,
  type PageQuery,
} from "@set-a-set/domain";
import { useCallback, useMemo, useState } from "react";
import type { DirectoryQuery } from "../directory/directory-queries";
import { isPending, type Resource } from "./resource";
import { useDirectoryFor, useDirectoryQuery } from "./use-directory";
import { useKeyedValue } from "./use-keyed-value";
import { useSavedQueries } from "./use-saved-query";

export type AthletePagesResource<Row extends AthleteRow> = Resource<AthletePage<Row>> & {
  /** Appends the next 50 rows. */
  loadMore: () => void;
  /** The page after the loaded rows, while it is loading or has failed. */
  nextPage?: Resource<AthletePage<Row>>;
};

/** Returns a function that computes each page once, so that loaded rows keep their identity. */
function createPageReader<Row extends AthleteRow>(
  directory: Directory,
  createQuery: (pageIndex: number) => DirectoryQuery<AthletePage<Row>>,
): (pageIndex: number) => Row[] {
  const pages: Row[][] = [];
  return (pageIndex) =>
    (pages[pageIndex] ??= createQuery(pageIndex).read(directory)?.athletes ?? []);
}

/** Joins `pages` up to the first missing one. Pages saved in different weeks can repeat a row. */
function joinRemotePages<Row extends AthleteRow>(
  pages: readonly Resource<AthletePage<Row>>[],
): Row[] {
  const rowsById = new Map<string, Row>();
  for (const page of pages) {
    if (page.status !== "ready") break;
    for (const row of page.data.athletes) if (!rowsById.has(row.id)) rowsById.set(row.id, row);
  }
  return [...rowsById.values()];
}

/** Pages through a list of the directory. `createPageQuery` must keep its identity. */
export function useAthletePages<Filter extends PageQuery, Row extends AthleteRow>(
  query: Filter,
  createPageQuery: (filter: Filter, pageIndex: number) => DirectoryQuery<AthletePage<Row>>,
): AthletePagesResource<Row> {
  const firstPageQuery = createPageQuery(query, 0);
  const directory = useDirectoryFor(firstPageQuery);
  const filter = useKeyedValue(query, firstPageQuery.key);
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const pageCount = paging.filter === filter ? paging.pageCount : 1;
  const laterIndexes = useMemo(
    () => Array.from({ length: pageCount - 1 }, (_, index) => index + 1),
    [pageCount],
  );

  const firstPage = useDirectoryQuery(firstPageQuery);
  const remotePages = useSavedQueries(
    directory ? [] : laterIndexes.map((pageIndex) => createPageQuery(filter, pageIndex)),
  );
  const readPage = useMemo(
    () => directory && createPageReader(directory, (index) => createPageQuery(filter, index)),
    [directory, filter, createPageQuery],
  );

  const nextPage = remotePages.find((page) => page.status !== "ready");
  const loadMore = useCallback(() => {
    if (nextPage) {
      if (!isPending(nextPage)) void nextPage.refresh();
    } else if ((filter.offset ?? 0) + pageCount * PAGE_SIZE < (firstPage.data?.total ?? 0)) {
      setPaging({ filter, pageCount: pageCount + 1 });
    }
  }, [filter, pageCount, firstPage, nextPage]);

  return useMemo(() => {
    if (firstPage.status !== "ready") return { ...firstPage, loadMore };
    const athletes = readPage
      ? firstPage.data.athletes.concat(...laterIndexes.map(readPage))
      : joinRemotePages([firstPage, ...remotePages]);
    return { ...firstPage, data: { total: firstPage.data.total, athletes }, loadMore, nextPage };
  }, [firstPage, remotePages, readPage, laterIndexes, loadMore, nextPage]);
}
