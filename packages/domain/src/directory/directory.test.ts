import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { buildDirectory, findAthletes } from "./directory";
import { encodeDirectory } from "./directory-payload";
import {
  CLUBS,
  compareRecords,
  createDirectory,
  createRecord,
  recordsArbitrary,
} from "./test/directory-builders";

function createPayload(athleteCount: number) {
  const athletes = Array.from({ length: athleteCount }, (_, index) => createRecord({}, index));
  return encodeDirectory({ dataVersion: "v1", clubs: [], athletes, absoluteRankings: [] });
}

describe("buildDirectory", () => {
  test("restores every record, ordered by rating, name and id", async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const { athletes } = await createDirectory(records);
        expect(athletes).toMatchObject(
          records.toSorted(compareRecords).map((record) => ({
            ...record,
            federationId: record.id,
            club: CLUBS.find((club) => club.id === record.clubId) ?? null,
          })),
        );
      }),
    );
  });

  test("ranks an athlete among the active athletes of the same gender", async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        for (const athlete of (await createDirectory(records)).athletes) {
          const higherRated = records.filter(
            ({ active, gender, rating }) =>
              active && gender === athlete.gender && rating > athlete.rating,
          );
          expect(athlete.nationalRank).toBe(athlete.active ? higherRated.length + 1 : null);
        }
      }),
    );
  });

  test("orders Ranking Absoluto entries by position and groups them by athlete", async () => {
    const third = { athleteId: "1", gender: "M", division: "A", position: 3, points: 10 } as const;
    const first = { athleteId: "2", gender: "M", division: "A", position: 1, points: 90 } as const;
    const second = { athleteId: "1", gender: "M", division: "B", position: 2, points: 50 } as const;
    const directory = await createDirectory([{}, {}], { absoluteRankings: [third, first, second] });
    expect(directory.absoluteRankings).toEqual([first, second, third]);
    expect(directory.absoluteRankingsByAthleteId.get("1")).toEqual([second, third]);
  });

  test("yields to the event loop at least once for every 2,000 athletes", async () => {
    const yieldToEventLoop = vi.fn(() => Promise.resolve());
    await buildDirectory(createPayload(10_000), yieldToEventLoop);
    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(5);
  });

  test("rejects a payload with a truncated column", async () => {
    const payload = createPayload(3);
    payload.athletes.rating.pop();
    await expect(buildDirectory(payload, () => Promise.resolve())).rejects.toThrow(RangeError);
  });
});

test("findAthletes keeps the requested order and omits unknown ids", async () => {
  const directory = await createDirectory([{}, {}, {}]);
  expect(findAthletes(directory, ["3", "99", "1"]).map(({ id }) => id)).toEqual(["3", "1"]);
});
