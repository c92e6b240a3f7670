import { Command, Option } from "commander";
import { parseFederationSettings } from "../sources/federation/federation-settings";
import { createFederationSource } from "../sources/federation/federation-source";
import type { CommandContext } from "./command-context";
import { parseEventNumber } from "./event-number";
import { runImportCommand } from "./run-import-command";

interface ImportFederationOptions {
  event?: number[];
  fromEvent?: number;
  acceptVanished?: boolean;
}

function appendEventNumber(value: string, previous: number[] = []): number[] {
  return [...previous, parseEventNumber(value)];
}

export function createImportFederationCommand(context: CommandContext): Command {
  return new Command("federation")
    .description("the weekly run: read the federation's lists, events and changed profiles")
    .option(
      "--event <number>",
      "read this event instead of searching for new ones (repeatable)",
      appendEventNumber,
    )
    .addOption(
      new Option("--from-event <number>", "start the search for events at this number")
        .argParser(parseEventNumber)
        .conflicts("event"),
    )
    .option("--accept-vanished", "publish even if over 5 % of the active athletes left the lists")
    .action(async ({ event, fromEvent, acceptVanished }: ImportFederationOptions) => {
      const { env, fetch, getNow } = context;
      const connection = { ...parseFederationSettings(env), fetch, getNow };
      const source = createFederationSource(connection, {
        eventIds: event,
        fromEventId: fromEvent,
      });
      await runImportCommand(context, source, { acceptVanished });
    });
}
