import { useLatestCalendar, useSeasonCalendars, type Resource } from "@set-a-set/api-client";
import type { Competition, SeasonCalendar } from "@set-a-set/domain";
import { useMemo, useState } from "react";

export interface CompetitionPages {
  seasons: readonly number[];
  /** Those of the loaded seasons, newest first. */
  competitions: Competition[];
  /** The last season that was requested. */
  lastPage: Resource<SeasonCalendar>;
  /** Appends the previous season. Undefined while one is loading, and after the first season. */
  loadMore?: () => void;
}

/** Loads `season`, or every season one at a time, so that each has a small saved copy. */
export function useCompetitionPages(season: number | undefined): CompetitionPages {
  const [earlierCount, setEarlierCount] = useState(0);
  const latest = useLatestCalendar();
  const seasons = latest.data?.seasons ?? [];
  const [latestSeason, ...earlierSeasons] = seasons;
  const earlier = useSeasonCalendars(
    season === undefined
      ? earlierSeasons.slice(0, earlierCount)
      : earlierSeasons.filter((candidate) => candidate === season),
  );

  const includesLatest = season === undefined || season === latestSeason;
  const competitions = useMemo(() => {
    const pages = includesLatest ? [latest, ...earlier] : earlier;
    return pages.flatMap((page) => page.data?.competitions ?? []);
  }, [includesLatest, latest, earlier]);

  const lastPage = earlier.at(-1) ?? latest;
  const canLoadMore =
    season === undefined && lastPage.status === "ready" && earlierCount < earlierSeasons.length;
  const loadMore = canLoadMore ? (): void => setEarlierCount(earlierCount + 1) : undefined;
  return { seasons, competitions, lastPage, loadMore };
}
