// Runs before `npm test`, so that a missing program gives one sentence and no failed tests.
import { exitWithError } from "./exit";
import { findChromium } from "./find-chromium";
import { checkDatabaseServer } from "./local-database";

try {
  await checkDatabaseServer();
  findChromium();
} catch (error) {
  exitWithError(error);
}
