import { expect, test } from "vitest";
import { compressContent, MAX_THREAD_POOL_JOBS } from "./compression";

test("a job past the thread pool's limit runs at once instead of queueing", async () => {
  const content = Buffer.alloc(100_000);
  const jobs = Array.from({ length: MAX_THREAD_POOL_JOBS + 1 }, (_, index) =>
    compressContent(content, "br", 1).then(() => index),
  );
  expect(await Promise.race(jobs)).toBe(MAX_THREAD_POOL_JOBS);
  await Promise.all(jobs);
});
