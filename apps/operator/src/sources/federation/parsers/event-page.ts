import { collapseWhitespace } from "@set-a-set/domain";
import { load } from "cheerio/slim";
import { UnexpectedReplyError } from "../site-error";
import { parseHiddenFields, requireText, type FormFields } from "./markup";
import { optionsSchema, parseScriptLiteral } from "./script-literal";

export interface EventCategory {
  code: number;
  name: string;
  /** Entries plus pre-entries. */
  entryCount: number;
}

export interface EventPage {
  name: string;
  categories: EventCategory[];
  hiddenFields: FormFields;
}

const CATEGORY_LIST_ID = "'MainContent_MainContent_cmbCategoria_DDD_L'";
// Matches up to the first closing bracket that is outside a string.
const ITEMS_INFO = /'itemsInfo'\s*:\s*(\[(?:'(?:\\.|[^'\\])*'|[^'\]])*\])/;
const CATEGORY_LABEL = /^(.+) (\d+) Inscrito\(s\) e (\d+) Pré-inscrito\(s\)$/;
const PSEUDO_CATEGORY_CODES = new Set([88888888, 99999999]);
const NAMELESS_TITLE = /^[\d -]*$/;
const TITLE = /^(\d+) - (.+)$/;

function hasCategoryLabels(html: string): boolean {
  return html.includes("Inscrito(s)");
}

function parseCategory(code: number, label: string): EventCategory {
  const [, name, entries, preEntries] = CATEGORY_LABEL.exec(collapseWhitespace(label)) ?? [];
  if (!name) throw new UnexpectedReplyError(`label of category ${code} has no entry counts`);
  return { code, name, entryCount: Number(entries) + Number(preEntries) };
}

function parseCategories(html: string): EventCategory[] {
  const controls = html
    .split("ASPx.createControl(")
    .filter((call) => call.includes(CATEGORY_LIST_ID));
  const literal = controls.map((call) => ITEMS_INFO.exec(call)?.[1]).find(Boolean);
  // An event can have no category yet, and an empty list box need not declare its items.
  if (!literal && !hasCategoryLabels(html)) return [];
  if (!literal) throw new UnexpectedReplyError("markup has no itemsInfo for the category list");
  return parseScriptLiteral(literal, optionsSchema)
    .filter((option) => !PSEUDO_CATEGORY_CODES.has(option.value))
    .map((option) => parseCategory(option.value, option.text));
}

/** Returns null for the page with no event name and no category: `eventId` is unused. */
export function parseEventPage(html: string, eventId: number): EventPage | null {
  const $ = load(html);
  const title = requireText($.root(), "#MainContent_MainContent_Titulo");
  if (NAMELESS_TITLE.test(title) && !hasCategoryLabels(html)) return null;
  const [, titleId, name] = TITLE.exec(title) ?? [];
  if (!name) throw new UnexpectedReplyError('title is not "<number> - <name>"');
  if (Number(titleId) !== eventId) throw new UnexpectedReplyError(`reply is for event ${titleId}`);
  return { name, categories: parseCategories(html), hiddenFields: parseHiddenFields($) };
}
