// Retakes the README's screenshots from a running `npm run dev`: npm run screenshots
/// <reference lib="dom" />
import { join } from "node:path";
import { chromium, type Page } from "@playwright/test";
import type { AthletePage, AthleteRow } from "@set-a-set/domain";
import { openWithRecords } from "../test/flows/support/user-records";
import { exitWithError } from "./exit";
import { findChromium } from "./find-chromium";
import { getLoopbackOrigin } from "./http-server";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../docs/screenshots");
const ORIGIN = getLoopbackOrigin(Number(process.env.PORT || 3000));
/** Covers the background downloads that fill Home and the group sheet. */
const SETTLE_DELAY_MS = 4000;
const NOTE = "Short serve to the forehand. Struggles with slow balls to the middle.";

async function fetchAthletesWhoMoved(): Promise<AthleteRow[]> {
  const response = await fetch(`${ORIGIN}/api/ranking?gender=M&limit=200`).catch(
    (cause: unknown) => {
      throw new Error(`Nothing answers at ${ORIGIN}: run "npm run dev" first.`, { cause });
    },
  );
  const { athletes } = (await response.json()) as AthletePage;
  return athletes.filter((athlete) => athlete.weeklyChange);
}

async function saveScreenshot(page: Page, name: string, path: string): Promise<void> {
  await page.goto(path, { waitUntil: "networkidle" });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function takeScreenshots(): Promise<void> {
  const athletes = await fetchAthletesWhoMoved();
  const me = athletes.slice(4).find((athlete) => (athlete.weeklyChange ?? 0) > 0);
  if (!me) throw new Error('No athlete rose this week: run "npm run dev -- --reset".');
  const follows = athletes.filter((athlete) => athlete !== me).slice(2, 10);
  const opponents = follows.slice(1, 4);
  const notes = opponents.slice(0, 1).map((athlete) => ({ ...athlete, text: NOTE }));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const viewport = { width: 360, height: 760 };
  const page = await browser.newPage({
    baseURL: ORIGIN,
    viewport,
    deviceScaleFactor: 2,
    locale: "en-US",
  });
  await openWithRecords(page, "/", { me, follows, opponents, notes });
  await saveScreenshot(page, "home", "/");
  await saveScreenshot(page, "group-sheet", "/group-sheet");
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, "profile", `/athletes/${me.id}`);
  await saveScreenshot(page, "ranking", "/ranking");
  await browser.close();
}

await takeScreenshots().catch(exitWithError);
