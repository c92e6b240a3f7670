import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { createInterface } from "node:readline";

export interface ExpoOptions {
  port: number;
  /** The gateway's origin on the local network. A phone gets the bundle and the API from it. */
  publicOrigin: string;
}

const APP_DIRECTORY = join(import.meta.dirname, "../apps/mobile");
// The rest of this line is Metro's own address, which has no API, so the line is not shown.
const READY_MESSAGE = "Waiting on ";

const OFFLINE_SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

/** Starts Expo's dev server and relays its log. Calls `onReady` when it accepts requests. */
export function startExpo({ port, publicOrigin }: ExpoOptions, onReady: () => void): ChildProcess {
  const cliPath = createRequire(join(APP_DIRECTORY, "package.json")).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [cliPath, "start", "--web", "--port", String(port)], {
    cwd: APP_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...OFFLINE_SETTINGS,
      EXPO_PACKAGER_PROXY_URL: publicOrigin,
      EXPO_PUBLIC_API_URL: publicOrigin,
      ...process.env,
    },
  });
  createInterface({ input: child.stdout }).on("line", (line) => {
    if (line.includes(READY_MESSAGE)) onReady();
    else console.log(line);
  });
  return child;
}
