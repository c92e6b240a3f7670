import fc from "fast-check";
import { expect, test } from "vitest";
import { convertToColumns, convertToItems } from "./columns";

const copyAsJson = (value: unknown) => JSON.parse(JSON.stringify(value));

// Few field names, so that arrays of uniform objects and of nearly uniform ones both occur.
const { items } = fc.letrec((tie) => ({
  value: fc.oneof({ maxDepth: 2 }, fc.constantFrom(null, 1, "a"), tie("object"), tie("items")),
  object: fc.record({ id: tie("value"), club: fc.option(tie("value"), { nil: undefined }) }),
  items: fc.oneof(
    fc.array(tie("object"), { maxLength: 3 }),
    fc.array(tie("value"), { maxLength: 3 }),
  ),
}));

test("columns stored as JSON give back the items' own JSON", () => {
  fc.assert(
    fc.property(items, (input) => {
      expect(convertToItems(copyAsJson(convertToColumns(input)))).toEqual(copyAsJson(input));
    }),
  );
});

test("a field's name is stored once, in nested arrays too", () => {
  const matches = [{ sets: [{ pointsA: 11 }, { pointsA: 9 }] }, { sets: [{ pointsA: 4 }] }];
  expect(JSON.stringify(convertToColumns(matches)).match(/pointsA/g)).toHaveLength(1);
});
