import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPersonName, shortenPersonName } from "./person-name";

test.each([
  ["JOÃO  PEDRO DA SILVA ", "João Pedro da Silva"],
  ["ANA-LÚCIA D'ÁVILA E SOUZA", "Ana-Lúcia D'Ávila e Souza"],
  ["érico dos santos ii", "Érico dos Santos II"],
  ["Lara McArthur", "Lara McArthur"],
])("%j is shown as %j", (name, expected) => {
  expect(formatPersonName(name)).toBe(expected);
});

test("formatting is idempotent", () => {
  const name = fc.string({ unit: fc.constantFrom("A", "É", "Ç", "DA", "E", "I", " ", "-", "'") });
  fc.assert(
    fc.property(name, (text) => {
      expect(formatPersonName(formatPersonName(text))).toBe(formatPersonName(text));
    }),
  );
});

test.each([
  ["João Pedro da Silva", "João Silva"],
  ["Ana Souza", "Ana Souza"],
  ["Ana", "Ana"],
  ["Carlos Alberto de Lima Júnior", "Carlos Lima Júnior"],
  ["Carlos Alberto Lima Jr.", "Carlos Lima Jr."],
  ["Otávio Reis Lacerda II", "Otávio Lacerda II"],
  ["Paulo Neto", "Paulo Neto"],
])("shortenPersonName reduces %s to %s", (name, expected) => {
  expect(shortenPersonName(name)).toBe(expected);
});
