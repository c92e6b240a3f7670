import type { CalendarDay } from "@set-a-set/domain";
import type { MatchRecord, RejectionRecord } from "../../../import/records";
import type { ResultCard } from "../parsers/event-replies";
import { parseSiteDate } from "../parsers/values";
import { hasScore, parseCardScore } from "./card-score";
import { hasSideOfKind, isSinglesDraw } from "./card-sides";
import { isParaCategory } from "./category-kinds";
import { createEntrantResolver, type Entrant } from "./entrants";

export interface Draw {
  eventId: number;
  eventName: string;
  categoryName: string;
  cards: readonly ResultCard[];
  entrants: readonly Entrant[];
}

export type CardRecord = MatchRecord | RejectionRecord;

export interface DrawRecords {
  records: CardRecord[];
  /** Singles matches that are scheduled or in progress. */
  pendingCount: number;
}

const TITLE_SEPARATOR = " - ";
const SETS_TO_WIN_MATCH = 3;

function splitTitle(title: string, categoryName: string): { category: string; phase?: string } {
  // Either part may contain the separator, so the category's own label is tried first.
  const index = title.startsWith(categoryName + TITLE_SEPARATOR)
    ? categoryName.length
    : title.lastIndexOf(TITLE_SEPARATOR);
  if (index === -1) return { category: categoryName };
  return { category: title.slice(0, index), phase: title.slice(index + TITLE_SEPARATOR.length) };
}

/** On an earlier day, a score short of three sets is final: a retirement or a best of three. */
function isFinished(card: ResultCard, today: CalendarDay): boolean {
  if (!hasScore(card) || hasSideOfKind(card, "undecided")) return false;
  const leadingSetCount = Math.max(Number(card.sideA.setsWon), Number(card.sideB.setsWon));
  return parseSiteDate(card.date) !== today || leadingSetCount >= SETS_TO_WIN_MATCH;
}

function createCardRecord(
  draw: Draw,
  card: ResultCard,
  resolveEntrant: (cardName: string) => Entrant,
): CardRecord {
  const id = String(card.key);
  const location = `Event ${draw.eventId}, match ${id}`;
  const rejection = { kind: "rejection", location, matchId: id } as const;
  const date = parseSiteDate(card.date);
  if (!date) return { ...rejection, cause: `date "${card.date}" is not a valid dd/MM/yyyy` };
  const score = parseCardScore(card);
  if (!score) return { ...rejection, cause: "a score cell is not a number" };
  const { category, phase } = splitTitle(card.title, draw.categoryName);
  return {
    kind: "match",
    location,
    id,
    playOrder: card.key,
    eventId: String(draw.eventId),
    competitionName: draw.eventName,
    eventCategory: isParaCategory(draw.eventName, category) ? undefined : category,
    phase,
    date,
    athleteA: resolveEntrant(card.sideA.name),
    athleteB: resolveEntrant(card.sideB.name),
    ...score,
  };
}

/** Converts the finished singles matches of one category to import records. */
export function createDrawRecords(draw: Draw, today: CalendarDay): DrawRecords {
  if (!isSinglesDraw(draw.cards)) return { records: [], pendingCount: 0 };
  const cards = draw.cards.filter(
    (card) => !hasSideOfKind(card, "team") && !hasSideOfKind(card, "bye"),
  );
  const resolveEntrant = createEntrantResolver(draw.entrants, cards);
  const records = cards
    .filter((card) => isFinished(card, today))
    .map((card) => createCardRecord(draw, card, resolveEntrant));
  return { records, pendingCount: cards.length - records.length };
}
