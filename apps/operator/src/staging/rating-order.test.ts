import { addCalendarDays } from "@set-a-set/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createProfileEvent } from "../test/records";
import { sortByRatingOrder } from "./rating-order";

test("events rated in any order form one chain whose dates never go back", () => {
  const results = fc.array(
    fc.record({ dayOffset: fc.nat(60), change: fc.integer({ min: -2, max: 2 }) }),
  );
  fc.assert(
    fc.property(results, (ratedResults) => {
      let rating = 500;
      const events = ratedResults
        .map(({ dayOffset, change }) =>
          createProfileEvent(addCalendarDays("2025-01-01", dayOffset), rating, (rating += change)),
        )
        .sort((left, right) => right.date.localeCompare(left.date));

      const sorted = sortByRatingOrder(events);
      expect(sorted).toHaveLength(events.length);
      for (const [index, older] of sorted.slice(1).entries()) {
        expect(older.ratingAfter).toBe(sorted[index]!.ratingBefore);
        expect(older.date <= sorted[index]!.date).toBe(true);
      }
    }),
  );
});

test.each([
  [
    "has a gap",
    [createProfileEvent("2025-02-08", 480, 490), createProfileEvent("2025-01-11", 500, 520)],
  ],
  [
    "needs a delay of a year",
    [createProfileEvent("2025-02-08", 480, 500), createProfileEvent("2024-01-11", 500, 520)],
  ],
])("the order of play stands when the chain %s", (_, events) => {
  expect(sortByRatingOrder(events)).toEqual(events);
});
