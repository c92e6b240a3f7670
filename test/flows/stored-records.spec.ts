import type { Page } from "@playwright/test";
import { fillStorage, waitForSavedCopies } from "./support/device-storage";
import { expect, restartApp, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";

const { twelveMatches: athlete, frequentOpponent: otherAthlete } = NAMED_ATHLETES;
const PROFILE_PATH = `/athletes/${athlete.id}`;

async function openSavedProfile(page: Page) {
  await page.goto(PROFILE_PATH);
  await waitForSavedCopies(page, `history:${athlete.id}`, "directory");
}

test("follows made in two tabs are both kept, and both tabs show them", async ({
  page,
  context,
}) => {
  const secondTab = await context.newPage();
  await Promise.all([page.goto(PROFILE_PATH), secondTab.goto(`/athletes/${otherAthlete.id}`)]);
  for (const tab of [page, secondTab]) {
    await tab.getByRole("button", { name: "Follow", exact: true }).click();
  }

  for (const tab of [page, secondTab]) {
    await tab.getByRole("button", { name: "Back" }).click();
    await expect(tab.getByRole("link", { name: athlete.name }).last()).toBeVisible();
    await expect(tab.getByRole("link", { name: otherAthlete.name }).last()).toBeVisible();
  }
});

test("saved copies make room for a note in a full storage", async ({ page }) => {
  await openSavedProfile(page);
  await fillStorage(page);
  await page.getByRole("textbox").fill("Saque curto");

  page = await restartApp(page, PROFILE_PATH);
  await expect(page.getByRole("textbox")).toHaveValue("Saque curto");
});

test("a write that still fails is shown, and Retry stores it", async ({ page }) => {
  await openSavedProfile(page);
  await page.evaluate(() => localStorage.clear());
  await fillStorage(page);
  await page.getByRole("textbox").fill("Saque curto");
  const alert = page.getByRole("alert").filter({ hasText: "Couldn't save your changes" });
  await expect(alert).toBeVisible();

  await page.evaluate(() => localStorage.removeItem("filler"));
  await alert.getByRole("button", { name: "Retry" }).click();
  await expect(alert).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toContain("Saque curto");
});

test("a damaged cache is replaced, and the note is kept", async ({ page }) => {
  await openSavedProfile(page);
  await page.getByRole("textbox").fill("Saque curto");
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage)) {
      if (key.startsWith("cache:part")) localStorage.setItem(key, value.slice(0, value.length / 2));
    }
  });

  await Promise.all([page.waitForRequest(/\/api\/directory$/), page.reload()]);
  await expect(page.getByText("81.8 %")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveValue("Saque curto");
});

test("an unreadable note is left in place beside a new one", async ({ page }) => {
  const unreadable = { key: `user:note:${athlete.id}`, value: '{"version":1,"data":{"text":"Saq' };
  await page.goto("/api/health");
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), unreadable);
  await page.goto(PROFILE_PATH);
  await page.getByRole("textbox").fill("Canhota");

  await page.reload();
  await expect(page.getByRole("textbox")).toHaveValue("Canhota");
  expect(await page.evaluate((key) => localStorage.getItem(key), unreadable.key)).toBe(
    unreadable.value,
  );
});
