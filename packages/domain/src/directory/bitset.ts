const WORD_BITS = 32;
const WORD_INDEX_SHIFT = 5;
const HIGHEST_BIT = 0x8000_0000;
const ALL_BITS = 0xffff_ffff;

/** A set of the integers below `capacity`. Each word holds 32 of them, from its highest bit. */
export class Bitset {
  private readonly words: Int32Array;

  constructor(capacity: number) {
    this.words = new Int32Array(Math.ceil(capacity / WORD_BITS));
  }

  addValue(value: number): void {
    const wordIndex = value >> WORD_INDEX_SHIFT;
    this.words[wordIndex] = (this.words[wordIndex] ?? 0) | (HIGHEST_BIT >>> (value % WORD_BITS));
  }

  /** Returns the smallest value that is at least `minValue`, if there is one. */
  findNextValue(minValue: number): number | undefined {
    const { words } = this;
    let mask = ALL_BITS >>> (minValue % WORD_BITS);
    for (let wordIndex = minValue >> WORD_INDEX_SHIFT; wordIndex < words.length; wordIndex += 1) {
      const word = (words[wordIndex] ?? 0) & mask;
      if (word !== 0) return wordIndex * WORD_BITS + Math.clz32(word);
      mask = ALL_BITS;
    }
    return undefined;
  }
}
