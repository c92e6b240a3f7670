import type { Database } from "@set-a-set/database";
import { addCalendarDays, getWeekStart } from "@set-a-set/domain";
import { createFederationSource, getToday } from "@set-a-set/operator";
import { stringify } from "csv-stringify/sync";
import { importCsvTexts, runCheckedImport } from "./checked-import";
import { FederationSite } from "./federation/site/federation-site";
import type { World } from "./federation/world/types";

export interface FillOptions {
  /** The approximate number of athletes. */
  size: number;
  /** The length of the history. With the same value, the results are the same on any day. */
  weekCount: number;
  reportStep?: (description: string) => void;
}

/** Never resolved: the stand-in's own `fetch` answers for it. */
const STAND_IN_ORIGIN = "http://stand-in.test";
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function importWeek(
  database: Database,
  site: FederationSite,
  weeksAgo: number,
): Promise<void> {
  const getNow = (): Date => new Date(Date.now() - weeksAgo * WEEK_MS);
  // On a Sunday the site would show half an event, so it stays on Monday.
  site.setDate(getWeekStart(getToday(getNow())));
  const source = createFederationSource({
    origin: STAND_IN_ORIGIN,
    paceMs: 0,
    fetch: site.fetch,
    getNow,
  });
  await runCheckedImport({ database, source, getNow });
}

/** The site publishes no cities. Some clubs stay without one, as in a real installation. */
async function importClubCities(database: Database, world: World): Promise<void> {
  const clubs = world.clubs.filter((club, index) => club.hasStateSuffix && index % 4 !== 0);
  const text = stringify(clubs, { header: true, columns: ["name", "state", "city"] });
  await importCsvTexts(database, { "clubs.csv": text });
}

/**
 * Fills a migrated `database` from the stand-in through the real import. Two consecutive weeks give
 * it weekly changes. Each step is one import, so a later call runs only the steps that are missing.
 */
export async function fillDatabase(
  database: Database,
  { size, weekCount, reportStep }: FillOptions,
): Promise<void> {
  const steps: [description: string, run: (site: FederationSite) => Promise<void>][] = [
    [
      "Importing the stand-in's history (once, in under a minute)",
      (site) => importWeek(database, site, 1),
    ],
    ["Importing this week", (site) => importWeek(database, site, 0)],
    ["Importing the clubs' cities", (site) => importClubCities(database, site.world)],
  ];
  const runs = await database
    .selectFrom("sync_runs")
    .select("id")
    .where("status", "=", "ok")
    .execute();
  const pendingSteps = steps.slice(runs.length);
  if (pendingSteps.length === 0) return;

  const date = getToday(new Date());
  const firstWeek = addCalendarDays(getWeekStart(date), -7 * weekCount);
  const site = new FederationSite({ size, date, firstWeek });
  for (const [description, run] of pendingSteps) {
    reportStep?.(description);
    await run(site);
  }
}
