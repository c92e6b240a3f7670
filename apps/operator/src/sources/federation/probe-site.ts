import type { CalendarDay } from "@set-a-set/domain";
import { getSinglesCategories } from "./crawl/event-results";
import { createDrawRecords, type Draw } from "./matches/match-records";
import type { ListRow } from "./parsers/list-page";
import { SiteError } from "./site-error";
import { openEvent } from "./site/event-reader";
import {
  RANKING_ENDPOINT,
  RANKING_LISTS,
  RATING_ENDPOINT,
  RATING_LISTS,
  type ListDefinition,
  type ListEndpoint,
} from "./site/list-definitions";
import { ListReader } from "./site/list-reader";
import { readProfile } from "./site/profile-reader";
import type { SiteClient } from "./site/site-client";

export interface ProbeResult {
  check: string;
  isUnderstood: boolean;
  /** What was understood, or the cause of the failure. */
  summary: string;
}

// Men's Rating L and Absoluto E: lists of several pages, far smaller than the largest.
const SAMPLE_LIST_CODES = new Set([53, 111]);
// A finished singles event of November 2025, then the numbers at which a first search starts.
const SAMPLE_EVENT_IDS = [5246, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const UNUSED_EVENT_ID = 9_999_999;

async function readSampleList(
  client: SiteClient,
  endpoint: ListEndpoint,
  lists: readonly ListDefinition[],
): Promise<{ firstRow?: ListRow; summary: string }> {
  const list = lists.find(({ code }) => SAMPLE_LIST_CODES.has(code));
  if (!list) throw new Error(`SAMPLE_LIST_CODES has no ${endpoint.kind}`);
  const reader = new ListReader(client, endpoint);
  const { rows, totalRowCount, form } = await reader.readFirstPage(list);
  const [firstRow] = rows;
  const parts = [
    `${list.label}, ${form.year}: ${totalRowCount} athletes, ${rows.length} on page 1`,
  ];
  if (totalRowCount > rows.length) {
    const secondPage = await reader.readLaterPage(list, 1);
    const [nextRow] = secondPage.rows;
    if (!nextRow || nextRow.athleteId === firstRow?.athleteId) {
      throw new SiteError(`${list.label}, page 2: reply is empty or repeats page 1`);
    }
    parts.push(`${secondPage.rows.length} on page 2`);
  }
  if (firstRow) {
    const { name, athleteId, points } = firstRow;
    if (points === null) throw new SiteError(`${list.label}, page 1: points is not an integer`);
    parts.push(`first ${name} (${athleteId}) with ${points} points`);
  }
  return { firstRow, summary: parts.join(", ") };
}

async function describeProfile(client: SiteClient, row: ListRow | undefined): Promise<string> {
  if (!row) throw new SiteError("not checked: the rating list gave no athlete");
  const { name, state, events, matches, unreadableRows } = await readProfile(client, {
    id: row.athleteId,
    name: row.name,
  });
  if (unreadableRows.length > 0) throw new SiteError(`unreadable ${unreadableRows.join(", ")}`);
  return `${name} (${row.athleteId}), state ${state ?? "unknown"}, ${events.length} event rows, ${matches.length} match rows`;
}

function describeDraw(draw: Draw, today: CalendarDay): string {
  const { records, pendingCount } = createDrawRecords(draw, today);
  const rejection = records.find((record) => record.kind === "rejection");
  if (rejection) throw new SiteError(`${rejection.location}: ${rejection.cause}`);
  const matches = records.filter((record) => record.kind === "match");
  const walkoverCount = matches.filter((match) => match.walkover).length;
  const sides = matches.flatMap((match) => [match.athleteA, match.athleteB]);
  const nameOnlyCount = sides.filter((side) => side.id === undefined).length;
  return `${draw.categoryName}: ${draw.entrants.length} athletes, ${matches.length} matches, ${walkoverCount} walkovers, ${pendingCount} not played, ${nameOnlyCount} sides without a number`;
}

async function describeEvent(
  client: SiteClient,
  eventIds: number[],
  today: CalendarDay,
): Promise<string> {
  for (const eventId of eventIds) {
    const event = await openEvent(client, eventId);
    const category = event && getSinglesCategories(event.page)[0];
    if (!event || !category) continue;
    const { name, categories } = event.page;
    const draw = await event.readDraw(category);
    return `${eventId} ${name}, ${categories.length} categories; ${describeDraw(draw, today)}`;
  }
  throw new SiteError(
    `no event with singles entries has the number ${eventIds.join(", ")}; choose one with --event`,
  );
}

async function describeUnusedEvent(client: SiteClient): Promise<string> {
  if (await openEvent(client, UNUSED_EVENT_ID))
    throw new SiteError(`${UNUSED_EVENT_ID} reads as an event`);
  return `${UNUSED_EVENT_ID} is recognized as unused`;
}

async function runCheck(check: string, describe: () => Promise<string>): Promise<ProbeResult> {
  try {
    return { check, isUnderstood: true, summary: await describe() };
  } catch (error) {
    if (!(error instanceof SiteError)) throw error;
    return { check, isUnderstood: false, summary: error.message };
  }
}

/** Reads one page of each kind with the import's own readers, and yields what they understood. */
export async function* probeSite(
  client: SiteClient,
  today: CalendarDay,
  eventId?: number,
): AsyncGenerator<ProbeResult> {
  let listedRow: ListRow | undefined;
  yield runCheck("Rating list", async () => {
    const { firstRow, summary } = await readSampleList(client, RATING_ENDPOINT, RATING_LISTS);
    listedRow = firstRow;
    return summary;
  });
  yield runCheck("Ranking list", async () => {
    const { summary } = await readSampleList(client, RANKING_ENDPOINT, RANKING_LISTS);
    return summary;
  });
  yield runCheck("Profile", () => describeProfile(client, listedRow));
  const eventIds = eventId === undefined ? SAMPLE_EVENT_IDS : [eventId];
  yield runCheck("Event", () => describeEvent(client, eventIds, today));
  yield runCheck("Unused event number", () => describeUnusedEvent(client));
}
