import type { Gender } from "../athletes/categories";
import type { Club } from "../athletes/club";
import type { StateCode } from "../athletes/states";
import { memoizeBySource } from "../collections/memoize";
import type { Directory } from "../directory/directory";
import { createRankCounter } from "../directory/rank-counter";
import { compareText } from "../text/fold";
import type { ClubIndex, ClubRoster } from "./club-index";

const CLUB_TEAM_SIZE = 5;

export interface ClubRankingQuery {
  gender: Gender;
  /** The club's own state, whatever the states of its athletes. */
  state?: StateCode;
}

export interface ClubSummary {
  club: Club;
  /** Counts active athletes only. */
  athleteCount: number;
}

/** `meanRating` and `position` are null for a club with fewer than five athletes of the gender. */
export interface ClubStanding extends ClubSummary {
  /** The mean rating of the club's five best active athletes of the gender. */
  meanRating: number | null;
  position: number | null;
}

function rateClub({ club, athletes }: ClubRoster, gender: Gender): Omit<ClubStanding, "position"> {
  const members = athletes.filter((athlete) => athlete.active && athlete.gender === gender);
  const team = members.slice(0, CLUB_TEAM_SIZE);
  const ratingSum = team.reduce((sum, athlete) => sum + athlete.rating, 0);
  const meanRating = team.length === CLUB_TEAM_SIZE ? ratingSum / CLUB_TEAM_SIZE : null;
  return { club, athleteCount: members.length, meanRating };
}

function createClubRanking(index: ClubIndex, gender: Gender, state?: StateCode): ClubStanding[] {
  const getNextRank = createRankCounter();
  return [...index.rostersById.values()]
    .filter(({ club }) => !state || club.state === state)
    .map((roster) => rateClub(roster, gender))
    .filter(({ athleteCount }) => athleteCount > 0)
    .sort(
      (left, right) =>
        (right.meanRating ?? -1) - (left.meanRating ?? -1) ||
        // A club's id is its folded name followed by its state.
        compareText(left.club.id, right.club.id),
    )
    .map((row) => ({
      ...row,
      position: row.meanRating === null ? null : getNextRank(row.meanRating),
    }));
}

const getClubRanking = memoizeBySource(createClubRanking);

/** Ranks the clubs that have an active athlete of the gender. Unranked clubs come last. */
export function rankClubs({ clubIndex }: Directory, query: ClubRankingQuery): ClubStanding[] {
  return getClubRanking(clubIndex, query.gender, query.state);
}
