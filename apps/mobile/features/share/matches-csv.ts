import {
  orientMatches,
  toLocalDate,
  type AthleteHistory,
  type AthleteMatch,
} from "@set-a-set/domain";
import { stringify } from "csv-stringify/browser/esm/sync";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import { createMatchLabels } from "../matches/match-labels";

const COLUMNS = [
  "date",
  "competition",
  "eventCategory",
  "phase",
  "athlete",
  "opponent",
  "result",
  "score",
  "sets",
  "rating",
  "opponentRating",
  "points",
  "remark",
] as const;

type Row = Record<(typeof COLUMNS)[number], string | number | null>;

/** A spreadsheet reads "11-8" as a date, and leaves "11x8" as text. */
function formatScoreAsText(left: number, right: number): string {
  return `${left}x${right}`;
}

function createRow(entry: AthleteMatch, athleteName: string, t: TFunction<"matches">): Row {
  const { match, athlete, opponent, result } = entry;
  const { getPhaseLabel, getResultLabel, getFlagLabel } = createMatchLabels(t);
  return {
    date: format(toLocalDate(match.date), "dd/MM/yyyy"),
    competition: match.competition.name,
    eventCategory: match.eventCategory,
    phase: getPhaseLabel(match.phase),
    athlete: athleteName,
    opponent: opponent.name ?? t("athlete.unnamed", { ns: "common" }),
    result: getResultLabel(result),
    score: match.walkover ? t("row.walkover") : formatScoreAsText(entry.setsFor, entry.setsAgainst),
    sets: entry.sets.map((set) => formatScoreAsText(set.pointsFor, set.pointsAgainst)).join(" "),
    rating: athlete.ratingBefore,
    opponentRating: opponent.ratingBefore,
    points: athlete.ratingChange,
    remark: getFlagLabel(match),
  };
}

/** Writes the matches as a Brazilian spreadsheet expects: a BOM, semicolons and day-first dates. */
export function createMatchesCsv(
  { athlete, matches }: Pick<AthleteHistory, "athlete" | "matches">,
  t: TFunction<"matches">,
): string {
  const rows = orientMatches(matches, athlete.id).map((entry) => createRow(entry, athlete.name, t));
  return stringify(rows, {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    quote_record_delimiter: true,
    escape_formulas: true,
    header: true,
    columns: COLUMNS.map((key) => ({ key, header: t(`export.columns.${key}`) })),
  });
}
