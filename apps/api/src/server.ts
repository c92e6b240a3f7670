import { isIPv6 } from "node:net";
import type { Database } from "@set-a-set/database";
import { apiRoutes } from "./api-routes";
import { createRequestHandler, type AppOptions } from "./app";
import { PollingStore } from "./data/polling-store";
import { listen, type HttpServer } from "./http/listen";
import { loadWebApp } from "./web/web-app";

export { connectDatabase } from "./data/connect-database";
export { createLogger } from "./logger";

export interface ServerOptions extends Omit<AppOptions, "store" | "webApp"> {
  /** The caller destroys it after `close`. */
  database: Database;
  /** 0 selects a free port. */
  port: number;
  /** Every interface by default. */
  host?: string;
  /** The web export; omit it to serve only the API. */
  webDirectory?: string;
  pollIntervalMs?: number;
}

export interface RunningServer extends HttpServer {
  url: string;
  /** Polls the database now, so that the next request sees everything committed before the call. */
  refresh: () => Promise<void>;
}

const DEFAULT_POLL_INTERVAL_MS = 500;

/** Starts even if the database is down or not migrated, and answers 503 until it is ready. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, logger, host, webDirectory } = options;
  const store = new PollingStore(database, logger);
  const webApp = webDirectory === undefined ? undefined : await loadWebApp(webDirectory);
  const handleRequest = createRequestHandler(apiRoutes, { ...options, store, webApp });

  await store.refresh();
  const httpServer = await listen(handleRequest, options.port, host);
  store.startPolling(options.pollIntervalMs ?? DEFAULT_POLL_INTERVAL_MS);

  const hostname = host ?? "127.0.0.1";
  return {
    port: httpServer.port,
    url: `http://${isIPv6(hostname) ? `[${hostname}]` : hostname}:${httpServer.port}`,
    refresh: () => store.refresh(),
    close: async () => {
      await Promise.all([httpServer.close(), store.stopPolling()]);
    },
  };
}
