import { findClubProfile, type ClubProfile, type Match } from "@set-a-set/domain";
import { sql } from "kysely";
import { ApiError } from "../http/api-error";
import type { Dataset } from "./dataset";
import { buildMatchQuery, loadMatches } from "./matches";

export const CLUB_MATCH_COUNT = 50;
const RECENT_DAY_COUNT = 90;

export function requireClubProfile({ directory }: Dataset, clubId: string): ClubProfile {
  const profile = findClubProfile(directory, clubId);
  if (!profile) throw new ApiError(404, "Club not found");
  return profile;
}

/** Loads the newest matches of a club's roster, which has no hidden athlete. */
export async function loadClubMatches(dataset: Dataset, profile: ClubProfile): Promise<Match[]> {
  const athleteIds = profile.athletes.map((athlete) => Number(athlete.id));
  const hasMember = sql<boolean>`(athlete_a_id = any(${athleteIds}) or athlete_b_id = any(${athleteIds}))`;

  // PostgreSQL reads matches from the newest until it has enough: all of them, for a dormant club.
  const recentQuery = buildMatchQuery(dataset.database)
    .where(hasMember)
    .where(
      "date",
      ">",
      sql<string>`(select max(date) from matches) - ${sql.lit(RECENT_DAY_COUNT)}`,
    );
  const recentMatches = await loadMatches(dataset, recentQuery.limit(CLUB_MATCH_COUNT));
  if (recentMatches.length === CLUB_MATCH_COUNT) return recentMatches;

  // Materializing the roster's matches makes it use the athletes' indexes instead.
  const rosterMatches = dataset.database.with(
    (createTable) => createTable("matches").materialized(),
    (database) => database.selectFrom("matches").selectAll().where(hasMember),
  );
  return loadMatches(dataset, buildMatchQuery(rosterMatches).limit(CLUB_MATCH_COUNT));
}
