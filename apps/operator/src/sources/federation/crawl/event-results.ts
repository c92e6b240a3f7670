import type { CalendarDay } from "@set-a-set/domain";
import { isSinglesDraw } from "../matches/card-sides";
import { isSinglesCategory } from "../matches/category-kinds";
import { createDrawRecords, type CardRecord } from "../matches/match-records";
import type { EventCategory, EventPage } from "../parsers/event-page";
import type { EventReader } from "../site/event-reader";

export interface EventResults {
  status: "announced" | "unfinished" | "finished" | "ignored";
  records: CardRecord[];
}

const SAMPLED_CATEGORY_COUNT = 2;

/** Returns the categories that can hold singles matches, largest first. */
export function getSinglesCategories(page: EventPage): EventCategory[] {
  return page.categories
    .filter((category) => category.entryCount > 0 && isSinglesCategory(page.name, category))
    .sort((left, right) => right.entryCount - left.entryCount || left.code - right.code);
}

function hasOnlyTeamLabels({ name, categories }: EventPage): boolean {
  return categories.length > 0 && !categories.some((category) => isSinglesCategory(name, category));
}

/** With `canSample`, stops early when the largest categories have no result. */
export async function readEventResults(
  event: EventReader,
  today: CalendarDay,
  canSample: boolean,
): Promise<EventResults> {
  const records: CardRecord[] = [];
  let pendingCount = 0;
  let teamDrawCount = 0;
  const categories = getSinglesCategories(event.page);
  for (const [index, category] of categories.entries()) {
    const hasStarted = records.length > 0 || teamDrawCount > 0;
    if (canSample && index === SAMPLED_CATEGORY_COUNT && !hasStarted) break;
    const draw = await event.readDraw(category);
    const drawRecords = createDrawRecords(draw, today);
    records.push(...drawRecords.records);
    pendingCount += drawRecords.pendingCount;
    if (!isSinglesDraw(draw.cards)) teamDrawCount++;
  }
  if (records.length > 0) return { status: pendingCount > 0 ? "unfinished" : "finished", records };

  const hasOnlyTeamDraws = teamDrawCount > 0 && teamDrawCount === categories.length;
  return {
    status: hasOnlyTeamDraws || hasOnlyTeamLabels(event.page) ? "ignored" : "announced",
    records,
  };
}
