import type { SetPoints } from "@set-a-set/domain";
import { isKnockoutPhase } from "../world/draw";
import type { WorldCategory, WorldMatch } from "../world/types";
import { escapeHtml, formatDate } from "./markup";
import { EVENT_ID_PREFIX } from "./request";

export interface Card {
  key: number;
  /** A null cell is a spacer. */
  cells: (string | null)[];
}

const CARD_SET_COUNT = 5;
const FIRST_ENTRY_KEY = 700_000;
const TABLE_COUNT = 16;

export function createEntryCards({ label, entries }: WorldCategory): Card[] {
  return entries.map(({ name, clubLabel, rating }, index) => ({
    key: FIRST_ENTRY_KEY + index,
    cells: [name, clubLabel, label, "Inscrito", "0 pts.  Ranking ", `${rating} pts. Rating`],
  }));
}

/** Scatters the times, because the real site's clock times are not the order of play. */
function getClockTime({ key }: WorldMatch): string {
  return `${10 + ((key * 7) % 10)}:${key % 3 === 0 ? "30" : "00"}`;
}

function listSetCells({ sets }: WorldMatch, side: keyof SetPoints): string[] {
  return Array.from({ length: CARD_SET_COUNT }, (_, index) => String(sets[index]?.[side] ?? ""));
}

function createResultCard(match: WorldMatch, matchNumber: number, label: string): Card {
  const { key, phase, date, setsA, setsB, a, b } = match;
  const padding = " ".repeat(isKnockoutPhase(phase) ? 1 : 8);
  const paddedNumber = String(matchNumber).padStart(3, "0");
  const heading = [
    `${label} - ${phase}${padding}`,
    `${setsA}-${setsB}`,
    `Jogo ${paddedNumber} - Mesa ${1 + (key % TABLE_COUNT)} - ${getClockTime(match)}`,
    formatDate(date),
  ];
  const sideA = [a.cardName, String(setsA), ...listSetCells(match, "pointsA")];
  const sideB = [b.cardName, String(setsB), ...listSetCells(match, "pointsB")];
  return { key, cells: [...heading, null, null, ...sideA, null, ...sideB] };
}

/** Returns the cards by date and clock time, as the site orders them. */
export function createResultCards({ label, matches }: WorldCategory): Card[] {
  return matches
    .map((match, index) => ({
      dateTime: `${match.date} ${getClockTime(match)}`,
      card: createResultCard(match, index + 1, label),
    }))
    .sort((left, right) => left.dateTime.localeCompare(right.dateTime))
    .map(({ card }) => card);
}

function renderCell(text: string | null): string {
  if (text === null) return "<div></div>";
  const content = text === "" ? "&nbsp;" : escapeHtml(text);
  return `<div class="dxflNestedControlCell_MaterialCompact">\r\n\t${content}\r\n</div>`;
}

/** `view` is the tab's name and the control's, such as `Resultados_CardViewResultado`. */
export function renderCardView(view: string, cards: readonly Card[]): string {
  const wrappers = cards.map(({ cells }) => {
    const content = cells.map(renderCell).join("");
    return `<div class="dxbplc"><div class="dxcvBreakpointsCard_MaterialCompact">${content}</div></div>`;
  });
  return `<table id="${EVENT_ID_PREFIX}EventoTabPage_${view}_DXMainTable"><tr><td>${wrappers.join("")}</td></tr></table>`;
}
