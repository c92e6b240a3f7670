import { collapseWhitespace } from "@set-a-set/domain";
import { load } from "cheerio/slim";
import { z } from "zod";
import { UnexpectedReplyError } from "../site-error";
import { findElements, findTexts, requireElement } from "./markup";
import {
  findScriptInteger,
  identifierSchema,
  optionsSchema,
  parseCallbackReply,
} from "./script-literal";

/** The cells of one side, as text. An empty cell is "". */
export interface CardSide {
  name: string;
  setsWon: string;
  points: string[];
}

export interface ResultCard {
  /** The federation's match key. */
  key: number;
  /** `<category> - <phase>`. */
  title: string;
  date: string;
  sideA: CardSide;
  sideB: CardSide;
}

export interface AthleteOption {
  id: number;
  name: string;
}

interface CardView {
  id: string;
  cellCount: number;
}

const ENTRIES_VIEW: CardView = { id: "Inscricoes_CardViewInscricoes", cellCount: 6 };
const RESULTS_VIEW: CardView = { id: "Resultados_CardViewResultado", cellCount: 18 };
const SIDE_CELL_COUNT = 7;

const selectionReplySchema = z.object({ result: z.object({ parameter: identifierSchema }) });
const athletesReplySchema = z.object({ result: z.object({ i: optionsSchema }) });
const cardsReplySchema = z.object({
  result: z.object({
    stateObject: z.object({ keys: z.array(identifierSchema) }),
    html: z.string(),
  }),
  cp: z.object({ cpCategoriaId: identifierSchema }),
});

function assertCategory(actualCode: number, expectedCode: number): void {
  if (actualCode !== expectedCode) {
    throw new UnexpectedReplyError(`reply is for category ${actualCode}, expected ${expectedCode}`);
  }
}

function parseCards(
  body: string,
  view: CardView,
  categoryCode: number,
): { key: number; cells: string[] }[] {
  const { result, cp } = parseCallbackReply(body, cardsReplySchema);
  assertCategory(cp.cpCategoriaId, categoryCode);
  const tableSelector = `#MainContent_MainContent_EventoTabPage_${view.id}_DXMainTable`;
  const table = requireElement(load(result.html).root(), tableSelector);
  const cards = findElements(table, ".dxcvBreakpointsCard_MaterialCompact").map((card) =>
    findTexts(card, ".dxflNestedControlCell_MaterialCompact"),
  );
  const { keys } = result.stateObject;
  const pageRowCount = findScriptInteger(result.html, "pageRowCount") ?? keys.length;
  if (cards.length !== keys.length || cards.length !== pageRowCount) {
    throw new UnexpectedReplyError(
      `reply has ${cards.length} cards, ${keys.length} keys and pageRowCount ${pageRowCount}`,
    );
  }
  if (new Set(keys).size !== keys.length)
    throw new UnexpectedReplyError("reply repeats a card key");
  // A view that shows all its cards has pageIndex -1, which findScriptInteger does not match.
  const isPaged = findScriptInteger(result.html, "pageIndex") !== null;
  const pageCount = findScriptInteger(result.html, "pageCount") ?? 1;
  if (isPaged && pageCount > 1) {
    throw new UnexpectedReplyError(`reply holds only one of ${pageCount} pages of cards`);
  }
  return keys.map((key, index) => {
    const cells = cards[index] ?? [];
    if (cells.length === view.cellCount) return { key, cells };
    throw new UnexpectedReplyError(
      `card ${key} has ${cells.length} cells, expected ${view.cellCount}`,
    );
  });
}

function parseSide([name = "", setsWon = "", ...points]: string[]): CardSide {
  return { name, setsWon, points };
}

/** Checks that the reply to `cbInfo` confirms `categoryCode`. */
export function assertCategorySelected(body: string, categoryCode: number): void {
  assertCategory(parseCallbackReply(body, selectionReplySchema).result.parameter, categoryCode);
}

/** Parses the athlete drop-down. The reply does not say which category it is for. */
export function parseAthleteOptions(body: string): AthleteOption[] {
  const options = parseCallbackReply(body, athletesReplySchema).result.i;
  const athletes = options.map(({ value, text }) => ({
    id: value,
    name: collapseWhitespace(text),
  }));
  // A repeated item must not pass for a namesake.
  return [
    ...new Map(athletes.map((athlete) => [`${athlete.id} ${athlete.name}`, athlete])).values(),
  ];
}

/** Returns the full names on a category's entry cards, pre-entries included. */
export function parseEntryNames(body: string, categoryCode: number): string[] {
  return parseCards(body, ENTRIES_VIEW, categoryCode).map(({ cells: [name = ""] }) => name);
}

export function parseResultCards(body: string, categoryCode: number): ResultCard[] {
  return parseCards(body, RESULTS_VIEW, categoryCode).map(({ key, cells }) => {
    const [title = "", _summary, _schedule, date = "", ...sides] = cells;
    const sideA = parseSide(sides.slice(0, SIDE_CELL_COUNT));
    const sideB = parseSide(sides.slice(SIDE_CELL_COUNT));
    return { key, title, date, sideA, sideB };
  });
}
