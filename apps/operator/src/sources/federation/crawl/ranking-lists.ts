import type { ImportRecord } from "../../../import/records";
import type { ListRow } from "../parsers/list-page";
import { SiteError } from "../site-error";
import { RANKING_ENDPOINT, RANKING_LISTS, type RankingList } from "../site/list-definitions";
import { ListReader } from "../site/list-reader";
import type { CrawlContext } from "./crawl-context";
import { reportSkip } from "./skip-tracker";

function createListRecords(
  { label, gender, division }: RankingList,
  rows: ListRow[],
): ImportRecord[] {
  if (rows.length > 0 && rows.every((row) => row.points === null)) {
    throw new SiteError(`${label}: no row has readable points`);
  }
  const entries = rows.map(({ athleteId, position, points }, index): ImportRecord => {
    const location = `${label}, row ${index + 1}`;
    if (points === null) return { kind: "rejection", location, cause: "points is not an integer" };
    return { kind: "absolute-entry", location, gender, division, athleteId, position, points };
  });
  return [{ kind: "absolute-list", location: label, gender, division }, ...entries];
}

/** Stages the Ranking Absoluto lists. A faulty list is reported and keeps its stored entries. */
export async function stageRankingLists(context: CrawlContext): Promise<void> {
  const reader = new ListReader(context.client, RANKING_ENDPOINT);
  const totalCount = RANKING_LISTS.length;
  for (const [index, list] of RANKING_LISTS.entries()) {
    const key = `ranking-list:${list.code}`;
    if (context.resumedUnits.get(key)?.stagedOn === context.today) continue;
    try {
      const records = createListRecords(list, await reader.readRows(list));
      await context.stageUnit({ key, records, isList: true });
    } catch (error) {
      if (!(error instanceof SiteError)) throw error;
      await reportSkip(context, "ranking lists", `Ranking list ${list.code}`, error);
    }
    context.reportProgress({ phase: "Ranking lists", completedCount: index + 1, totalCount });
  }
}
