import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { LRUCache } from "lru-cache";
import { ApiError } from "../http/api-error";
import { createClientKeyResolver } from "./client-address";

export const DEFAULT_RATE_LIMIT_PER_MINUTE = 6000;
export const MAX_TRACKED_CLIENTS = 50_000;
const WINDOW_MS = 60_000;

interface RateLimitOptions {
  rateLimitPerMinute: number;
  trustedProxies: string[];
  clock: () => Date;
}

interface RequestWindow {
  startMs: number;
  requestCount: number;
}

/** Returns a fixed-window counter. It evicts the least recent client, so memory is bounded. */
export function createRequestCounter(): (clientKey: string, nowMs: number) => RequestWindow {
  const windows = new LRUCache<string, RequestWindow>({ max: MAX_TRACKED_CLIENTS });
  return (clientKey, nowMs) => {
    let window = windows.get(clientKey);
    // A clock that was set back also ends the window.
    if (!window || nowMs < window.startMs || nowMs >= window.startMs + WINDOW_MS) {
      window = { startMs: nowMs, requestCount: 0 };
      windows.set(clientKey, window);
    }
    window.requestCount += 1;
    return window;
  };
}

export function limitRate(
  options: RateLimitOptions,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const { rateLimitPerMinute, trustedProxies, clock } = options;
  const getClientKey = createClientKeyResolver(trustedProxies);
  const countRequest = createRequestCounter();
  return (context, next) => {
    const nowMs = clock().getTime();
    const { startMs, requestCount } = countRequest(getClientKey(context.env.incoming), nowMs);
    if (requestCount <= rateLimitPerMinute) return next();
    context.header("retry-after", String(Math.ceil((startMs + WINDOW_MS - nowMs) / 1000)));
    throw new ApiError(429, `Rate limit of ${rateLimitPerMinute} requests per minute exceeded`);
  };
}
