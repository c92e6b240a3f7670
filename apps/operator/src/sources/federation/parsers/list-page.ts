import { load, type Cheerio, type CheerioAPI } from "cheerio/slim";
import type { Element } from "domhandler";
import { z } from "zod";
import { UnexpectedReplyError } from "../site-error";
import {
  getGridRows,
  parseHiddenFields,
  requireElement,
  requireText,
  type FormFields,
} from "./markup";
import { findScriptInteger, parseCallbackReply } from "./script-literal";
import { parseInteger } from "./values";

export interface ListRow {
  athleteId: number;
  position: number;
  /** Null when the cell has the known form but no integer. */
  points: number | null;
  name: string;
  clubLabel: string;
}

/** What a POST to a list page must echo. */
export interface ListForm {
  hiddenFields: FormFields;
  callbackState: string;
  year: string;
}

export interface FirstListPage {
  form: ListForm;
  selectedCode: number | null;
  totalRowCount: number;
  rows: ListRow[];
}

export interface LaterListPage {
  /** Null when the reply does not repeat the total. */
  totalRowCount: number | null;
  rows: ListRow[];
}

const gridReplySchema = z.object({ result: z.object({ html: z.string() }) });

function requireCapture(text: string, pattern: RegExp, description: string): string {
  const capture = pattern.exec(text)?.[1];
  if (capture === undefined) throw new UnexpectedReplyError(`markup has no ${description}`);
  return capture;
}

function parseRow(row: Cheerio<Element>): ListRow {
  const link = requireElement(row, ".col-md-1 a").attr("href") ?? "";
  const position = requireText(row, ".col-md-1 span");
  const points = requireText(row, ".col-md-1 a");
  return {
    athleteId: Number(
      requireCapture(link, /[?&]Associado=(\d+)(?:&|$)/, "Associado in a row's link"),
    ),
    position: Number(requireCapture(position, /^Rk ?(\d+)$/, '"Rk <position>" in a row')),
    points: parseInteger(requireCapture(points, /^(.*?) ?Pts$/, '"<points> Pts" in a row')),
    name: requireText(row, ".col-md-8 span.FonteTexto"),
    clubLabel: requireText(row, ".col-md-8 span.FonteTextoClaro"),
  };
}

function parseRows($: CheerioAPI): ListRow[] {
  return getGridRows($, "mainContent_grid").map(parseRow);
}

function parseForm($: CheerioAPI, html: string): ListForm {
  const hiddenFields = parseHiddenFields($);
  const year = requireElement($.root(), "#mainContent_cmbAno_VI").attr("value") ?? "";
  return {
    hiddenFields,
    callbackState: requireCapture(html, /'callbackState'\s*:\s*'([^']*)'/, "callbackState"),
    year: requireCapture(year, /^(\d{4})$/, "preselected year"),
  };
}

/** Parses the page that a GET returns, before any list is selected. */
export function parseListForm(html: string): ListForm {
  return parseForm(load(html), html);
}

/** Parses the whole page that selecting a list in `comboBox` returns. */
export function parseFirstListPage(html: string, comboBox: string): FirstListPage {
  const $ = load(html);
  const rows = parseRows($);
  const totalRowCount = findScriptInteger(html, "itemCount");
  if (totalRowCount === null) throw new UnexpectedReplyError("markup has no itemCount");
  const selectedCode = parseInteger($(`#mainContent_${comboBox}_VI`).attr("value") ?? "");
  return { form: parseForm($, html), selectedCode, totalRowCount, rows };
}

/** Parses the reply to a pager callback. */
export function parseLaterListPage(body: string): LaterListPage {
  const { html } = parseCallbackReply(body, gridReplySchema).result;
  return { totalRowCount: findScriptInteger(html, "itemCount"), rows: parseRows(load(html)) };
}
