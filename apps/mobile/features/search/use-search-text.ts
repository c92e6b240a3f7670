import { useDeferredValue } from "react";
import { useDebounce } from "use-debounce";

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

/** Returns the debounced query for `text`, or "" while `text` is too short to search. */
export function useSearchText(text: string): string {
  const query = text.trim().length >= MIN_QUERY_LENGTH ? text.trim() : "";
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  // A keystroke interrupts the render of the previous query's results.
  const deferredQuery = useDeferredValue(debouncedQuery);
  return query === "" ? "" : deferredQuery;
}
