import { isPending, useAthleteHistory } from "@set-a-set/api-client";
import {
  findCommonOpponents,
  findMeetings,
  orientMatches,
  type CommonOpponents,
  type HeadToHead,
} from "@set-a-set/domain";
import { useMemo } from "react";

export interface Matchup {
  /** From the side of `athleteId`. Undefined when neither history is available. */
  meetings: HeadToHead | undefined;
  /** Undefined unless both histories are available. */
  commonOpponents: CommonOpponents | undefined;
  isLoading: boolean;
}

export function useMatchup(athleteId: string, opponentId: string): Matchup {
  const firstResource = useAthleteHistory(athleteId);
  const secondResource = useAthleteHistory(opponentId);
  const first = firstResource.data;
  const second = secondResource.data;
  const isLoading = isPending(firstResource) || isPending(secondResource);

  return useMemo(() => {
    const histories = [first, second].filter((history) => history !== undefined);
    const commonOpponents =
      first &&
      second &&
      findCommonOpponents(
        orientMatches(first.matches, athleteId),
        orientMatches(second.matches, opponentId),
      );
    return { meetings: findMeetings(histories, athleteId, opponentId), commonOpponents, isLoading };
  }, [athleteId, opponentId, first, second, isLoading]);
}
