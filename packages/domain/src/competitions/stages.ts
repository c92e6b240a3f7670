import { groupBy } from "../collections/group-by";
import type { Match } from "../matches/match";
import { parsePhase, type Phase } from "../matches/phase";
import { compareNaturally } from "../text/natural-order";

/** One knockout round or one group of an event category. */
export interface Stage {
  key: string;
  phase: Phase;
  /** The phase as published; null when the matches have none. */
  phaseName: string | null;
  /** In order of play. */
  matches: Match[];
}

function getGroupName(phase: Phase): string {
  return "groupName" in phase ? phase.groupName : "";
}

/** Two spellings of one phase, such as "Semi Final" and "Semifinal", share a key. */
function getStageKey(phaseName: string | null): string {
  const phase = parsePhase(phaseName);
  if (phase.kind === "unknown") return `unknown/${phaseName ?? ""}`;
  return `${phase.kind}/${phase.order}/${getGroupName(phase)}`;
}

/**
 * Splits one category's `matches`, given newest first, into stages: the final, the earlier rounds,
 * the groups by name, then any phase that is not recognized.
 */
export function listStages(matches: readonly Match[]): Stage[] {
  const phaseNames = new Set(matches.map((match) => match.phase));
  const keysByName = new Map(Array.from(phaseNames, (name) => [name, getStageKey(name)]));
  const matchesByKey = groupBy(matches, (match) => keysByName.get(match.phase) ?? "");
  return Array.from(matchesByKey, ([key, stageMatches]): Stage => {
    const phaseName = stageMatches[0].phase;
    return { key, phase: parsePhase(phaseName), phaseName, matches: stageMatches.reverse() };
  }).sort(
    ({ phase: left }, { phase: right }) =>
      right.order - left.order || compareNaturally(getGroupName(left), getGroupName(right)),
  );
}
