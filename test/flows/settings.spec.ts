import type { Page } from "@playwright/test";
import { listStorageKeys, waitForInstalledApp, waitForSavedCopies } from "./support/device-storage";
import { expect, restartApp, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";

const { twelveMatches: athlete } = NAMED_ATHLETES;
const PROFILE_PATH = `/athletes/${athlete.id}`;
const DARK_BACKGROUND = "rgb(18, 17, 15)";
const DARK_THEME_TEXT = "rgb(250, 249, 246)";

async function expectDarkScreen(page: Page) {
  await expect(page.getByRole("main")).toHaveCSS("background-color", DARK_BACKGROUND);
  await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("color", DARK_THEME_TEXT);
}

async function followWithNote(page: Page, note: string) {
  await page.goto(PROFILE_PATH);
  await page.getByRole("button", { name: "Follow", exact: true }).click();
  await page.getByRole("textbox").fill(note);
}

async function restoreFile(page: Page, file) {
  await page.goto("/settings");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Restore from a file" }).click();
  await (await fileChooser).setFiles(file);
}

test("acceptance 11: Dark applies to every screen and persists after a restart", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await expectDarkScreen(page);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expectDarkScreen(page);

  page = await restartApp(page, "/settings");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  const profilePaths = ["", "/matches", "/head-to-head"].map((suffix) => PROFILE_PATH + suffix);
  for (const path of ["/divisions", "/ranking", "/search", ...profilePaths]) {
    await page.goto(path);
    await expectDarkScreen(page);
  }
});

test("the page is dark before the app's code has loaded", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.route("**/*.js", (route) => route.abort());
  await page.reload();
  await expect(page.locator("html")).toHaveCSS("background-color", DARK_BACKGROUND);
});

test("the chosen language persists after a restart", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Português" }).click();
  page = await restartApp(page, "/settings");
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
});

test("Settings has the last sync time and the independence notice", async ({ page, backend }) => {
  const { dataUpdatedAt } = await backend.getJson("/sync/latest");
  const expectedDay = new Date(dataUpdatedAt).toLocaleDateString("en-US", {
    dateStyle: "medium",
    timeZone: "America/Sao_Paulo",
  });
  await page.goto("/settings");
  await expect(page.getByRole("main")).toContainText(`Last sync${expectedDay}`);
  await expect(page.getByText(/no commercial or governmental tie/)).toBeVisible();
});

test("a backup merges into another device's records", async ({ page }) => {
  await followWithNote(page, "Saque curto");
  await page.getByRole("button", { name: "This is me" }).click();
  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Back up to a file" }).click();
  const backupPath = await (await download).path();

  await page.evaluate(() => localStorage.clear());
  await page.goto(PROFILE_PATH);
  await page.getByRole("textbox").fill("Canhota");
  await restoreFile(page, backupPath);
  await expect(page.getByText("Restored 1 follow and 1 note.")).toBeVisible();

  await page.goto(PROFILE_PATH);
  await expect(page.getByRole("textbox")).toHaveValue("Canhota\n\nSaque curto");
  await expect(page.getByRole("button", { name: "Unfollow" })).toBeVisible();
  await expect(page.getByRole("button", { name: "This is not me" })).toBeVisible();
});

test("restoring a wrong file says so", async ({ page }) => {
  const buffer = Buffer.from("date;opponent\n10/03/2025;Ana");
  await restoreFile(page, { name: "matches.csv", mimeType: "text/csv", buffer });
  await expect(page.getByText("This file is not a Set a Set backup.")).toBeVisible();
});

test.describe("once the app is installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("Clear cache removes the saved copies, and keeps follows and notes", async ({
    page,
    setOffline,
  }) => {
    await followWithNote(page, "Saque curto");
    await waitForSavedCopies(page, `history:${athlete.id}`, "directory");
    await waitForInstalledApp(page);
    await setOffline(true);

    await page.goto("/settings");
    const historiesRow = page.getByRole("listitem").filter({ hasText: "Match histories" });
    await expect(historiesRow).toContainText("1 athlete");
    await page.getByRole("button", { name: "Clear cache" }).click();
    await expect(historiesRow).toContainText("None yet");
    expect((await listStorageKeys(page)).filter((key) => key.startsWith("cache:"))).toEqual([]);

    await page.getByRole("button", { name: "Back", exact: true }).click();
    await page.getByRole("link", { name: athlete.name }).click();
    await expect(page.getByRole("main").getByText("Not available offline")).toBeVisible();
    await expect(page.getByRole("textbox")).toHaveValue("Saque curto");
  });
});
