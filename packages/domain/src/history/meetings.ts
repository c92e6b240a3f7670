import { orientMatches } from "../matches/athlete-match";
import { getHeadToHead, type HeadToHead } from "./head-to-head";
import type { AthleteHistory } from "./history";

/**
 * Returns the meetings of two athletes from the side of `athleteId`. The history of either one is
 * enough; the result is undefined when `histories` holds neither.
 */
export function findMeetings(
  histories: readonly AthleteHistory[],
  athleteId: string,
  opponentId: string,
): HeadToHead | undefined {
  const isEither = (id: string | null): boolean => id === athleteId || id === opponentId;
  // One history can be an older saved copy, so the longer list of meetings is the complete one.
  const [meetings] = histories
    .filter(({ athlete }) => isEither(athlete.id))
    .map(({ matches }) =>
      matches.filter((match) => isEither(match.athleteAId) && isEither(match.athleteBId)),
    )
    .sort((left, right) => right.length - left.length);
  return meetings && getHeadToHead(orientMatches(meetings, athleteId), opponentId);
}
