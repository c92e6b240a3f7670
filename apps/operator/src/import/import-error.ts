/**
 * Fails a run with a `message` that the API serves, so it must name no host, path or secret.
 * Only the operator sees `cause`. Any other error is served as a generic sentence.
 */
export class ImportError extends Error {
  override name = "ImportError";
}
