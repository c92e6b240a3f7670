import type { ServerResponse } from "node:http";

export const API_FAULT_DESCRIPTIONS = {
  none: "answer normally",
  slow: "answer after 15 s, which is past the app's timeout",
  unreachable: "drop every connection",
  "server-error": "answer 500",
  "login-page": "answer 200 with a Wi-Fi login page",
};

export type ApiFault = keyof typeof API_FAULT_DESCRIPTIONS;

export const DEFAULT_SLOW_DELAY_MS = 15_000;

const SERVER_ERROR_BODY = JSON.stringify({
  error: { code: "internal_error", message: "Injected fault" },
});
const LOGIN_PAGE =
  "<!doctype html><title>Wi-Fi do ginásio</title><h1>Entre para usar a internet</h1>";

export function isApiFault(value: string): value is ApiFault {
  return Object.hasOwn(API_FAULT_DESCRIPTIONS, value);
}

/** Answers with `fault`, or calls `forwardRequest` when the request is to reach the API. */
export function applyApiFault(
  fault: ApiFault,
  slowDelayMs: number,
  response: ServerResponse,
  forwardRequest: () => void,
): void {
  switch (fault) {
    case "none":
      forwardRequest();
      break;
    case "slow": {
      const timer = setTimeout(forwardRequest, slowDelayMs);
      response.once("close", () => clearTimeout(timer));
      break;
    }
    case "unreachable":
      response.destroy();
      break;
    case "server-error":
      response.writeHead(500, { "Content-Type": "application/json" }).end(SERVER_ERROR_BODY);
      break;
    case "login-page":
      response.writeHead(200, { "Content-Type": "text/html; charset=utf-8" }).end(LOGIN_PAGE);
      break;
  }
}
