import { expect, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { PROFILE_ATHLETES } from "./support/profile-athletes";

const { threeSeasons } = PROFILE_ATHLETES;

test("every figure opens as many matches as it says that it rests on", async ({ page }) => {
  await page.goto(`/athletes/${NAMED_ATHLETES.twelveMatches.id}/stats`);
  const figures: [name: RegExp, summary: string][] = [
    [/^Win rate 81.8 % 9 wins, 2 losses$/, "11 matches · 9 wins, 2 losses"],
    [/^2 Titles 6 matches$/, "6 matches · 6 wins, 0 losses"],
    [/^Deuce sets 75.0 % Won 3, lost 1 4 matches$/, "4 matches · 3 wins, 1 loss"],
    [/^From two sets down 50.0 % 1 win, 1 loss 2 matches$/, "2 matches · 1 win, 1 loss"],
    [/^Weaker opponents 80.0 % 4 wins, 1 loss 5 matches$/, "5 matches · 4 wins, 1 loss"],
    [/^Latest streak .* 3 wins$/, "3 matches · 3 wins, 0 losses"],
    [/^5–2 against Zuleica Tupinambá$/, "7 matches · 5 wins, 2 losses"],
  ];

  for (const [name, summary] of figures) {
    await page.getByRole("link", { name }).tap();
    await expect(page.getByText(summary, { exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).tap();
  }
});

test("a season narrows the figures", async ({ page }) => {
  await page.goto(`/athletes/${threeSeasons.id}/stats`);
  const sets = page.getByRole("link", { name: /^Sets won/ });
  await expect(sets).toContainText("Won 4, lost 8");

  await page.getByRole("button", { name: "Season: Career" }).tap();
  await page.getByRole("radio", { name: "2025" }).tap();

  await expect(sets).toContainText("Won 4, lost 5");
});

test("statistics open offline after a visit to the profile", async ({ page, setOffline }) => {
  await page.goto(`/athletes/${threeSeasons.id}`);
  const statisticsLink = page.getByRole("link", { name: "Statistics" });
  await statisticsLink.waitFor();
  await setOffline(true);

  await statisticsLink.tap();

  await expect(page.getByRole("link", { name: /^Deciding sets/ })).toContainText("1 win, 0 losses");
});
