import fc from "fast-check";
import { expect, test } from "vitest";
import { parseClubLabel } from "./club";

test.each(["GRÊMIO AZUL - SP", "GRÊMIO AZUL-SP", "GRÊMIO AZUL (SP)", " GRÊMIO  AZUL - SP "])(
  "the state suffix of %j is removed",
  (label) => {
    expect(parseClubLabel(label)).toEqual({
      id: "gremioazul-sp",
      name: "GRÊMIO AZUL",
      state: "SP",
    });
  },
);

test.each(["ASSOCIAÇÃO DO VALE -AVTM", "CLUBE AZUL - TM", "CLUBE SP"])(
  "%j has no state",
  (label) => {
    expect(parseClubLabel(label)).toMatchObject({ name: label, state: null });
  },
);

test("spacing, case and accents make no new club", () => {
  expect(parseClubLabel("Gremio / azul-sp")?.id).toBe(parseClubLabel("GRÊMIO/AZUL - SP")?.id);
});

test("another state makes a new club", () => {
  expect(parseClubLabel("AZUL - SP")?.id).not.toBe(parseClubLabel("AZUL - SC")?.id);
});

test.each(["", "  ", "-", " - SP"])("%j names no club", (label) => {
  expect(parseClubLabel(label)).toBeNull();
});

test("a club id is safe in a URL path", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(parseClubLabel(`A${text}`)?.id).toMatch(/^[a-z0-9]+(-[a-z]{2})?$/);
    }),
  );
});
