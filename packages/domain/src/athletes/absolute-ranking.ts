import type { Gender } from "./categories";

const WOMEN_DIVISIONS = ["A", "B", "C", "D", "E"] as const;
export const ABSOLUTE_DIVISIONS = [...WOMEN_DIVISIONS, "F", "G"] as const;
export type AbsoluteDivision = (typeof ABSOLUTE_DIVISIONS)[number];

/** One row of the federation's Ranking Absoluto, which awards points for tournament placings. */
export interface AbsoluteRankingEntry {
  athleteId: string;
  gender: Gender;
  division: AbsoluteDivision;
  position: number;
  points: number;
}

export function getAbsoluteDivisions(gender: Gender): readonly AbsoluteDivision[] {
  return gender === "M" ? ABSOLUTE_DIVISIONS : WOMEN_DIVISIONS;
}

/** Returns `division`, or "A" when `gender` does not have it. */
export function fitAbsoluteDivision(gender: Gender, division: AbsoluteDivision): AbsoluteDivision {
  return getAbsoluteDivisions(gender).includes(division) ? division : "A";
}
