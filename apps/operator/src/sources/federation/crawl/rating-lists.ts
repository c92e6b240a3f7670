import type { AthleteRecord, RejectionRecord } from "../../../import/records";
import type { ListRow } from "../parsers/list-page";
import { SiteError } from "../site-error";
import { RATING_ENDPOINT, RATING_LISTS, type RatingList } from "../site/list-definitions";
import { ListReader } from "../site/list-reader";
import type { ListedAthlete } from "../site/profile-reader";
import type { CrawlContext } from "./crawl-context";
import { parseUnitState } from "./crawl-state";

type AthletesById = Map<number, ListedAthlete>;

// More bad rows than both limits mean a faulty list rather than faulty rows.
const MAX_BAD_ROW_COUNT = 2;
const MAX_BAD_ROW_SHARE = 0.05;

/** An athlete is on two lists, as happens when the federation updates them during the run. */
class OverlappingListsError extends SiteError {}

function createRowRecord(
  list: RatingList,
  row: ListRow,
  rowIndex: number,
  earlierAthletes: AthletesById,
): AthleteRecord | RejectionRecord {
  const { athleteId: id, name, clubLabel, points: rating } = row;
  const location = `${list.label}, row ${rowIndex + 1}`;
  if (earlierAthletes.has(id))
    return { kind: "rejection", location, cause: `athlete ${id} is also on an earlier list` };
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
    rating: rating ?? NaN,
  };
}

function assertListPlausible(
  list: RatingList,
  rows: ListRow[],
  earlierAthletes: AthletesById,
  isSecondPass: boolean,
): void {
  const maxBadRowCount = Math.max(MAX_BAD_ROW_COUNT, rows.length * MAX_BAD_ROW_SHARE);
  const unreadableCount = rows.filter((row) => row.points === null || row.name === "").length;
  if (unreadableCount > maxBadRowCount) {
    throw new SiteError(
      `${list.label}: ${unreadableCount} of ${rows.length} rows have no readable name or rating`,
    );
  }
  const overlapCount = rows.filter((row) => earlierAthletes.has(row.athleteId)).length;
  const isTolerated = isSecondPass && overlapCount <= maxBadRowCount && overlapCount < rows.length;
  if (overlapCount > 0 && !isTolerated) {
    throw new OverlappingListsError(
      `${list.label}: ${overlapCount} of ${rows.length} athletes are also on another list`,
    );
  }
}

async function stageLists(context: CrawlContext, isSecondPass: boolean): Promise<ListedAthlete[]> {
  const reader = new ListReader(context.client, RATING_ENDPOINT);
  const athletes: AthletesById = new Map();

  async function stageList(list: RatingList): Promise<ListedAthlete[]> {
    const key = `rating-list:${list.code}`;
    const resumedUnit = context.resumedUnits.get(key);
    // Lists from different days may straddle the federation's weekly update.
    if (resumedUnit?.stagedOn === context.today && !isSecondPass) {
      return parseUnitState(resumedUnit).listedAthletes ?? [];
    }
    const rows = await reader.readRows(list, (completedCount, totalCount) =>
      context.reportProgress({ phase: list.label, completedCount, totalCount }),
    );
    assertListPlausible(list, rows, athletes, isSecondPass);
    const records = rows.map((row, index) => createRowRecord(list, row, index, athletes));
    const listedAthletes = rows.map((row) => ({ id: row.athleteId, name: row.name }));
    await context.stageUnit({ key, records, isList: true, state: { listedAthletes } });
    return listedAthletes;
  }

  for (const list of RATING_LISTS) {
    for (const athlete of await stageList(list)) athletes.set(athlete.id, athlete);
  }
  return [...athletes.values()];
}

/** Stages all rating lists and returns their athletes. A fault in any list fails the run. */
export async function stageRatingLists(context: CrawlContext): Promise<ListedAthlete[]> {
  try {
    return await stageLists(context, false);
  } catch (error) {
    if (!(error instanceof OverlappingListsError)) throw error;
    return stageLists(context, true);
  }
}
