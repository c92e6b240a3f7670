import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { encodeBody, encodeSharedBody } from "./encoded-body";
import { createResponseCache } from "./response-cache";

const MEGABYTE = 1024 * 1024;

test.each([
  ["br", brotliDecompressSync],
  ["gzip", gunzipSync],
] as const)("a shared body in %s decodes to its content", async (encoding, decode) => {
  const content = Buffer.alloc(MEGABYTE, "Conceição ");
  const { bytes } = await encodeSharedBody(content, encoding);
  expect(decode(bytes).equals(content)).toBe(true);
});

test("a body retains no more memory than its length", () => {
  const { bytes } = encodeBody(Buffer.alloc(5000, "a"), "gzip");
  expect(bytes.buffer.byteLength).toBe(bytes.length);
});

test("the response cache evicts by size", () => {
  const cache = createResponseCache();
  const body = encodeBody(Buffer.alloc(MEGABYTE), "identity");
  for (let index = 0; index < 100; index += 1) cache.set(String(index), body);
  expect(cache.size).toBeLessThan(25);
  expect(cache.has("99")).toBe(true);
});
