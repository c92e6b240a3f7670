import type { MiddlewareHandler } from "hono";
import { matchedRoutes } from "hono/route";
import type { Logger } from "pino";

/** Logs the route's pattern, never the URL, which holds search text and athlete ids. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const entry = {
      method: context.req.method,
      // Middleware is registered for every method, and routes only for GET.
      route: matchedRoutes(context).find(({ method }) => method === "GET")?.path,
      status: context.res.status,
      durationMs: Math.round((performance.now() - startMs) * 10) / 10,
    };
    if (entry.status >= 500) logger.error({ ...entry, err: context.error }, "request failed");
    else logger.info(entry, "request");
  };
}
