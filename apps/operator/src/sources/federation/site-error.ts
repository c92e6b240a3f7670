import { ImportError } from "../../import/import-error";

/** A fault of the site that concerns one list, event or profile, which the caller may skip. */
export class SiteError extends ImportError {}

/** The site did not answer, or answered that it is overloaded. */
export class SiteUnavailableError extends SiteError {}

/** The site answered with an error, unknown markup, or data other than what was requested. */
export class UnexpectedReplyError extends SiteError {}

export class PageNotFoundError extends UnexpectedReplyError {}

/** Runs `operation` and prefixes the message of its `SiteError` with `location`. */
export async function withErrorLocation<T>(
  location: string,
  operation: () => Promise<T>,
): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof SiteError) error.message = `${location}: ${error.message}`;
    throw error;
  }
}
