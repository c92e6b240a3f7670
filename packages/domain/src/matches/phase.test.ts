import fc from "fast-check";
import { expect, test } from "vitest";
import { parsePhase } from "./phase";

test.each([
  ["Grupo 04", "4"],
  ["GRUPO 10  ", "10"],
  ["Grupo b", "B"],
  ["Fase de grupos", ""],
])("%s is the group named '%s'", (text, groupName) => {
  expect(parsePhase(text)).toMatchObject({ kind: "group", groupName });
});

test.each(["Única 01", "UNICA", "Grupo único"])("%s is a single group", (text) => {
  expect(parsePhase(text).kind).toBe("single-group");
});

test.each([
  ["Final", 2],
  ["Semi Final", 4],
  ["semifinais", 4],
  ["Quartas de Final", 8],
  ["Oitavas-de-final", 16],
  ["16 avos de Final", 32],
  ["Dezesseis avos de final", 32],
  ["32avos", 64],
  ["Rodada de 128", 128],
])("%s is the knockout round of %i", (text, entrantCount) => {
  expect(parsePhase(text)).toMatchObject({ kind: "knockout", entrantCount });
});

test.each(["Disputa de 3º lugar", "Terceiro lugar", "3° e 4° lugares"])(
  "%s is the third-place match",
  (text) => {
    expect(parsePhase(text).kind).toBe("third-place");
  },
);

test.each([null, "", "Fase final", "Final da consolação", "Grupo final", "12 avos", "1ª Rodada"])(
  "%s is unknown",
  (text) => {
    expect(parsePhase(text).kind).toBe("unknown");
  },
);

test("the order increases with the order of play", () => {
  const expected = [
    "Repescagem",
    "Grupo 09",
    "32 avos de Final",
    "16 avos de Final",
    "Oitavas de Final",
    "Quartas de Final",
    "Semi Final",
    "3º lugar",
    "Final",
  ];
  const sorted = [...expected]
    .reverse()
    .sort((left, right) => parsePhase(left).order - parsePhase(right).order);
  expect(sorted).toEqual(expected);
});

test("no text is ordered after the final", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(parsePhase(text).order).toBeLessThanOrEqual(parsePhase("Final").order);
    }),
  );
});
