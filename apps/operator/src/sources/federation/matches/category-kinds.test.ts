import { expect, test } from "vitest";
import { isSinglesCategory } from "./category-kinds";

test.each([
  ["COPA SOL", 1056, "ROM", true],
  ["COPA SOL - INDIVIDUAL E EQUIPES", 58, "ABSOLUTO B (MAS)", true],
  ["COPA SOL - DUPLAS", 58, "ABSOLUTO B (MAS)", false],
  ["COPA SOL POR EQUIPES", 58, "ABSOLUTO B (MAS)", false],
  ["COPA SOL", 900, "Dupla Mista Sub-15", false],
  ["COPA SOL", 901, "EQUIPE SUB-15", false],
  ["COPA SOL", 155, "SUB-15", false],
])("event %j, category %i %j: singles is %s", (eventName, code, name, expected) => {
  expect(isSinglesCategory(eventName, { code, name, entryCount: 4 })).toBe(expected);
});
