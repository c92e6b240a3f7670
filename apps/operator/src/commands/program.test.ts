import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { describe, expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../../../../test/support/database";
import { TODAY, setUpImportHarness } from "../test/import-harness";
import { createAthlete } from "../test/records";
import { writeTemporaryFile } from "../test/temporary-files";
import type { CommandContext } from "./command-context";
import { runProgram } from "./program";

const { importFromSite, selectValues, url } = await setUpImportHarness();

const ATHLETES_CSV =
  "federation_id,name,gender,club,state,category,rating\n1,Ana,F,,SP,C,1420\n2,Bia,F,,XX,C,1";

async function runCommand(commandArguments: string[], context: Partial<CommandContext> = {}) {
  const [stdout, stderr] = [new PassThrough(), new PassThrough()];
  const exitCode = await runProgram(commandArguments, {
    env: { DATABASE_URL: url },
    fetch: () => Promise.reject(new Error("unexpected request")),
    getNow: () => new Date(`${TODAY}T15:00:00Z`),
    signal: new AbortController().signal,
    stdout,
    stderr,
    ...context,
  });
  return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
}

describe("a setup fault gives one line that says what to do", () => {
  test.each([
    [undefined, /^Set DATABASE_URL to .*\n$/],
    ["localhost", /^Set DATABASE_URL to .*\n$/],
    [`${url}_missing`, /^Cannot connect to PostgreSQL \(.*does not exist\): .*\n$/],
  ])("for a bad DATABASE_URL: %#", async (DATABASE_URL, expected) => {
    expect(await runCommand(["status"], { env: { DATABASE_URL } })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(expected),
    });
  });

  test("for an unmigrated database, until it is migrated", async () => {
    const empty = await createTestDatabase({ migrated: false });
    onTestFinished(empty.drop);
    const context = { env: { DATABASE_URL: empty.url } };
    expect((await runCommand(["hide", "1"], context)).stderr).toMatch(
      /^.*run the "migrate" command first\.\n$/,
    );
    expect(await runCommand(["migrate"], context)).toMatchObject({ exitCode: 0 });
    expect(await runCommand(["hide", "1"], context)).toMatchObject({ exitCode: 0 });
  });
});

describe("import csv", () => {
  test("exits 0 and lists rejected rows on stderr", async () => {
    expect(
      await runCommand(["import", "csv", await writeTemporaryFile(ATHLETES_CSV)]),
    ).toMatchObject({
      exitCode: 0,
      stderr:
        'Rejected input.csv, line 3: state must be one of the 27 state codes, received "XX"\n',
    });
  });

  test("exits 1 for a missing file, whose path only the operator sees", async () => {
    const path = await writeTemporaryFile(ATHLETES_CSV);
    const result = await runCommand(["import", "csv", path, `${path}.missing`]);
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`${path}.missing: no such file`),
    });
    expect(await selectValues("select error from sync_runs")).toEqual([
      "A CSV file could not be read.",
    ]);
  });
});

describe("status", () => {
  test("shows the latest run with its counts and rejected rows", async () => {
    await runCommand(["import", "csv", await writeTemporaryFile(ATHLETES_CSV)]);
    expect((await runCommand(["status"])).stdout).toMatch(
      /athletes changed: 1[^]*input\.csv, line 3/,
    );
    expect(JSON.parse((await runCommand(["status", "--json"])).stdout)).toMatchObject({
      problems: [],
      runs: [{ status: "ok", rowsChanged: 2, rejectedRows: [{ location: "input.csv, line 3" }] }],
    });
  });

  test("exits 1 before the first import", async () => {
    expect(await runCommand(["status"])).toMatchObject({
      exitCode: 1,
      stderr: "No import has succeeded yet.\n",
    });
  });

  test.each([
    ["2025-03-20T15:00:00Z", 0],
    ["2025-03-20T15:00:01Z", 1],
  ])("at %s, eight days after an import, exits %i", async (now, exitCode) => {
    await importFromSite([createAthlete(1)]);
    expect(await runCommand(["status"], { getNow: () => new Date(now) })).toMatchObject({
      exitCode,
    });
  });

  test("marks a killed run as failed and exits 1", async () => {
    await importFromSite([createAthlete(1)]);
    await selectValues("update sync_runs set status = 'running', finished_at = null");
    expect(await runCommand(["status"])).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining("was killed"),
    });
  });
});

describe("hide", () => {
  test("holds across imports until unhide", async () => {
    await runCommand(["hide", "1"]);
    await importFromSite([createAthlete(1)]);
    expect((await runCommand(["unhide", "1"])).stdout).toBe(
      "Athlete 1 (Ana Souza) is no longer hidden.\n",
    );
    expect(await selectValues("select athlete_id from hidden_athletes")).toEqual([]);
  });

  test.each(["abc", "0", "1.5", "99999999999"])("refuses the number %s", async (number) => {
    expect(await runCommand(["hide", number])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("positive integer"),
    });
  });
});
