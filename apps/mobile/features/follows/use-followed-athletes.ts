import {
  matchesFilter,
  sortAthletes,
  type AthleteFilter,
  type AthleteOrder,
} from "@set-a-set/domain";
import { useAthleteLookups, type AthleteLookup } from "@/lib/athletes/use-athlete-lookups";
import { useFollows, type NamedAthlete } from "@/lib/records";

export interface FollowQuery extends Pick<AthleteFilter, "gender" | "category"> {
  order: AthleteOrder;
}

/** `name` is the stored one, which is known even when the row is not. */
export type FollowedAthlete = AthleteLookup & NamedAthlete;

/** Returns the follows that match `query`, in its order. Follows without a row come last. */
export function useFollowedAthletes({ order, ...filter }: FollowQuery): FollowedAthlete[] {
  const follows = useFollows();
  const athletes = useAthleteLookups(follows.map(({ athleteId }) => athleteId)).map(
    (lookup, index) => ({ ...lookup, name: follows[index]?.name ?? null }),
  );

  const rows = athletes.flatMap(({ data }) => (data && matchesFilter(data, filter) ? data : []));
  const sorted = sortAthletes(rows, order).flatMap(
    (row) => athletes.find(({ id }) => id === row.id) ?? [],
  );
  const hasFilter = Boolean(filter.gender ?? filter.category);
  return hasFilter ? sorted : [...sorted, ...athletes.filter(({ data }) => !data)];
}
