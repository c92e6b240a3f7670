import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { test as base, expect } from "@playwright/test";
import { createTestDatabase } from "../support/database";

const BUILD_DIRECTORY = join(import.meta.dirname, "../../dist");

const CSV_FILES = {
  "athletes.csv": `federation_id,name,gender,club,state,category,rating
4471,ANA CONCEIÇÃO DA SILVA,F,Clube Nipo - SP,SP,C,1420
4472,BEATRIZ LIMA,F,,RJ,C,1410
`,
  "matches.csv": `competition,date,athlete_a,athlete_b,sets
Copa Brasil,2025-03-08,4471,4472,11-8 9-11 11-6 11-4
`,
};

/** A copy of dist/ outside the checkout, where no node_modules can be resolved, and an empty database. */
async function createInstallation() {
  const directory = await mkdtemp(join(tmpdir(), "set-a-set-dist-"));
  await cp(BUILD_DIRECTORY, directory, { recursive: true });
  const database = await createTestDatabase({ migrated: false });
  const env = {
    ...process.env,
    NODE_PATH: "",
    DATABASE_URL: database.url,
    PORT: "0",
    LISTEN_ADDRESS: "127.0.0.1",
    LOG_LEVEL: "info",
  };
  const serverProcesses: ReturnType<typeof spawn>[] = [];

  return {
    directory,
    runNode: (nodeArguments: string[], variables = {}) =>
      promisify(execFile)(process.execPath, nodeArguments, {
        cwd: directory,
        env: { ...env, ...variables },
      }),
    startServer: async () => {
      const child = spawn(process.execPath, [join(directory, "server.mjs")], {
        cwd: tmpdir(),
        env,
      });
      serverProcesses.push(child);
      let output = "";
      for (const stream of [child.stdout, child.stderr])
        stream.on("data", (chunk) => (output += chunk));
      await expect.poll(() => output).toContain("server listening");
      return { child, url: /"url":"(.+?)"/.exec(output)![1]!, getOutput: () => output };
    },
    remove: async () => {
      for (const child of serverProcesses) child.kill("SIGKILL");
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}

const test = base.extend<{ installation: Awaited<ReturnType<typeof createInstallation>> }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  installation: async ({}, provide) => {
    const installation = await createInstallation();
    await provide(installation);
    await installation.remove();
  },
});

test.use({ serviceWorkers: "allow" });

test("a copy of dist/ migrates, imports and serves the result to the web app", async ({
  installation,
  page,
}) => {
  for (const [name, content] of Object.entries(CSV_FILES))
    await writeFile(join(installation.directory, name), content);
  await installation.runNode(["operator.mjs", "migrate"]);
  await installation.runNode(["operator.mjs", "import", "csv", ...Object.keys(CSV_FILES)]);
  const { url } = await installation.startServer();

  expect(await (await fetch(`${url}/api/athletes/4471`)).json()).toMatchObject({
    wins: 1,
    losses: 0,
  });
  await page.goto(`${url}/athletes/4471`);
  await expect(page.getByText("Ana Conceição da Silva").first()).toBeVisible();
});

test("the web app starts with no violation of the content security policy", async ({
  installation,
  page,
}) => {
  const violations: string[] = [];
  page.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) violations.push(message.text());
  });
  await page.goto((await installation.startServer()).url);
  await expect(page.getByText("Follow athletes to see them here")).toBeVisible();
  expect(violations).toEqual([]);
});

test("the shell's script is served precompressed and immutable", async ({ installation }) => {
  const { url } = await installation.startServer();
  const scriptPath = /<script src="(.+?)"/.exec(await (await fetch(url)).text())![1]!;
  const { headers } = await fetch(url + scriptPath, {
    method: "HEAD",
    headers: { "accept-encoding": "br" },
  });
  expect(headers.get("content-encoding")).toBe("br");
  expect(headers.get("cache-control")).toContain("immutable");
});

test("SIGTERM ends the server with exit code 0 and a flushed log", async ({ installation }) => {
  await installation.runNode(["operator.mjs", "migrate"]);
  const { child, url, getOutput } = await installation.startServer();
  await fetch(`${url}/api/health`);
  child.kill("SIGTERM");
  expect(await once(child, "close")).toEqual([0, null]);
  expect(getOutput()).toContain("server stopping");
});

test("the server exits with code 1 and names a missing DATABASE_URL", async ({ installation }) => {
  await expect(installation.runNode(["server.mjs"], { DATABASE_URL: "" })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("DATABASE_URL: required"),
  });
});

test("dist/ holds only the two programs and the web app", async () => {
  expect(await readdir(BUILD_DIRECTORY)).toEqual(["operator.mjs", "server.mjs", "web"]);
});

for (const program of ["server.mjs", "operator.mjs"]) {
  test(`${program} has no module from dev/, test/ or bench/`, async () => {
    // esbuild writes each module's path in a comment above its code.
    const bundle = await readFile(join(BUILD_DIRECTORY, program), "utf8");
    const ownModules = bundle
      .match(/(?<=^\/\/ )\S+\.ts$/gm)!
      .filter((path) => !path.includes("node_modules/"));
    expect(ownModules).toContain("packages/database/src/connection.ts");
    expect(ownModules.filter((path) => /(^|\/)(dev|test|bench)\/|\.test\./.test(path))).toEqual([]);
  });
}
