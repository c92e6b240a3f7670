import { expect, test } from "vitest";
import { parseComparedIds } from "./compare-params";

test.each([
  ["a missing parameter", undefined, []],
  ["a repeated parameter", ["1,2", "3"], ["1", "2", "3"]],
  ["spaces and duplicates", "2, 1,2,", ["2", "1"]],
  ["invalid ids", "1,abc,-2,0,1.5,99999999999,3", ["1", "3"]],
  ["the largest federation number", "2147483647", ["2147483647"]],
  ["more than six ids", "1,2,3,4,5,6,7", ["1", "2", "3", "4", "5", "6"]],
])("parseComparedIds handles %s", (_case, parameter, expected) => {
  expect(parseComparedIds(parameter)).toEqual(expected);
});
