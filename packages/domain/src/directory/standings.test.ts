import fc from "fast-check";
import { expect, test } from "vitest";
import type { DirectoryRecord } from "./directory-payload";
import { listStandings, type StandingsQuery } from "./standings";
import {
  compareRecords,
  createDirectory,
  createOptionalArbitrary,
  recordsArbitrary,
} from "./test/directory-builders";

const filterArbitrary = fc.record({
  gender: fc.constantFrom("M", "F"),
  category: createOptionalArbitrary("N", "O", "I", "J"),
  state: createOptionalArbitrary("SP", "RJ"),
  playedSince: createOptionalArbitrary(
    "2025-01-01",
    "2025-05-10",
    "2025-05-11",
    "2026-02-28",
    "2026-03-01",
  ),
});

/** The generated ratings lie around one band limit, 251. */
function inferPreviousCategory({ gender, category, rating, weeklyChange }: DirectoryRecord) {
  const previousRating = rating - (weeklyChange ?? 0);
  if (previousRating < 251 && rating >= 251) return gender === "M" ? "O" : "J";
  if (previousRating >= 251 && rating < 251) return gender === "M" ? "N" : "I";
  return category;
}

function listNaively(records: DirectoryRecord[], query: StandingsQuery) {
  const { gender, category, state, playedSince } = query;
  const candidates = records
    .filter((record) => record.active && record.gender === gender)
    .filter((record) => !state || record.state === state)
    .filter((record) => !playedSince || (record.lastPlayedOn ?? "") >= playedSince);
  const listed = candidates.filter((record) => !category || record.category === category);
  const previouslyListed = candidates
    .filter((record) => record.weeklyChange !== null)
    .filter((record) => !category || inferPreviousCategory(record) === category)
    .map(({ id, rating, weeklyChange }) => ({ id, rating: rating - weeklyChange! }));

  return listed.toSorted(compareRecords).map(({ id, rating }) => {
    const position = 1 + listed.filter((other) => other.rating > rating).length;
    const previous = previouslyListed.find((other) => other.id === id);
    if (!previous) return { id, position, positionChange: null };
    const previousPosition =
      1 + previouslyListed.filter((other) => other.rating > previous.rating).length;
    return { id, position, positionChange: previousPosition - position };
  });
}

test("a relegated athlete is new to the division and moves nobody up", async () => {
  const directory = await createDirectory([
    { category: "O", rating: 250, weeklyChange: 0 },
    { category: "O", rating: 245, weeklyChange: -15 },
  ]);
  const { athletes } = listStandings(directory, { gender: "M", category: "O" });
  expect(athletes.map(({ positionChange }) => positionChange)).toEqual([0, null]);
});

test("a promoted athlete moves up those who stay in the division", async () => {
  const directory = await createDirectory([
    { category: "N", rating: 270, weeklyChange: 20 },
    { category: "O", rating: 245, weeklyChange: 0 },
  ]);
  const { athletes } = listStandings(directory, { gender: "M", category: "O" });
  expect(athletes).toMatchObject([{ position: 1, positionChange: 1 }]);
});

test("tied athletes share a position: 1, 2, 2, 4", async () => {
  const directory = await createDirectory([900, 1000, 1100, 1000].map((rating) => ({ rating })));
  const { athletes } = listStandings(directory, { gender: "M" });
  expect(athletes.map(({ position }) => position)).toEqual([1, 2, 2, 4]);
});

test("ties are ordered by name ignoring accents, then by numeric id", async () => {
  const directory = await createDirectory([
    { id: "1", name: "Bruno" },
    { id: "10", name: "Álvaro" },
    { id: "9", name: "Álvaro" },
  ]);
  const { athletes } = listStandings(directory, { gender: "M" });
  expect(athletes.map(({ id }) => id)).toEqual(["9", "10", "1"]);
});

test("a weekly change larger than the rating does not fail a division", async () => {
  const directory = await createDirectory([{ category: "O", rating: 100, weeklyChange: 150 }]);
  expect(listStandings(directory, { gender: "M", category: "O" }).total).toBe(1);
});

test("a page has 50 rows by default", async () => {
  const directory = await createDirectory(Array.from({ length: 51 }, () => ({})));
  const page = listStandings(directory, { gender: "M" });
  expect(page.total).toBe(51);
  expect(page.athletes).toHaveLength(50);
});

test("category K is an empty list", async () => {
  const directory = await createDirectory([{}]);
  expect(listStandings(directory, { gender: "M", category: "K" })).toEqual({
    total: 0,
    athletes: [],
  });
});

test("any sequence of filters on one directory agrees with a naive ranking", async () => {
  const filtersArbitrary = fc.array(filterArbitrary, { minLength: 12, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, filtersArbitrary, async (records, filters) => {
      const directory = await createDirectory(records);
      for (const filter of filters) {
        const expected = listNaively(records, filter);
        expect(listStandings(directory, { ...filter, limit: Infinity })).toMatchObject({
          total: expected.length,
          athletes: expected,
        });
      }
    }),
  );
});

test("pages of any size concatenate to the whole list", async () => {
  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      filterArbitrary,
      fc.integer({ min: 1, max: 7 }),
      async (records, filter, limit) => {
        const directory = await createDirectory(records);
        const rows = [];
        for (let offset = 0; offset <= records.length; offset += limit) {
          rows.push(...listStandings(directory, { ...filter, offset, limit }).athletes);
        }
        expect(rows).toMatchObject(listNaively(records, filter));
      },
    ),
  );
});

test("the lists of a playedSince that is no longer requested are evicted", async () => {
  const { rankedLists } = await createDirectory([{}]);
  const filter = { gender: "M", playedSince: "2020-01-01" } as const;
  const firstList = rankedLists.getList(filter);
  expect(rankedLists.getList(filter)).toBe(firstList);

  for (let day = 10; day < 20; day += 1)
    rankedLists.getList({ gender: "M", playedSince: `2026-01-${day}` });
  expect(rankedLists.getList(filter)).not.toBe(firstList);
});
