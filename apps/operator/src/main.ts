import { runProgram } from "./commands/program";

const abortController = new AbortController();
// `on`, not `once`: under `npm run`, one Ctrl-C arrives twice, from the terminal and from npm.
process.on("SIGINT", () => abortController.abort());
process.on("SIGTERM", () => abortController.abort());

// A closed pipe or terminal must not end an import that has run for days.
for (const stream of [process.stdout, process.stderr]) stream.on("error", () => undefined);

process.exitCode = await runProgram(process.argv.slice(2), {
  env: process.env,
  fetch,
  getNow: () => new Date(),
  stdout: process.stdout,
  stderr: process.stderr,
  signal: abortController.signal,
});
