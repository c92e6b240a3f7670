import { summarizeCompetitions, type Medal } from "../history/competition-summary";
import type { AthleteMatch } from "../matches/athlete-match";

export interface MedalCount {
  count: number;
  /** Every match of the event categories in which the medals were won. */
  matches: AthleteMatch[];
}

/** Counts the medals of `season`, or of all seasons. `careerMatches` must be unfiltered. */
export function countMedals(
  careerMatches: readonly AthleteMatch[],
  season?: number,
): Record<Medal, MedalCount> {
  // Filtering the matches first would turn half of a group played over the new year into a title.
  const participations = summarizeCompetitions(careerMatches)
    .flatMap((summary) => summary.participations)
    .filter((participation) => season === undefined || participation.season === season);

  function countMedal(medal: Medal): MedalCount {
    const winning = participations.filter((participation) => participation.medal === medal);
    return { count: winning.length, matches: winning.flatMap(({ matches }) => matches) };
  }

  return { gold: countMedal("gold"), silver: countMedal("silver"), bronze: countMedal("bronze") };
}
