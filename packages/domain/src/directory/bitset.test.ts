import fc from "fast-check";
import { expect, test } from "vitest";
import { Bitset } from "./bitset";

const CAPACITY = 128;

test("findNextValue agrees with a sorted array", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(CAPACITY - 1)), fc.nat(CAPACITY), (values, minValue) => {
      const bitset = new Bitset(CAPACITY);
      for (const value of values) bitset.addValue(value);
      const sortedValues = [...values].sort((left, right) => left - right);
      expect(bitset.findNextValue(minValue)).toBe(sortedValues.find((value) => value >= minValue));
    }),
  );
});
