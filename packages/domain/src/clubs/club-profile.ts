import type { AthleteRow } from "../athletes/athlete";
import { GENDERS, getCategories, type Category, type Gender } from "../athletes/categories";
import type { Club } from "../athletes/club";
import type { StateCode } from "../athletes/states";
import { matchesFilter } from "../directory/athlete-filter";
import type { Directory } from "../directory/directory";
import type { ClubRoster } from "./club-index";
import { rankClubs, type ClubStanding } from "./club-ranking";

export interface ClubRank {
  gender: Gender;
  meanRating: number;
  nationalPosition: number;
  /** Null for a club with no state. */
  statePosition: number | null;
}

export interface ClubProfile extends ClubRoster {
  /** One for each gender in which the club is ranked. */
  ranks: ClubRank[];
}

export interface RosterDivision {
  gender: Gender;
  category: Category;
  athletes: AthleteRow[];
}

function findClubRank(directory: Directory, club: Club, gender: Gender): ClubRank | null {
  const findStanding = (state?: StateCode): ClubStanding | undefined =>
    rankClubs(directory, { gender, state }).find((standing) => standing.club.id === club.id);
  const { meanRating = null, position = null } = findStanding() ?? {};
  if (meanRating === null || position === null) return null;
  const statePosition = club.state && findStanding(club.state)?.position;
  return { gender, meanRating, nationalPosition: position, statePosition: statePosition ?? null };
}

/** Returns undefined for an unknown club, and for one with no visible athlete. */
export function findClubProfile(directory: Directory, clubId: string): ClubProfile | undefined {
  const roster = directory.clubIndex.rostersById.get(clubId);
  if (!roster) return undefined;
  const ranks = GENDERS.flatMap((gender) => findClubRank(directory, roster.club, gender) ?? []);
  return { ...roster, ranks };
}

/** Groups the active `athletes` by gender and category, highest category first. */
export function listRosterDivisions(athletes: readonly AthleteRow[]): RosterDivision[] {
  const activeAthletes = athletes.filter((athlete) => athlete.active);
  return GENDERS.flatMap((gender) =>
    getCategories(gender).map((category) => ({
      gender,
      category,
      athletes: activeAthletes.filter((athlete) => matchesFilter(athlete, { gender, category })),
    })),
  ).filter((division) => division.athletes.length > 0);
}
