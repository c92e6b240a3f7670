import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export type RequestHandler = (...parameters: Parameters<RequestListener>) => Promise<void>;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in flight are answered. */
  close: () => Promise<void>;
}

const MAX_CONNECTIONS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;
// Longer than a proxy's usual 60 s, so that the proxy never reuses a socket that is closing.
const IDLE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 25;

export async function listen(
  handleRequest: RequestHandler,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: IDLE_TIMEOUT_MS },
    (request, response) => {
      if (!server.listening) response.setHeader("connection", "close");
      void handleRequest(request, response);
    },
  );
  server.maxConnections = MAX_CONNECTIONS;
  server.setTimeout(IDLE_TIMEOUT_MS);
  await once(server.listen(port, host), "listening");

  async function close(): Promise<void> {
    // `server.close` leaves open a keep-alive connection that becomes idle after the call.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), "close");
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
