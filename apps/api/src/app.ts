import { getRequestListener, RequestError } from "@hono/node-server";
import type { OpenAPIHono } from "@hono/zod-openapi";
import { Hono, type Context } from "hono";
import type { Logger } from "pino";
import type { DatasetStore } from "./data/dataset-store";
import { ApiError, toApiError } from "./http/api-error";
import type { RequestHandler } from "./http/listen";
import type { ApiEnv } from "./http/router";
import { sendJson } from "./http/send-json";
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
  const apiError = toApiError(error);
  if (apiError.status === 503) context.header("retry-after", "5");
  return context.json(apiError.toBody(), apiError.status, { "cache-control": "no-store" });
}

function sendNotFound(context: Context): Response {
  return sendError(new ApiError(404, "Path not found"), context);
}

/** Answers a request that never reaches Hono, such as one with an invalid Host header. */
function sendAdapterError(error: unknown): Response {
  const apiError =
    error instanceof RequestError
      ? new ApiError(400, "Invalid URL or Host header")
      : toApiError(error);
  return Response.json(apiError.toBody(), { status: apiError.status });
}

/** Serves `routes` under /api and the web app at /, both behind all the middleware. */
export function createRequestHandler(
  routes: OpenAPIHono<ApiEnv>,
  options: AppOptions,
): RequestHandler {
  const { store, logger, clock, webApp } = options;
  const { rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE, trustedProxies = [] } = options;
  const openApiDocument = routes.getOpenAPI31Document(OPENAPI_HEADER);
  const app = new Hono<ApiEnv>();

  app.use(logRequests(logger));
  app.use(setSecurityHeaders(webApp?.inlineScriptHashes ?? []));
  if (rateLimitPerMinute > 0) app.use(limitRate({ rateLimitPerMinute, trustedProxies, clock }));
  app.use(rejectWrites);
  app.use("/api/*", limitUnsentBytes("/api/directory"), serveCachedResponses(store));

  app.route("/api", routes);
  app.get("/api/openapi.json", (context) => sendJson(context, openApiDocument));
  app.get("/api/*", sendNotFound);
  if (webApp) app.get("*", serveWebApp(webApp));

  app.notFound(sendNotFound);
  app.onError(sendError);
  return getRequestListener(
    (request, { incoming, outgoing }) => app.fetch(request, { incoming, outgoing, store }),
    { errorHandler: sendAdapterError },
  );
}
