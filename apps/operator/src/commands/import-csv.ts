import { Command } from "commander";
import { createCsvSource } from "../sources/csv/csv-source";
import type { CommandContext } from "./command-context";
import { runImportCommand } from "./run-import-command";

export function createImportCsvCommand(context: CommandContext): Command {
  return new Command("csv")
    .description("add and correct athletes, clubs, matches and ratings from CSV files")
    .argument("<files...>", "UTF-8 files, in any order; the columns tell each file's kind")
    .action((paths: string[]) => runImportCommand(context, createCsvSource(paths)));
}
