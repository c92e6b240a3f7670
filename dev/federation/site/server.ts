import { createServer } from "node:http";
import { getRequestListener } from "@hono/node-server";
import { getLoopbackOrigin, startListening, stopListening } from "../../http-server";
import type { WorldOptions } from "../world/create-world";
import { FederationSite } from "./federation-site";

export type RunningFederationSite = FederationSite & {
  origin: string;
  close: () => Promise<void>;
};

/** Serves the stand-in on loopback. A `port` of 0 takes a free one. */
export async function startFederationSite(
  options: WorldOptions,
  port = 0,
): Promise<RunningFederationSite> {
  const site = new FederationSite(options);
  const listener = getRequestListener((request) => site.handleRequest(request), {
    overrideGlobalObjects: false,
  });
  const server = createServer((request, response) => void listener(request, response));
  const origin = getLoopbackOrigin(await startListening(server, port));
  return Object.assign(site, { origin, close: () => stopListening(server) });
}
