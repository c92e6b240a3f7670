import type { Page } from "@playwright/test";
import { listStorageKeys, waitForInstalledApp, waitForSavedCopies } from "./support/device-storage";
import { expect, restartApp, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";

const { twelveMatches: viewed, frequentOpponent: unvisited } = NAMED_ATHLETES;
const VIEWED_PATH = `/athletes/${viewed.id}`;
const VIEWED_WIN_RATE = "81.8 %";
const BANNER = /Offline – showing data saved on /;
const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

test.use({ serviceWorkers: "allow" });

async function viewProfileOnline(page: Page) {
  await page.goto(VIEWED_PATH);
  await waitForSavedCopies(page, `history:${viewed.id}`, "directory");
  await waitForInstalledApp(page);
}

test("acceptance 10: offline, a viewed profile shows with the banner and an unvisited one does not", async ({
  page,
  setOffline,
}) => {
  await viewProfileOnline(page);
  await setOffline(true);

  page = await restartApp(page, VIEWED_PATH);
  await expect(page.getByText(VIEWED_WIN_RATE)).toBeVisible();
  await expect(page.getByText(BANNER)).toBeVisible();

  await page.goto(`/athletes/${unvisited.id}`);
  await expect(page.getByText("Not available offline")).toBeVisible();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(page.getByRole("heading", { name: unvisited.name })).toBeVisible();
});

test("a month-old copy opens offline, with the day on which it was saved", async ({
  page,
  context,
  setOffline,
}) => {
  const savedAt = new Date("2027-01-05T15:00:00-03:00");
  await context.clock.setFixedTime(savedAt);
  await viewProfileOnline(page);
  await setOffline(true);

  await context.clock.setFixedTime(savedAt.getTime() + MONTH_MS);
  page = await restartApp(page, VIEWED_PATH);
  await expect(page.getByText(VIEWED_WIN_RATE)).toBeVisible();
  await expect(page.getByText(BANNER)).toContainText("Jan 5, 2027");
});

test("offline, lists that were never opened have the server's own rows", async ({
  page,
  backend,
  setOffline,
}) => {
  await viewProfileOnline(page);
  await setOffline(true);

  async function expectFirstRows(apiPath: string) {
    const { athletes } = await backend.getJson(apiPath);
    const expectedNames = athletes.slice(0, 3).map((athlete) => athlete.name);
    expect(expectedNames).toHaveLength(3);
    await expect(page.getByRole("link")).toContainText(expectedNames);
  }

  await page.goto("/ranking?gender=F");
  await expectFirstRows("/ranking?gender=F");
  await page.goto("/divisions?gender=M&category=O");
  await expectFirstRows("/divisions?gender=M&category=O");
  await page.goto("/search");
  await page.getByLabel("Name or club").fill("silva");
  await expectFirstRows("/search?q=silva");
  await expect(page.getByText("Searching saved data")).toBeVisible();
});

test("an unsaved screen loads, and the banner ends, when the network returns", async ({
  page,
  setOffline,
}) => {
  await viewProfileOnline(page);
  await setOffline(true);
  await page.goto(`/athletes/${unvisited.id}`);
  await expect(page.getByText("Not available offline")).toBeVisible();

  await setOffline(false);
  await expect(page.getByText("Win rate")).toBeVisible();
  await expect(page.getByText("Not available offline")).toBeHidden();
  await expect(page.getByText(BANNER)).toBeHidden();
});

test("a hidden athlete leaves the device, and the follow and the note stay", async ({
  page,
  backend,
}) => {
  await viewProfileOnline(page);
  await page.getByRole("button", { name: "Follow", exact: true }).click();
  await page.getByRole("textbox").fill("Saque curto");

  await backend.hideAthlete(viewed.id);
  await page.reload();
  await expect(page.getByText("Not available", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Unfollow" })).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveValue("Saque curto");
  expect(await listStorageKeys(page)).not.toContain(`cache:info:history:${viewed.id}`);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(viewed.name);
});

test("Save for offline can be cancelled, and then finished", async ({ page, backend }) => {
  const path = "/divisions?gender=F&category=J";
  const { athletes, total } = await backend.getJson(`${path}&limit=200`);
  await page.goto(path);
  await waitForSavedCopies(page, "directory");

  backend.setApiFault("slow", 1000);
  await page.getByRole("button", { name: "Save for offline" }).click();
  await expect(page.getByText(new RegExp(`Saving \\d+ of ${total}`))).toBeVisible();
  await page.getByRole("button", { name: "Cancel" }).click();

  backend.setApiFault("none");
  await page.getByRole("button", { name: "Save for offline" }).click();
  await expect(page.getByText("Saved for offline")).toBeVisible();
  await waitForSavedCopies(page, ...athletes.map((athlete) => `history:${athlete.id}`));
});
