import type { Database } from "@set-a-set/database";
import { DatabaseError } from "pg";
import type { RunOutcome } from "../runs/sync-runs";
import { clearStaging, discardStagedLists } from "../staging/staging-tables";
import { cleanText } from "../validate/field-schemas";
import { ImportError, describeError } from "./import-error";

/** The SQLSTATE classes of cardinality, data and constraint violations. */
const DATA_ERROR_CODE = /^2[123]/;

export function describeFailure(error: unknown, signal: AbortSignal): RunOutcome["failure"] {
  if (signal.aborted) {
    const message = "The import was interrupted.";
    return {
      publicMessage: message,
      detail: `${message} Run the same command again to finish it.`,
    };
  }
  return {
    publicMessage: error instanceof ImportError ? cleanText(error.message) : "The import failed.",
    detail: cleanText(describeError(error)),
  };
}

/**
 * Drops what could fail the next run in the same way: the lists, which are quick to read again, or
 * every unit if PostgreSQL refused the staged data.
 */
export async function discardSuspectStaging(connection: Database, error: unknown): Promise<void> {
  const isDataError = error instanceof DatabaseError && DATA_ERROR_CODE.test(error.code ?? "");
  await (isDataError ? clearStaging(connection) : discardStagedLists(connection));
}
