import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo, Socket } from "node:net";

export type RequestHandler = (...parameters: Parameters<RequestListener>) => Promise<void>;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in flight are answered. */
  close: () => Promise<void>;
}

const MAX_CONNECTIONS = 10_000;
// Node runs the pipelined requests of a connection together, and holds all their responses.
export const MAX_PIPELINED_REQUESTS = 16;
const REQUEST_TIMEOUT_MS = 15_000;
// Longer than a proxy's usual 60 s, so that the proxy never reuses a socket that is closing.
const IDLE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 25;

/** Returns a listener that closes a connection with too many requests in flight. */
function limitPipelining(handleRequest: RequestHandler): RequestListener {
  const requestCounts = new WeakMap<Socket, number>();
  function changeRequestCount(socket: Socket, change: number): number {
    const requestCount = (requestCounts.get(socket) ?? 0) + change;
    requestCounts.set(socket, requestCount);
    return requestCount;
  }

  return (request, response) => {
    const { socket } = request;
    response.on("finish", () => changeRequestCount(socket, -1));
    if (changeRequestCount(socket, 1) > MAX_PIPELINED_REQUESTS) socket.destroy();
    else void handleRequest(request, response);
  };
}

export async function listen(
  handleRequest: RequestHandler,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: IDLE_TIMEOUT_MS,
  });
  server.on("request", (_, response) => {
    if (!server.listening) response.setHeader("connection", "close");
  });
  server.on("request", limitPipelining(handleRequest));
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
