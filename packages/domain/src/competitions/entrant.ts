import type { MatchAthlete } from "../matches/match";

/** `id` is null for a name-only athlete, and `name` too for a hidden one. */
export type Entrant = Pick<MatchAthlete, "id" | "name">;

export function toEntrant({ id, name }: Entrant): Entrant {
  return { id, name };
}

/** All hidden athletes share one key, and so do name-only namesakes. */
export function getEntrantKey({ id, name }: Entrant): string {
  return id === null ? `name:${name ?? ""}` : `id:${id}`;
}
