import {
  listSeasons,
  orientMatches,
  summarizeRecord,
  type AthleteHistory,
  type Club,
  type RecordSummary,
} from "@set-a-set/domain";

export interface AthleteProfile
  extends RecordSummary, Pick<AthleteHistory, "athlete" | "absoluteRankings"> {
  club: Club | null;
  seasons: number[];
}

export function createProfile(history: AthleteHistory): AthleteProfile {
  const { athlete, absoluteRankings, matches } = history;
  return {
    athlete,
    club: athlete.club,
    ...summarizeRecord(orientMatches(matches, athlete.id)),
    seasons: listSeasons(history),
    absoluteRankings,
  };
}
