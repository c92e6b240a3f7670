import type { MatchSelection } from "@set-a-set/domain";
import type { DivisionsParams, RankingParams } from "./list-params";
import type { RouteParams } from "./param-schemas";

/** Appends the defined `params` to `path` as a query. */
function createHref(path: string, params: RouteParams): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join("&");
  return query === "" ? path : `${path}?${query}`;
}

export function getAthleteHref(athleteId: string): string {
  return `/athletes/${athleteId}`;
}

export function getMatchesHref(athleteId: string, selection?: MatchSelection): string {
  return createHref(`/athletes/${athleteId}/matches`, { ...selection });
}

export function getHeadToHeadHref(athleteId: string, opponentId?: string): string {
  return createHref(`/athletes/${athleteId}/head-to-head`, { opponent: opponentId });
}

export function getStatisticsHref(athleteId: string): string {
  return `/athletes/${athleteId}/stats`;
}

export function getRatedWeeksHref(athleteId: string): string {
  return `/athletes/${athleteId}/ratings`;
}

export function getCompareHref(athleteIds: readonly string[]): string {
  return `/compare?athletes=${athleteIds.join(",")}`;
}

export function getComparePickerHref(athleteIds: readonly string[]): string {
  return `/compare/choose?athletes=${athleteIds.join(",")}`;
}

export function getDivisionsHref(params: Partial<DivisionsParams>): string {
  return createHref("/divisions", params);
}

export function getRankingHref(params: Partial<RankingParams>): string {
  return createHref("/ranking", params);
}

export function getClubHref(clubId: string, view?: string): string {
  return createHref(`/clubs/${encodeURIComponent(clubId)}`, { view });
}

/**
 * Returns the route of a competition, opened on `eventCategory` when that is given. An empty
 * `eventCategory` opens the matches that have none.
 */
export function getCompetitionHref(competitionId: string, eventCategory?: string | null): string {
  const path = `/competitions/${encodeURIComponent(competitionId)}`;
  return createHref(path, { category: eventCategory ?? undefined });
}
