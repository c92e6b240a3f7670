import { isStateCode, type StateCode } from "@set-a-set/domain";
import { load, type CheerioAPI } from "cheerio/slim";
import type { ProfileEvent, ProfileMatch } from "../../../import/records";
import { UnexpectedReplyError } from "../site-error";
import { findTexts, getGridRows, requireText } from "./markup";
import { parseInteger, parseSiteDate } from "./values";

/** The cells that both tables start with. */
type RatingCells = ProfileEvent & Pick<ProfileMatch, "ratingChange">;

type ProfileScore = Pick<ProfileMatch, "sets" | "setsA" | "setsB">;

/** The page also shows an age, which is deliberately never read. */
export interface ProfilePage {
  name: string;
  state: StateCode | null;
  /** Newest first. */
  events: ProfileEvent[];
  matches: ProfileMatch[];
  /** Locations of the rows that were left out, such as "match row 3". */
  unreadableRows: string[];
}

const SCORE = /^\((\d+(?:,\d+){6})\)(\d)X(\d)\((\d+(?:,\d+){6})\)$/i;
const FLAG_FILE = /(?<![a-z])([a-z]{2})\.jpg$/i;

function parseLabelledInteger(text: string | undefined, label: string): number | null {
  return parseInteger(text?.toLowerCase().split(label)[1]?.trim() ?? "");
}

function parseEventRow(cells: string[]): RatingCells | null {
  const date = parseSiteDate(cells[0] ?? "");
  const ratingBefore = parseLabelledInteger(cells[2], "inicial:");
  const ratingChange = parseLabelledInteger(cells[3], "pts::");
  const ratingAfter = parseLabelledInteger(cells[4], "final:");
  if (!date || ratingBefore === null || ratingChange === null || ratingAfter === null) return null;
  return { date, eventName: cells[1] ?? "", ratingBefore, ratingChange, ratingAfter };
}

function parseScore(text: string): ProfileScore | null {
  const [, leftPoints, leftSets, rightSets, rightPoints] =
    SCORE.exec(text.replaceAll(" ", "")) ?? [];
  if (!leftPoints || !rightPoints) return null;
  const pointsB = rightPoints.split(",");
  const sets = leftPoints
    .split(",")
    .map((points, index) => ({ pointsA: Number(points), pointsB: Number(pointsB[index]) }))
    .filter((set) => set.pointsA + set.pointsB > 0);
  return { sets, setsA: Number(leftSets), setsB: Number(rightSets) };
}

function parseMatchRow(cells: string[]): ProfileMatch | null {
  const row = parseEventRow(cells);
  const score = parseScore(cells[5] ?? "");
  const opponentName = cells[6];
  if (!row || !score || opponentName === undefined) return null;
  return { ...row, ...score, opponentName };
}

function parseGrid<Row>(
  $: CheerioAPI,
  gridId: string,
  rowLabel: string,
  parseRow: (cells: string[]) => Row | null,
): { rows: Row[]; unreadableRows: string[] } {
  const parsed = getGridRows($, gridId).map((row) =>
    parseRow(findTexts(row, ".dxeBase_PlasticBlue")),
  );
  const rows = parsed.filter((row) => row !== null);
  const unreadableRows = parsed.flatMap((row, index) => (row ? [] : [`${rowLabel} ${index + 1}`]));
  if (unreadableRows.length > rows.length) {
    throw new UnexpectedReplyError(
      `${unreadableRows.length} of ${parsed.length} ${rowLabel}s are unreadable`,
    );
  }
  if (parsed.length === 0 && $(`#${gridId}_DXMainTable`).text().includes("Pts::")) {
    throw new UnexpectedReplyError(`table ${gridId} has points outside its data rows`);
  }
  return { rows, unreadableRows };
}

export function parseProfilePage(html: string): ProfilePage {
  const $ = load(html);
  const name = requireText($.root(), "#mainContent_lblNome");
  if (name === "") throw new UnexpectedReplyError("profile has an empty name");
  const flagUrl = $("#mainContent_imgBandeiraUF").attr("src") ?? "";
  const state = FLAG_FILE.exec(flagUrl)?.[1]?.toUpperCase() ?? "";
  const events = parseGrid($, "mainContent_grideventos", "event row", parseEventRow);
  const matches = parseGrid($, "mainContent_ASPxGridView1", "match row", parseMatchRow);
  return {
    name,
    state: isStateCode(state) ? state : null,
    events: events.rows,
    matches: matches.rows,
    unreadableRows: [...events.unreadableRows, ...matches.unreadableRows],
  };
}
