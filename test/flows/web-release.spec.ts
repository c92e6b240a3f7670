import { cp, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { generateServiceWorker } from "../../tooling/build/service-worker";
import { DIST_DIRECTORY } from "./support/built-server";
import { waitForInstalledApp } from "./support/device-storage";
import { expect, restartApp, test as baseTest } from "./support/fixtures";

/** Copies the build, and replaces its entry script with a marked one under a new hashed name. */
async function createNextRelease(distDirectory: string) {
  await cp(DIST_DIRECTORY, distDirectory, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  const webDirectory = join(distDirectory, "web");
  const html = await readFile(join(webDirectory, "index.html"), "utf8");
  const entry = html.match(/\/_expo\/[^"]*entry-[^"]*\.js/)![0];
  const nextEntry = entry.replace(/entry-\w+/, `entry-${"0".repeat(32)}`);
  await rename(join(webDirectory, entry), join(webDirectory, nextEntry));
  await writeFile(join(webDirectory, nextEntry), '\ndocument.body.dataset.release = "next";', {
    flag: "a",
  });
  await writeFile(join(webDirectory, "index.html"), html.replaceAll(entry, nextEntry));
  await generateServiceWorker(webDirectory);
}

const test = baseTest.extend<{ deployNextRelease: () => Promise<void> }>({
  deployNextRelease: async ({ backend }, provide) => {
    const distDirectory = await mkdtemp(join(tmpdir(), "set-a-set-release-"));
    await createNextRelease(distDirectory);
    await provide(() => backend.deployWebApp(distDirectory));
    await rm(distDirectory, { recursive: true });
  },
});

test.use({ serviceWorkers: "allow" });

async function expectNextRelease(page: Page) {
  await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  await expect(page.getByText("Follow athletes to see them here")).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await waitForInstalledApp(page);
});

test("Chromium reads the manifest of an installable app", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ name: "Set a Set", display: "standalone" });
  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
  // A test context is an incognito profile, where no app can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a route that was never opened starts with no network", async ({ page, setOffline }) => {
  await setOffline(true);
  const restartedPage = await restartApp(page, "/settings");
  await expect(restartedPage).toHaveTitle("Settings · Set a Set");
});

test("the app moves to a new release by itself at its next start", async ({
  page,
  deployNextRelease,
}) => {
  await deployNextRelease();
  await expectNextRelease(await restartApp(page));
});

test("an open app moves to a new release when it returns to the foreground", async ({
  page,
  deployNextRelease,
}) => {
  await deployNextRelease();
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expectNextRelease(page);
});

test("a new release then starts with no network", async ({
  page,
  deployNextRelease,
  setOffline,
}) => {
  await deployNextRelease();
  const upgradedPage = await restartApp(page);
  await expectNextRelease(upgradedPage);
  await setOffline(true);
  await expectNextRelease(await restartApp(upgradedPage));
});
