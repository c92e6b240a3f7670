import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createDirectory,
  recordsArbitrary,
} from "../../../../packages/domain/src/directory/test/directory-builders";
import { serializeSearchResult } from "./search-json";

test("cached rows give the bytes that JSON.stringify gives", async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const result = { athletes: [...(await createDirectory(records)).athletes], truncated: true };
      const cache = new Map();
      serializeSearchResult(result, cache);
      expect(serializeSearchResult(result, cache).toString()).toBe(JSON.stringify(result));
    }),
  );
});

test.each(['Zé "Bola"', "A\\B", "Line\n", "D’Ávila", "山田 🏓", "\ud800"])(
  "escapes and encodes the name %j",
  async (name) => {
    const result = {
      athletes: [...(await createDirectory([{ name }])).athletes],
      truncated: false,
    };
    expect(serializeSearchResult(result, new Map()).toString()).toBe(JSON.stringify(result));
  },
);
