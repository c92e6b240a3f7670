import { describe, expect, test } from "vitest";
import { startTestServer, shareTestServer } from "../test/test-server";
import { createRequestCounter, MAX_TRACKED_CLIENTS } from "./rate-limit";

const api = shareTestServer();

/** Sends one request for each X-Forwarded-For value to a server that allows one a minute. */
async function getStatuses(trustedProxies: string[], forwardedForValues: string[]) {
  const server = await startTestServer(api.databaseUrl, { rateLimitPerMinute: 1, trustedProxies });
  const statuses = [];
  for (const value of forwardedForValues) {
    statuses.push(await server.getStatus("/health", { headers: { "x-forwarded-for": value } }));
  }
  return statuses;
}

test("answers 429 past the limit, until the minute ends", async () => {
  let nowMs = 0;
  const server = await startTestServer(api.databaseUrl, {
    rateLimitPerMinute: 2,
    clock: () => new Date(nowMs),
  });
  expect([await server.getStatus("/health"), await server.getStatus("/health")]).toEqual([
    200, 200,
  ]);

  nowMs = 45_000;
  const response = await server.get("/health");
  expect(response.status).toBe(429);
  expect(response.headers.get("retry-after")).toBe("15");
  expect(await response.json()).toMatchObject({ error: { code: "rate_limited" } });

  nowMs = 60_000;
  expect(await server.getStatus("/health")).toBe(200);
});

test("a limit of 0 disables it", async () => {
  const server = await startTestServer(api.databaseUrl, { rateLimitPerMinute: 0 });
  expect(await server.getStatus("/health")).toBe(200);
});

test.each([[[]], [["192.0.2.0/24"]]])(
  "ignores X-Forwarded-For from a peer outside %j",
  async (trustedProxies) => {
    expect(await getStatuses(trustedProxies, ["203.0.113.1", "203.0.113.2"])).toEqual([200, 429]);
  },
);

describe("behind a trusted proxy", () => {
  test.each([
    ["203.0.113.1", "203.0.113.2"],
    ["::ffff:203.0.113.1", "::ffff:203.0.113.2"],
    ["2001:db8:0:100::1", "2001:db8:0:200::1"],
  ])("%s and %s are two clients", async (first, second) => {
    expect(await getStatuses(["loopback"], [first, second])).toEqual([200, 200]);
  });

  test.each([
    ["198.51.100.1, 203.0.113.1", "198.51.100.2, 203.0.113.1"],
    ["203.0.113.1", "::ffff:203.0.113.1"],
    ["2001:db8:0:100::1", "2001:DB8:0:1ff:abcd::2"],
    ["fe80::1%eth0.1", "fe80::2%br-0"],
    ["not-an-address", "203.0.113.1:4000"],
  ])("%s and %s are one client", async (first, second) => {
    expect(await getStatuses(["loopback"], [first, second])).toEqual([200, 429]);
  });
});

describe("createRequestCounter", () => {
  test("evicts idle clients past its capacity and keeps counting an active one", () => {
    const countRequest = createRequestCounter();
    countRequest("idle", 0);
    for (let index = 0; index < MAX_TRACKED_CLIENTS; index += 1) {
      countRequest(String(index), 0);
      countRequest("active", 0);
    }
    expect(countRequest("idle", 0).requestCount).toBe(1);
    expect(countRequest("active", 0).requestCount).toBe(MAX_TRACKED_CLIENTS + 1);
  });

  test("starts a new window when the clock is set back", () => {
    const countRequest = createRequestCounter();
    countRequest("client", 3_600_000);
    expect(countRequest("client", 0)).toEqual({ startMs: 0, requestCount: 1 });
  });
});
