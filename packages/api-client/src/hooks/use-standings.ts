import type { StandingRow } from "@set-a-set/domain";
import { createStandingsQuery, type StandingsFilter } from "../directory/directory-queries";
import { useAthletePages, type AthletePagesResource } from "./use-athlete-pages";

/** A division or the national ranking. */
export function useStandings(filter: StandingsFilter): AthletePagesResource<StandingRow> {
  return useAthletePages(filter, createStandingsQuery);
}
