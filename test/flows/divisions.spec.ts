import type { Page } from "@playwright/test";
import { waitForSavedCopies } from "./support/device-storage";
import { expect, test } from "./support/fixtures";
import { getAthleteRows, listAthleteIds, selectOption } from "./support/lists";
import { startTouch } from "./support/touch";

const ATHLETES_HEADER = "federation_id,name,gender,club,state,category,rating";

function getCategoryChips(page: Page) {
  return page.getByRole("radiogroup", { name: "Category" }).getByRole("radio");
}

test("acceptance 3: the men's chips are exactly A to O", async ({ page }) => {
  await page.goto("/divisions?gender=F");
  await selectOption(page, "Men");
  await expect(getCategoryChips(page)).toHaveText("ABCDEFGHIJKLMNO".split(""));
});

test("acceptance 4: the women's chips are exactly A to J", async ({ page }) => {
  await page.goto("/divisions");
  await selectOption(page, "Women");
  await expect(getCategoryChips(page)).toHaveText("ABCDEFGHIJ".split(""));
});

test("choosing Women with a men's-only category selected goes back to A", async ({
  page,
  backend,
}) => {
  const { athletes } = await backend.getJson("/divisions?gender=F&category=A");
  await page.goto("/divisions?category=M");
  await selectOption(page, "Women");
  await expect(page.getByRole("radio", { name: "A", exact: true })).toBeChecked();
  await expect.poll(async () => (await listAthleteIds(page))[0]).toBe(athletes[0].id);
});

test("category K shows the empty message", async ({ page }) => {
  await page.goto("/divisions");
  await selectOption(page, "K");
  await expect(page.getByText("No athletes in this category yet")).toBeVisible();
});

test("pulling down shows a newly imported athlete", async ({ page, backend }) => {
  await page.goto("/divisions");
  await waitForSavedCopies(page, "directory");
  await backend.importCsv(`${ATHLETES_HEADER}\n905900,Tibiriçá Novato,M,,SP,A,9000`);

  const finger = await startTouch(page, { x: 180, y: 340 });
  await finger.moveTo({ x: 180, y: 560 });
  await finger.release();
  await expect(getAthleteRows(page).filter({ hasText: "Tibiriçá Novato" })).toBeInViewport();
});

test("Save for offline saves a whole division, past its first page", async ({ page, backend }) => {
  const ids = Array.from({ length: 55 }, (_, index) => String(905200 + index));
  const rows = ids.map((id) => `${id},Atleta Número,M,,AP,K,500`);
  await backend.importCsv([ATHLETES_HEADER, ...rows].join("\n"));

  await page.goto("/divisions?category=K");
  await page.getByRole("button", { name: "Save for offline" }).click();
  await expect(page.getByText("Saved for offline")).toBeVisible();
  await waitForSavedCopies(page, ...ids.map((id) => `history:${id}`));
});

test("a division of over 200 athletes says that a state makes saving possible", async ({
  page,
  backend,
}) => {
  const rows = Array.from(
    { length: 201 },
    (_, index) => `${905200 + index},Atleta Número,M,,AP,O,250`,
  );
  await backend.importCsv([ATHLETES_HEADER, ...rows].join("\n"));

  await page.goto("/divisions?category=O");
  await expect(page.getByText("To save for offline, pick a state")).toBeVisible();
});
