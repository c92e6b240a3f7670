import { selectCountedMatches, type AthleteMatch } from "../matches/athlete-match";
import { listOpponents, type HeadToHead } from "./head-to-head";
import { countRecord, type WinLossRecord } from "./match-record";

export interface CommonOpponent {
  id: string;
  name: string;
  first: HeadToHead;
  second: HeadToHead;
}

export interface CommonOpponents {
  /** In order of first appearance in `firstMatches`. */
  opponents: CommonOpponent[];
  firstTotal: WinLossRecord;
  secondTotal: WinLossRecord;
}

/** Returns the athletes against whom two athletes both have a counted match, and both records. */
export function findCommonOpponents(
  firstMatches: readonly AthleteMatch[],
  secondMatches: readonly AthleteMatch[],
): CommonOpponents {
  const secondRecords = new Map(
    listOpponents(selectCountedMatches(secondMatches)).map((record) => [record.opponentId, record]),
  );
  const opponents = listOpponents(selectCountedMatches(firstMatches)).flatMap((first) => {
    const second = secondRecords.get(first.opponentId);
    return second ? [{ id: first.opponentId, name: first.opponentName, first, second }] : [];
  });
  return {
    opponents,
    firstTotal: countRecord(opponents.flatMap(({ first }) => first.matches)),
    secondTotal: countRecord(opponents.flatMap(({ second }) => second.matches)),
  };
}
