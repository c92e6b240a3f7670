import { spawn } from "node:child_process";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { stopProcess } from "../../../dev/child-process";
import { LOOPBACK_HOST } from "../../../dev/http-server";

export const DIST_DIRECTORY = resolve(
  process.env.DIST_DIRECTORY || join(import.meta.dirname, "../../../dist"),
);

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** Starts the server of `distDirectory` on a free port. */
export async function startBuiltServer(databaseUrl: string, distDirectory = DIST_DIRECTORY) {
  const child = spawn(process.execPath, [join(distDirectory, "server.mjs")], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: "0",
      LISTEN_ADDRESS: LOOPBACK_HOST,
      LOG_LEVEL: "info",
    },
  });
  const origin = await new Promise<string>((resolveOrigin, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      if (line.includes('"server listening"')) resolveOrigin(JSON.parse(line).url);
    });
    child.once("exit", (code) => reject(new Error(`server.mjs exited with status ${code}`)));
  });
  return { origin, stop: () => stopProcess(child) };
}
