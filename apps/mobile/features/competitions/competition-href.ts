import { createHref } from "@/lib/routing/create-href";

/**
 * Returns the route of a competition, opened on `eventCategory` when that is given. An empty
 * `eventCategory` opens the matches that have none.
 */
export function getCompetitionHref(competitionId: string, eventCategory?: string | null): string {
  const path = `/competitions/${encodeURIComponent(competitionId)}`;
  return createHref(path, { category: eventCategory ?? undefined });
}
