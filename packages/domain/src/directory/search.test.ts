import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { foldText } from "../text/fold";
import type { DirectoryRecord } from "./directory-payload";
import { searchAthletes, type SearchQuery } from "./search";
import {
  CLUBS,
  compareRecords,
  createDirectory,
  createOptionalArbitrary,
  NAME_WORDS,
  recordsArbitrary,
} from "./test/directory-builders";

async function searchIds(records: Partial<DirectoryRecord>[], query: SearchQuery) {
  return searchAthletes(await createDirectory(records), query).athletes.map(({ id }) => id);
}

describe("matching", () => {
  const records = [
    { id: "4471", name: "João Pedro da Silva" },
    { id: "447", name: "Maria da Conceição", clubId: "ace" },
    { id: "9447", name: "Ana-Luísa D'Ávila" },
  ];

  test.each([
    ["silva joao", ["4471"]],
    ["  JOÃO   sil ", ["4471"]],
    ["Silva, João", ["4471"]],
    ["conceicao", ["447"]],
    ["Conceição".normalize("NFD"), ["447"]],
    ["davila", ["9447"]],
    ["avila", ["9447"]],
    ["d’ávila", ["9447"]],
    ["luisa", ["9447"]],
    ["ace saude", ["447"]],
    ["maria saude", ["447"]],
    ["4471", ["4471"]],
    ["04471", ["4471"]],
    ["447", ["447", "4471"]],
    ["ilva", []],
    ["joao conceicao", []],
    ["0", []],
    ["", []],
  ])("%j finds %j", async (q, expectedIds) => {
    expect(await searchIds(records, { q })).toEqual(expectedIds);
  });

  test.each(["%", "__", "s_lva", "j%o", "'", '"', "\\", ".*", "__proto__", "constructor"])(
    "%j is only text",
    async (q) => {
      expect(await searchIds([{ name: "Juliano Silva" }], { q, gender: "M" })).toEqual([]);
    },
  );

  test("an inactive athlete is found", async () => {
    expect(await searchIds([{ active: false }], { q: "lima" })).toEqual(["1"]);
  });

  test("a filter alone lists its athletes", async () => {
    expect(await searchIds([{ state: "SP" }, { state: "AC" }], { q: " ", state: "AC" })).toEqual([
      "2",
    ]);
  });

  test("any name with a letter is found by typing it", async () => {
    await fc.assert(
      fc.asyncProperty(fc.stringMatching(/^[a-cÁç][a-cÁç '’.()/-]{0,20}$/), async (name) => {
        expect(await searchIds([{ name }], { q: name })).toEqual(["1"]);
      }),
    );
  });
});

test("orders name before club, whole word before prefix, then by rating", async () => {
  const records = [
    { id: "1", name: "Ana Santos", rating: 300 },
    { id: "2", name: "Ana Santos", rating: 200 },
    { id: "3", name: "Ana Santosa", rating: 400 },
    { id: "4", name: "Ana Lima", clubId: "santos-sp", rating: 500 },
  ];
  expect(await searchIds(records, { q: "santos" })).toEqual(["1", "2", "3", "4"]);
});

test.each([
  [100, false],
  [101, true],
])("%i matches give 100 rows and truncated = %s", async (matchCount, expected) => {
  const directory = await createDirectory(Array.from({ length: matchCount }, () => ({})));
  const { athletes, truncated } = searchAthletes(directory, { q: "li" });
  expect(athletes).toHaveLength(100);
  expect(truncated).toBe(expected);
});

function searchNaively(records: DirectoryRecord[], terms: string[], filter: SearchQuery) {
  return records
    .filter((record) =>
      (["gender", "category", "state"] as const).every(
        (field) => !filter[field] || filter[field] === record[field],
      ),
    )
    .flatMap((record) => {
      const nameWords = [...foldText(record.name).split(" "), record.id];
      const clubWords = foldText(CLUBS.find((club) => club.id === record.clubId)?.name ?? "").split(
        " ",
      );
      let clubTermCount = 0;
      let prefixTermCount = 0;
      for (const term of new Set(terms.map(foldText))) {
        const words = [nameWords, clubWords].find((candidates) =>
          candidates.some((word) => word.startsWith(term)),
        );
        if (!words) return [];
        if (words === clubWords) clubTermCount += 1;
        if (!words.includes(term)) prefixTermCount += 1;
      }
      return [{ record, clubTermCount, prefixTermCount }];
    })
    .sort(
      (left, right) =>
        left.clubTermCount - right.clubTermCount ||
        left.prefixTermCount - right.prefixTermCount ||
        compareRecords(left.record, right.record),
    )
    .map(({ record }) => ({ id: record.id }));
}

test("agrees with a naive scan", async () => {
  const termArbitrary = fc
    .tuple(
      fc.constantFrom(...NAME_WORDS, "Academia", "clube", "12"),
      fc.integer({ min: 1, max: 8 }),
    )
    .map(([word, length]) => word.slice(0, length));
  const queryArbitrary = fc.record({
    terms: fc.array(termArbitrary, { minLength: 1, maxLength: 3 }),
    gender: createOptionalArbitrary("M", "F"),
    category: createOptionalArbitrary("O"),
    state: createOptionalArbitrary("SP"),
    limit: fc.integer({ min: 1, max: 12 }),
  });
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, queryArbitrary, async (records, { terms, ...query }) => {
      const expected = searchNaively(records, terms, query);
      const result = searchAthletes(await createDirectory(records), {
        ...query,
        q: terms.join(" "),
      });
      expect(result).toMatchObject({
        athletes: expected.slice(0, query.limit),
        truncated: expected.length > query.limit,
      });
    }),
    { numRuns: 400 },
  );
});
