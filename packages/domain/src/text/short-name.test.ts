import { expect, test } from "vitest";
import { shortenPersonName } from "./short-name";

test.each([
  ["João Pedro da Silva", "João Silva"],
  ["Ana Souza", "Ana Souza"],
  ["Ana", "Ana"],
  ["Carlos Alberto de Lima Júnior", "Carlos Lima Júnior"],
  ["Carlos Alberto Lima Jr.", "Carlos Lima Jr."],
  ["Paulo Neto", "Paulo Neto"],
])("shortenPersonName reduces %s to %s", (name, expected) => {
  expect(shortenPersonName(name)).toBe(expected);
});
