import { getSearchTokens } from "../text/fold";

export interface Posting<Value> {
  token: string;
  /** The values added with a text that contains `token`. */
  values: readonly Value[];
}

/** An inverted index from folded words to values. */
export class WordIndex<Value> {
  /** Keyed by the unfolded word, so that each distinct word is folded once. */
  private readonly valuesByWord = new Map<string, Value[]>();
  private readonly postingsByInitial = new Map<string, Posting<Value>[]>();

  addText(text: string, value: Value): void {
    for (const word of text.split(" ")) {
      (this.valuesByWord.get(word) ?? this.addWord(word)).push(value);
    }
  }

  /** Returns the postings whose token starts with the folded `term`. */
  findPostings(term: string): Posting<Value>[] {
    const postings = this.postingsByInitial.get(term.charAt(0)) ?? [];
    return postings.filter(({ token }) => token.startsWith(term));
  }

  private addWord(word: string): Value[] {
    const values: Value[] = [];
    this.valuesByWord.set(word, values);
    for (const token of getSearchTokens(word)) {
      const postings = this.postingsByInitial.get(token.charAt(0)) ?? [];
      postings.push({ token, values });
      this.postingsByInitial.set(token.charAt(0), postings);
    }
    return values;
  }
}
