/**
 * Fails a run with a `message` that the API serves, so it must name no host, path or secret.
 * Only the operator sees `cause`. Any other error is served as a generic sentence.
 */
export class ImportError extends Error {
  override name = "ImportError";
}

/** Joins the messages of `error` and its causes, for the operator. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a host with several addresses has an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ");
  if (error.cause === undefined) return error.message;
  const cause = describeError(error.cause);
  return error.message.includes(cause) ? error.message : `${error.message} Cause: ${cause}`;
}
