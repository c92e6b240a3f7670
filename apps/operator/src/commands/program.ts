import { Command, CommanderError } from "commander";
import { describeError } from "../import/import-error";
import type { CommandContext } from "./command-context";
import { createExportCommand } from "./export";
import { createHideCommand, createUnhideCommand } from "./hide";
import { createImportCsvCommand } from "./import-csv";
import { createImportFederationCommand } from "./import-federation";
import { createMigrateCommand } from "./migrate";
import { createProbeCommand } from "./probe";
import { createStatusCommand } from "./status";

function createProgram(context: CommandContext): Command {
  const importCommand = new Command("import")
    .description("stage a source and publish it in one transaction")
    .addCommand(createImportFederationCommand(context))
    .addCommand(createImportCsvCommand(context));
  return new Command("operator")
    .description("Set a Set's back-office tool. It works on the database in DATABASE_URL.")
    .addCommand(createMigrateCommand(context))
    .addCommand(importCommand)
    .addCommand(createExportCommand(context))
    .addCommand(createStatusCommand(context))
    .addCommand(createProbeCommand(context))
    .addCommand(createHideCommand(context))
    .addCommand(createUnhideCommand(context));
}

/** A command added with `addCommand` inherits no settings, so each is configured. */
function redirectOutput(command: Command, context: CommandContext): void {
  command.exitOverride().configureOutput({
    writeOut: (text) => context.stdout.write(text),
    writeErr: (text) => context.stderr.write(text),
  });
  for (const subcommand of command.commands) redirectOutput(subcommand, context);
}

/** Runs the command that `commandArguments` name and returns the exit code. */
export async function runProgram(
  commandArguments: readonly string[],
  context: CommandContext,
): Promise<number> {
  const program = createProgram(context);
  redirectOutput(program, context);
  try {
    await program.parseAsync(commandArguments, { from: "user" });
    return 0;
  } catch (error) {
    // Commander has already printed its own errors.
    if (error instanceof CommanderError) return error.exitCode;
    context.stderr.write(`${describeError(error)}\n`);
    return 1;
  }
}
