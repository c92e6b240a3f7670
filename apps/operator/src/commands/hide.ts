import type { Database } from "@set-a-set/database";
import { Argument, Command, InvalidArgumentError } from "commander";
import { hideAthlete, unhideAthlete } from "../hiding/hide-athlete";
import { INTEGER } from "../sources/csv/cell-types";
import { federationNumberSchema } from "../validate/record-schema";
import type { CommandContext } from "./command-context";
import { runWithDatabase } from "./with-database";

function parseFederationNumber(text: string): number {
  const athleteId = federationNumberSchema.safeParse(INTEGER.parse(text)).data;
  if (athleteId === undefined) throw new InvalidArgumentError("Expected a positive integer.");
  return athleteId;
}

function createNumberArgument(): Argument {
  return new Argument("<number>", "the athlete's federation number").argParser(
    parseFederationNumber,
  );
}

/** Includes the name, so that the operator notices a mistyped number. */
async function describeAthlete(database: Database, athleteId: number): Promise<string> {
  const athlete = await database
    .selectFrom("athletes")
    .select("name")
    .where("id", "=", athleteId)
    .executeTakeFirst();
  return `Athlete ${athleteId} (${athlete?.name ?? "on no imported list: check the number"})`;
}

export function createHideCommand(context: CommandContext): Command {
  return new Command("hide")
    .description("withdraw an athlete from every answer and export, across imports")
    .addArgument(createNumberArgument())
    .action((athleteId: number) =>
      runWithDatabase(context, async (database) => {
        const outcome = (await hideAthlete(database, athleteId)) ? "is now" : "was already";
        context.stdout.write(`${await describeAthlete(database, athleteId)} ${outcome} hidden.\n`);
      }),
    );
}

export function createUnhideCommand(context: CommandContext): Command {
  return new Command("unhide")
    .description("show a hidden athlete again")
    .addArgument(createNumberArgument())
    .action((athleteId: number) =>
      runWithDatabase(context, async (database) => {
        const outcome = (await unhideAthlete(database, athleteId)) ? "is no longer" : "was not";
        context.stdout.write(`${await describeAthlete(database, athleteId)} ${outcome} hidden.\n`);
      }),
    );
}
