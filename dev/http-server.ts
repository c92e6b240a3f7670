import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Starts `server` and returns its port. A `port` of 0 takes a free one. */
export async function startListening(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
}

/** Stops `server` without waiting for its open requests. */
export async function stopListening(server: Server): Promise<void> {
  const closed = once(server.close(), "close");
  server.closeAllConnections();
  await closed;
}

export function getLoopbackOrigin(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns `port` if it is free, or any free port for 0. Rejects when `port` is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await startListening(server, port);
  await stopListening(server);
  return freePort;
}
