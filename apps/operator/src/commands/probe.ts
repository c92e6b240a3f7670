import { Command } from "commander";
import { getToday } from "../import/today";
import { parseFederationSettings } from "../sources/federation/federation-settings";
import { probeSite } from "../sources/federation/probe-site";
import { createSiteClient } from "../sources/federation/site/site-connection";
import type { CommandContext } from "./command-context";
import { parseEventNumber } from "./event-number";

const PROBE_TIMEOUT_MS = 55_000;

async function runProbe(context: CommandContext, eventId: number | undefined): Promise<void> {
  const { env, fetch, getNow, stdout } = context;
  const timeoutSignal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
  const client = createSiteClient(
    { ...parseFederationSettings(env), fetch, getNow, maxAttemptCount: 1 },
    { signal: AbortSignal.any([context.signal, timeoutSignal]) },
  );
  const failedChecks: string[] = [];
  try {
    for await (const { check, isUnderstood, summary } of probeSite(
      client,
      getToday(getNow()),
      eventId,
    )) {
      stdout.write(`${isUnderstood ? "ok    " : "FAILED"} ${check}: ${summary}\n`);
      if (!isUnderstood) failedChecks.push(check);
    }
  } catch (error) {
    throw timeoutSignal.aborted
      ? new Error(`The probe timed out after ${PROBE_TIMEOUT_MS} ms.`)
      : error;
  }
  if (failedChecks.length > 0) throw new Error(`Failed checks: ${failedChecks.join(", ")}.`);
}

export function createProbeCommand(context: CommandContext): Command {
  return new Command("probe")
    .description("read one page of each kind and say what was understood; writes nothing")
    .option("--event <number>", "a finished singles event to read", parseEventNumber)
    .action(({ event }: { event?: number }) => runProbe(context, event));
}
