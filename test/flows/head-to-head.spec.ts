import { expect, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { PROFILE_ATHLETES } from "./support/profile-athletes";

const { twelveMatches, frequentOpponent, walkoverWinner, noMatches } = NAMED_ATHLETES;
const PICKER_PATH = `/athletes/${twelveMatches.id}/head-to-head`;

test("acceptance 8: two athletes who never met get the empty message", async ({ page }) => {
  await page.goto(`/athletes/${twelveMatches.id}`);
  await page.getByRole("link", { name: "Head-to-head" }).tap();

  await page.getByRole("textbox", { name: "Search for an opponent" }).fill("berenice ita");
  await page.getByRole("button", { name: noMatches.name }).tap();

  await expect(page.getByText("These athletes have not met in official play")).toBeVisible();
});

test("a past opponent shows the total and every match, with the walkover uncounted", async ({
  page,
}) => {
  await page.goto(PICKER_PATH);

  await page.getByRole("link", { name: walkoverWinner.name }).tap();

  const screen = page.getByRole("main");
  await expect(screen.getByRole("heading", { name: "5 matches" })).toBeVisible();
  await expect(screen.getByText("4–0", { exact: true })).toBeVisible();
  await expect(screen.getByText("W.O.")).toBeVisible();
  await expect(screen.getByRole("link", { name: /COPA CAPIXABA/ })).toContainText(
    "11–4, 11–8, 11–6",
  );
});

test("the search never offers the athlete themself", async ({ page }) => {
  await page.goto(PICKER_PATH);

  await page.getByRole("textbox", { name: "Search for an opponent" }).fill("mare alta");

  await expect(page.getByRole("button", { name: frequentOpponent.name })).toBeVisible();
  await expect(page.getByRole("button", { name: twelveMatches.name })).toBeHidden();
});

test("both ratings are on one graph", async ({ page }) => {
  const { threeSeasons, flatRating } = PROFILE_ATHLETES;
  await page.goto(`/athletes/${threeSeasons.id}/head-to-head?opponent=${flatRating.id}`);

  await expect(page.getByRole("slider")).toHaveAttribute(
    "aria-valuetext",
    `Week of May 26, 2025. ${threeSeasons.name}: 1040, Down 60. ${flatRating.name}: 1150`,
  );
});

test("the opponent's history alone gives the total from the athlete's side", async ({ page }) => {
  await page.route(`**/api/athletes/${twelveMatches.id}/history`, (route) => route.abort());

  await page.goto(`${PICKER_PATH}?opponent=${frequentOpponent.id}`);

  await expect(page.getByText("5–2", { exact: true })).toBeVisible();
});

test("an unknown opponent is not available", async ({ page }) => {
  await page.goto(`${PICKER_PATH}?opponent=999999999`);

  await expect(page.getByText("Not available", { exact: true })).toBeVisible();
});
