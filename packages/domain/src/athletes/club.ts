import { collapseWhitespace, splitWords } from "../text/fold";
import { isStateCode, type StateCode } from "./states";

export interface Club {
  id: string;
  name: string;
  /** Empty until the operator imports it. */
  city: string;
  state: StateCode | null;
}

export type ClubIdentity = Omit<Club, "city">;

const STATE_SUFFIX = / ?(?:[-–] ?([a-z]{2})|\( ?([a-z]{2}) ?\))$/i;

/** Derives an id that ignores the spacing, case, accents and punctuation of `name`. */
export function createClubId(name: string, state: StateCode | null): string {
  const key = splitWords(name).join("");
  return state ? `${key}-${state.toLowerCase()}` : key;
}

/** Parses a published label such as "CLUBE X - SP". Returns null when `label` names no club. */
export function parseClubLabel(label: string): ClubIdentity | null {
  const text = collapseWhitespace(label);
  const suffix = STATE_SUFFIX.exec(text);
  const code = (suffix?.[1] ?? suffix?.[2] ?? "").toUpperCase();
  const state = isStateCode(code) ? code : null;
  const name = state ? text.replace(STATE_SUFFIX, "") : text;
  return splitWords(name).length === 0 ? null : { id: createClubId(name, state), name, state };
}
