import { Socket } from "node:net";
import { createDatabase, createPool, type Database } from "@set-a-set/database";

export const DEFAULT_QUERY_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MARGIN_MS = 1000;

/** `statement_timeout` cannot fire when the network drops packets, so the socket has a timeout too. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(new Error(`Database socket was inactive for ${timeoutMs} ms`));
  });
}

/** Creates a lazy connection pool on which neither a connection attempt nor a query can hang. */
export function connectDatabase(url: string, queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS): Database {
  return createDatabase(
    createPool({
      connectionString: url,
      application_name: "set-a-set-server",
      connectionTimeoutMillis: queryTimeoutMs,
      idleTimeoutMillis: queryTimeoutMs,
      statement_timeout: queryTimeoutMs,
      stream: () => createSocket(queryTimeoutMs + SOCKET_TIMEOUT_MARGIN_MS),
    }),
  );
}
