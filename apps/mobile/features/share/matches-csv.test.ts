import { TRANSLATIONS } from "@set-a-set/locales";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { createInstance } from "i18next";
import { expect, test } from "vitest";
import { createHistory } from "../../../../packages/domain/test/create-history";
import { createMatch, type MatchOptions } from "../../../../packages/domain/test/create-match";
import { createMatchesCsv } from "./matches-csv";

const translator = createInstance();
await translator.init({ lng: "pt-BR", resources: TRANSLATIONS });

function exportMatch(options: MatchOptions = {}) {
  const history = createHistory({
    id: "2",
    name: "Ana Conceição",
    matches: [createMatch(options)],
  });
  return createMatchesCsv(history, translator.getFixedT(null, "matches"));
}

function exportRow(options: MatchOptions) {
  const rows = parse<Record<string, string>>(exportMatch(options), {
    bom: true,
    delimiter: ";",
    columns: true,
  });
  return rows[0]!;
}

test("the file starts with a byte order mark", () => {
  expect(exportMatch()).toMatch(/^\uFEFFData;Competição;/);
});

test("a row reads from the athlete's side, with a day-first date and scores that stay text", () => {
  const text = exportMatch({
    date: "2025-03-09",
    score: "11-8 9-11 11-6 12-10",
    eventCategory: "ABSOLUTO E (FEM)",
    phase: "Semi Final",
    athleteA: { name: "Bia Lima", ratingBefore: 1300 },
    athleteB: { ratingBefore: 1420, ratingChange: -36 },
  });
  expect(text.split("\r\n")[1]).toBe(
    "09/03/2025;COPA EXEMPLO;ABSOLUTO E (FEM);Semifinal;Ana Conceição;Bia Lima;Derrota;1x3;8x11 11x9 6x11 10x12;1420;1300;-36;",
  );
});

test("a walkover has no sets", () => {
  expect(exportRow({ walkover: true })).toMatchObject({ Placar: "W.O.", Sets: "" });
});

test("a flagged match says why", () => {
  expect(exportRow({ score: "11-5 7-3" })["Observação"]).toBe("Set incompleto ou inválido");
});

test("a hidden opponent is unnamed", () => {
  const row = exportRow({ athleteA: { id: null, name: null } });
  expect(row["Adversário"]).toBe(TRANSLATIONS["pt-BR"].common.athlete.unnamed);
});

test.each(["=1+1", "+SOMA(A1)", "-2+3", "@SOMA(A1)"])("the name %s is not a formula", (name) => {
  expect(exportRow({ competition: { id: "1", name } })["Competição"]).toBe(`'${name}`);
});

test("separators, quotes and line breaks in a name stay in their cell", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(";", '"', "\n", "\r", ",", "ã", " ") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const name = `COPA${text}`;
      expect(exportRow({ competition: { id: "1", name } })["Competição"]).toBe(name);
    }),
  );
});
