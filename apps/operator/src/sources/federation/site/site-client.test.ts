import { once } from "node:events";
import { describe, expect, test } from "vitest";
import { SiteError } from "../site-error";
import { createTestClient, type LoggedRequest } from "../test/test-client";

const PAGE = { kind: "profile", path: "/iUI/Site/Page" } as const;

function createStatusReply(status: number, headers = {}) {
  return new Response(null, { status, headers });
}

function getSendTimes(requests: LoggedRequest[]) {
  return requests.map((request) => request.sentAtMs);
}

async function waitForAbort({ signal }: LoggedRequest): Promise<never> {
  if (!signal.aborted) await once(signal, "abort");
  throw signal.reason;
}

test("names itself in User-Agent", async () => {
  const { client, requests } = createTestClient(() => "ok");
  await client.fetchText(PAGE);
  expect(requests[0]?.headers.get("user-agent")).toMatch(/^SetASet\//);
});

test("leaves paceMs between requests, robots.txt included", async () => {
  const { client, requests } = createTestClient(() => "ok", { paceMs: 1000 });
  await client.fetchText(PAGE);
  await client.fetchText(PAGE);
  expect(getSendTimes(requests)).toEqual([1000, 2000]);
});

test("reports every request by kind, retries included", async () => {
  const kinds: string[] = [];
  const { client } = createTestClient((_, index) => (index === 0 ? createStatusReply(503) : "ok"), {
    onRequest: (kind) => kinds.push(kind),
  });
  await client.fetchText(PAGE);
  expect(kinds).toEqual(["robots.txt", "profile", "profile"]);
});

describe("robots.txt", () => {
  test.each(["User-agent: *\nDisallow: /", "User-agent: SetASet\nDisallow: /IUI/site/"])(
    "obeys %j",
    async (rules) => {
      const { client, requests } = createTestClient(() => "ok", {
        getRobots: () => new Response(rules),
      });
      await expect(client.fetchText(PAGE)).rejects.toThrow("robots.txt disallows profile requests");
      expect(requests).toEqual([]);
    },
  );

  test("ignores the rules for other agents", async () => {
    const { client } = createTestClient(() => "ok", {
      getRobots: () => new Response("User-agent: other\nDisallow: /"),
    });
    expect(await client.fetchText(PAGE)).toBe("ok");
  });

  test("obeys a Crawl-delay above the pace", async () => {
    const getRobots = () => new Response("User-agent: *\nCrawl-delay: 5");
    const { client, requests } = createTestClient(() => "ok", { paceMs: 1000, getRobots });
    await client.fetchText(PAGE);
    expect(getSendTimes(requests)).toEqual([5000]);
  });

  test("requests nothing while it answers with a server error", async () => {
    const { client, requests } = createTestClient(() => "ok", {
      getRobots: () => createStatusReply(500),
    });
    await expect(client.fetchText(PAGE)).rejects.toThrow("robots.txt could not be read");
    expect(requests).toEqual([]);
  });

  test("is read again after a day", async () => {
    let rules = "";
    const { client, clock } = createTestClient(() => "ok", {
      getRobots: () => new Response(rules),
    });
    await client.fetchText(PAGE);
    rules = "User-agent: *\nDisallow: /";
    clock.setNow("2026-03-17T13:00:00Z");
    await expect(client.fetchText(PAGE)).rejects.toThrow("disallows");
  });
});

describe("an unavailable site", () => {
  test("is retried with exponential backoff", async () => {
    const { client, requests } = createTestClient(() => createStatusReply(503), { paceMs: 1000 });
    await expect(client.fetchText(PAGE)).rejects.toThrow("HTTP status 503");
    expect(getSendTimes(requests)).toEqual([1000, 3000, 7000, 15_000]);
  });

  test.each(["120", "Mon, 16 Mar 2026 12:02:00 GMT"])(
    "is left alone for Retry-After: %s",
    async (value) => {
      const { client, requests } = createTestClient((_, index) =>
        index === 0 ? createStatusReply(429, { "retry-after": value }) : "ok",
      );
      await client.fetchText(PAGE);
      expect(getSendTimes(requests)).toEqual([0, 120_000]);
    },
  );

  test("fails the run when Retry-After exceeds an hour", async () => {
    const { client } = createTestClient(() => createStatusReply(503, { "retry-after": "86400" }));
    const error = await client.fetchText(PAGE).catch((reason) => reason);
    expect(error.message).toContain("1440 minutes");
    expect(error).not.toBeInstanceOf(SiteError);
  });

  test("times out", async () => {
    const { client } = createTestClient(waitForAbort, { timeoutMs: 5 });
    await expect(client.fetchText(PAGE)).rejects.toThrow("timeout after 5 ms");
  });

  test("is reported without its address", async () => {
    const { client } = createTestClient(() => Promise.reject(new Error("ECONNREFUSED 127.0.0.1")));
    await expect(client.fetchText(PAGE)).rejects.toThrow(/^connection failed$/);
  });
});

test("an abort ends the request in flight without a retry", async () => {
  const controller = new AbortController();
  const abortRun = (request: LoggedRequest) => {
    controller.abort(new Error("interrupted"));
    return waitForAbort(request);
  };
  const { client, requests } = createTestClient(abortRun, { signal: controller.signal });
  await expect(client.fetchText(PAGE)).rejects.toThrow("interrupted");
  expect(requests).toHaveLength(1);
});

test("stops reading an endless response", async () => {
  const chunk = new Uint8Array(1_000_000);
  const { client } = createTestClient(
    () => new Response(new ReadableStream({ pull: (stream) => stream.enqueue(chunk) })),
  );
  await expect(client.fetchText(PAGE)).rejects.toThrow("response exceeds");
});

describe("cookies", () => {
  const headers = { "set-cookie": "ASP.NET_SessionId=one; path=/; HttpOnly" };

  test("are sent back", async () => {
    const { client, requests } = createTestClient(() => new Response("ok", { headers }));
    await client.fetchText(PAGE);
    await client.fetchText({ ...PAGE, form: {} });
    expect(requests[1]?.headers.get("cookie")).toBe("ASP.NET_SessionId=one");
  });

  test("are dropped after two replies that a stale session can cause", async () => {
    const { client, requests } = createTestClient(
      (_, index) => new Response(index < 2 ? "Invalid viewstate" : "ok", { headers }),
    );
    expect(await client.retryUnexpectedReply(() => client.fetchText(PAGE))).toBe("ok");
    expect(requests.map((request) => request.headers.has("cookie"))).toEqual([false, true, false]);
  });
});

describe("a redirect", () => {
  test("within the origin is followed", async () => {
    const { client } = createTestClient(({ path }) =>
      path === "/moved" ? "ok" : createStatusReply(302, { location: "/moved" }),
    );
    expect(await client.fetchText(PAGE)).toBe("ok");
  });

  test("to another origin is refused", async () => {
    const { client, requests } = createTestClient(() =>
      createStatusReply(302, { location: "https://other.invalid/" }),
    );
    await expect(client.fetchText(PAGE)).rejects.toThrow("another origin");
    expect(requests).toHaveLength(1);
  });

  test("that loops ends in an error", async () => {
    const { client } = createTestClient(({ path }) => createStatusReply(302, { location: path }));
    await expect(client.fetchText(PAGE)).rejects.toThrow("HTTP status 302");
  });
});
