import type { Page } from "@playwright/test";
import { waitForSavedCopies } from "./support/device-storage";
import { expect, test } from "./support/fixtures";
import { listAthleteIds, selectOption, selectState } from "./support/lists";
import { NAMED_ATHLETES } from "./support/named-athletes";

function typeQuery(page: Page, text: string) {
  return page.getByRole("textbox", { name: "Name or club" }).fill(text);
}

test("acceptance 2: two letters of a surname find a player, and their state narrows the list", async ({
  page,
}) => {
  const player = NAMED_ATHLETES.frequentOpponent;
  const playerOfAnotherState = "Ubirajara Tucuju Picanço";
  await page.goto("/search");
  await typeQuery(page, "tu");
  await expect(page.getByText(player.name)).toBeVisible();
  await expect(page.getByText(playerOfAnotherState)).toBeVisible();

  await selectState(page, "ES");
  await expect(page.getByText(playerOfAnotherState)).toBeHidden();
  await expect(page.getByText(player.name)).toBeVisible();
});

test("a filter alone with over 100 athletes asks to refine the search", async ({ page }) => {
  await page.goto("/search");
  await page.getByRole("button", { name: "Gender" }).click();
  await selectOption(page, "Men");
  await expect(page.getByText("refine your search")).toBeInViewport();
});

test("a text that matches nobody says so", async ({ page }) => {
  await page.goto("/search");
  await typeQuery(page, "%_");
  await expect(page.getByText("No players match")).toBeVisible();
});

test("offline, a club is found above its athletes and opens", async ({ page, setOffline }) => {
  await page.goto("/search");
  await waitForSavedCopies(page, "directory");
  await setOffline(true);

  await typeQuery(page, "pororoca gremio");
  await expect(page.getByText("Searching saved data")).toBeVisible();
  await expect(page.getByText("Raoni Araguari")).toBeInViewport();

  await page.getByRole("link", { name: /^GRÊMIO POROROCA/ }).click();
  await expect(page.getByRole("heading", { name: "GRÊMIO POROROCA" })).toBeVisible();
  await expect.poll(() => listAthleteIds(page)).toEqual(["905007"]);
});
