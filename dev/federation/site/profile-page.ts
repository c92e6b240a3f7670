import {
  collapseWhitespace,
  countSets,
  getSeason,
  MAX_SET_COUNT,
  type CalendarDay,
  type SetPoints,
} from "@set-a-set/domain";
import type { Profile, ProfileEventRow } from "../world/profiles";
import type { WorldAthlete } from "../world/types";
import { escapeHtml, formatDate, renderGrid } from "./markup";
import { renderFormPage } from "./session";

function formatPoints(sets: readonly SetPoints[], side: keyof SetPoints): string {
  return Array.from({ length: MAX_SET_COUNT }, (_, index) => sets[index]?.[side] ?? 0).join(",");
}

function formatScore(sets: readonly SetPoints[]): string {
  const { setsA, setsB } = countSets(sets);
  return `(${formatPoints(sets, "pointsA")}) ${setsA} X ${setsB}(${formatPoints(sets, "pointsB")})`;
}

function formatRatingLabels({ eventName, ratingBefore, ratingChange }: ProfileEventRow): string[] {
  return [
    eventName,
    `Rating inicial: ${ratingBefore}`,
    `Pts:: ${ratingChange}`,
    `Rating final: ${ratingBefore + ratingChange}`,
  ];
}

function renderLabels(labels: readonly string[]): string {
  return labels
    .map((text) => `<span class="dxeBase_PlasticBlue">${escapeHtml(text)}</span>`)
    .join("");
}

export function renderProfilePage(
  athlete: WorldAthlete,
  date: CalendarDay,
  { events, matches }: Profile = { events: [], matches: [] },
): string {
  const eventRows = events.map((row) => [formatDate(row.date), ...formatRatingLabels(row)]);
  const matchRows = matches.map((row) => [
    `${formatDate(row.date)} 00:00:00`,
    ...formatRatingLabels(row),
    formatScore(row.sets),
    collapseWhitespace(row.opponentName),
  ]);
  const content = [
    `<h1><span id="mainContent_lblNome">${escapeHtml(athlete.name)}</span></h1>`,
    `<img id="mainContent_imgBandeiraUF" src="../bandeiras/${athlete.state}.jpg">`,
    `<p><span id="mainContent_lblClube">${escapeHtml(athlete.clubLabel)}</span></p>`,
    `<p><span id="mainContent_lblIdade">${getSeason(date) - athlete.birthYear}</span></p>`,
    athlete.gender === "M" ? `<div id="mainContent_divhomem">Masculino</div>` : "",
    renderGrid("mainContent_grideventos", eventRows.map(renderLabels)),
    renderGrid("mainContent_ASPxGridView1", matchRows.map(renderLabels)),
  ];
  return renderFormPage("profile", content.join("\n"));
}
