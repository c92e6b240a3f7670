import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { openWithRecords } from "./support/user-records";

const { twelveMatches: athlete, frequentOpponent: opponent } = NAMED_ATHLETES;

const SQUAD = [
  { id: "920001", name: "Abel Tucano", gender: "M", category: "F", rating: 1580, change: -15 },
  { id: "920002", name: "Bento Sabiá", gender: "M", category: "F", rating: 1540, change: 60 },
  { id: "920003", name: "Ciro Jaçanã", gender: "M", category: "F", rating: 1490, change: -48 },
  { id: "920004", name: "Dario Curió", gender: "M", category: "F", rating: 1400, change: 0 },
  { id: "920005", name: "Elias Mutum", gender: "M", category: "F", rating: 1380, change: 96 },
  { id: "920006", name: "Félix Anu", gender: "M", category: "H", rating: 900, change: 0 },
  { id: "920007", name: "Gilda Arara", gender: "F", category: "F", rating: 650, change: 0 },
  { id: "920008", name: "Hilda Garça", gender: "F", category: "D", rating: 1100, change: 0 },
];

const SQUAD_CSV = [
  "federation_id,name,gender,club,state,category,rating",
  ...SQUAD.map(
    ({ id, name, gender, category, rating }) => `${id},${name},${gender},,GO,${category},${rating}`,
  ),
].join("\n");

const SQUAD_RATINGS_CSV = [
  "federation_id,week_start,rating",
  ...SQUAD.map(({ id, rating, change }) => `${id},{monday-7},${rating - change}`),
].join("\n");

const SQUAD_MATCHES_CSV = `competition,date,athlete_a,athlete_b,sets
COPA CERRADO,{monday-2},920005,920003,11-5 11-5 11-5
COPA CERRADO,{monday-1},920005,920003,11-9 11-9 11-9
COPA CERRADO,{monday-1},920002,920001,11-7 11-7 11-7`;

async function selectOption(page: Page, chipName: string, optionName: string) {
  await page.getByRole("button", { name: chipName }).tap();
  await page.getByRole("radio", { name: optionName, exact: true }).tap();
}

function getFigureCells(page: Page, rowName: string) {
  const header = page.getByRole("rowheader", { name: rowName, exact: true });
  return page.getByRole("row").filter({ has: header }).getByRole("cell");
}

test("a coach picks three of eight players for a team", async ({ page, backend }) => {
  await backend.importCsv(SQUAD_CSV, SQUAD_RATINGS_CSV, SQUAD_MATCHES_CSV);
  await openWithRecords(page, "/", { follows: SQUAD });

  await test.step("read the week", async () => {
    const getLine = (name: string) => page.getByRole("button", { name });
    await expect(getLine("Played since")).toHaveText(/2 moreElias Mutum2–0Bento Sabiá1–0$/);
    await expect(getLine("Biggest moves")).toHaveText(/Elias Mutum▲ 96Bento Sabiá▲ 60$/);
    await expect(getLine("Promoted")).toHaveText("PromotedElias MutumRating F");
    await expect(getLine("New peak")).toHaveText("New peakBento Sabiá1540Elias Mutum1380");
  });

  await test.step("narrow the follows to the men of Rating F, by change", async () => {
    await selectOption(page, "Gender", "Men");
    await selectOption(page, "Category", "Rating F");
    await selectOption(page, "Sort", "By change");
    await expect(page.getByRole("link", { name: "· GO" })).toHaveCount(5);
  });

  await test.step("compare the five", async () => {
    await page.getByRole("link", { name: "Compare" }).tap();
    await expect(page.getByTestId("rating-graph")).toBeVisible();
    await expect(getFigureCells(page, "This week")).toHaveText([
      "▲ 96",
      "▲ 60",
      "0",
      "▼ 15",
      "▼ 48",
    ]);
    await expect(
      page.getByRole("link", { name: "Elias Mutum against Ciro Jaçanã: 2–0" }),
    ).toBeVisible();
  });

  await test.step("remove two, and share the team", async () => {
    await page.getByRole("button", { name: "Remove Ciro Jaçanã" }).tap();
    await page.getByRole("button", { name: "Remove Dario Curió" }).tap();
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await page.getByRole("button", { name: "Share" }).tap();
    await expect(page.getByText("Link copied").first()).toBeVisible();

    await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
    await expect(getFigureCells(page, "Rating")).toHaveText(["1380", "1540", "1580"]);
  });
});

test("athletes are picked from search and from a division", async ({ page }) => {
  await page.goto("/search");
  await page.getByRole("link", { name: "Compare" }).tap();
  await expect(page.getByRole("heading", { name: "Choose athletes" })).toBeVisible();
  await page.getByRole("textbox").fill("zuleica tup");
  await page.getByRole("checkbox", { name: opponent.name }).tap();
  await page.getByRole("button", { name: "Clear text" }).tap();
  await selectOption(page, "Category", "Rating C");
  await selectOption(page, "State", "ES");
  await page.getByRole("checkbox", { name: athlete.name }).tap();

  await page.getByRole("button", { name: "Compare 2 athletes" }).tap();
  await expect(getFigureCells(page, "Against each other")).toHaveText(["2–5", "5–2"]);
});

test("a follow is added to an open comparison", async ({ page }) => {
  const { noMatches: follow } = NAMED_ATHLETES;
  await openWithRecords(page, `/compare?athletes=${athlete.id},${opponent.id}`, {
    follows: [follow],
  });
  await page.getByRole("link", { name: "Change athletes" }).tap();
  await page.getByRole("checkbox", { name: follow.name }).tap();

  await page.getByRole("button", { name: "Compare 3 athletes" }).tap();
  await expect(getFigureCells(page, "Rating")).toHaveText(["1497", "1367", "250"]);
});

test("Back from a comparison skips the picker that opened it", async ({ page, backend }) => {
  const { athletes } = await backend.getJson("/ranking?gender=M&limit=8");
  await openWithRecords(page, "/", { follows: athletes });
  await page.getByRole("link", { name: "Compare" }).tap();
  for (const index of [0, 1]) await page.getByRole("checkbox").nth(index).tap();
  await page.getByRole("button", { name: "Compare 2 athletes" }).tap();
  await expect(page.getByRole("table", { name: "Figures" })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).tap();
  await expect(page).toHaveURL("/");
});

test("a seventh athlete is refused with a toast", async ({ page, backend }) => {
  const { athletes } = await backend.getJson("/ranking?gender=M&limit=6");
  const ids = athletes.map(({ id }: { id: string }) => id).join(",");
  await openWithRecords(page, `/compare/choose?athletes=${ids}`, { follows: [athlete] });

  await page.getByRole("checkbox", { name: athlete.name }).tap();
  await expect(page.getByText("You can compare up to 6 athletes.").first()).toBeVisible();
  await expect(page.getByRole("checkbox", { name: athlete.name })).not.toBeChecked();
});

test("athletes who never met get a sentence instead of a table of meetings", async ({ page }) => {
  await page.goto(`/compare?athletes=${athlete.id},${NAMED_ATHLETES.noMatches.id}`);
  await expect(page.getByText("None of these athletes have met in official play.")).toBeVisible();
});

test("a link with an unknown athlete still compares the others", async ({ page }) => {
  await page.goto(`/compare?athletes=${athlete.id},999999,${opponent.id}`);
  await expect(page.getByRole("link", { name: "Athlete 999999" })).toContainText("Not available");
  await expect(getFigureCells(page, "Rating")).toHaveText(["1497", "1367"]);
});
