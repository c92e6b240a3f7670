import { orientMatch, type AthleteMatch } from "../matches/athlete-match";
import type { Match } from "../matches/match";
import { POINTS_TO_WIN_SET } from "../matches/score";
import { getEntrantKey } from "./entrant";

export interface Tally {
  won: number;
  lost: number;
}

/** What one decided group match is worth to one of its two sides. */
export interface GroupResult {
  entrantKey: string;
  opponentKey: string;
  isWin: boolean;
  matchPoints: number;
  sets: Tally;
  /** Null when the published set scores are flagged or incomplete. */
  points: Tally | null;
}

const MATCH_POINTS = { win: 2, playedLoss: 1, forfeit: 0 };
const DEFAULT_SETS_TO_WIN = 3;

export function sumTallies(tallies: readonly Tally[]): Tally {
  return tallies.reduce((sum, { won, lost }) => ({ won: sum.won + won, lost: sum.lost + lost }), {
    won: 0,
    lost: 0,
  });
}

export function sumMatchPoints(results: readonly GroupResult[]): number {
  return results.reduce((sum, result) => sum + result.matchPoints, 0);
}

function reverseTally({ won, lost }: Tally): Tally {
  return { won: lost, lost: won };
}

/** A flagged score can hold any number of sets, so only valid ones are read. */
function inferSetsToWin(matches: readonly Match[]): number {
  const setCounts = matches
    .filter((match) => !match.walkover && !match.flagged)
    .map((match) => Math.max(match.setsA, match.setsB));
  return Math.max(0, ...setCounts) || DEFAULT_SETS_TO_WIN;
}

/** Whether the loser gave a walkover or retired, between two sets or during one. */
function isForfeit({ match, setsFor, sets }: AthleteMatch, setsToWin: number): boolean {
  if (match.walkover || setsFor < setsToWin) return true;
  const winningSet = sets.filter((set) => set.pointsFor > set.pointsAgainst)[setsToWin - 1];
  return winningSet !== undefined && winningSet.pointsFor < POINTS_TO_WIN_SET;
}

function countWinnerPoints(win: AthleteMatch, setsToWin: number): Tally | null {
  if (win.match.walkover) return { won: setsToWin * POINTS_TO_WIN_SET, lost: 0 };
  if (win.match.flagged || win.setsFor < setsToWin) return null;
  return sumTallies(win.sets.map((set) => ({ won: set.pointsFor, lost: set.pointsAgainst })));
}

/**
 * Returns two results for each decided match of a group. The winner of a walkover or of an
 * unfinished match is credited with the sets needed to win, and a walkover's sets count as 11–0.
 */
export function listGroupResults(matches: readonly Match[]): GroupResult[] {
  const setsToWin = inferSetsToWin(matches);
  return matches.flatMap((match) => {
    if (match.winnerSide === null) return [];
    const win = orientMatch(match, match.winnerSide);
    const winnerKey = getEntrantKey(win.athlete);
    const loserKey = getEntrantKey(win.opponent);
    const sets = { won: setsToWin, lost: match.walkover ? 0 : win.setsAgainst };
    const points = countWinnerPoints(win, setsToWin);
    return [
      {
        entrantKey: winnerKey,
        opponentKey: loserKey,
        isWin: true,
        matchPoints: MATCH_POINTS.win,
        sets,
        points,
      },
      {
        entrantKey: loserKey,
        opponentKey: winnerKey,
        isWin: false,
        matchPoints: isForfeit(win, setsToWin) ? MATCH_POINTS.forfeit : MATCH_POINTS.playedLoss,
        sets: reverseTally(sets),
        points: points && reverseTally(points),
      },
    ];
  });
}
