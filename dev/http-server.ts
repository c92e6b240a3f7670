import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Starts `server` and returns its port. A `port` of 0 takes a free one. */
export async function startServer(server: Server, port = 0, host = LOOPBACK_HOST): Promise<number> {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
}

/** Stops `server` without waiting for its open requests. */
export async function stopServer(server: Server): Promise<void> {
  const closed = once(server.close(), "close");
  server.closeAllConnections();
  await closed;
}

export function getLoopbackOrigin(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
