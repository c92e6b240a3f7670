import { expect, test } from "vitest";
import { getCompetitionHref, getMatchesHref } from "./hrefs";

test("an undefined parameter is left out", () => {
  expect(getMatchesHref("1", { season: undefined, medal: "gold" })).toBe(
    "/athletes/1/matches?medal=gold",
  );
});

test.each([
  [null, "/competitions/10"],
  ["", "/competitions/10?category="],
  ["A&B 40+", "/competitions/10?category=A%26B%2040%2B"],
])("the event category %j gives %s", (eventCategory, expected) => {
  expect(getCompetitionHref("10", eventCategory)).toBe(expected);
});
