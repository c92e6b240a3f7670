import type { Writable } from "node:stream";

/** Everything that a command takes from the process. */
export interface CommandContext {
  env: Record<string, string | undefined>;
  fetch: typeof fetch;
  getNow: () => Date;
  stdout: Writable;
  stderr: Writable;
  /** Aborted on SIGINT and SIGTERM. */
  signal: AbortSignal;
}
