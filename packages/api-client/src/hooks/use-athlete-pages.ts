import {
  PAGE_SIZE,
  type AthletePage,
  type AthleteRow,
  type Directory,
  type PageQuery,
} from "@set-a-set/domain";
import { useCallback, useMemo, useState } from "react";
import type { DirectoryQuery } from "../directory/directory-query";
import { useRenderedDirectory } from "./client-context";
import { isPending, type Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory-query";
import { useKeyedValue } from "./use-keyed-value";
import { useSavedQueries } from "./use-saved-query";

export type AthletePagesResource<Row extends AthleteRow> = Resource<AthletePage<Row>> & {
  /** Appends the next 50 rows. */
  loadMore: () => void;
  /** The page after the loaded rows, while it is loading or has failed. */
  nextPage?: Resource<AthletePage<Row>>;
};

/** Returns a function that computes each page once, so that loaded rows keep their identity. */
function createPageReader<Page>(
  directory: Directory,
): (query: DirectoryQuery<Page>) => Page | undefined {
  const pagesByKey: Record<string, Page | undefined> = {};
  return (query) => (pagesByKey[query.key] ??= query.read(directory));
}

/** Joins `pages` up to the first missing one. Pages saved in different weeks can repeat a row. */
function joinPages<Row extends AthleteRow>(pages: (AthletePage<Row> | undefined)[]): Row[] {
  const rowsById = new Map<string, Row>();
  for (const page of pages) {
    if (!page) break;
    for (const row of page.athletes) if (!rowsById.has(row.id)) rowsById.set(row.id, row);
  }
  return [...rowsById.values()];
}

/** Pages through a list of the directory. `createPageQuery` must keep its identity. */
export function useAthletePages<Filter extends PageQuery, Row extends AthleteRow>(
  query: Filter,
  createPageQuery: (page: Filter & { offset: number }) => DirectoryQuery<AthletePage<Row>>,
): AthletePagesResource<Row> {
  const firstOffset = query.offset ?? 0;
  const firstQuery = createPageQuery({ ...query, offset: firstOffset });
  const filter = useKeyedValue(query, firstQuery.key);
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const pageCount = paging.filter === filter ? paging.pageCount : 1;
  const laterQueries = useMemo(
    () =>
      Array.from({ length: pageCount - 1 }, (_, index) =>
        createPageQuery({ ...filter, offset: firstOffset + (index + 1) * PAGE_SIZE }),
      ),
    [createPageQuery, filter, firstOffset, pageCount],
  );

  const { directory, isOutdated } = useRenderedDirectory();
  const firstPage = useDirectoryQuery(firstQuery);
  const remotePages = useSavedQueries(!directory || isOutdated ? laterQueries : []);
  const readPage = useMemo(
    () => directory && createPageReader<AthletePage<Row>>(directory),
    [directory],
  );

  const nextPage = directory ? undefined : remotePages.find((page) => page.status !== "ready");
  const hasMoreRows = firstOffset + pageCount * PAGE_SIZE < (firstPage.data?.total ?? 0);
  const loadMore = useCallback(() => {
    if (nextPage && !isPending(nextPage)) void nextPage.refresh();
    if (!nextPage && hasMoreRows) setPaging({ filter, pageCount: pageCount + 1 });
  }, [filter, pageCount, hasMoreRows, nextPage]);

  return useMemo(() => {
    if (firstPage.status !== "ready") return { ...firstPage, loadMore };
    const laterPages = laterQueries.map(
      (pageQuery, index) => remotePages[index]?.data ?? readPage?.(pageQuery),
    );
    const athletes = joinPages([firstPage.data, ...laterPages]);
    return { ...firstPage, data: { total: firstPage.data.total, athletes }, loadMore, nextPage };
  }, [firstPage, remotePages, readPage, laterQueries, loadMore, nextPage]);
}
