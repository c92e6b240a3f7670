import { groupBy } from "../collections/group-by";
import type { AthleteMatch } from "../matches/athlete-match";
import { countRecord, type WinLossRecord } from "./match-record";

export interface HeadToHead extends WinLossRecord {
  /** Every meeting, uncounted ones included, in the order of the input. */
  matches: AthleteMatch[];
}

export interface OpponentRecord extends HeadToHead {
  opponentId: string;
  opponentName: string;
}

export function getHeadToHead(matches: readonly AthleteMatch[], opponentId: string): HeadToHead {
  const meetings = matches.filter((match) => match.opponent.id === opponentId);
  return { ...countRecord(meetings), matches: meetings };
}

/** Groups `matches` by identified opponent, in order of first appearance. */
export function listOpponents(matches: readonly AthleteMatch[]): OpponentRecord[] {
  return [...groupBy(matches, (match) => match.opponent.id).values()].flatMap((meetings) => {
    const { id, name } = meetings[0].opponent;
    if (id === null || name === null) return [];
    return { ...countRecord(meetings), opponentId: id, opponentName: name, matches: meetings };
  });
}
