import { expect, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { PROFILE_ATHLETES } from "./support/profile-athletes";
import { openWithRecords } from "./support/user-records";

const { twelveMatches, frequentOpponent, noMatches } = NAMED_ATHLETES;

test("acceptance 5: 9 wins and 3 losses, one of them a walkover, show 81.8 %", async ({ page }) => {
  await page.goto(`/athletes/${twelveMatches.id}`);

  await expect(page.getByText("81.8 %")).toBeVisible();
  await expect(page.getByText("8–2", { exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Newest first/ })).toHaveText("WWWLWWWWLW");
});

test("the header shows the club, category, rating and national rank", async ({ page, backend }) => {
  const { athlete } = await backend.getJson(`/athletes/${twelveMatches.id}`);
  await page.goto(`/athletes/${twelveMatches.id}`);

  await expect(page.getByRole("heading", { name: twelveMatches.name })).toBeVisible();
  await expect(
    page.getByRole("link", { name: "CLUBE MARÉ ALTA · Vila Velha · ES" }),
  ).toHaveAttribute("href", `/clubs/${athlete.clubId}`);
  await expect(page.getByText("Rating C · Women")).toBeVisible();
  await expect(page.getByText("1497", { exact: true }).first()).toBeVisible();
  await expect(page.getByText(`#${athlete.nationalRank}`, { exact: true })).toBeVisible();
});

test("an athlete with no matches has a dash for a win rate", async ({ page }) => {
  await page.goto(`/athletes/${noMatches.id}`);

  await expect(page.getByText("—", { exact: true })).toBeVisible();
});

test("an inactive athlete has the label and no national rank", async ({ page }) => {
  await page.goto(`/athletes/${PROFILE_ATHLETES.inactive.id}`);

  await expect(page.getByText("inactive")).toBeVisible();
  await expect(page.getByText("National rank")).toBeHidden();
});

test("the Ranking Absoluto is shown under its own name", async ({ page }) => {
  await page.goto("/ranking?view=absolute&gender=M&division=E");
  await page.locator('a[href^="/athletes/"]').first().tap();

  await expect(page.getByRole("heading", { name: "Ranking Absoluto" })).toBeVisible();
  await expect(page.getByRole("link", { name: /^Absoluto E/ })).toContainText("#1");
});

test("the directory's facts and my record show while the history is still loading", async ({
  page,
}) => {
  await page.route(`**/api/athletes/${twelveMatches.id}/history`, () => undefined);

  await openWithRecords(page, `/athletes/${twelveMatches.id}`, { me: frequentOpponent });

  await expect(page.getByRole("heading", { name: twelveMatches.name })).toBeVisible();
  await expect(page.getByText("8–2", { exact: true })).toBeVisible();
  await expect(page.getByRole("link", { name: /Your record/ })).toContainText("2–5");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

test("a withdrawn athlete's follow can still be removed", async ({ page, backend }) => {
  await page.goto(`/athletes/${noMatches.id}`);
  await page.getByRole("button", { name: "Follow", exact: true }).tap();
  await backend.hideAthlete(noMatches.id);
  await page.reload();
  await expect(page.getByText("Not available", { exact: true })).toBeVisible();
  await expect(page.getByText(noMatches.name)).toBeHidden();

  await page.getByRole("button", { name: "Unfollow" }).tap();
  await page.getByText("Go to Home").tap();

  await expect(page.getByText("Follow athletes to see them here")).toBeVisible();
});
