import type { ChildProcess } from "node:child_process";
import { once } from "node:events";

/** Sends SIGTERM to `child` and waits for it to exit. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, "exit");
}
