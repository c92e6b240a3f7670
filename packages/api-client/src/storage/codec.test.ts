import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeValue, encodeValue } from "./codec";

const longColumns = {
  ids: Array.from({ length: 40_000 }, (_, index) => index),
  nested: { names: Array.from({ length: 20_000 }, (_, index) => `Conceição ${index}`) },
};

test("decodes what it encoded, for any JSON value", async () => {
  await fc.assert(
    fc.asyncProperty(fc.json({ stringUnit: "binary" }), async (json) => {
      const decoded = await decodeValue(await encodeValue(JSON.parse(json)));
      expect(JSON.stringify(decoded)).toBe(json);
    }),
  );
});

test("splits long arrays into segments, and joins them in order", async () => {
  const text = await encodeValue(longColumns);
  expect(text.split("\n").length).toBeGreaterThan(4);
  expect(JSON.stringify(await decodeValue(text))).toBe(JSON.stringify(longColumns));
});

test("writes only ASCII, so that characters and bytes are the same count", async () => {
  expect(await encodeValue({ name: "D’Ávila 🏓" })).toMatch(/^[\w+/=\n]+$/);
});

test("rejects a text that lacks its last segment", async () => {
  const lines = (await encodeValue(longColumns)).split("\n");
  await expect(decodeValue(lines.slice(0, -1).join("\n"))).rejects.toThrow("is missing");
});
