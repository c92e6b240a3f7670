import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { describe, expect, onTestFinished, test } from "vitest";
import { createRequestHandler } from "./app";
import { PollingStore } from "./data/polling-store";
import { listen } from "./http/listen";
import { createRouter } from "./http/router";
import { createLogger } from "./logger";
import { JOAO } from "./test/sample-data";
import { SAMPLE_PATHS } from "./test/sample-paths";
import { shareTestServer } from "./test/test-server";

const api = shareTestServer();
const LARGE_PATH = `/api/athletes/${JOAO}/history`;

describe("ETag", () => {
  test.each(SAMPLE_PATHS)("%s answers 304 to its own ETag", async (path) => {
    const { headers } = await api.requestRaw(`/api${path}`);
    const response = await api.requestRaw(`/api${path}`, {
      headers: { "if-none-match": `"other", ${headers.etag}` },
    });
    expect(response).toMatchObject({
      status: 304,
      headers: { etag: headers.etag, "cache-control": "no-cache" },
    });
  });

  test("another ETag gets the body", async () => {
    const response = await api.requestRaw(LARGE_PATH, {
      headers: { "if-none-match": 'W/"other"' },
    });
    expect(response.status).toBe(200);
  });
});

describe("compression", () => {
  test.each([
    ["gzip, deflate, br, zstd", "br", brotliDecompressSync],
    ["gzip", "gzip", gunzipSync],
    ["br;q=0, gzip;q=0.5", "gzip", gunzipSync],
    ["deflate", undefined, (body: Buffer) => body],
  ])("Accept-Encoding %j gives %s", async (acceptEncoding, expectedEncoding, decode) => {
    const plain = await api.requestRaw(LARGE_PATH);
    const { headers, body } = await api.requestRaw(LARGE_PATH, {
      headers: { "accept-encoding": acceptEncoding },
    });
    expect(headers["content-encoding"]).toBe(expectedEncoding);
    expect(headers.vary).toBe("Accept-Encoding");
    expect(decode(body).toString()).toBe(plain.body.toString());
  });
});

test("HEAD has the headers of GET and no body", async () => {
  const { headers, body } = await api.requestRaw(LARGE_PATH);
  const response = await api.requestRaw(LARGE_PATH, { method: "HEAD" });
  expect(response).toMatchObject({
    status: 200,
    headers: {
      etag: headers.etag,
      "content-length": String(body.length),
      "x-content-type-options": "nosniff",
    },
  });
  expect(response.body).toHaveLength(0);
});

test.each(["/ranking?gender=M", "/ranking", "/unknown"])(
  "%s has the security headers",
  async (path) => {
    expect((await api.requestRaw(`/api${path}`)).headers).toMatchObject({
      "content-security-policy": expect.stringContaining("frame-ancestors 'none'"),
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age="),
      "x-content-type-options": "nosniff",
    });
  },
);

describe("log", () => {
  test("a request is one JSON line with the route's pattern", async () => {
    await api.get(`/athletes/${JOAO}/matches?season=2026`);
    expect(JSON.parse(api.logLines.at(-1)!)).toEqual({
      level: "info",
      time: expect.any(String),
      msg: "request",
      method: "GET",
      route: "/api/athletes/:id/matches",
      status: 200,
      durationMs: expect.any(Number),
    });
  });

  test.each([
    "/search?q=secret",
    "/search?q=secret&state=secret",
    "/secret?q=secret",
    `/athletes/${JOAO}/matches?competition=secret`,
  ])("%s leaves no search text", async (path) => {
    await api.get(path);
    expect(api.logLines.join("")).not.toContain("secret");
  });
});

test("an unexpected error gives a 500 whose cause is only in the log", async () => {
  const logLines: string[] = [];
  const logger = createLogger("info", { write: (line) => void logLines.push(line) });
  const routes = createRouter();
  routes.get("/broken", () => {
    throw new Error("failure in /srv/private");
  });
  const store = new PollingStore(api.database, logger);
  const handleRequest = createRequestHandler(routes, { store, logger, clock: () => new Date() });

  const { port, close } = await listen(handleRequest, 0, "127.0.0.1");
  onTestFinished(close);

  const response = await fetch(`http://127.0.0.1:${port}/api/broken`);
  expect(response.status).toBe(500);
  expect(await response.json()).toEqual({
    error: { code: "internal_error", message: "Internal server error" },
  });
  expect(logLines.join("")).toContain("failure in /srv/private");
});

describe("/openapi.json", () => {
  test("describes a parameter with the limits that validate it", async () => {
    const { paths } = await api.getJson("/openapi.json");
    expect(paths["/ranking"].get.parameters.find(({ name }) => name === "limit")).toMatchObject({
      required: false,
      schema: { type: "integer", minimum: 1, maximum: 200 },
    });
  });

  test("describes exactly the fields that are served", async () => {
    const { schemas } = (await api.getJson("/openapi.json")).components;
    const { athlete, matches, snapshots } = await api.getJson(`/athletes/${JOAO}/history`);
    const samples = {
      AthleteRow: athlete,
      Club: athlete.club,
      Match: matches[0],
      MatchAthlete: matches[0].athleteA,
      RatingSnapshot: snapshots[0],
    };
    for (const [name, sample] of Object.entries(samples)) {
      expect(new Set(schemas[name].required), name).toEqual(new Set(Object.keys(sample)));
    }
  });
});
