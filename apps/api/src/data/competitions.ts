import type { Competition, Match } from "@set-a-set/domain";
import { ApiError } from "../http/api-error";
import type { Dataset } from "./dataset";
import { buildMatchQuery, loadMatches, type MatchQuery } from "./matches";

export function requireCompetition(dataset: Dataset, competitionId: string): Competition {
  const competition = dataset.competitionsById.get(competitionId);
  if (!competition) throw new ApiError(404, "Competition not found");
  return competition;
}

function buildCompetitionMatchQuery({ database }: Dataset, { id }: Competition): MatchQuery {
  return buildMatchQuery(database).where("competition_id", "=", id);
}

export function loadCompetitionMatches(
  dataset: Dataset,
  competition: Competition,
): Promise<Match[]> {
  return loadMatches(dataset, buildCompetitionMatchQuery(dataset, competition));
}

/** Loads the matches of `eventCategory`, or those with no category when it is null. */
export function loadEventCategoryMatches(
  dataset: Dataset,
  competition: Competition,
  eventCategory: string | null,
): Promise<Match[]> {
  const query = buildCompetitionMatchQuery(dataset, competition);
  return loadMatches(dataset, query.where("event_category", "is not distinct from", eventCategory));
}
