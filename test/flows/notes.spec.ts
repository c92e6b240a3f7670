import type { Page } from "@playwright/test";
import { listStorageKeys } from "./support/device-storage";
import { expect, restartApp, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { openWithRecords } from "./support/user-records";

const { twelveMatches: athlete, frequentOpponent: opponent } = NAMED_ATHLETES;
const PROFILE_PATH = `/athletes/${opponent.id}`;

const getNoteField = (page: Page) => page.getByRole("textbox", { name: "Note on" });

test("acceptance 12: a note survives a restart, and clearing it removes it", async ({ page }) => {
  await page.goto(PROFILE_PATH);
  // The field keeps focus until the app closes: no blur or button stores the text.
  await getNoteField(page).pressSequentially("Saque curto");
  page = await restartApp(page, PROFILE_PATH);
  await expect(getNoteField(page)).toHaveValue("Saque curto");

  await getNoteField(page).clear();
  page = await restartApp(page, "/notes");
  await expect(page.getByText("No notes yet")).toBeVisible();
});

test("an empty list of notes leads to Search", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("link", { name: "Notes" }).click();
  await page.getByRole("link", { name: "Find an athlete" }).click();
  await expect(page.getByRole("heading", { name: "Search" })).toBeVisible();
});

test("a note of only whitespace is deleted", async ({ page }) => {
  await openWithRecords(page, PROFILE_PATH, { notes: [{ ...opponent, text: "Canhota" }] });
  await getNoteField(page).fill(" \n ");
  await expect.poll(() => listStorageKeys(page)).not.toContain(`user:note:${opponent.id}`);
});

test("notes are found by their text or their athlete, without accents", async ({ page }) => {
  const notes = [
    { ...athlete, text: "Canhota\nRecepção fraca" },
    { ...opponent, text: "Pino longo" },
  ];
  await openWithRecords(page, "/notes", { notes });
  const searchField = page.getByRole("textbox", { name: "Search notes" });

  await searchField.fill("recepcao");
  await expect(page.getByRole("link")).toHaveText([new RegExp(athlete.name)]);
  await searchField.fill("tupinamba");
  await expect(page.getByRole("link")).toHaveText([new RegExp(opponent.name)]);
});

test("the note on an athlete who is no longer available can be read and deleted", async ({
  page,
}) => {
  const notes = [{ id: "999999", name: "Nome Retirado", text: "Pino longo" }];
  await openWithRecords(page, "/notes", { notes });

  await page.getByRole("button", { name: "Pino longo" }).click();
  await page.getByRole("button", { name: "Delete note" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No notes yet")).toBeVisible();
});
