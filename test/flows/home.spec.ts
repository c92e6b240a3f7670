import type { Page } from "@playwright/test";
import { waitForInstalledApp, waitForSavedCopies } from "./support/device-storage";
import { expect, restartApp, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { openWithRecords } from "./support/user-records";

const { twelveMatches: athlete, frequentOpponent: opponent } = NAMED_ATHLETES;
const EMPTY_MESSAGE = "Follow athletes to see them here";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const getCard = (page: Page) => page.getByRole("link", { name: athlete.name });

test("acceptance 1: a fresh install shows the empty state with a button to Search", async ({
  page,
}) => {
  await page.goto("/");
  await expect(page.getByText(EMPTY_MESSAGE, { exact: true })).toBeVisible();
  await expect(page.getByText(/^Data updated \w+ \d+, \d{4}/)).toBeVisible();

  await getButton(page, "Search").click();
  await expect(page).toHaveURL("/search");
});

test("acceptance 9: a followed athlete has a card on Home until unfollowed", async ({ page }) => {
  await page.goto(`/athletes/${athlete.id}`);
  await getButton(page, "Follow").click();
  await getButton(page, "Back").click();
  await expect(getCard(page)).toHaveText(/Rating C.*1497.*▲ 66/);

  await getCard(page).click();
  await getButton(page, "Unfollow").click();
  await getButton(page, "Back").click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(getCard(page)).toBeHidden();
});

test("the 51st follow is refused with a toast", async ({ page, backend }) => {
  const { athletes } = await backend.getJson("/ranking?gender=M&limit=50");
  await openWithRecords(page, `/athletes/${athlete.id}`, { follows: athletes });

  await getButton(page, "Follow").click();
  await expect(page.getByText("You can follow up to 50 athletes").first()).toBeVisible();
  await expect(getButton(page, "Unfollow")).toBeHidden();
});

test.describe("once the app is installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("a card keeps its name after Clear cache with no connection", async ({
    page,
    setOffline,
  }) => {
    await openWithRecords(page, "/", { follows: [athlete] });
    await Promise.all([waitForSavedCopies(page, "directory"), waitForInstalledApp(page)]);
    await setOffline(true);
    await getButton(page, "Settings").click();
    await page.getByRole("button", { name: "Clear cache" }).click();
    await expect(page.getByText("Cache cleared").first()).toBeVisible();

    page = await restartApp(page);
    await expect(getCard(page)).toContainText("Not available offline");
  });
});

test("a follow who becomes inactive shows the label instead of a change", async ({
  page,
  backend,
}) => {
  await backend.importCsv(
    `federation_id,name,gender,club,state,category,rating,active\n${athlete.id},${athlete.name},F,,ES,C,1497,false`,
  );
  await openWithRecords(page, "/", { follows: [athlete] });
  await expect(getCard(page)).toHaveText(/1497inactive$/);
});

test("a follow who is no longer available can be unfollowed from the card", async ({ page }) => {
  await openWithRecords(page, "/", { follows: [{ id: "999999", name: "Nome Retirado" }] });
  await expect(page.getByRole("link", { name: "Athlete 999999" })).toContainText("Not available");

  await getButton(page, "Unfollow").click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test("Home leads with my rating, change, rank, form and next category", async ({
  page,
  backend,
}) => {
  const { nationalRank } = (await backend.getJson(`/athletes/${athlete.id}`)).athlete;
  await openWithRecords(page, "/", { me: athlete });
  for (const text of ["1497", "▲ 66", `#${nationalRank}`, "WWWLWWWWLW", "503 points to Rating B"]) {
    await expect(getCard(page)).toContainText(text);
  }
});

test("another profile shows my record, which opens our head-to-head", async ({ page }) => {
  await openWithRecords(page, `/athletes/${opponent.id}`, { me: athlete });
  await page.getByRole("link", { name: /Your record.*5–2/ }).click();
  await expect(page).toHaveURL(`/athletes/${athlete.id}/head-to-head?opponent=${opponent.id}`);
});
