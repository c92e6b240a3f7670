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
  const [matches, snapshots] = await Promise.all([
    loadMatches(dataset, { athleteId: athlete.id }),
    loadSnapshots(dataset, athlete),
  ]);
  const absoluteRankings = dataset.directory.absoluteRankingsByAthleteId.get(athlete.id) ?? [];
  return { athlete, absoluteRankings, matches, snapshots };
}
