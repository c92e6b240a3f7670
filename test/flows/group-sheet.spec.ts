import type { Page } from "@playwright/test";
import { waitForInstalledApp, waitForSavedCopies } from "./support/device-storage";
import { expect, restartApp, test } from "./support/fixtures";
import { NAMED_ATHLETES } from "./support/named-athletes";
import { openWithRecords } from "./support/user-records";

const { twelveMatches: me, frequentOpponent: rival, walkoverWinner: otherRival } = NAMED_ATHLETES;

const STRANGERS_CSV = `federation_id,name,gender,club,state,category,rating,week
910001,Conceição Araújo Xavantes,F,CLUBE DO PORTO - ES,ES,C,1560,{monday-7}
910001,Conceição Araújo Xavantes,F,CLUBE DO PORTO - ES,ES,C,1597,{monday}
910002,Úrsula Piraquê,F,CLUBE DO PORTO - ES,ES,C,1497,{monday}
910003,Inês Guaraná Itaúna,F,CLUBE DA SERRA - RR,RR,D,1260,{monday-7}
910003,Inês Guaraná Itaúna,F,CLUBE DA SERRA - RR,RR,D,1247,{monday}`;

const STRANGER_MATCHES_CSV = `competition,date,athlete_a,athlete_b,sets
COPA DO PORTO,{monday-9},910001,${rival.id},11-5 11-5 11-5
COPA DO PORTO,{monday-8},910001,910003,11-7 11-7 11-7`;

const getCard = (page: Page, name: string) => page.getByRole("region", { name });

/** Types into the field that already has focus, so that a pick costs exactly one tap. */
async function pickAthlete(page: Page, fieldName: string, text: string, name: string) {
  await expect(page.getByRole("textbox", { name: fieldName })).toBeFocused();
  // react-native-web resets the caret in a mount effect, which runs just after the field's first frame.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await page.keyboard.type(text);
  await page.getByRole("button", { name }).tap();
}

async function expectEstimates(page: Page, name: string, [chance, win, loss]: string[]) {
  for (const label of [`Chance: ${chance}`, `With a win: ${win}`, `With a loss: ${loss}`]) {
    await expect(getCard(page, name).getByRole("img", { name: label, exact: true })).toBeVisible();
  }
}

async function expectSheetOfStrangers(page: Page) {
  await expectEstimates(page, "Conceição", ["40 %", "+48", "−15"]);
  await expectEstimates(page, "Úrsula", ["50 %", "+30", "−24"]);
  await expectEstimates(page, "Inês", ["74 %", "+15", "−48"]);
  await expect(getCard(page, "Conceição")).toHaveText(
    /1597▲ 37.*2–0WW.*Never met.*1 common opponent.*5–2.*1–0/,
  );
  // She is outside the saved division, so only her common opponents are missing.
  await expect(getCard(page, "Inês")).toHaveText(/1247▼ 13.*0–1L.*Never met.*Needs a connection/);
  await expect(
    page.getByRole("status").filter({ hasText: "Offline – showing data" }),
  ).toBeVisible();
}

test.describe("once the app is installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("tournament day: an athlete studies three strangers with the server stopped", async ({
    page,
    backend,
  }) => {
    await backend.importCsv(STRANGERS_CSV, STRANGER_MATCHES_CSV);

    await test.step("at home, mark me and save a division", async () => {
      await page.goto("/divisions?gender=F&category=C&state=ES");
      await page.getByRole("button", { name: "Save for offline" }).tap();
      await expect(page.getByText("Saved for offline").first()).toBeVisible();
      await page.getByRole("link", { name: me.name }).tap();
      await page.getByRole("button", { name: "This is me" }).tap();
      await Promise.all([waitForSavedCopies(page, "directory"), waitForInstalledApp(page)]);
    });

    await test.step("start cold, and reach a sheet of three in four taps", async () => {
      await backend.stop();
      page = await restartApp(page);
      await page.getByRole("link", { name: "Group sheet" }).tap();
      await pickAthlete(page, "Add an opponent", "conceic xav", "Conceição Araújo Xavantes");
      await pickAthlete(page, "Add an opponent", "ursu pira", "Úrsula Piraquê");
      await pickAthlete(page, "Add an opponent", "itau ines", "Inês Guaraná Itaúna");
      await expectSheetOfStrangers(page);
    });

    await test.step("write a note, restart and find it all there", async () => {
      await getCard(page, "Inês").getByRole("textbox").fill("Saque longo no backhand");
      page = await restartApp(page);
      await page.getByRole("link", { name: "Group sheet" }).tap();
      await expectSheetOfStrangers(page);
      await expect(getCard(page, "Inês").getByRole("textbox")).toHaveValue(
        "Saque longo no backhand",
      );
    });
  });
});

test("the sheet first asks who I am", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("link", { name: "Group sheet" }).tap();
  await pickAthlete(page, "Your name", "iolanda quar", me.name);
  await pickAthlete(page, "Add an opponent", "zuleica tup", rival.name);
  await expect(page.getByRole("link", { name: "Your meetings" })).toContainText("5–2");
});

test("head-to-head shows the points of the sheet's event weight", async ({ page }) => {
  await openWithRecords(page, "/group-sheet", { me, opponents: [rival] });
  await page.getByRole("button", { name: "Event weight" }).tap();
  await page.getByRole("radio", { name: "Brasileirão ×18" }).tap();
  await expectEstimates(page, rival.name, ["63 %", "+126", "−216"]);

  await page.getByRole("link", { name: "Your meetings" }).tap();
  await expect(page.getByRole("heading", { name: "Head-to-head" })).toBeVisible();
  await expect(page.getByRole("img", { name: "With a win: +126" })).toBeVisible();
});

test("a row of the summary scrolls to the opponent's card", async ({ page }) => {
  await openWithRecords(page, "/group-sheet", { me, opponents: [rival, otherRival] });
  await page.getByRole("button", { name: "Odete Uchôa, rating 1158" }).tap();
  await expect(page.getByRole("heading", { name: otherRival.name })).toBeInViewport();
});

test("a sheet of five takes another opponent only after a removal", async ({ page, backend }) => {
  const { athletes } = await backend.getJson("/ranking?gender=M&limit=4");
  await openWithRecords(page, "/group-sheet", { me, opponents: [rival, ...athletes] });
  const field = page.getByRole("textbox", { name: "Add an opponent" });
  await expect(getCard(page, rival.name)).toBeVisible();
  await expect(field).toBeHidden();

  await page.getByRole("button", { name: `Remove ${rival.name}` }).tap();
  await expect(field).toBeVisible();
});

test("New group empties the sheet, and can be undone", async ({ page }) => {
  await openWithRecords(page, "/group-sheet", { me, opponents: [rival] });
  await page.getByRole("button", { name: "New group" }).tap();
  await expect(page.getByRole("textbox", { name: "Add an opponent" })).toBeFocused();
  await expect(getCard(page, rival.name)).toBeHidden();

  await page.getByRole("button", { name: "Bring back the last group" }).tap();
  await expect(getCard(page, rival.name)).toBeVisible();
});
