export const ERROR_CODES = {
  400: "bad_request",
  404: "not_found",
  405: "method_not_allowed",
  429: "rate_limited",
  500: "internal_error",
  503: "unavailable",
} as const;

export type ErrorStatus = keyof typeof ERROR_CODES;

export interface ErrorBody {
  error: { code: (typeof ERROR_CODES)[ErrorStatus]; message: string };
}

/** An error whose `message` is sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  toBody(): ErrorBody {
    return { error: { code: ERROR_CODES[this.status], message: this.message } };
  }
}

/** Hides the message of an unexpected `error` from the client. */
export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError(500, "Internal server error");
}
