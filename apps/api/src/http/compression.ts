import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";

// Below this size, dispatching to the thread pool costs as much as compressing.
const MIN_THREAD_POOL_BYTES = 32 * 1024;
// A queued job retains its input and its encoder, so a burst of requests must not grow the queue.
export const MAX_THREAD_POOL_JOBS = 16;

const COMPRESSORS = {
  br: { compressSync: brotliCompressSync, compressAsync: promisify(brotliCompress) },
  gzip: { compressSync: gzipSync, compressAsync: promisify(gzip) },
};

let threadPoolJobCount = 0;

/** Compresses on the thread pool when `content` is large and the pool has room, else synchronously. */
export async function compressContent(
  content: Buffer,
  encoding: keyof typeof COMPRESSORS,
  level: number,
): Promise<Buffer> {
  const { compressSync, compressAsync } = COMPRESSORS[encoding];
  const options =
    encoding === "gzip" ? { level } : { params: { [constants.BROTLI_PARAM_QUALITY]: level } };
  if (content.length < MIN_THREAD_POOL_BYTES || threadPoolJobCount >= MAX_THREAD_POOL_JOBS) {
    return compressSync(content, options);
  }

  threadPoolJobCount += 1;
  try {
    return await compressAsync(content, options);
  } finally {
    threadPoolJobCount -= 1;
  }
}
