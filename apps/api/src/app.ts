import type { OpenAPIHono } from "@hono/zod-openapi";
import { Hono, type Context } from "hono";
import type { Logger } from "pino";
import type { DatasetStore } from "./data/dataset-store";
import { ApiError } from "./http/api-error";
import { negotiateEncoding, sendBody } from "./http/encoded-body";
import type { ApiEnv } from "./http/router";
import { encodeJson } from "./http/send-json";
import { serveCachedResponses } from "./middleware/cached-responses";
import { DEFAULT_RATE_LIMIT_PER_MINUTE, limitRate } from "./middleware/rate-limit";
import { rejectWrites } from "./middleware/read-only";
import { logRequests } from "./middleware/request-log";
import { setSecurityHeaders } from "./middleware/security-headers";
import { limitUnsentBytes } from "./middleware/unsent-bytes";
import { serveWebApp } from "./web/serve-web-app";
import type { WebApp } from "./web/web-app";

export interface AppOptions {
  store: DatasetStore;
  logger: Logger;
  clock: () => Date;
  /** Omit it to serve only the API. */
  webApp?: WebApp;
  /** Requests per client address; 0 disables the limit. */
  rateLimitPerMinute?: number;
  /** Addresses or subnets of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies?: string[];
}

const OPENAPI_HEADER = {
  openapi: "3.1.0",
  info: {
    title: "Set a Set API",
    version: "1",
    description: "Ratings, rankings and matches of Brazil's federated table tennis.",
  },
  servers: [{ url: "/api" }],
};

function sendError(error: Error, context: Context): Response {
  const apiError = error instanceof ApiError ? error : new ApiError(500, "Internal server error");
  if (apiError.status === 503) context.header("retry-after", "5");
  return context.json(apiError.toBody(), apiError.status, { "cache-control": "no-store" });
}

function sendNotFound(context: Context): Response {
  return sendError(new ApiError(404, "Path not found"), context);
}

/** Serves `routes` under /api and the web app at /, both behind all the middleware. */
export function createApp(routes: OpenAPIHono<ApiEnv>, options: AppOptions): Hono<ApiEnv> {
  const { store, logger, clock, webApp } = options;
  const { rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE, trustedProxies = [] } = options;
  const openApiDocument = routes.getOpenAPI31Document(OPENAPI_HEADER);
  const app = new Hono<ApiEnv>();

  app.use(logRequests(logger));
  app.use(setSecurityHeaders(webApp?.inlineScriptHashes ?? []));
  if (rateLimitPerMinute > 0) app.use(limitRate({ rateLimitPerMinute, trustedProxies, clock }));
  app.use(rejectWrites);
  app.use("/api/*", limitUnsentBytes("/api/directory"), serveCachedResponses(store));
  app.use((context, next) => {
    context.set("store", store);
    return next();
  });

  app.route("/api", routes);
  app.get("/api/openapi.json", async (context) =>
    sendBody(context, await encodeJson(openApiDocument, negotiateEncoding(context))),
  );
  app.get("/api/*", sendNotFound);
  if (webApp) app.get("*", serveWebApp(webApp));

  app.notFound(sendNotFound);
  app.onError(sendError);
  return app;
}
