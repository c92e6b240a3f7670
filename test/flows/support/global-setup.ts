import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { importCsvTexts } from "../../../dev/checked-import";
import { exitWithError } from "../../../dev/exit";
import { fillDatabase } from "../../../dev/fill-database";
import { createTestDatabase } from "../../support/database";
import { DIST_DIRECTORY } from "./built-server";
import { resolveDates } from "./dates";

const DATA_DIRECTORY = join(import.meta.dirname, "../data");
const STAND_IN = { size: 600, weekCount: 60 };

function readDataFiles() {
  const fileNames = readdirSync(DATA_DIRECTORY).filter((name) => name.endsWith(".csv"));
  return Object.fromEntries(
    fileNames.map((name) => [name, resolveDates(readFileSync(join(DATA_DIRECTORY, name), "utf8"))]),
  );
}

/** Fills the database that every installation of this run copies. */
export default async function createTemplateDatabase() {
  if (!existsSync(join(DIST_DIRECTORY, "server.mjs"))) {
    exitWithError(`${DIST_DIRECTORY} holds no build: run "npm run build" first.`);
  }
  const { name, database, drop } = await createTestDatabase().catch(exitWithError);
  try {
    await fillDatabase(database, STAND_IN);
    await importCsvTexts(database, readDataFiles());
  } catch (error) {
    await drop();
    throw error;
  }
  await database.destroy();
  process.env.FLOW_TEMPLATE_DATABASE = name;
  return drop;
}
