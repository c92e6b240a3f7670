import type { Competition, Match } from "@set-a-set/domain";
import { ApiError } from "../http/api-error";
import { selectRows, type Dataset } from "./dataset";
import { buildMatchQuery, toMatch } from "./matches";

export function requireCompetition(dataset: Dataset, competitionId: string): Competition {
  const competition = dataset.competitionsById.get(competitionId);
  if (!competition) throw new ApiError(404, "Competition not found");
  return competition;
}

/** Loads the matches of `eventCategory`, or those with no category when it is undefined. */
export async function loadEventCategoryMatches(
  dataset: Dataset,
  competition: Competition,
  eventCategory: string | undefined,
): Promise<Match[]> {
  const matches = buildMatchQuery(dataset.database, { competitionId: competition.id });
  const query =
    eventCategory === undefined
      ? matches.where("event_category", "is", null)
      : matches.where("event_category", "=", eventCategory);
  const rows = await selectRows(dataset, query);
  return rows.map((row) => toMatch(row, dataset));
}
