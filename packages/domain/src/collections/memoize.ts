/**
 * Caches each result of `compute` for as long as its immutable `source` lives. Nothing is evicted,
 * so each of `codes` must have few possible values, as a gender or a state has.
 */
export function memoizeBySource<
  Source extends object,
  Codes extends (string | undefined)[],
  Result,
>(
  compute: (source: Source, ...codes: Codes) => Result,
): (source: Source, ...codes: Codes) => Result {
  const resultsBySource = new WeakMap<Source, Map<string, Result>>();
  return (source, ...codes) => {
    const resultsByKey = resultsBySource.get(source) ?? new Map<string, Result>();
    const key = codes.join("/");
    const result = resultsByKey.get(key) ?? compute(source, ...codes);
    resultsBySource.set(source, resultsByKey.set(key, result));
    return result;
  };
}
