import { useMemo } from "react";

/** Keeps the identity of `value` until `key` changes, so that callers need not memoize queries. */
export function useKeyedValue<Value>(value: Value, key: string | undefined): Value {
  "use no memo";
  // oxlint-disable-next-line react-hooks/exhaustive-deps -- `key` identifies `value`.
  return useMemo(() => value, [key]);
}
