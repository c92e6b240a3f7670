import {
  GENDERS,
  addCalendarDays,
  createSnapshots,
  foldOuterWords,
  getCategoryForRating,
  orientMatches,
  selectCountedMatches,
  splitWords,
  summarizeRecord,
} from "@set-a-set/domain";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { setUpImportHarness } from "../test/import-harness";
import { createAthletes, createMatch, createRating } from "../test/records";
import { foldOuterWords as foldOuterWordsInSql, foldWords } from "./names";
import type { Sql } from "./publish-context";
import { selectBandCategory } from "./rating-bands";

const { clear, database, importFromFile, importFromSite, selectRows } = await setUpImportHarness();

const evaluate = async (expression: Sql) =>
  (await database.selectNoFrom(expression.as("value")).executeTakeFirstOrThrow()).value;
const selectAthlete = async () => (await selectRows("select * from athletes where id = 1"))[0];

test("form and last day played agree with the domain's functions", async () => {
  const matchArbitrary = fc.record({
    date: fc.constantFrom("2024-12-31", "2025-01-01", "2025-03-08"),
    athleteIds: fc.constantFrom([1, 2], [2, 1], [1, undefined], [undefined, 1]),
    winnerSide: fc.constantFrom("A", "B", null),
    walkover: fc.constantFrom(false, false, false, true),
  });
  const property = fc.asyncProperty(
    fc.array(matchArbitrary, { maxLength: 50, size: "max" }),
    async (matches) => {
      const records = matches.map(({ athleteIds: [idA, idB], ...fields }, index) =>
        createMatch({ ...fields, id: String(index), athleteA: { id: idA }, athleteB: { id: idB } }),
      );
      await importFromFile([...createAthletes(2), ...records]);

      const newestFirst = records
        .toSorted((left, right) => left.date.localeCompare(right.date))
        .toReversed()
        .map((record) => ({ ...record, athleteAId: String(record.athleteA.id) }));
      const history = orientMatches(newestFirst, "1");
      expect(await selectAthlete()).toMatchObject({
        form: summarizeRecord(history).recent.results.join(""),
        last_played_on: selectCountedMatches(history)[0]?.match.date ?? null,
      });
    },
  );
  await fc.assert(property.beforeEach(clear), { numRuns: 8 });
});

test.each([
  ["winner", { winnerSide: "B" }, "LL"],
  ["walkover", { walkover: true }, "L"],
  ["date", { date: "2025-03-09" }, "WL"],
  ["play order", { playOrder: 102 }, "WL"],
] as const)("a corrected %s updates the form", async (_, correction, form) => {
  const win = createMatch({ id: "100", playOrder: 100 });
  const loss = createMatch({ id: "101", playOrder: 101, winnerSide: "B" });
  await importFromSite([...createAthletes(2), win, loss]);
  await importFromSite([...createAthletes(2), { ...win, ...correction }, loss]);
  expect(await selectAthlete()).toMatchObject({ form });
});

test("the weekly change agrees with the domain's snapshots", async () => {
  const weeksArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { maxLength: 5 });
  const property = fc.asyncProperty(weeksArbitrary, async (weekOffsets) => {
    const records = weekOffsets.map((offset) =>
      createRating(addCalendarDays("2025-03-10", -7 * offset), 1390 + offset),
    );
    await importFromFile([...createAthletes(1), ...records]);

    const ratings = [...records, createRating("2025-03-10", 1420)]
      .toSorted((left, right) => left.week.localeCompare(right.week))
      .map(({ week, rating }) => ({ weekStart: week, rating, category: "C" as const }));
    expect(await selectAthlete()).toMatchObject({
      weekly_change: createSnapshots("1", ratings).at(-1)!.change,
    });
  });
  await fc.assert(property.beforeEach(clear), { numRuns: 5 });
});

test.each([
  ["words", foldWords, (text: string) => splitWords(text).join(" ")],
  ["the outer words", foldOuterWordsInSql, foldOuterWords],
])("SQL folds %s as the domain does", async (_, foldInSql, foldInDomain) => {
  const text = fc.string({ unit: fc.constantFrom(..."aZ09 ÁãÇéñÜª'’-.\\%".split("")) });
  await fc.assert(
    fc.asyncProperty(text, async (value) => {
      expect(await evaluate(foldInSql(sql.val(value)))).toBe(foldInDomain(value));
    }),
  );
});

test("SQL finds the rating band as the domain does", async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...GENDERS), fc.nat(3500), async (gender, rating) => {
      const category = await evaluate(selectBandCategory(sql.lit(gender), sql.lit(rating)));
      expect(category).toBe(getCategoryForRating(gender, rating));
    }),
  );
});
