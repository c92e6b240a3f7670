import { isPending, useAthleteHistories } from "@set-a-set/api-client";
import type { AthleteHistory, AthleteRow } from "@set-a-set/domain";
import type { ColorName } from "@set-a-set/ui";
import { useMemo } from "react";
import { getSeriesStyle } from "@/features/rating-graph/series-style";
import { useAthleteLookups, type AthleteLookup } from "@/lib/athletes/use-athlete-lookups";

export interface ComparedAthlete {
  athlete: AthleteRow;
  /** Counts from 1, and identifies the athlete in a column too narrow for a name. */
  ordinal: number;
  /** The colour of the athlete's line in the graph. */
  color: ColorName;
}

interface ComparedAthletes {
  lookups: AthleteLookup[];
  /** The athletes whose row is available. */
  columns: ComparedAthlete[];
  /** The histories that are available. */
  histories: AthleteHistory[];
  isLoading: boolean;
}

export function useComparedAthletes(athleteIds: readonly string[]): ComparedAthletes {
  const lookups = useAthleteLookups(athleteIds);
  const resources = useAthleteHistories(athleteIds);
  const histories = useMemo(() => resources.flatMap(({ data }) => data ?? []), [resources]);
  const columns = lookups
    .flatMap(({ data }) => data ?? [])
    .map((athlete, index): ComparedAthlete => {
      const seriesIndex = histories.findIndex((history) => history.athlete.id === athlete.id);
      const color = seriesIndex === -1 ? "muted" : getSeriesStyle(seriesIndex).color;
      return { athlete, ordinal: index + 1, color };
    });
  return { lookups, columns, histories, isLoading: resources.some(isPending) };
}
