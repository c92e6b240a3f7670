import {
  createSnapshots,
  type AthleteHistory,
  type AthleteRow,
  type RatingSnapshot,
} from "@set-a-set/domain";
import { selectRows, type Dataset } from "./dataset";
import { loadMatches } from "./matches";

/** Loads every snapshot of `athlete`, oldest first. */
export async function loadSnapshots(
  dataset: Dataset,
  athlete: AthleteRow,
): Promise<RatingSnapshot[]> {
  const query = dataset.database
    .selectFrom("rating_snapshots")
    .select(["week_start as weekStart", "rating", "category"])
    .where("athlete_id", "=", Number(athlete.id))
    .orderBy("week_start");
  return createSnapshots(athlete.id, await selectRows(dataset, query));
}

export async function loadHistory(dataset: Dataset, athlete: AthleteRow): Promise<AthleteHistory> {
  // Matches can take megabytes, so they load last and never wait in memory for another query.
  const snapshots = await loadSnapshots(dataset, athlete);
  const matches = await loadMatches(dataset, { athleteId: athlete.id });
  const absoluteRankings = dataset.directory.absoluteRankingsByAthleteId.get(athlete.id) ?? [];
  return { athlete, absoluteRankings, matches, snapshots };
}
