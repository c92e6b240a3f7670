import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { runProgram } from "@set-a-set/operator";
import { describe, expect, test } from "vitest";
import { FederationSite } from "../../dev/federation/site/federation-site";
import { createFederationFixture, getRunInstant } from "./support/federation-fixture";
import { listPlayedEventIds } from "./support/world-truth";

function createSite(size = 60, date = "2026-01-12") {
  return new FederationSite({ size, firstSeason: 2026, date });
}

async function runCommand(site: FederationSite, commandLine: string, env = {}) {
  const [stdout, stderr] = [new PassThrough(), new PassThrough()];
  const exitCode = await runProgram(commandLine.split(" "), {
    env: { FEDERATION_URL: "http://127.0.0.1", FEDERATION_PACE_MS: "0", ...env },
    fetch: site.fetch,
    getNow: () => new Date(getRunInstant(site.world.date)),
    signal: new AbortController().signal,
    stdout,
    stderr,
  });
  return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
}

function runProbe(site: FederationSite) {
  return runCommand(site, `probe --event ${listPlayedEventIds(site.world)[0]}`);
}

describe("import federation", () => {
  test("reads each --event", async () => {
    const { site, databaseUrl, getRequestedIds } = await createFederationFixture();
    const [first, second] = listPlayedEventIds(site.world);
    const result = await runCommand(site, `import federation --event ${first} --event ${second}`, {
      DATABASE_URL: databaseUrl,
    });
    expect(result).toMatchObject({ exitCode: 0, stderr: "" });
    expect(getRequestedIds("event-results")).toEqual(new Set([first, second]));
  });

  test.each([
    ["import federation", { FEDERATION_URL: undefined }, "FEDERATION_URL must be set"],
    ["import federation", { FEDERATION_URL: "localhost:4000" }, "FEDERATION_URL must be set"],
    ["import federation", { FEDERATION_PACE_MS: "" }, "FEDERATION_PACE_MS must be a whole number"],
    ["import federation", { FEDERATION_TIMEOUT_MS: "0" }, "FEDERATION_TIMEOUT_MS must be above 0"],
    ["import federation --event 5x", {}, "An event number is a whole number"],
    ["import federation --event 5 --from-event 1", {}, "cannot be used with"],
  ])("%s with %j is refused before any request", async (commandLine, env, expectedMessage) => {
    const site = createSite();
    expect(await runCommand(site, commandLine, env)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
    expect(site.requests).toEqual([]);
  });
});

describe("probe", () => {
  test("says what it understood of each kind of page, with no database", async () => {
    const { exitCode, stdout } = await runCommand(createSite(1000, "2026-04-06"), "probe");
    expect(exitCode).toBe(0);
    expect(stdout.trim().split("\n")).toEqual([
      expect.stringMatching(/^ok +Rating list: .* 50 on page 1, \d+ on page 2/),
      expect.stringMatching(/^ok +Ranking list: /),
      expect.stringMatching(/^ok +Profile: .*, state [A-Z]{2},/),
      expect.stringMatching(/^ok +Event: .* [1-9]\d* matches/),
      expect.stringMatching(/^ok +Unused event number: /),
    ]);
  });

  test("names the kind of page that changed, and still checks the others", async () => {
    const site = createSite();
    site.addFault({ kind: "changed-markup", when: ({ kind }) => kind === "profile" });
    const { exitCode, stdout } = await runProbe(site);
    expect(exitCode).toBe(1);
    expect(stdout).toMatch(/FAILED Profile: markup has no "#mainContent_lblNome"\nok +Event/);
  });

  test("does not retry", async () => {
    const site = createSite();
    site.addFault({ kind: "maintenance" });
    await runProbe(site);
    expect(site.requests.map(({ kind }) => kind)).toEqual([
      "robots",
      "rating-list",
      "ranking-list",
      "event",
      "event",
    ]);
  });
});
