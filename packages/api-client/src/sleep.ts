export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Ends the current task, so that input and rendering run between the batches of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return sleep(0);
}
