const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ALPHANUMERIC = /[^a-z0-9]+/g;
const TERM_SEPARATORS = /[\s\-–/,.;]+/;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Splits `text` into folded runs of letters and digits. */
export function splitWords(text: string): string[] {
  return foldText(text).split(NON_ALPHANUMERIC).filter(Boolean);
}

/** Returns the folded first and last word of `name`, which is all that a result card shows. */
export function foldOuterWords(name: string): string {
  return splitWords(name).join(" ").replace(/ .* /, " ");
}

/** Returns the distinct folded terms of a typed `query`. */
export function parseSearchTerms(query: string): string[] {
  const terms = query.split(TERM_SEPARATORS).map((word) => splitWords(word).join(""));
  return [...new Set(terms)].filter(Boolean);
}

/** Returns the tokens under which `word` is found: "D'Ávila" gives "d", "avila" and "davila". */
export function getSearchTokens(word: string): string[] {
  const parts = splitWords(word);
  const joinedSuffixes = parts.slice(0, -1).map((_, index) => parts.slice(index).join(""));
  return [...parts, ...joinedSuffixes];
}

/** Returns a predicate that holds when every term of `query` starts a word of the text. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return () => query.trim() === "";
  return (text) => {
    const tokens = text.split(" ").flatMap(getSearchTokens);
    return terms.every((term) => tokens.some((token) => token.startsWith(term)));
  };
}

/** Compares by code unit, which gives the same order on every JavaScript engine. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
