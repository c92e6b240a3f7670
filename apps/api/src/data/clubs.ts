import { findClubProfile, type ClubProfile, type Match } from "@set-a-set/domain";
import { sql } from "kysely";
import { ApiError } from "../http/api-error";
import type { Dataset } from "./dataset";
import { buildMatchQuery, loadMatches } from "./matches";

export const CLUB_MATCH_COUNT = 50;

export function requireClubProfile({ directory }: Dataset, clubId: string): ClubProfile {
  const profile = findClubProfile(directory, clubId);
  if (!profile) throw new ApiError(404, "Club not found");
  return profile;
}

/** Loads the newest matches of a club's roster, which has no hidden athlete. */
export function loadClubMatches(dataset: Dataset, profile: ClubProfile): Promise<Match[]> {
  const athleteIds = profile.athletes.map((athlete) => Number(athlete.id));
  const anyMember = sql<number>`any(${athleteIds})`;
  const query = buildMatchQuery(dataset.database)
    .where((builder) => builder.or({ athlete_a_id: anyMember, athlete_b_id: anyMember }))
    .limit(CLUB_MATCH_COUNT);
  return loadMatches(dataset, query);
}
