import { findStandings, listStandings } from "@set-a-set/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createDirectory,
  recordsArbitrary,
} from "../../../../packages/domain/src/directory/test/directory-builders";
import { serializeSearchResult, serializeStandings } from "./list-json";

test("a page has the bytes that JSON.stringify gives", async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const directory = await createDirectory(records);
      expect(serializeStandings(findStandings(directory, { gender: "M" })).toString()).toBe(
        JSON.stringify(listStandings(directory, { gender: "M" })),
      );
    }),
  );
});

test("a search result has the bytes that JSON.stringify gives, for uncached rows too", async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const result = { athletes: [...(await createDirectory(records)).athletes], truncated: true };
      expect(serializeSearchResult(result).toString()).toBe(JSON.stringify(result));
    }),
  );
});

test.each(['Zé "Bola"', "A\\B", "Line\n", "D’Ávila", "山田 🏓", "\ud800"])(
  "escapes and encodes %j in every text field of an uncached row",
  async (text) => {
    const { athletes } = await createDirectory([{ name: text, clubId: text, active: false }], {
      clubs: [{ id: text, name: text, city: text, state: null }],
    });
    const result = { athletes: [...athletes], truncated: false };
    expect(serializeSearchResult(result).toString()).toBe(JSON.stringify(result));
  },
);
