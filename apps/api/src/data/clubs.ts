import { findClubProfile, type ClubProfile, type Match } from "@set-a-set/domain";
import { sql } from "kysely";
import { ApiError } from "../http/api-error";
import { selectRows, type Dataset } from "./dataset";
import { toMatch } from "./matches";

export const CLUB_MATCH_COUNT = 50;

export function requireClubProfile({ directory }: Dataset, clubId: string): ClubProfile {
  const profile = findClubProfile(directory, clubId);
  if (!profile) throw new ApiError(404, "Club not found");
  return profile;
}

/** Loads the newest matches of a club's roster, which has no hidden athlete. */
export async function loadClubMatches(dataset: Dataset, profile: ClubProfile): Promise<Match[]> {
  const athleteIds = profile.athletes.map((athlete) => Number(athlete.id));
  const anyMember = sql<number>`any(${athleteIds})`;
  const query = dataset.database
    .selectFrom("matches")
    .selectAll()
    .where((builder) => builder.or({ athlete_a_id: anyMember, athlete_b_id: anyMember }))
    .orderBy("date", "desc")
    .orderBy("play_order", "desc")
    .orderBy("id", "desc")
    .limit(CLUB_MATCH_COUNT);
  const rows = await selectRows(dataset, query);
  return rows.map((row) => toMatch(row, dataset));
}
