import { createHash } from "node:crypto";
import { unsafeSkipN, xoroshiro128plus, type RandomGenerator } from "pure-rand";

/** A seeded source of random values. Streams with different names are independent. */
export class Random {
  readonly #generator: RandomGenerator;

  constructor(seed: number, streamName: string) {
    const digest = createHash("sha256").update(`${seed}:${streamName}`).digest();
    this.#generator = xoroshiro128plus(digest.readInt32BE());
    // The first outputs of xoroshiro are close to its seed.
    unsafeSkipN(this.#generator, 8);
  }

  /** Returns a value in [0, 1). */
  nextFraction(): number {
    return (this.#generator.unsafeNext() >>> 0) / 2 ** 32;
  }

  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** Picks one of `items`. A `skew` above 1 favours the first ones. */
  pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(this.nextFraction() ** skew * items.length)];
    if (item === undefined) throw new RangeError("items must not be empty");
    return item;
  }

  /** Picks up to `count` distinct `items`, each with a probability that follows its weight. */
  pickWeighted<Item>(
    items: readonly Item[],
    count: number,
    getWeight: (item: Item) => number,
  ): Item[] {
    return items
      .map((item) => ({ item, order: -Math.log(this.nextFraction()) / getWeight(item) }))
      .filter(({ order }) => Number.isFinite(order))
      .sort((left, right) => left.order - right.order)
      .slice(0, count)
      .map(({ item }) => item);
  }
}
