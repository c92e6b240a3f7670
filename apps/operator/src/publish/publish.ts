import { sql } from "kysely";
import { analyzeStaging } from "../staging/staging-tables";
import { publishAbsoluteRankings } from "./absolute-rankings";
import { publishAthletes } from "./athletes";
import { publishClubs } from "./clubs";
import { replaceDataVersion } from "./data-version";
import { deactivateVanishedAthletes, recordListedAthletes } from "./listed-athletes";
import { collectAffectedIds, createChangedMatches } from "./matches/changed-matches";
import {
  publishCompetitions,
  resolveCompetitionIds,
  updateCompetitionDates,
} from "./matches/competitions";
import {
  completeNamesFromEvents,
  linkNewlyListedAthletes,
  verifyStagedAthletes,
} from "./matches/link-athletes";
import { replaceOutdatedIds, resolveMatchIds } from "./matches/match-identity";
import { mergeMatches } from "./matches/merge-matches";
import { deleteWithdrawnMatches } from "./matches/withdrawn-matches";
import { fitProfileMatches } from "./profiles/profile-matches";
import { backfillSnapshots } from "./profiles/rating-history";
import { executeStatement, type PublishContext } from "./publish-context";
import { rejectRepeatedRows } from "./reject-rows";
import { publishSnapshots } from "./snapshots";
import { updateMatchSummaries, updateRatingSummaries } from "./summaries";

/** The number of rows that each step changed, by a label for the run's report. */
export type ChangeCounts = Record<string, number>;

/**
 * Each statement runs once, so JIT compilation costs more than it saves. The default
 * `random_page_cost` models a spinning disk, and makes a week's rows worth a scan of all matches.
 */
const CONFIGURE_TRANSACTION = sql`
  set local jit = off; set local work_mem = '64MB'; set local random_page_cost = 1.1
`;

export function sumChangeCounts(counts: ChangeCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

async function publishAthleteData(context: PublishContext): Promise<ChangeCounts> {
  const counts = {
    "athletes deactivated": await deactivateVanishedAthletes(context),
    "clubs changed": await publishClubs(context),
    "athletes changed": await publishAthletes(context),
    "snapshots changed": await publishSnapshots(context),
    "snapshots backfilled": await backfillSnapshots(context),
    "ranking entries changed": await publishAbsoluteRankings(context),
  };
  if (sumChangeCounts(counts) > 0) await updateRatingSummaries(context);
  return counts;
}

async function publishMatchData(context: PublishContext): Promise<ChangeCounts> {
  await verifyStagedAthletes(context);
  await resolveCompetitionIds(context);
  await createChangedMatches(context);
  const identifiedCount = await replaceOutdatedIds(context);
  await resolveMatchIds(context);
  await rejectRepeatedRows(context, "staged_matches", ["id"], "match");
  const counts = {
    "matches identified": identifiedCount,
    "names completed": await completeNamesFromEvents(context),
    "competitions changed": await publishCompetitions(context),
    "match sides linked": await linkNewlyListedAthletes(context),
    "matches deleted": await deleteWithdrawnMatches(context),
    "matches changed": await mergeMatches(context),
  };
  await collectAffectedIds(context);
  await updateCompetitionDates(context);
  await updateMatchSummaries(context);
  // A profile's rows are fitted by the competitions' dates, so those come first.
  return { ...counts, "matches rated": await fitProfileMatches(context) };
}

/** Merges the staging tables into the published ones, and returns the counts that are not zero. */
export async function publishStagedRows(context: PublishContext): Promise<ChangeCounts> {
  await executeStatement(context, CONFIGURE_TRANSACTION);
  await analyzeStaging(context.transaction);

  context.reportProgress({ phase: "Publishing athletes and ratings", completedCount: 0 });
  const athleteCounts = await publishAthleteData(context);
  context.reportProgress({ phase: "Publishing matches", completedCount: 0 });
  const matchCounts = await publishMatchData(context);
  await recordListedAthletes(context);

  const counts = { ...athleteCounts, ...matchCounts };
  if (sumChangeCounts(counts) > 0) await replaceDataVersion(context.transaction);
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
}
