import type { MatchSelection } from "@set-a-set/domain";
import { createHref } from "@/lib/routing/create-href";

export function getMatchesHref(athleteId: string, selection: MatchSelection): string {
  return createHref(`/athletes/${athleteId}/matches`, { ...selection });
}
