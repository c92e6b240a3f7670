import type { ServerResponse } from "node:http";
import type { Socket } from "node:net";
import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { LRUCache } from "lru-cache";

export const MAX_UNSENT_BYTES = 32 * 1024 * 1024;

/**
 * Bounds the memory of responses that clients have not read yet, by closing the connection of the
 * oldest one. Responses to `sharedBodyPath` all refer to one buffer, so they do not count.
 */
export function limitUnsentBytes(
  sharedBodyPath: string,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const socketsByResponse = new LRUCache<ServerResponse, Socket>({
    maxSize: MAX_UNSENT_BYTES,
    dispose: (socket, _, reason) => {
      if (reason === "evict") socket.destroy();
    },
  });

  function trackResponse({ incoming: { socket }, outgoing }: HttpBindings): void {
    if (outgoing.writableLength === 0 || socket.destroyed) return;
    socketsByResponse.set(outgoing, socket, { size: outgoing.writableLength });
    outgoing.on("close", () => socketsByResponse.delete(outgoing));
  }

  return async (context, next) => {
    await next();
    // Node writes the response after this returns.
    if (context.req.path !== sharedBodyPath) setImmediate(trackResponse, context.env);
  };
}
