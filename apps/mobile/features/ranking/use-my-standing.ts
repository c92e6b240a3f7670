import { useAthlete, useStandingLocation, type StandingsFilter } from "@set-a-set/api-client";
import { adaptFilter, matchesFilter, type Category } from "@set-a-set/domain";
import { useMe } from "@/lib/records";
import type { ListParams } from "@/lib/routing/list-params";

/** The link parameters that a jump changes. */
export type JumpTarget = Partial<ListParams & { category: Category }>;

interface MyStanding {
  /** False when `target` leads to another gender or category, or drops a filter. */
  isInList: boolean;
  position: number;
  target: JumpTarget;
}

/** Locates the athlete marked as "me" in the list nearest to `filter` that includes them. */
export function useMyStanding(filter: StandingsFilter): MyStanding | undefined {
  const me = useAthlete(useMe()?.athleteId).data;
  const query = me ? { ...adaptFilter(filter, me), athleteId: me.id } : null;
  const location = useStandingLocation(query).data?.location;
  if (!me || !query || !location) return undefined;

  const { gender, category, state, playedSince } = query;
  const played = playedSince === undefined ? undefined : "recently";
  return {
    isInList: matchesFilter(me, filter),
    position: location.position,
    target: { gender, category, state, played, row: location.index },
  };
}
