import { createMatch, type MatchOptions } from "../../../test/create-match";
import type { Entrant } from "../entrant";

export const HIDDEN: Entrant = { id: null, name: null };
export const NAME_ONLY: Entrant = { id: null, name: "João Silva" };

const toSide = (entrant: string | Entrant) =>
  typeof entrant === "string" ? { id: entrant } : entrant;

/** Builds a match that `winner` wins, 3–0 by default. A string is an athlete's id. */
export function createResult(
  winner: string | Entrant,
  loser: string | Entrant,
  options: MatchOptions = {},
) {
  return createMatch({ athleteA: toSide(winner), athleteB: toSide(loser), ...options });
}

/** Formats table rows or placings as "1 A", with "-" for no position. */
export function formatPositions(rows: { position: number | null; entrant: Entrant }[]) {
  return rows.map(
    ({ position, entrant }) => `${position ?? "-"} ${entrant.id ?? entrant.name ?? "hidden"}`,
  );
}
