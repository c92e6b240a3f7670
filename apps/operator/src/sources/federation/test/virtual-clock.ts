/** A clock that only `sleep` and `setNow` advance, so that no test waits or measures real time. */
export function createVirtualClock(start = "2026-03-16T12:00:00Z") {
  let nowMs = Date.parse(start);
  return {
    getNow: () => new Date(nowMs),
    setNow: (instant: string) => {
      nowMs = Date.parse(instant);
    },
    sleep: async (durationMs: number, signal: AbortSignal) => {
      signal.throwIfAborted();
      nowMs += durationMs;
    },
  };
}
