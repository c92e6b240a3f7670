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
  const groups = new Map<string, Omit<OpponentRecord, keyof WinLossRecord>>();
  for (const match of matches) {
    const { id, name } = match.opponent;
    if (id === null || name === null) continue;
    const group = groups.get(id) ?? { opponentId: id, opponentName: name, matches: [] };
    group.matches.push(match);
    groups.set(id, group);
  }
  return [...groups.values()].map((group) => ({ ...group, ...countRecord(group.matches) }));
}
