import type { Locator } from "@playwright/test";
import { addCalendarDays } from "@set-a-set/domain";
import { expect, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { PROFILE_ATHLETES } from "./support/profile-athletes";

const { threeSeasons, flatRating } = PROFILE_ATHLETES;
const HISTORY_PATH = `/athletes/${threeSeasons.id}/matches`;

/** The list recycles its rows, so their order in the DOM is not their order on the screen. */
function listTextsFromTop(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

test("acceptance 7: matches are newest first, and each played one lists its set scores", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 1700 });
  await page.goto(`/athletes/${NAMED_ATHLETES.twelveMatches.id}`);

  await page.getByRole("link", { name: "Match history" }).tap();

  await expect
    .poll(() => listTextsFromTop(page.getByText(/^(\d+–\d+, \d.*|W\.O\.)$/)))
    .toEqual([
      "11–8, 9–11, 11–6, 11–4",
      "14–12, 5–11, 11–9, 11–9",
      "11–4, 11–8, 11–6",
      "W.O.",
      "8–11, 6–11, 9–11",
      "11–5, 9–11, 11–2, 11–7",
      "11–7, 11–7, 11–9",
      "7–11, 9–11, 11–6, 11–9, 13–11",
      "11–3, 12–10, 11–8",
      "9–11, 11–8, 7–11, 10–12",
      "11–9, 8–11, 11–7, 11–5",
      "11–6, 11–9, 11–4",
    ]);
});

test("the season filter keeps that season's competitions", async ({ page }) => {
  await page.goto(HISTORY_PATH);

  await page.getByRole("button", { name: "Season" }).tap();
  await page.getByRole("radio", { name: "2023" }).tap();

  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["ABERTO DO JALAPÃO"]);
});

test("the competition filter ignores case and accents", async ({ page }) => {
  await page.goto(HISTORY_PATH);

  await page.getByRole("textbox", { name: "Competition" }).pressSequentially("taca");

  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["TAÇA PALMAS"]);
});

test("a filter with no result offers the whole history", async ({ page }) => {
  await page.goto(`${HISTORY_PATH}?season=2024&statistic=constructor&week=soon`);
  await expect(page.getByText("No matches found")).toBeVisible();

  await page.getByRole("button", { name: "Show all matches" }).tap();

  await expect(page.getByText("4 matches · 2 wins, 2 losses")).toBeVisible();
});

test("an opponent's row opens their profile", async ({ page }) => {
  await page.goto(HISTORY_PATH);

  await page.getByText(flatRating.name).tap();

  await expect(page.getByRole("heading", { name: flatRating.name })).toBeVisible();
});

test("a flagged match has greyed sets and says why", async ({ page }) => {
  await page.goto(HISTORY_PATH);
  const validColor = await page
    .getByText("11–5,")
    .evaluate((element) => getComputedStyle(element).color);

  await expect(page.getByText("7–3")).not.toHaveCSS("color", validColor);
  await expect(page.getByText("Unfinished or invalid set")).toBeVisible();
});

test("hidden and name-only opponents are not links", async ({ page, backend }) => {
  await backend.hideAthlete(flatRating.id);
  await page.goto(HISTORY_PATH);

  await expect(page.getByText("Unnamed athlete")).toBeVisible();
  await expect(page.getByText("Nicanor Buriti")).toBeVisible();
  await expect(page.getByRole("link", { name: /Unnamed athlete|Nicanor|Leopoldo/ })).toHaveCount(0);
});

test("a history of 1,500 matches scrolls to its end, and is still there after Back", async ({
  page,
  backend,
}) => {
  const rows = Array.from({ length: 1500 }, (_, index) => {
    const eventNumber = Math.floor(index / 5) + 1;
    const date = addCalendarDays("2015-01-03", eventNumber * 7);
    return `long-${index},ETAPA ${eventNumber},${date},${threeSeasons.id},${flatRating.id},11-5 11-5 11-5`;
  });
  await backend.importCsv(
    ["match_id,competition,date,athlete_a,athlete_b,sets", ...rows].join("\n"),
  );
  await page.goto(HISTORY_PATH);
  await page.getByRole("heading", { name: "TAÇA PALMAS" }).hover();
  const oldestCompetition = page.getByRole("heading", { name: "ETAPA 1", exact: true });

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(oldestCompetition).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldestCompetition.tap();
  await expect(page).toHaveURL(/competitions/);
  await page.getByRole("button", { name: "Back" }).tap();

  await expect(page).toHaveURL(HISTORY_PATH);
  await expect(oldestCompetition).toBeInViewport();
  expect(await page.getByRole("link").count()).toBeLessThan(60);
});
