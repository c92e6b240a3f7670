import { getSearchTokens } from "../text/fold";

export const NO_MATCH = 0;
export const PREFIX_MATCH = 1;
export const WHOLE_WORD_MATCH = 2;

interface Posting {
  token: string;
  textIndexes: number[];
}

/** An inverted index from folded words to the texts that contain them. */
export class WordIndex {
  private textCount = 0;
  /** Keyed by the unfolded word, so that each distinct word is folded once. */
  private readonly textIndexesByWord = new Map<string, number[]>();
  private readonly postingsByInitial = new Map<string, Posting[]>();

  /** Appends `text`; its index is the number of texts added before it. */
  addText(text: string): void {
    for (const word of text.split(" ")) {
      (this.textIndexesByWord.get(word) ?? this.addWord(word)).push(this.textCount);
    }
    this.textCount += 1;
  }

  /** Returns, for each text index, NO_MATCH, PREFIX_MATCH or WHOLE_WORD_MATCH. */
  matchTerm(term: string): Uint8Array {
    const matches = new Uint8Array(this.textCount);
    for (const { token, textIndexes } of this.postingsByInitial.get(term.charAt(0)) ?? []) {
      if (!token.startsWith(term)) continue;
      const match = token === term ? WHOLE_WORD_MATCH : PREFIX_MATCH;
      for (const index of textIndexes) {
        if (matches[index] !== WHOLE_WORD_MATCH) matches[index] = match;
      }
    }
    return matches;
  }

  private addWord(word: string): number[] {
    const textIndexes: number[] = [];
    this.textIndexesByWord.set(word, textIndexes);
    for (const token of getSearchTokens(word)) {
      const postings = this.postingsByInitial.get(token.charAt(0)) ?? [];
      postings.push({ token, textIndexes });
      this.postingsByInitial.set(token.charAt(0), postings);
    }
    return textIndexes;
  }
}
