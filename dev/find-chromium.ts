import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Returns the path in CHROMIUM_PATH, else that of the system's Chromium or Chrome. */
export function findChromium(environment: NodeJS.ProcessEnv = process.env): string {
  const { CHROMIUM_PATH, PATH = "" } = environment;
  const systemPaths = COMMAND_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...systemPaths, ...MACOS_PATHS];
  const path = candidates.find((candidate) => existsSync(candidate));
  if (path) return path;
  throw new Error("Cannot find Chromium: install it, or set CHROMIUM_PATH to its executable.");
}
