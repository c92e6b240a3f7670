import type { CalendarDay } from "@set-a-set/domain";
import { getSinglesCategories } from "./crawl/event-results";
import { createDrawRecords } from "./matches/match-records";
import type { ListRow } from "./parsers/list-page";
import { SiteError } from "./site-error";
import { openEvent, type EventReader } from "./site/event-reader";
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
// A finished singles event of November 2025.
const SAMPLE_EVENT_ID = 5246;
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
  if (firstRow?.points === null)
    throw new SiteError(`${list.label}, page 1: points is not an integer`);
  if (firstRow)
    parts.push(`first ${firstRow.name} (${firstRow.athleteId}) with ${firstRow.points} points`);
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

async function describeCategory(event: EventReader, today: CalendarDay): Promise<string> {
  const [category] = getSinglesCategories(event.page);
  if (!category)
    throw new SiteError(
      `event ${event.eventId} has no singles entries; choose another with --event`,
    );
  const draw = await event.readDraw(category);
  const { records, pendingCount } = createDrawRecords(draw, today);
  const rejection = records.find((record) => record.kind === "rejection");
  if (rejection) throw new SiteError(`${rejection.location}: ${rejection.cause}`);
  const matches = records.filter((record) => record.kind === "match");
  const walkoverCount = matches.filter((match) => match.walkover).length;
  const sides = matches.flatMap((match) => [match.athleteA, match.athleteB]);
  const nameOnlyCount = sides.filter((side) => side.id === undefined).length;
  return `${category.name}: ${draw.entrants.length} athletes, ${matches.length} matches, ${walkoverCount} walkovers, ${pendingCount} not played, ${nameOnlyCount} sides without a number`;
}

async function describeEvent(
  client: SiteClient,
  eventId: number,
  today: CalendarDay,
): Promise<string> {
  const event = await openEvent(client, eventId);
  if (!event)
    throw new SiteError(`no event has the number ${eventId}; choose another with --event`);
  const { name, categories } = event.page;
  return `${eventId} ${name}, ${categories.length} categories; ${await describeCategory(event, today)}`;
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
  eventId = SAMPLE_EVENT_ID,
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
  yield runCheck("Event", () => describeEvent(client, eventId, today));
  yield runCheck("Unused event number", () => describeUnusedEvent(client));
}
