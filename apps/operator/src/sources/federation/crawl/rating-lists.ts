import type { AthleteRecord, RejectionRecord } from "../../../import/records";
import type { ListRow } from "../parsers/list-page";
import { SiteError } from "../site-error";
import { RATING_ENDPOINT, RATING_LISTS, type RatingList } from "../site/list-definitions";
import { ListReader } from "../site/list-reader";
import type { ListedAthlete } from "../site/profile-reader";
import type { CrawlContext } from "./crawl-context";
import { parseUnitState } from "./crawl-state";

// More bad rows than both limits mean a faulty list rather than faulty rows.
const MAX_BAD_ROW_COUNT = 2;
const MAX_BAD_ROW_SHARE = 0.05;

/** The lists contradict each other, as happens when the federation updates them during the run. */
class ListsChangedError extends SiteError {}

/** One reading of all the lists. */
interface Pass {
  context: CrawlContext;
  reader: ListReader;
  isRetry: boolean;
  /** The athletes who are active in the published data. */
  activeIds: number[];
  /** The athletes of the lists staged so far. */
  athletes: Map<number, ListedAthlete>;
}

function getUnitKey(list: RatingList): string {
  return `rating-list:${list.code}`;
}

function createRowRecord(
  pass: Pass,
  list: RatingList,
  row: ListRow,
  rowIndex: number,
): AthleteRecord | RejectionRecord {
  const { athleteId: id, name, clubLabel, points } = row;
  const location = `${list.label}, row ${rowIndex + 1}`;
  if (pass.athletes.has(id)) {
    return { kind: "rejection", location, cause: `athlete ${id} is also on an earlier list` };
  }
  const { gender, category } = list;
  // Validation rejects NaN, and knows from the record that the athlete is still listed.
  return {
    kind: "athlete",
    location,
    id,
    name,
    gender,
    clubLabel,
    category,
    rating: points ?? NaN,
  };
}

function assertFewBadRows(pass: Pass, list: RatingList, rows: ListRow[]): void {
  const maxBadRowCount = Math.max(MAX_BAD_ROW_COUNT, rows.length * MAX_BAD_ROW_SHARE);
  const unreadableCount = rows.filter((row) => row.points === null || row.name === "").length;
  if (unreadableCount > maxBadRowCount) {
    throw new SiteError(
      `${list.label}: ${unreadableCount} of ${rows.length} rows have no readable name or rating`,
    );
  }
  const overlapCount = rows.filter((row) => pass.athletes.has(row.athleteId)).length;
  const isTolerated = pass.isRetry && overlapCount <= maxBadRowCount && overlapCount < rows.length;
  if (overlapCount > 0 && !isTolerated) {
    throw new ListsChangedError(
      `${list.label}: ${overlapCount} of ${rows.length} athletes are also on another list`,
    );
  }
}

function findResumedAthletes(
  { context, athletes, isRetry }: Pass,
  list: RatingList,
): ListedAthlete[] | undefined {
  const unit = context.resumedUnits.get(getUnitKey(list));
  // Lists from different days may straddle the federation's weekly update.
  if (isRetry || unit?.stagedOn !== context.today) return undefined;
  const { listedAthletes } = parseUnitState(unit);
  return listedAthletes?.some(({ id }) => athletes.has(id)) ? undefined : listedAthletes;
}

function reportListProgress({ context, athletes, activeIds }: Pass, listRowCount: number): void {
  const completedCount = athletes.size + listRowCount;
  // The previous run's total is the best estimate; a first run has none.
  const totalCount = activeIds.length >= completedCount ? activeIds.length : undefined;
  if (completedCount > 0)
    context.reportProgress({ phase: "Listed athletes", completedCount, totalCount });
}

async function stageList(pass: Pass, list: RatingList): Promise<ListedAthlete[]> {
  const { context, reader } = pass;
  const rows = await reader.readRows(list, (rowCount) => reportListProgress(pass, rowCount));
  assertFewBadRows(pass, list, rows);
  const records = rows.map((row, index) => createRowRecord(pass, list, row, index));
  const listedAthletes = rows.map((row) => ({ id: row.athleteId, name: row.name }));
  await context.stageUnit({
    key: getUnitKey(list),
    records,
    isList: true,
    state: { listedAthletes },
  });
  return listedAthletes;
}

async function loadActiveIds({ database }: CrawlContext): Promise<number[]> {
  const rows = await database
    .selectFrom("athletes")
    .select("id")
    .where("active", "=", true)
    .execute();
  return rows.map(({ id }) => id);
}

async function assertListUnchanged(
  { reader }: Pass,
  list: RatingList,
  staged: ListedAthlete[],
): Promise<void> {
  const { totalRowCount, rows } = await reader.readFirstPage(list);
  const stagedIds = new Set(staged.map(({ id }) => id));
  if (totalRowCount !== staged.length || rows.some((row) => !stagedIds.has(row.athleteId))) {
    throw new ListsChangedError(`${list.label}: list changed while the others were being read`);
  }
}

async function runPass(
  context: CrawlContext,
  { isRetry }: Pick<Pass, "isRetry">,
): Promise<ListedAthlete[]> {
  const reader = new ListReader(context.client, RATING_ENDPOINT);
  const activeIds = await loadActiveIds(context);
  const pass: Pass = { context, reader, isRetry, activeIds, athletes: new Map() };
  const stagedLists = new Map<RatingList, ListedAthlete[]>();
  for (const list of RATING_LISTS) {
    const listed = findResumedAthletes(pass, list) ?? (await stageList(pass, list));
    for (const athlete of listed) pass.athletes.set(athlete.id, athlete);
    stagedLists.set(list, listed);
  }
  // An athlete promoted to a list that was already read is on none of the staged lists.
  if (activeIds.some((id) => !pass.athletes.has(id))) {
    for (const [list, listed] of stagedLists) await assertListUnchanged(pass, list, listed);
  }
  return [...pass.athletes.values()];
}

/** Stages all rating lists and returns their athletes. A fault in any list fails the run. */
export async function stageRatingLists(context: CrawlContext): Promise<ListedAthlete[]> {
  try {
    return await runPass(context, { isRetry: false });
  } catch (error) {
    if (!(error instanceof ListsChangedError)) throw error;
    return runPass(context, { isRetry: true });
  }
}
