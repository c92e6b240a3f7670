import { expect, test } from "vitest";
import { memoizeBySource } from "./memoize";

const listWords = memoizeBySource((words: string[], prefix?: string, suffix?: string) =>
  words.filter((word) => word.startsWith(prefix ?? "") && word.endsWith(suffix ?? "")),
);
const WORDS = ["ab", "ba"];

test("returns the same object for the same source and codes", () => {
  expect(listWords(WORDS, "a")).toBe(listWords(WORDS, "a"));
});

test("computes again for another source", () => {
  listWords(WORDS, "a");
  expect(listWords(["ac"], "a")).toEqual(["ac"]);
});

test("distinguishes codes by their position", () => {
  listWords(WORDS, "a", undefined);
  expect(listWords(WORDS, undefined, "a")).toEqual(["ba"]);
});
