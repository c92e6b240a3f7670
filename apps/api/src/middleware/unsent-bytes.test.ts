import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { expect, test } from "vitest";
import { listen } from "../http/listen";
import { limitUnsentBytes, MAX_UNSENT_BYTES } from "./unsent-bytes";

// Larger than the sockets' buffers, and two of them exceed the limit.
const BODY = new Uint8Array(MAX_UNSENT_BYTES * 0.75);

/** Requests `path` twice before reading either body, and returns which bodies arrive whole. */
async function readTwoStalledResponses(path: string) {
  const app = new Hono()
    .use(limitUnsentBytes("/shared"))
    .get("*", (context) => context.body(BODY, 200, { "content-length": String(BODY.length) }));
  const { port, close } = await listen(getRequestListener(app.fetch), 0, "127.0.0.1");
  const url = `http://127.0.0.1:${port}${path}`;
  const responses = [await fetch(url), await fetch(url)];
  const results = await Promise.allSettled(responses.map((response) => response.arrayBuffer()));
  await close();
  return results.map(({ status }) => status === "fulfilled");
}

test("closes the oldest unread response once the limit is exceeded", async () => {
  expect(await readTwoStalledResponses("/history")).toEqual([false, true]);
});

test("does not count responses that share one body", async () => {
  expect(await readTwoStalledResponses("/shared")).toEqual([true, true]);
});
