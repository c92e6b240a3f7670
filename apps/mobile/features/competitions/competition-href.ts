/** Returns the route of a competition, opened on `eventCategory` when that is given. */
export function getCompetitionHref(competitionId: string, eventCategory?: string | null): string {
  const path = `/competitions/${encodeURIComponent(competitionId)}`;
  return eventCategory ? `${path}?category=${encodeURIComponent(eventCategory)}` : path;
}
