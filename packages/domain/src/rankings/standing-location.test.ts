import fc from "fast-check";
import { expect, test } from "vitest";
import { listStandings } from "../directory/standings";
import {
  createDirectory,
  createOptionalArbitrary,
  recordsArbitrary,
} from "../directory/test/directory-builders";
import { adaptFilter, findStandingLocation } from "./standing-location";

const directory = await createDirectory([
  { id: "1" },
  { id: "2" },
  { id: "3" },
  { id: "4", active: false },
]);

test("within a tie, the index passes the shared position", () => {
  expect(findStandingLocation(directory, { gender: "M", athleteId: "3" })).toEqual({
    index: 2,
    position: 1,
  });
});

test.each([
  { kind: "an inactive", athleteId: "4" },
  { kind: "an unknown", athleteId: "9" },
])("$kind athlete has no location", ({ athleteId }) => {
  expect(findStandingLocation(directory, { gender: "M", athleteId })).toBeNull();
});

test("an adapted filter keeps the parts that the athlete fits", () => {
  const filter = { gender: "F", category: "A", state: "SP", playedSince: "2026-01-01" } as const;
  expect(adaptFilter(filter, directory.athletes[0]!)).toEqual({
    gender: "M",
    category: "G",
    state: "SP",
  });
});

test("from any list, the adapted filter and the index lead to the athlete's own row", async () => {
  const filterArbitrary = fc.record({
    gender: fc.constantFrom("M", "F"),
    category: createOptionalArbitrary("A", "B"),
    state: createOptionalArbitrary("SP", "RJ"),
    playedSince: createOptionalArbitrary("2026-01-01"),
  });
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, filterArbitrary, async (records, filter) => {
      const generated = await createDirectory(records);
      for (const athlete of generated.athletes.filter(({ active }) => active)) {
        const query = { ...adaptFilter(filter, athlete), athleteId: athlete.id };
        const { index, position } = findStandingLocation(generated, query)!;
        const [row] = listStandings(generated, { ...query, offset: index, limit: 1 }).athletes;
        expect(row).toMatchObject({ id: athlete.id, position });
      }
    }),
  );
});
