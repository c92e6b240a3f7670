import fc from "fast-check";
import { expect, test } from "vitest";
import { CARLOS, JOAO } from "../test/sample-data";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();

const listIds = (count: number) => Array.from({ length: count }, (_, index) => index + 1).join(",");

test.each([
  ["gender", "/ranking"],
  ["gender", "/ranking?gender=X"],
  ["gender", "/ranking?gender=M&gender=F"],
  ["state", "/ranking?gender=M&state=XX"],
  ["offset", "/ranking?gender=M&offset=-1"],
  ["offset", "/ranking?gender=M&offset=1.5"],
  ["offset", "/ranking?gender=M&offset=0x10"],
  ["offset", "/ranking?gender=M&offset=99999999999999999999"],
  ["limit", "/ranking?gender=M&limit=0"],
  ["limit", "/ranking?gender=M&limit=201"],
  ["playedSince", "/ranking?gender=M&playedSince=2026-02-30"],
  ["category", "/divisions?gender=M"],
  ["category", "/divisions?gender=M&category=P"],
  ["category", "/divisions?gender=F&category=K"],
  ["category", "/ranking/risers?gender=F&category=K"],
  ["category", `/ranking/location?gender=F&category=K&athleteId=${JOAO}`],
  ["limit", "/search?q=ana&limit=101"],
  ["q", `/search?q=${"a".repeat(101)}`],
  ["ids", "/athletes"],
  ["season", `/athletes/${JOAO}/ratings?season=last`],
  ["b", `/head-to-head?a=${JOAO}`],
  ["b", `/head-to-head?a=${JOAO}&b=${JOAO}`],
])("400 names %s for %s", async (parameter, path) => {
  const response = await api.get(path);
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    error: { code: "bad_request", message: expect.stringMatching(`^${parameter}: `) },
  });
});

test("/athletes takes at most 200 ids", async () => {
  expect(await api.getStatus(`/athletes?ids=${listIds(200)}`)).toBe(200);
  expect(await api.getStatus(`/athletes?ids=${listIds(201)}`)).toBe(400);
});

test.each([
  "",
  "/unknown",
  "/athletes/999",
  "/athletes/a123",
  "/athletes/0101",
  "/athletes/99999999999999999999/matches",
  "/athletes/%00/ratings",
  `/head-to-head?a=x&b=${JOAO}`,
])("404 for %j", async (path) => {
  const response = await api.get(path);
  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: { code: "not_found" } });
});

test.each(["POST", "PUT", "PATCH", "DELETE", "OPTIONS"])("405 for %s", async (method) => {
  const response = await api.get("/ranking?gender=M", { method, body: "{}" });
  expect(response.status).toBe(405);
  expect(response.headers.get("allow")).toBe("GET, HEAD");
  expect(await response.json()).toMatchObject({ error: { code: "method_not_allowed" } });
});

test.each([
  ["a backslash in the path", "/api/athletes/1\\2", {}],
  ["an encoded dot segment", "/api/athletes/%2e%2e", {}],
  ["an invalid Host header", "/api/health", { host: "a b" }],
])("400 with the JSON error for %s", async (_, path, headers) => {
  const { status, body } = await api.requestRaw(path, { headers });
  expect(status).toBe(400);
  expect(JSON.parse(body.toString())).toMatchObject({ error: { code: "bad_request" } });
});

test("431 for a URL over 16 KiB", async () => {
  expect(await api.getStatus(`/search?q=${"a".repeat(20_000)}`)).toBe(431);
});

test("no parameter value gives a 5xx on any documented route", async () => {
  const { paths } = await api.getJson("/openapi.json");
  const valueArbitrary = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        "",
        "1",
        String(JOAO),
        String(CARLOS),
        "5246",
        "nipo-sp",
        "2026",
        "2026-03-08",
      ),
    },
    fc.constantFrom(
      "%00",
      "%",
      "%ED%A0%80",
      "__proto__",
      "-1",
      "1e309",
      "2147483648",
      "0000-01-01",
      "%27--",
    ),
    fc.string({ unit: "binary" }).map(encodeURIComponent),
  );

  for (const template of Object.keys(paths)) {
    const parameters = (paths[template].get.parameters ?? []).map(({ name, required, schema }) => {
      const value = schema.enum
        ? fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...schema.enum) }, valueArbitrary)
        : valueArbitrary;
      return [name, required ? value : fc.option(value, { nil: "", freq: 2 })];
    });
    await fc.assert(
      fc.asyncProperty(
        fc.record<Record<string, string>>(Object.fromEntries(parameters)),
        async (values) => {
          const path = template.replace(/\{(\w+)\}/g, (_, name) => values[name]!);
          const query = Object.entries(values).map(([name, value]) => `${name}=${value}`);
          const { status } = await api.requestRaw(`/api${path}?${query.join("&")}`);
          expect([200, 400, 404]).toContain(status);
        },
      ),
      { numRuns: parameters.length === 0 ? 1 : 80 },
    );
  }
});

test("no path or header value gives a 5xx", async () => {
  const pathArbitrary = fc.oneof(
    fc.constant("/api/ranking?gender=M"),
    fc.stringMatching(/^\/(api\/(athletes\/|search\?)?)?[!-~\x80-\xff]{0,12}$/),
  );
  const headersArbitrary = fc.dictionary(
    fc.constantFrom("accept-encoding", "if-none-match", "x-forwarded-for", "range", "host"),
    fc.stringMatching(/^(gzip|br|;q=|[ -~]){1,8}$/),
    { maxKeys: 2 },
  );
  await fc.assert(
    fc.asyncProperty(
      pathArbitrary,
      fc.constantFrom("GET", "HEAD", "TRACE"),
      headersArbitrary,
      async (path, method, headers) => {
        expect((await api.requestRaw(path, { method, headers })).status).toBeLessThan(500);
      },
    ),
    { numRuns: 400 },
  );
});
